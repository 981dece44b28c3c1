// The batch actions on the selection. Each asks what it needs, writes once and leaves select mode.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useChoiceDialog } from '@/components/overlays/ChoiceDialog';
import { useCurrencyPicker } from '@/components/overlays/CurrencyPickerSheet';
import { useOptionPicker, useStatusPicker } from '@/components/overlays/OptionSheet';
import { useProgressDialog } from '@/components/overlays/ProgressDialog';
import { useItemsToLines } from '@/components/pricing/useItemsToLines';
import { useItemsStore } from '@/context/ItemsStoreContext';
import { useOverlays } from '@/context/OverlayContext';
import { useStorage } from '@/context/StorageContext';
import { getQuote } from '@/database/quoteQueries';
import { ITEM_STATUSES } from '@/domain/items';
import { useToast } from '@/hooks/useToast';
import { changeItems, deleteItems, tagItems, untagItems } from '@/operations/items';
import { prepareDraftQuote, saveQuote } from '@/operations/quotes';

import { AddTagSheet } from './AddTagSheet';
import { QuotePickerSheet } from './QuotePickerSheet';
import { useTagPicker } from './TagPickerSheet';

// Deleting the image files of more items than this can take a second.
const MIN_PROGRESS_ITEM_COUNT = 200;

export function useBatchActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const store = useItemsStore();
  const { showOverlay } = useOverlays();
  const { showSuccess } = useToast();
  const { confirmAction } = useChoiceDialog();
  const runWithProgress = useProgressDialog();
  const pickOption = useOptionPicker();
  const pickStatus = useStatusPicker();
  const pickCurrency = useCurrencyPicker();
  const pickTag = useTagPicker();
  const addItems = useItemsToLines();

  const getItemIds = () => [...store.getState().selectedItemIds];

  function leaveSelectMode() {
    // A finished import's banner is out of date once its items have been changed.
    store.setState(({ photoImport }) => ({
      selectedItemIds: null,
      photoImport: photoImport?.isRunning ? photoImport : null,
    }));
  }

  /** Does nothing when the user cancelled, which leaves `answer` undefined. */
  async function applyAnswer(answer, writeItems, messageKey = 'selection.updated') {
    if (answer === undefined) return;
    const itemIds = getItemIds();
    await writeItems(storage, itemIds, answer);
    leaveSelectMode();
    showSuccess(t(messageKey, { count: itemIds.length }));
  }

  function deleteWithProgress(context, itemIds) {
    if (itemIds.length < MIN_PROGRESS_ITEM_COUNT) return deleteItems(context, itemIds);
    const initialState = { title: t('selection.deleting'), unit: 'images', isCancellable: false };
    return runWithProgress(initialState, (job) => deleteItems(context, itemIds, job));
  }

  async function fillQuote(quote, options) {
    const { sortOrder } = store.getState();
    const changes = await addItems(quote, { itemIds: getItemIds(), sortOrder, ...options });
    if (!changes) return;
    await saveQuote(storage, { ...quote, ...changes });
    leaveSelectMode();
    navigation.navigate('QuoteEditor', { quoteId: quote.id });
  }

  async function createQuote(options) {
    const draft = await storage.database.read((connection) =>
      prepareDraftQuote(connection, storage),
    );
    await fillQuote(draft, {
      isNewQuote: true,
      confirmLabel: t('pricing.createQuote'),
      ...options,
    });
  }

  return {
    createQuote: () => createQuote({ usesMarkup: false }),
    priceWithMarkup: () => createQuote({ usesMarkup: true }),

    async addToQuote() {
      const choice = await showOverlay(QuotePickerSheet);
      if (!choice) return;
      if (choice.quoteId === null) await createQuote({ usesMarkup: false });
      else {
        const quote = await storage.database.read((connection) =>
          getQuote(connection, choice.quoteId),
        );
        await fillQuote(quote, { isNewQuote: false });
      }
    },

    async setStatus() {
      const status = await pickStatus(ITEM_STATUSES);
      await applyAnswer(status && { status }, changeItems);
    },

    async setCurrency() {
      const currency = await pickCurrency({ subtitle: t('selection.currencyHint') });
      await applyAnswer(currency && { currency }, changeItems);
    },

    async editTags() {
      const change = await pickOption({
        title: t('selection.editTags'),
        options: [
          { value: 'add', label: t('selection.addTag'), icon: 'add-circle-outline' },
          { value: 'remove', label: t('selection.removeTag'), icon: 'remove-circle-outline' },
        ],
      });
      if (change === 'add') await applyAnswer(await showOverlay(AddTagSheet), tagItems);
      if (change === 'remove') {
        const tag = await pickTag({ title: t('selection.removeTag'), itemIds: getItemIds() });
        await applyAnswer(tag, untagItems);
      }
    },

    async deleteSelection() {
      const isConfirmed = await confirmAction({
        title: t('selection.deleteTitle', { count: getItemIds().length }),
        message: t('items.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      await applyAnswer(isConfirmed, deleteWithProgress, 'selection.deleted');
    },
  };
}
