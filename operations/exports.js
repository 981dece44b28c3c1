// Builds PDF and CSV files. Each function returns { uri, mimeType } for the share sheet.
// Their options are { t, formatter, signal, onProgress }, and for a PDF also includesPhotos.
import { getSettings } from '@/database/settingsRepository';
import { toCalendarDay } from '@/domain/calendarDays';
import { buildQuoteCsv, createItemListFormat, createQuoteListFormat } from '@/domain/documents/csv';
import { buildPriceListHtml } from '@/domain/documents/priceListHtml';
import { getPageFormat } from '@/domain/documents/printLayout';
import { buildQuoteHtml } from '@/domain/documents/quoteHtml';
import { getImageFormat } from '@/domain/files';

import { createExportUri } from './exportFiles';
import { getImageUri } from './imageFiles';
import { createCheckpoint } from './scheduling';

const CSV_BATCH_ROW_COUNT = 250;

/** A missing file is left out, so that one lost photo does not block the document. */
async function readImageDataUris(context, imagePaths, { awaitCheckpoint, onProgress }) {
  const { fileStore } = context;
  const imagesByPath = new Map();
  for (const [index, imagePath] of imagePaths.entries()) {
    const uri = getImageUri(context, imagePath);
    if ((await fileStore.getByteCount(uri)) > 0) {
      const base64 = await fileStore.readBase64(uri);
      imagesByPath.set(imagePath, `data:image/${getImageFormat(imagePath)};base64,${base64}`);
    }
    onProgress?.({ processedCount: index + 1, totalCount: imagePaths.length });
    await awaitCheckpoint();
  }
  return imagesByPath;
}

async function exportPdf(context, { title, rows, buildHtml }, options) {
  const { database, fileStore, locale, pdfRenderer } = context;
  const { includesPhotos, signal, onProgress, t, formatter } = options;
  const awaitCheckpoint = createCheckpoint(signal);
  const { businessHeader, logoPath } = await database.read(getSettings);
  const thumbPaths = includesPhotos ? rows.map((row) => row.thumbPath) : [];
  const imagePaths = [...new Set([logoPath, ...thumbPaths])].filter(Boolean);
  const imagesByPath = await readImageDataUris(context, imagePaths, {
    awaitCheckpoint,
    onProgress,
  });

  const pageFormat = getPageFormat(locale.regionCode);
  const html = buildHtml({ businessHeader, logoPath, imagesByPath, pageFormat, t, formatter });
  const renderedUri = await pdfRenderer.renderPdf(html, pageFormat);
  await awaitCheckpoint();
  const uri = await createExportUri(context, title, 'pdf');
  await fileStore.moveFile(renderedUri, uri);
  return { uri, mimeType: 'application/pdf' };
}

async function exportCsv(context, title, csv) {
  const uri = await createExportUri(context, title, 'csv');
  await context.fileStore.writeText(uri, csv);
  return { uri, mimeType: 'text/csv' };
}

async function exportListCsv(
  context,
  { title, rows, csvHeader, formatBatch },
  { signal, onProgress },
) {
  const awaitCheckpoint = createCheckpoint(signal);
  let csv = csvHeader;
  for (let startIndex = 0; startIndex < rows.length; startIndex += CSV_BATCH_ROW_COUNT) {
    onProgress?.({ processedCount: startIndex, totalCount: rows.length });
    await awaitCheckpoint();
    csv += formatBatch(rows.slice(startIndex, startIndex + CSV_BATCH_ROW_COUNT));
  }
  return exportCsv(context, title, csv);
}

export function exportQuotePdf(context, quote, options) {
  const buildHtml = (documentContext) => buildQuoteHtml(quote, documentContext);
  return exportPdf(context, { title: quote.number, rows: quote.lines, buildHtml }, options);
}

export function exportQuoteCsv(context, quote, { t }) {
  return exportCsv(context, quote.number, buildQuoteCsv(quote, t));
}

export function exportPriceListPdf(context, items, options) {
  const today = toCalendarDay(context.clock.getNow());
  const title = `${options.t('document.priceList')} ${today}`;
  const buildHtml = (documentContext) => buildPriceListHtml(items, today, documentContext);
  return exportPdf(context, { title, rows: items, buildHtml }, options);
}

export function exportItemListCsv(context, items, options) {
  const title = `${options.t('items.title')} ${toCalendarDay(context.clock.getNow())}`;
  return exportListCsv(
    context,
    { title, rows: items, ...createItemListFormat(options.t) },
    options,
  );
}

export function exportQuoteListCsv(context, quotes, options) {
  const today = toCalendarDay(context.clock.getNow());
  const title = `${options.t('quotes.title')} ${today}`;
  return exportListCsv(
    context,
    { title, rows: quotes, ...createQuoteListFormat(options.t, today) },
    options,
  );
}
