// Exports the items that the grid shows, as a PDF price list or as CSV.
import { useTranslation } from 'react-i18next';

import { useOptionPicker } from '@/components/overlays/OptionSheet';
import { useFileSharing } from '@/components/overlays/useFileSharing';
import { useItemsStore } from '@/context/ItemsStoreContext';
import { useStorage } from '@/context/StorageContext';
import { listItemCards, listItemIds, listItems } from '@/database/itemQueries';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useToast } from '@/hooks/useToast';
import { exportItemListCsv, exportPriceListPdf } from '@/operations/exports';

export function useItemExport() {
  const { t } = useTranslation();
  const { database } = useStorage();
  const store = useItemsStore();
  const pickOption = useOptionPicker();
  const { shareCsv, sharePdf } = useFileSharing();
  const { showProblem } = useToast();
  const { runAction } = useActionRunner('exportFailed');

  async function exportItems() {
    const { filter, sortOrder } = store.getState();
    const readItems = (listRows) =>
      database.read((connection) => listRows(connection, { filter, sortOrder }));
    const itemIds = await database.read((connection) => listItemIds(connection, filter));
    if (itemIds.length === 0) {
      showProblem(t('export.nothingToExport'));
      return;
    }

    const format = await pickOption({
      title: t('export.list'),
      subtitle: t('export.itemCount', { count: itemIds.length }),
      options: ['priceList', 'itemCsv'].map((value) => ({
        value,
        label: t(`export.${value}`),
        description: t(`export.${value}Description`),
        icon: value === 'priceList' ? 'document-text-outline' : 'grid-outline',
      })),
    });
    if (format === 'itemCsv') await shareCsv(exportItemListCsv, await readItems(listItems));
    if (format === 'priceList') {
      const items = await readItems(listItemCards);
      await sharePdf(exportPriceListPdf, items, { rows: items, showsPhotos: true });
    }
  }

  return () => runAction('export', exportItems);
}
