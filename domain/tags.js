// Tag input rules.
import { createParsingSchema, parseField, requiredNameSchema } from './fieldSchemas';
import { buildIdentityKey, normalizeSearchText } from './searchText';

const MAX_SUGGESTION_COUNT = 8;

/** Splits typed text at commas into a list of tags. */
export const tagListSchema = createParsingSchema((inputText) => {
  const results = inputText
    .split(/[,，、\n]/)
    .map((tagText) => parseField(requiredNameSchema, tagText))
    .filter(({ errorCode }) => errorCode !== 'required');
  return results.find(({ errorCode }) => errorCode) ?? { value: results.map(({ value }) => value) };
});

function includesTag(tags, tag) {
  return tags.some((existingTag) => buildIdentityKey(existingTag) === buildIdentityKey(tag));
}

export function filterTagSuggestions(allTags, typedText, excludedTags) {
  const searchText = normalizeSearchText(typedText.trim());
  return allTags
    .filter(
      (tag) => normalizeSearchText(tag).includes(searchText) && !includesTag(excludedTags, tag),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function mergeTags(tags, addedTags) {
  return addedTags.reduce(
    (mergedTags, tag) => (includesTag(mergedTags, tag) ? mergedTags : [...mergedTags, tag]),
    tags,
  );
}
