import { expect } from '@playwright/test';

import { LANGUAGE_LOCALES, test } from './fixtures';
import { readPdfPages } from '../support/pdfText';

async function openSampleDraft(driver) {
  const { t } = driver;
  await driver.openApp('sample=1');
  await driver.openTab(t('quotes.title'));
  await driver.tapControl(new RegExp(`, ${t('statuses.draft')}$`));
}

test('a priced purchase and an exported quote are still there after a restart', async ({
  driver,
}) => {
  await driver.openFreshInstall();
  const inputs = {
    Price: '10',
    Quantity: '2',
    Markup: '10',
    Shipping: '50',
    Tax: '5',
    'Platform fee': '2',
  };
  for (const [label, text] of Object.entries(inputs)) await driver.fillField(label, text);
  await driver.tapControl('Update rate');
  await driver.openTab('Quotes');
  await driver.tapControl('New quote');
  await driver.fillField('Client', '<b>小日子</b>');
  for (const [description, unitPrice] of Object.entries({ 抹茶: '100', Cup: '50' })) {
    await driver.tapControl('Add line');
    await driver.fillField('Description', description);
    await driver.fillField('Unit price', unitPrice);
    await driver.tapControl('Add');
  }
  await driver.fillField('Discount', '10');
  await driver.fillField('Tax', '5');

  const pdf = await driver.captureDownload(() => driver.tapControl('Export PDF'));
  await driver.openApp();

  expect(pdf.name).toMatch(/^Q\d{4}-0001\.pdf$/);
  expect(readPdfPages(pdf.bytes)[0]).toMatch(
    /<b> *小日子 *<\/b>[^]*抹茶[^]*Cup[^]*150\.00[^]*15\.00[^]*6\.75[^]*141\.75/,
  );
  await expect(driver.getText('NT$807.53')).toBeVisible();
  await driver.openTab('Quotes');
  await expect(driver.getControl('button', /小日子.*NT\$141\.75/)).toBeVisible();
});

test('dragging a line’s handle reorders the lines', async ({ driver, page }) => {
  await openSampleDraft(driver);
  const handles = page.getByRole('button', { name: /^Reorder/ });
  const { x, y, width, height } = await handles.first().boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(x + width / 2, y + height * 2, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();

  await expect(handles.nth(1)).toHaveAccessibleName('Reorder Uji matcha 40 g');
});

for (const locale of LANGUAGE_LOCALES) {
  test.describe(locale, () => {
    test.use({ locale, permissions: ['clipboard-read', 'clipboard-write'] });

    test('the PDF has the logo, header, address and terms but no cost or profit', async ({
      driver,
    }) => {
      const { t } = driver;
      await openSampleDraft(driver);

      const { bytes } = await driver.captureDownload(() => driver.tapControl(t('export.pdf')));

      const [text] = readPdfPages(bytes);
      expect(text).toMatch(
        new RegExp(`Tokyo Picks[^]*台中市西區[^]*4,389\\.00[^]*${t('document.paymentTerms')}`, 'i'),
      );
      expect(text).not.toMatch(/415\.8|2,541|380\.2/);
      expect(bytes.toString('latin1').match(/\/Subtype \/Image/g).length).toBeGreaterThanOrEqual(4);
    });

    test('Copy as text fills the clipboard and offers Mark as sent', async ({ driver, page }) => {
      const { t } = driver;
      await openSampleDraft(driver);

      await driver.tapControl(t('common.more'));
      await driver.tapControl(t('quotes.copyAsText'));
      await driver.tapControl(t('quotes.markAsSent'));

      expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
        t('document.field', { label: t('document.summary.total'), value: 'NT$4,389.00' }),
      );
      await expect(driver.getText(t('quotes.markedAsSent'))).toBeVisible();
    });

    test('a client suggestion fills in the address', async ({ driver }) => {
      const { t } = driver;
      await openSampleDraft(driver);
      await driver.tapControl(t('common.back'));
      await driver.tapControl(t('quotes.new'));

      await driver.fillField(t('fields.client'), '小日');
      await driver.tapControl(t('quotes.useClient', { client: '小日子選物' }));

      await expect(driver.getField(t('fields.clientAddress'))).toHaveValue(
        '台中市西區\n美村路一段',
      );
    });

    test('default terms, notes and validity days reach a new quote', async ({ driver }) => {
      const { t } = driver;
      await driver.openFreshInstall();
      await driver.tapControl(t('settings.title'));
      const defaults = { paymentTerms: '貨到付款', quoteNotes: 'Thanks', validityDayCount: '2' };
      for (const [name, text] of Object.entries(defaults)) {
        await driver.tapLabelledControl(t(`fields.${name}`));
        await driver.fillField(t(`fields.${name}`), text);
        await driver.tapControl(t('common.save'));
      }
      await driver.tapControl(t('common.back'));

      await driver.openTab(t('quotes.title'));
      await driver.tapControl(t('quotes.new'));

      await expect(driver.getField(t('fields.paymentTerms'))).toHaveValue('貨到付款');
      await expect(driver.getField(t('fields.notes'))).toHaveValue('Thanks');
      await driver.tapControl(t('common.save'));
      await driver.tapControl(t('common.back'));
      await expect(driver.getText(t('quotes.expiresIn', { count: 2 }))).toBeVisible();
    });

    test('the quote list exports a row for each quote', async ({ driver }) => {
      const { t } = driver;
      await driver.openApp('sample=1');
      await driver.openTab(t('quotes.title'));

      const { bytes } = await driver.captureDownload(() =>
        driver.tapControl(t('export.quoteListCsv')),
      );

      const rows = bytes.toString().trim().split('\r\n');
      expect(rows).toHaveLength(6);
      expect(rows[1]).toContain(
        `"小日子選物","${t('statuses.draft')}","TWD","4180.00","0.00","209.00","4389.00"`,
      );
    });

    for (const [optionKey, readText] of [
      ['export.priceList', (bytes) => readPdfPages(bytes).join()],
      ['export.itemCsv', (bytes) => bytes.toString()],
    ]) {
      test(`${optionKey} lists the items`, async ({ driver }) => {
        const { t } = driver;
        await driver.openApp('sample=1');
        await driver.openTab(t('items.title'));
        await driver.tapControl(t('export.list'));

        const { bytes } = await driver.captureDownload(() =>
          driver.tapLabelledControl(t(optionKey)),
        );

        expect(readText(bytes)).toMatch(
          new RegExp(`${t('document.columns.unitPrice')}[^]*小熊玩偶.*3,?300`, 'i'),
        );
      });
    }
  });
}
