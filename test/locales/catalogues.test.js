import fs from 'node:fs';

import { RELEASES } from '@/constants/releaseNotes';
import { SELECTABLE_CURRENCIES } from '@/domain/currencies';
import { CATALOGUES, resolveLanguage } from '@/locales';
import { version } from '@/package.json';

const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'domain',
  'hooks',
  'operations',
  'services',
  'database',
];

/** Returns [key, text] pairs. Chinese has no singular, so only the _other plural form is listed. */
function listMessages(catalogue, keyPrefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listMessages(value, `${keyPrefix}${key}.`);
    return key.endsWith('_one') ? [] : [[keyPrefix + key.replace(/_other$/, ''), value]];
  });
}

function readSourceText() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    fs
      .readdirSync(directory, { recursive: true })
      .filter((filePath) => /\.jsx?$/.test(filePath))
      .map((filePath) => fs.readFileSync(`${directory}/${filePath}`, 'utf8')),
  ).join('\n');
}

const englishKeys = listMessages(CATALOGUES.en).map(([key]) => key);
const sourceText = readSourceText();

test('both languages have the same keys and placeholders', () => {
  const listSignatures = (catalogue) =>
    listMessages(catalogue).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);

  expect(listSignatures(CATALOGUES['zh-Hant'])).toEqual(listSignatures(CATALOGUES.en));
});

test('every literal key in the source has a message', () => {
  const usedKeys = [...sourceText.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);

  expect(usedKeys.filter((key) => !englishKeys.includes(key))).toEqual([]);
});

test('every AppError code has a message', () => {
  const codes = [...sourceText.matchAll(/new AppError\(\s*'(\w+)'/g)].map(([, code]) => code);

  expect(codes.filter((code) => code !== 'cancelled' && !CATALOGUES.en.errors[code])).toEqual([]);
});

test('every message is used', () => {
  // A template such as `errors.${code}` uses a key if the interpolated part is a word in the source.
  const templatePatterns = [...sourceText.matchAll(/\bt\(\s*`([^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '([\\w-]+)')}$`),
  );
  const isUsed = (key) =>
    sourceText.includes(`'${key}'`) ||
    templatePatterns.some((pattern) => {
      const [, ...words] = pattern.exec(key) ?? [];
      return (
        words.length > 0 && words.every((word) => new RegExp(`\\b${word}\\b`).test(sourceText))
      );
    });
  const messageKeys = englishKeys.filter((key) => !/^(currencyNames|releases)\./.test(key));

  expect(messageKeys.filter((key) => !isUsed(key))).toEqual([]);
});

test('every selectable currency has a name', () => {
  expect(Object.keys(CATALOGUES.en.currencyNames)).toEqual(SELECTABLE_CURRENCIES);
});

test('the newest release notes are those of the app version', () => {
  expect(RELEASES[0].version).toBe(version);
});

test.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-Hant-US', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hans-TW', 'en'],
  ['de-DE', 'en'],
])('follows the device language %s with %s', (languageTag, expectedLanguage) => {
  expect(resolveLanguage('system', languageTag)).toBe(expectedLanguage);
});
