// The HTML of a quote PDF.
import { buildQuoteStatement, formatSummaryRow } from '../quoteStatement';
import { renderHtml } from './html';
import { renderDocument, renderLineTable, renderNumberCell } from './printLayout';

function renderSection(heading, strongText, text) {
  if (!strongText && !text) return null;
  return renderHtml`<section><h2>${heading}</h2><p class="name">${strongText}</p><p>${text}</p></section>`;
}

function renderLines(lines, currency, { imagesByPath, t, formatter }) {
  const headings = ['description', 'quantity', 'unitPrice', 'lineTotal'].map((column) =>
    t(`document.columns.${column}`),
  );
  const rows = lines.map(({ description, thumbPath, quantity, unitPrice, lineTotal }) => ({
    description,
    thumbPath,
    numberTexts: [
      formatter.formatNumber(quantity),
      unitPrice === null ? t('document.noPrice') : formatter.formatUnitPrice(unitPrice, currency),
      unitPrice === null ? '—' : formatter.formatAmount(lineTotal, currency),
    ],
  }));
  return renderLineTable(headings, rows, imagesByPath);
}

function renderTotals(summaryRows, quote, { t, formatter }) {
  const rows = summaryRows.map((row) => {
    const { kind, label, amountText } = formatSummaryRow(row, quote, { t, formatter });
    const rowLabel = kind === 'total' ? t('document.totalIn', { currency: quote.currency }) : label;
    return renderHtml`<tr class="${kind}"><td>${rowLabel}</td>${renderNumberCell(amountText)}</tr>`;
  });
  return renderHtml`<table class="totals">${rows}</table>`;
}

/** context: { businessHeader, logoPath, imagesByPath, pageFormat, t, formatter }. */
export function buildQuoteHtml(quote, context) {
  const { t, formatter } = context;
  const { lines, summaryRows } = buildQuoteStatement(quote);
  const renderDay = (column) =>
    renderHtml`<p><span class="secondary">${t(`document.columns.${column}`)}</span> ${formatter.formatDay(quote[column])}</p>`;

  return renderDocument(
    {
      title: quote.number,
      heading: t('document.quote'),
      reference: renderHtml`<p class="name">${quote.number}</p>${renderDay('issueDate')}${renderDay('validUntil')}`,
      body: renderHtml`
        <div class="columns">
          ${renderSection(t('document.columns.client'), quote.client, quote.clientAddress)}
          ${renderSection(t('document.project'), quote.project, '')}
        </div>
        ${renderLines(lines, quote.currency, context)}
        ${renderTotals(summaryRows, quote, context)}
        ${renderSection(t('document.paymentTerms'), '', quote.paymentTerms)}
        ${renderSection(t('document.notes'), '', quote.notes)}`,
    },
    context,
  );
}
