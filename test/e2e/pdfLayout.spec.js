// Prints quotes with Chromium. The PDFs are kept in each test's output directory for inspection.
import { expect, test } from '@playwright/test';

import { getPageFormat } from '@/domain/documents/printLayout';
import { buildQuoteHtml } from '@/domain/documents/quoteHtml';

import { buildQuote, buildTextOptions } from '../support/builders';
import { readPdfInfo, readPdfPages } from '../support/pdfText';

async function printQuote(page, fields, { language = 'en', regionCode = 'TW' } = {}) {
  const html = buildQuoteHtml(buildQuote({ client: 'Maple Books', taxRate: '5', ...fields }), {
    businessHeader: 'Tokyo Picks\nTaipei',
    imagesByPath: new Map(),
    pageFormat: getPageFormat(regionCode),
    ...buildTextOptions(language),
  });
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true, path: test.info().outputPath('quote.pdf') });
}

for (const [regionCode, paperName] of Object.entries({ TW: 'A4', US: 'letter' })) {
  test(`a one-line quote in region ${regionCode} is one ${paperName} page`, async ({ page }) => {
    const pdf = await printQuote(page, { lines: [{ unitPrice: '100' }] }, { regionCode });

    expect(readPdfInfo(pdf)).toMatch(new RegExp(`Pages: +1\\n[^]*\\(${paperName}\\)`));
  });
}

test('no row of a 60-line quote is split across pages', async ({ page }) => {
  const lineNumbers = Array.from({ length: 60 }, (_, index) => index + 101);
  const lines = lineNumbers.map((number) => ({
    description: `start${number} ${'hand-finished cast iron '.repeat(number % 7)}end${number}`,
    unitPrice: `${number}.25`,
  }));

  const pages = readPdfPages(await printQuote(page, { lines }));

  const isWholeOnOnePage = (number) =>
    pages.some((text) =>
      [`start${number}`, `end${number}`, `${number}.25`].every((part) => text.includes(part)),
    );
  expect(pages.length).toBeGreaterThan(1);
  expect(lineNumbers.filter((number) => !isWholeOnOnePage(number))).toEqual([]);
});

test('a Chinese quote prints long names and 12-digit amounts whole', async ({ page }) => {
  const lines = [
    {
      description: '南部鐵器冬季限定手工鑄鐵茶壺'.repeat(4),
      quantity: '1000',
      unitPrice: '987654321098.76',
    },
  ];

  const [text] = readPdfPages(
    await printQuote(page, { client: '小日子選物', lines }, { language: 'zh-Hant' }),
  );

  expect(text).toMatch(/報價單[^]*2027\s*年[^]*987,654,321,098\.76[^]*1,037,037,037,153,698\.00/);
  expect(text.match(/鐵/g)).toHaveLength(8);
});
