// Adds, edits, moves and removes the lines of a quote form.
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';

import { useProgressDialog } from '@/components/overlays/ProgressDialog';
import { usePhotoSources } from '@/components/overlays/usePhotoSources';
import { useItemsToLines } from '@/components/pricing/useItemsToLines';
import { MAX_PICKED_PHOTO_COUNT } from '@/constants/limits';
import { useFormatter } from '@/context/LocaleContext';
import { useOverlays } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { formatOptionalInput } from '@/domain/pricingFields';
import { appendLines, assertLineCount, createQuoteLine } from '@/domain/quoteLines';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useImportPhotos } from '@/hooks/usePhotoImport';

import { ItemPickerSheet } from './ItemPickerSheet';
import { LineSheet } from './LineSheet';

export function useLineActions({ form, isStored }) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { decimalSeparator } = useFormatter();
  const { showOverlay } = useOverlays();
  const { pickPhotos } = usePhotoSources();
  const { runAction } = useActionRunner();
  const runWithProgress = useProgressDialog();
  const importPhotos = useImportPhotos();
  const addItemsToQuote = useItemsToLines();
  const { lines, currency } = form.values;

  async function addLine() {
    assertLineCount(lines.length + 1);
    const result = await showOverlay(LineSheet, { line: createQuoteLine(), currency });
    if (result) form.setValues({ lines: appendLines(lines, [result.line], generateId) });
  }

  async function editLine(index) {
    const position = { index, lineCount: lines.length };
    const result = await showOverlay(LineSheet, { line: lines[index], currency, position });
    if (!result) return;
    const newLines = lines.filter((line) => line !== lines[index]);
    if (result.line) newLines.splice(result.index, 0, result.line);
    form.setValues({ lines: newLines });
  }

  function moveLine(fromIndex, toIndex) {
    if (toIndex < 0 || toIndex >= lines.length) return;
    form.setValues({ lines: reorderItems(lines, fromIndex, toIndex) });
  }

  async function addSelection(selection) {
    // A typed tax rate must stand, and an amount discount must keep its currency.
    const isNewQuote =
      !isStored &&
      lines.length === 0 &&
      !form.isChanged('taxRate') &&
      form.values.discountType === 'percent';
    const quote = { taxRate: '0', discountValue: '0', ...form.data };
    const changes = await addItemsToQuote(quote, { ...selection, isNewQuote });
    if (!changes) return;
    form.setValues({ lines: changes.lines, currency: changes.currency });
    if (isNewQuote) {
      form.setValues({ taxRate: formatOptionalInput(changes.taxRate, { decimalSeparator }) });
    }
  }

  async function addItems() {
    const selection = await showOverlay(ItemPickerSheet);
    if (selection) await addSelection({ ...selection, sortOrder: 'newest' });
  }

  /** The photos also become items, so that discarding the quote does not lose them. */
  async function addPhotos() {
    const pickedUris = await pickPhotos(MAX_PICKED_PHOTO_COUNT);
    if (pickedUris.length === 0) return;
    assertLineCount(lines.length + pickedUris.length);
    const { itemIds } = await runWithProgress(
      { title: t('import.title'), unit: 'photos', totalCount: pickedUris.length },
      (job) => importPhotos(pickedUris, { ...job, currency }),
    );
    await addSelection({ itemIds, sortOrder: 'oldest' });
  }

  return {
    addLine: () => runAction('addLine', addLine),
    addItems: () => runAction('addItems', addItems),
    addPhotos: () => runAction('addPhotos', addPhotos),
    editLine: useLatestCallback(editLine),
    moveLine: useLatestCallback(moveLine),
  };
}
