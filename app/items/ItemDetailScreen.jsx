// One item: its full image and every field.
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/fields/FormField';
import { StatusField } from '@/components/fields/StatusField';
import { ItemPhotoButton } from '@/components/items/ItemPhotoButton';
import { ItemPriceFields } from '@/components/items/ItemPriceFields';
import { useChoiceDialog } from '@/components/overlays/ChoiceDialog';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { PendingRecordScreen } from '@/components/PendingRecordScreen';
import { DetailScreen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { radii } from '@/constants/layout';
import { useStorage } from '@/context/StorageContext';
import { getItem } from '@/database/itemQueries';
import { ITEM_STATUSES } from '@/domain/items';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useItemForm } from '@/hooks/useItemForm';
import { useToast } from '@/hooks/useToast';
import { deleteItems } from '@/operations/items';

import { TagEditor } from './TagEditor';

// A taller photo is letterboxed, so that the fields stay within reach.
const MIN_PHOTO_ASPECT_RATIO = 1;

function FullPhoto({ uri, label }) {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="none"
      onLoad={({ source }) =>
        setAspectRatio(Math.max(source.width / source.height, MIN_PHOTO_ASPECT_RATIO))
      }
      style={[styles.photo, { aspectRatio }]}
    />
  );
}

function ItemEditor({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const { showSuccess } = useToast();
  const { confirmAction } = useChoiceDialog();
  const { runAction, runningActionName } = useActionRunner();
  const { form, photoUri, saveForm } = useItemForm(item);
  const { requestLeave, runDeletion } = useLeaveGuard({ form, saveForm, runAction });

  async function saveAndLeave() {
    if (!(await saveForm())) return;
    showSuccess(t('items.saved'));
    navigation.goBack();
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirmAction({
      title: t('common.deleteNamed', { name: item.name }),
      message: t('items.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runDeletion(() => deleteItems(storage, [item.id]));
    showSuccess(t('selection.deleted', { count: 1 }));
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      variant="onHeader"
      isCompact
      isBusy={runningActionName === 'save'}
      onPress={() => runAction('save', saveAndLeave)}
    />
  );
  return (
    <DetailScreen title={item.name} onBack={requestLeave} actions={saveButton}>
      <ScreenScrollView>
        <Card>
          {photoUri && <FullPhoto uri={photoUri} label={t('items.photoOf', { name: item.name })} />}
          <ItemPhotoButton form={form} hasPhoto={photoUri !== null} />
        </Card>
        <Card>
          <ItemPriceFields form={form}>
            <StatusField
              statuses={ITEM_STATUSES}
              status={form.values.status}
              onChange={(status) => form.setValues({ status })}
            />
          </ItemPriceFields>
          <FormField form={form} name="note" multiline />
        </Card>
        <TagEditor form={form} />
        <Button
          label={t('items.deleteItem')}
          icon="trash-outline"
          variant="danger"
          onPress={() => runAction('delete', confirmAndDelete)}
        />
      </ScreenScrollView>
    </DetailScreen>
  );
}

export function ItemDetailScreen({ route }) {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const runQuery = useCallback((connection) => getItem(connection, itemId), [itemId]);
  const itemQuery = useDatabaseQuery([], runQuery);
  if (!itemQuery.data) return <PendingRecordScreen title={t('items.title')} query={itemQuery} />;
  return <ItemEditor key={itemQuery.data.id} item={itemQuery.data} />;
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.field },
});
