// The Items tab: the photo grid with its summary, filters, price entry and select mode.
import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FullEmptyState, PendingQueryState } from '@/components/EmptyState';
import { FloatingButton, FloatingButtons } from '@/components/FloatingButtons';
import { usePhotoSources } from '@/components/overlays/usePhotoSources';
import { HeaderButton, TabScreen } from '@/components/Screen';
import { MAX_PICKED_PHOTO_COUNT } from '@/constants/limits';
import { useItemsState, useItemsStore } from '@/context/ItemsStoreContext';
import { hasAnyItem } from '@/database/itemQueries';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useBackButton } from '@/hooks/useBackButton';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useItemList } from '@/hooks/useItemList';
import { useBackgroundImport } from '@/hooks/usePhotoImport';
import { usePriceEntry } from '@/hooks/usePriceEntry';

import { ImportBanner } from './ImportBanner';
import { ItemGrid } from './ItemGrid';
import { PriceEntryBar } from './PriceEntryBar';
import { SelectionBar } from './SelectionBar';
import { SummaryCard } from './SummaryCard';
import { useItemExport } from './useItemExport';
import { useSelectionHeader } from './useSelectionHeader';

function NoItemsState({ onAddPhotos, onTakePhoto }) {
  const { t } = useTranslation();
  return (
    <FullEmptyState
      illustration="photos"
      title={t('items.emptyTitle')}
      message={t('items.emptyMessage')}
    >
      <Button label={t('photos.addPhotos')} icon="add" onPress={onAddPhotos} />
      <Button
        label={t('photos.takePhoto')}
        icon="camera-outline"
        variant="plain"
        onPress={onTakePhoto}
      />
    </FullEmptyState>
  );
}

export function ItemsScreen() {
  const { t } = useTranslation();
  const store = useItemsStore();
  const filter = useItemsState((state) => state.filter);
  const sortOrder = useItemsState((state) => state.sortOrder);
  const isSelecting = useItemsState((state) => state.selectedItemIds !== null);
  const isEditing = useItemsState((state) => state.editingItemId !== null);
  const isImporting = useItemsState((state) => state.photoImport?.isRunning);

  const getEditingItemId = useCallback(() => store.getState().editingItemId, [store]);
  const itemList = useItemList(filter, sortOrder, getEditingItemId);
  const catalogueQuery = useDatabaseQuery(['items'], hasAnyItem);
  const priceEntry = usePriceEntry(itemList);
  const selectionHeader = useSelectionHeader();
  const { pickPhotos, takePhoto } = usePhotoSources();
  const startImport = useBackgroundImport();
  const exportItems = useItemExport();
  const { runAction } = useActionRunner('photoPickFailed');

  const importFrom = (getPhotoUris) =>
    runAction('pick', async () => {
      // The import is not awaited: it runs on while the user works.
      startImport(await getPhotoUris());
    });
  const addPhotos = () => importFrom(() => pickPhotos(MAX_PICKED_PHOTO_COUNT));
  const addCameraPhoto = () => importFrom(takePhoto);

  async function startSelecting(itemIds) {
    await priceEntry.closeKeyboard();
    store.setState({ selectedItemIds: new Set(itemIds) });
  }

  const isFocused = useIsFocused();
  useBackButton(() => store.setState({ selectedItemIds: null }), isFocused && isSelecting);
  useBackButton(priceEntry.closeKeyboard, isFocused && isEditing);

  const hasItems = catalogueQuery.data;
  const headerActions = hasItems && (
    <>
      <HeaderButton
        label={t('selection.select')}
        icon="checkmark-circle-outline"
        onPress={() => startSelecting([])}
      />
      <HeaderButton label={t('export.list')} icon="share-outline" onPress={exportItems} />
    </>
  );
  const importBanner = !isSelecting && <ImportBanner onSelect={startSelecting} />;

  function renderContent() {
    if (!itemList.data) return <PendingQueryState query={itemList} />;
    if (hasItems === undefined) return <PendingQueryState query={catalogueQuery} />;
    if (!hasItems && !isImporting) {
      return <NoItemsState onAddPhotos={addPhotos} onTakePhoto={addCameraPhoto} />;
    }
    return (
      <>
        <SummaryCard filter={filter} />
        <ItemGrid
          itemList={itemList}
          priceEntry={priceEntry}
          banner={importBanner}
          onStartSelecting={startSelecting}
        />
        {!isSelecting && !isEditing && !isImporting && itemList.data.length > 0 && (
          <FloatingButtons>
            <FloatingButton
              label={t('photos.takePhoto')}
              icon="camera-outline"
              isSecondary
              onPress={addCameraPhoto}
            />
            <FloatingButton label={t('photos.addPhotos')} icon="add" onPress={addPhotos} />
          </FloatingButtons>
        )}
      </>
    );
  }

  const footer = isSelecting ? (
    <SelectionBar />
  ) : (
    isEditing && <PriceEntryBar priceEntry={priceEntry} />
  );
  return (
    <TabScreen
      title={t('items.title')}
      actions={headerActions}
      footer={footer}
      isWide
      {...selectionHeader}
    >
      {renderContent()}
    </TabScreen>
  );
}
