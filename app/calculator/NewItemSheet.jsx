// Saves the Calculator's unit price as an item.
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ItemPhotoButton } from '@/components/items/ItemPhotoButton';
import { ItemPriceFields } from '@/components/items/ItemPriceFields';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { Row } from '@/components/Row';
import { radii } from '@/constants/layout';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useItemForm } from '@/hooks/useItemForm';
import { useToast } from '@/hooks/useToast';

export function NewItemSheet({ item, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { form, photoUri, saveForm } = useItemForm(item);
  const { runAction, runningActionName } = useActionRunner();

  async function saveAndClose() {
    if (!(await saveForm())) return;
    showSuccess(t('items.saved'));
    onClose();
  }

  return (
    <BottomSheet title={t('items.newItem')} hasChanges={form.hasChanges}>
      <ItemPriceFields form={form} />
      <Row>
        {photoUri && <Image source={{ uri: photoUri }} style={styles.photo} aria-hidden />}
        <ItemPhotoButton form={form} hasPhoto={photoUri !== null} style={styles.photoButton} />
      </Row>
      <Button
        label={t('items.saveItem')}
        isBusy={runningActionName === 'save'}
        onPress={() => runAction('save', saveAndClose)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: radii.field },
  photoButton: { flex: 1 },
});
