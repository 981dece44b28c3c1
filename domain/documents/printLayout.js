// The page, letterhead and table rows shared by the quote PDF and the price list PDF.
import { renderHtml } from './html';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'PR', 'SV', 'VE'];

// Dimensions are in points.
const A4_PAGE = { name: 'A4', width: 595, height: 842, margin: 42 };
const LETTER_PAGE = { name: 'letter', width: 612, height: 792, margin: 42 };

const STYLES = renderHtml`
  * { box-sizing: border-box; }
  body { margin: 0; color: #14231A; overflow-wrap: anywhere;
    font: 10pt/1.45 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; }
  header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 14pt;
    border-bottom: 2pt solid #27592D; }
  h1 { margin: 0 0 4pt; color: #27592D; font-size: 22pt; line-height: 1.1; }
  h2, th { color: #4A574E; font-size: 8pt; font-weight: 600; letter-spacing: 0.04em;
    text-transform: uppercase; }
  h2 { margin: 0 0 2pt; break-after: avoid; }
  p { margin: 0; white-space: pre-wrap; }
  section { margin-top: 16pt; }
  table { width: 100%; border-collapse: collapse; }
  tr, .totals { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 6pt 0 6pt 12pt; text-align: left; }
  th:first-child, td:first-child { padding-left: 0; }
  .business { display: flex; align-items: flex-start; gap: 12pt; }
  .logo { max-width: 110pt; max-height: 56pt; }
  .name { font-size: 13pt; font-weight: 700; }
  .secondary { color: #4A574E; }
  .reference { flex-shrink: 0; max-width: 45%; text-align: right; }
  .columns { display: flex; gap: 24pt; }
  .columns > section { flex: 1; }
  .lines { margin-top: 18pt; }
  .lines th { border-bottom: 1pt solid #14231A; white-space: nowrap; }
  .lines td { border-bottom: 0.5pt solid #C9CFC4; }
  .description { display: flex; align-items: center; gap: 10pt; min-width: 130pt; }
  .photo { flex: none; width: 46pt; height: 46pt; border-radius: 5pt; object-fit: cover; }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .number.long { white-space: normal; font-size: 8pt; }
  .totals { width: auto; min-width: 45%; margin: 10pt 0 0 auto; }
  .totals td { padding-top: 3pt; padding-bottom: 3pt; }
  .totals .total td { padding-top: 7pt; border-top: 1.5pt solid #27592D; color: #27592D;
    font-size: 13pt; font-weight: 700; }
`;

// A longer number wraps, so that it cannot push the table off the page.
const MAX_UNWRAPPED_NUMBER_LENGTH = 24;

export function getPageFormat(regionCode) {
  return LETTER_REGIONS.includes(regionCode) ? LETTER_PAGE : A4_PAGE;
}

export function renderNumberCell(text) {
  const className = text.length > MAX_UNWRAPPED_NUMBER_LENGTH ? 'number long' : 'number';
  return renderHtml`<td class="${className}">${text}</td>`;
}

function renderImage(className, dataUri) {
  return renderHtml`<img class="${className}" alt="" src="${dataUri}">`;
}

/**
 * Renders the ruled table. A row is { description, thumbPath, numberTexts }.
 * imagesByPath maps a path to a data URI, because iOS cannot load local files when printing.
 */
export function renderLineTable(headings, rows, imagesByPath) {
  const [descriptionHeading, ...numberHeadings] = headings;
  const hasPhotos = rows.some(({ thumbPath }) => imagesByPath.has(thumbPath));

  function renderRow({ description, thumbPath, numberTexts }) {
    const photo = imagesByPath.has(thumbPath)
      ? renderImage('photo', imagesByPath.get(thumbPath))
      : hasPhotos && renderHtml`<span class="photo" style="height: 0"></span>`;
    return renderHtml`<tr><td><div class="description">${photo}<p>${description}</p></div></td>
      ${numberTexts.map(renderNumberCell)}</tr>`;
  }

  return renderHtml`<table class="lines">
    <thead><tr><th>${descriptionHeading}</th>
      ${numberHeadings.map((heading) => renderHtml`<th class="number">${heading}</th>`)}</tr></thead>
    <tbody>${rows.map(renderRow)}</tbody></table>`;
}

function renderBusiness(businessHeader, logoDataUri) {
  const [businessName, ...detailLines] = businessHeader.split('\n');
  return renderHtml`<div class="business">${logoDataUri && renderImage('logo', logoDataUri)}
    <div><p class="name">${businessName}</p><p class="secondary">${detailLines.join('\n')}</p></div>
  </div>`;
}

/** Returns the complete HTML document. */
export function renderDocument(
  { title, heading, reference, body },
  { businessHeader, logoPath, imagesByPath, pageFormat, formatter },
) {
  return renderHtml`<!DOCTYPE html>
<html lang="${formatter.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${title}</title>
<style>@page { size: ${pageFormat.name}; margin: ${pageFormat.margin}pt; }${STYLES}</style>
</head><body>
<header>${renderBusiness(businessHeader, imagesByPath.get(logoPath))}
  <div class="reference"><h1>${heading}</h1>${reference}</div></header>
${body}
</body></html>`.text;
}
