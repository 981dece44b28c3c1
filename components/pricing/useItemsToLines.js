// Adds items to a quote, through the pricing sheet when they need converting or marking up.
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/context/OverlayContext';
import { useStorage } from '@/context/StorageContext';
import { listItemCards } from '@/database/itemQueries';
import {
  copyItemsToLines,
  getInitialTaxRate,
  listForeignCurrencies,
  wouldChargeTaxTwice,
} from '@/domain/itemPricing';
import { appendLines, assertLineCount } from '@/domain/quoteLines';
import { useToast } from '@/hooks/useToast';

import { PricingSheet } from './PricingSheet';

/**
 * The returned function resolves to the quote's new { currency, taxRate, lines }, or undefined.
 * Only with isNewQuote may the items or the sheet change the currency and the tax rate.
 */
export function useItemsToLines() {
  const { t } = useTranslation();
  const { database, generateId } = useStorage();
  const { showOverlay } = useOverlays();
  const { showInfo } = useToast();

  function copyItems(items, quote) {
    const lines = appendLines(quote.lines, copyItemsToLines(items, quote), generateId);
    return { currency: quote.currency, taxRate: quote.taxRate, lines };
  }

  return async function addItems(
    quote,
    { itemIds, sortOrder, isNewQuote, usesMarkup, confirmLabel },
  ) {
    assertLineCount(quote.lines.length + itemIds.length);
    const items = await database.read((connection) =>
      listItemCards(connection, { filter: { itemIds }, sortOrder }),
    );
    const taxRate = isNewQuote ? getInitialTaxRate(items, quote.taxRate) : quote.taxRate;
    const taxedQuote = { ...quote, taxRate };

    const needsPricing = usesMarkup || listForeignCurrencies(items, quote.currency).length > 0;
    const changes = needsPricing
      ? await showOverlay(PricingSheet, { items, quote: taxedQuote, isNewQuote, confirmLabel })
      : copyItems(items, taxedQuote);

    if (changes && items.some((item) => wouldChargeTaxTwice(item, changes.taxRate))) {
      showInfo(t('pricing.taxRemoved'));
    }
    return changes;
  };
}
