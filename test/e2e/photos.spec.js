import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';

import { createBackup } from '@/operations/createBackup';

import { test } from './fixtures';
import { openTestStorage, storeItems } from '../support/builders';
import { deleteTemporaryDirectories } from '../support/nodeFileStore';
import { readPdfPages } from '../support/pdfText';
import { getSamplePhotoPath } from '../support/previewDriver';

const PHOTO_COUNT = 20;
const MAX_TAP_COUNT = 12;

// rotated.jpeg is 3000 × 2000 with EXIF orientation 6 and GPS data; its left third is red.
const FIXTURE_PATHS = ['rotated', 'tiny', 'corrupt'].map((name) =>
  path.resolve(__dirname, `../fixtures/photos/${name}.jpeg`),
);

/** Runs in the page. */
async function describeStoredImages() {
  const cache = await caches.open('preview-files');
  const requests = (await cache.keys()).filter(({ url }) => url.includes('-images/'));
  return Promise.all(
    requests.map(async (request) => {
      const blob = await (await cache.match(request)).blob();
      const bitmap = await createImageBitmap(blob);
      const canvasContext = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      canvasContext.drawImage(bitmap, 0, 0);
      const [red, , blue] = canvasContext.getImageData(bitmap.width - 1, 0, 1, 1).data;
      const hasExif = (await blob.text()).includes('Exif');
      return {
        size: `${bitmap.width}×${bitmap.height}`,
        type: blob.type,
        hasExif,
        isTopRightRed: red > blue,
      };
    }),
  );
}

async function importFiles(driver, filePaths) {
  await driver.openTab('Items');
  await driver.chooseFiles(() => driver.tapControl('Add photos'), filePaths);
  await driver.getText('Select these').waitFor({ timeout: 60_000 });
}

test.afterAll(deleteTemporaryDirectories);

test('real JPEGs are stored upright, within the size limits and without EXIF', async ({
  driver,
  page,
}) => {
  await driver.openFreshInstall();

  await importFiles(driver, [...FIXTURE_PATHS, getSamplePhotoPath('bear.jpeg')]);

  await expect(driver.getText('3 photos added · 1 skipped')).toBeVisible();
  await expect(driver.getText('priced 0 / 3')).toBeVisible();
  expect(await page.evaluate(describeStoredImages)).toEqual(
    ['1067×1600', '267×400', '12×8', '12×8', '1000×800', '400×320'].map((size) => ({
      size,
      type: 'image/jpeg',
      hasExif: false,
      isTopRightRed: true,
    })),
  );
});

test(`${PHOTO_COUNT} photos become a converted, marked-up PDF in at most ${MAX_TAP_COUNT} taps`, async ({
  driver,
  page,
}) => {
  await driver.openFreshInstall();
  driver.tapCount = 0;

  await importFiles(driver, Array(PHOTO_COUNT).fill(getSamplePhotoPath('matcha.jpeg')));
  await driver.tapControl('Prices in TWD');
  await driver.tapLabelledControl('JPY', 'radio');
  await driver.tapControl('Price of Item 1 in JPY', 'textbox');
  // Typing a price and pressing Next is "entering the prices", which is not counted.
  for (let number = 1; number <= PHOTO_COUNT; number += 1) {
    await expect(driver.getField(`Price of Item ${number} in JPY`)).toBeFocused();
    await page.keyboard.type(`${number}000`);
    await driver.getControl('button', 'Next').click();
  }
  await driver.tapControl('Select');
  await driver.tapControl('Select all');
  await driver.tapControl('New quote');
  await driver.tapControl('Update rate');
  await driver.fillField('Markup', '10');
  await driver.tapControl('Create quote');
  const { bytes } = await driver.captureDownload(() => driver.tapControl('Export PDF'));

  // ¥210,000 × 0.21 × 1.1
  expect(readPdfPages(bytes).join()).toMatch(
    /Item 1 +1 +231\.00[^]*Item 20 +1 +4,620\.00[^]*Total \(TWD\) +48,510\.00/,
  );
  expect(driver.tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a half-typed price stays with its item when the card is recycled', async ({
  driver,
  page,
}) => {
  await driver.openFreshInstall();
  await importFiles(driver, Array(50).fill(FIXTURE_PATHS[1]));
  await driver.fillField('Price of Item 1 in TWD', '12');

  await page.mouse.wheel(0, 20_000);
  await expect(driver.getField('Price of Item 1 in TWD')).toHaveCount(0);
  await page.keyboard.type('34');

  await expect(driver.getText('priced 1 / 50')).toBeVisible();
  await expect(driver.getText('NT$12.00')).toBeVisible();
});

test('Next reaches an unpriced card beyond the loaded pages', async ({ driver }) => {
  const storage = await openTestStorage();
  await storeItems(storage, [
    { name: 'First' },
    ...Array(200).fill({ price: '1' }),
    { name: 'Last' },
  ]);
  await driver.openFreshInstall();
  await driver.restoreBackup(fileURLToPath((await createBackup(storage)).uri));
  await driver.openTab('Items');
  await driver.fillField('Price of First in TWD', '5');

  await driver.tapControl('Next');

  await expect(driver.getField('Price of Last in TWD')).toBeFocused();
  await expect(driver.getField('Price of Last in TWD')).toBeInViewport();
});

test('a new import scrolls the grid to its banner', async ({ driver, page }) => {
  await driver.openApp('sample=1');
  await driver.openTab('Items');
  await driver.getText('Dot-grid notebook').scrollIntoViewIfNeeded();

  await driver.chooseFiles(() => driver.tapControl('Add photos'), FIXTURE_PATHS[1]);

  await expect(page.getByText('1 photo added')).toBeInViewport();
});

test('a backup restores photos into a fresh install', async ({ driver, page }) => {
  await driver.openApp('sample=1');
  await driver.tapControl('Settings');
  await driver.tapLabelledControl('Create backup');
  const backup = await driver.captureDownload(() => driver.tapControl('Save to a folder'));
  await driver.openFreshInstall();

  await driver.restoreBackup(backup.path);

  await driver.openTab('Items');
  await expect(driver.getText('priced 6 / 8')).toBeVisible();
  await expect(page.locator('img[src*="tallytag-1-images"]').first()).toHaveJSProperty(
    'naturalWidth',
    400,
  );
});
