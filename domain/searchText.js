// Normalised text for search and sorting. SQLite folds only ASCII, so the database stores these.

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { đ: 'd', ø: 'o', ł: 'l', ß: 'ss', ς: 'σ' };
const SORT_KEY_DIGIT_COUNT = 12;

/** Removes differences of case, accents and character width. Kana voicing marks are kept. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[đøłßς]/g, (letter) => BASE_LETTERS[letter])
    .normalize('NFC');
}

export function buildSearchText(fieldTexts) {
  return normalizeSearchText(fieldTexts.join('\n'));
}

export function splitSearchTerms(searchText) {
  return normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
}

/** Pads digit runs, so that "Item 2" sorts before "Item 10". */
export function buildNameSortKey(name) {
  return normalizeSearchText(name).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}

/** Two quote numbers, or two tags, are the same when their keys are equal. */
export function buildIdentityKey(text) {
  return text.normalize('NFKC').trim().toLowerCase();
}
