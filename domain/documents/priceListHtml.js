// The HTML of a price list PDF. Notes, tags and statuses are private, so they are left out.
import { renderHtml } from './html';
import { renderDocument, renderLineTable } from './printLayout';

/** context is the same as for buildQuoteHtml. */
export function buildPriceListHtml(items, today, context) {
  const { imagesByPath, t, formatter } = context;

  function formatPrice({ price, currency }) {
    return price === null ? t('document.noPrice') : formatter.formatUnitMoney(price, currency);
  }

  function formatDescription({ name, includedTaxPct }) {
    if (includedTaxPct === null) return name;
    return `${name}\n${t('items.includedTax', { percent: formatter.formatPercent(includedTaxPct) })}`;
  }

  const headings = ['name', 'quantity', 'unitPrice'].map((column) =>
    t(`document.columns.${column}`),
  );
  const rows = items.map((item) => ({
    description: formatDescription(item),
    thumbPath: item.thumbPath,
    numberTexts: [formatter.formatNumber(item.quantity), formatPrice(item)],
  }));
  return renderDocument(
    {
      title: t('document.priceList'),
      heading: t('document.priceList'),
      reference: renderHtml`<p class="secondary">${formatter.formatDay(today)}</p>`,
      body: renderLineTable(headings, rows, imagesByPath),
    },
    context,
  );
}
