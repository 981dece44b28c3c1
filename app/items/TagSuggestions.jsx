// The most used tags that match the typed text, as chips.
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/Chip';
import { listTags } from '@/database/itemQueries';
import { filterTagSuggestions } from '@/domain/tags';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function TagSuggestions({ typedText, excludedTags = [], onPick }) {
  const { t } = useTranslation();
  const { data: storedTags = [] } = useDatabaseQuery([], listTags);
  const allTags = storedTags.map(({ tag }) => tag);
  const suggestions = filterTagSuggestions(allTags, typedText, excludedTags);
  if (suggestions.length === 0) return null;

  return (
    <ChipGroup>
      {suggestions.map((tag) => (
        <Chip
          key={tag}
          label={tag}
          aria-label={t('items.addNamedTag', { tag })}
          icon="add"
          onPress={() => onPick(tag)}
        />
      ))}
    </ChipGroup>
  );
}
