// The mock follows expo-file-system 57: opening or deleting a missing path throws.
import { createFileStore } from '@/services/fileStore';

const mockFiles = new Map();

jest.mock('expo-file-system', () => {
  function assertExists(entry) {
    if (!entry.exists) throw new Error(`No such path: ${entry.uri}`);
  }

  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    get size() {
      return mockFiles.get(this.uri)?.length ?? null;
    }
    create() {
      mockFiles.set(this.uri, []);
    }
    delete() {
      assertExists(this);
      mockFiles.delete(this.uri);
    }
    open() {
      assertExists(this);
      const bytes = mockFiles.get(this.uri);
      return { writeBytes: (chunk) => bytes.push(...chunk), close() {} };
    }
  }

  const Paths = { document: { uri: 'file:///documents/' }, cache: { uri: 'file:///cache/' } };
  return { File: Entry, Directory: Entry, FileMode: {}, Paths };
});

jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: (uri) => Promise.reject(new Error(`No such path: ${uri}`)),
}));

const MISSING_URI = 'file:///missing';

test('gives directory URIs without a trailing slash', () => {
  expect(createFileStore()).toMatchObject({
    documentDirectoryUri: 'file:///documents',
    cacheDirectoryUri: 'file:///cache',
  });
});

test.each([
  ['deleteFile', undefined],
  ['deleteDirectory', undefined],
  ['getByteCount', 0],
  ['listFileNames', []],
])('%s accepts a missing path', async (methodName, expectedResult) => {
  expect(await createFileStore()[methodName](MISSING_URI)).toEqual(expectedResult);
});

test('a writer creates its file and appends UTF-8', async () => {
  const writer = await createFileStore().openWriter('file:///new');

  await writer.writeText('茶');
  await writer.writeText('🍵');

  expect(Buffer.from(mockFiles.get('file:///new')).toString()).toBe('茶🍵');
});
