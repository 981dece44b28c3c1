// The progress of the latest import, and its currency, which one step changes for all its photos.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { useCurrencyPicker } from '@/components/overlays/CurrencyPickerSheet';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useItemsState, useItemsStore } from '@/context/ItemsStoreContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import { listItemIds } from '@/database/itemQueries';
import { useActionRunner } from '@/hooks/useActionRunner';
import { changeImportCurrency } from '@/operations/photos';

function useImportTitle({ itemIds, processedCount, failedCount, isRunning }) {
  const { t } = useTranslation();
  if (isRunning) return t('import.progress', { processedCount, totalCount: itemIds.length });
  const addedText = t('import.added', { count: processedCount - failedCount });
  return failedCount === 0 ? addedText : `${addedText} · ${t('import.failed', { failedCount })}`;
}

function ImportStatus({ photoImport, onSelect }) {
  const { t } = useTranslation();
  const storage = useStorage();
  const store = useItemsStore();
  const { importCurrency, baseCurrency } = useSettings();
  const pickCurrency = useCurrencyPicker();
  const { runAction } = useActionRunner();
  const title = useImportTitle(photoImport);
  const { itemIds, processedCount, isRunning, cancelImport } = photoImport;
  const currency = importCurrency ?? baseCurrency;

  async function changeCurrency() {
    const subtitle = t('selection.currencyHint');
    const pickedCurrency = await pickCurrency({ selectedCurrency: currency, subtitle });
    if (pickedCurrency) await changeImportCurrency(storage, itemIds, pickedCurrency);
  }

  // Skipped and deleted photos have an id in itemIds but no row.
  async function selectImportedItems() {
    await onSelect(
      await storage.database.read((connection) => listItemIds(connection, { itemIds })),
    );
  }

  return (
    <Card background="primaryContainer" style={styles.card}>
      <Row style={styles.titleRow}>
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        {!isRunning && (
          <IconButton
            label={t('common.dismiss')}
            icon="close"
            onPress={() => store.setState({ photoImport: null })}
          />
        )}
      </Row>
      {isRunning && <ProgressBar label={title} fraction={processedCount / (itemIds.length || 1)} />}
      <ChipGroup>
        <Chip
          label={t('import.currency', { currency })}
          icon="chevron-down"
          onPress={() => runAction('currency', changeCurrency)}
        />
        {isRunning ? (
          <Chip label={t('common.cancel')} onPress={cancelImport} />
        ) : (
          <Chip
            label={t('import.select')}
            onPress={() => runAction('select', selectImportedItems)}
          />
        )}
      </ChipGroup>
    </Card>
  );
}

export function ImportBanner({ onSelect }) {
  const photoImport = useItemsState((state) => state.photoImport);
  return photoImport && <ImportStatus photoImport={photoImport} onSelect={onSelect} />;
}

const styles = StyleSheet.create({
  // The same height while running and when finished keeps the cards below from moving.
  card: {
    minHeight: 100,
    justifyContent: 'space-between',
    gap: 0,
    paddingTop: 0,
    paddingBottom: 6,
  },
  titleRow: { minHeight: 44, marginRight: -spacing.md },
  title: { flex: 1 },
});
