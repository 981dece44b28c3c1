// The tags of an item form: the current ones, a field for new ones, and suggestions.
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormField } from '@/components/fields/FormField';
import { mergeTags } from '@/domain/tags';

import { TagSuggestions } from './TagSuggestions';

export function TagEditor({ form }) {
  const { t } = useTranslation();
  const { tags, newTags: typedText } = form.values;
  const addTags = (addedTags) => form.setValues({ tags: mergeTags(tags, addedTags), newTags: '' });

  return (
    <Card>
      {tags.length > 0 && (
        <ChipGroup>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t('common.removeNamed', { name: tag })}
              icon="close"
              isSelected
              onPress={() => form.setValues({ tags: tags.filter((other) => other !== tag) })}
            />
          ))}
        </ChipGroup>
      )}
      <FormField
        form={form}
        name="newTags"
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => form.data.newTags?.length > 0 && addTags(form.data.newTags)}
      />
      <TagSuggestions typedText={typedText} excludedTags={tags} onPick={(tag) => addTags([tag])} />
    </Card>
  );
}
