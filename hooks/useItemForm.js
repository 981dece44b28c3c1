// The form of a new or stored item.
import { useFormatter } from '@/context/LocaleContext';
import { useStorage } from '@/context/StorageContext';
import { formatDecimalInput } from '@/domain/decimalInput';
import { createItemSchemas, formatItemPriceInput } from '@/domain/items';
import { mergeTags } from '@/domain/tags';
import { getImageUri } from '@/operations/imageFiles';
import { saveItem } from '@/operations/items';

import { useSchemaForm } from './useSchemaForm';

export function useItemForm(item) {
  const storage = useStorage();
  const { decimalSeparator } = useFormatter();
  const form = useSchemaForm(
    {
      ...item,
      price: formatItemPriceInput(item, decimalSeparator),
      quantity: formatDecimalInput(item.quantity, { decimalSeparator, currencyDigits: 0 }),
      newTags: '',
      newPhoto: null,
    },
    (values) => createItemSchemas(values, decimalSeparator),
  );

  /** Resolves to whether the form was valid and is now stored. */
  async function saveForm() {
    const submission = form.submitValues();
    if (!submission) return false;
    const { newTags, newPhoto, ...fields } = submission.data;
    // A tag that was typed but not confirmed is saved too.
    await saveItem(storage, { ...fields, tags: mergeTags(fields.tags, newTags) }, newPhoto);
    form.markSaved(submission.values);
    return true;
  }

  const photoUri =
    form.values.newPhoto?.imageUri ?? getImageUri(storage, item.imagePath ?? item.thumbPath);
  return { form, photoUri, saveForm };
}
