// Asks for tags to add to the selection, and closes with their list.
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormField } from '@/components/fields/FormField';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { tagListSchema } from '@/domain/tags';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { TagSuggestions } from './TagSuggestions';

export function AddTagSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm({ newTags: '' }, () => ({ newTags: tagListSchema }));
  const hasTags = form.data.newTags?.length > 0;
  const submitTags = () => hasTags && onClose(form.data.newTags);

  return (
    <BottomSheet title={t('selection.addTag')} hasChanges={form.hasChanges}>
      <FormField form={form} name="newTags" autoCapitalize="none" onSubmitEditing={submitTags} />
      <TagSuggestions typedText={form.values.newTags} onPick={(tag) => onClose([tag])} />
      <Button label={t('common.add')} disabled={!hasTags} onPress={submitTags} />
    </BottomSheet>
  );
}
