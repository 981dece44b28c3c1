import { buildFileName, getResizeTarget } from '@/domain/files';

test.each([
  ['Q2027-0001', 'Q2027-0001.pdf'],
  ['報價 7', '報價 7.pdf'],
  ['../a/b:c?#%', '__a_b_c___.pdf'],
])('names the file for %j %j', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});

test('keeps a file name of emoji within 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName('🍵'.repeat(100), 'pdf'))).toBeLessThanOrEqual(255);
});

test.each([
  ['reduces the width of a landscape image', { width: 4000, height: 3000 }, { width: 1600 }],
  ['reduces the height of a portrait image', { width: 3000, height: 4000 }, { height: 1600 }],
  ['never enlarges an image', { width: 1600, height: 20 }, null],
  ['keeps 1 px of a very thin image', { width: 9000, height: 2 }, { width: 1600, height: 1 }],
])('%s', (_title, size, expectedTarget) => {
  expect(getResizeTarget(size, 1600)).toEqual(expectedTarget);
});
