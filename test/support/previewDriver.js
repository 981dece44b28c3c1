// Drives the browser preview as a user does: by the roles and labels of its controls.
import fs from 'node:fs/promises';
import path from 'node:path';

import { createI18n } from '@/locales';

const SAMPLE_PHOTO_DIRECTORY = path.resolve(__dirname, '../../dev/sample/photos');
const START_TIMEOUT_MS = 120_000;

export function getSamplePhotoPath(fileName) {
  return path.join(SAMPLE_PHOTO_DIRECTORY, fileName);
}

export function createPreviewDriver(page, language = 'en') {
  const { t } = createI18n(language);
  const getControl = (role, name) => page.getByRole(role, { name, exact: true }).first();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && pageErrors.push(message.text()));

  const driver = {
    page,
    t,
    pageErrors,
    tapCount: 0,
    getControl,
    getField: (name) => getControl('textbox', name),
    getText: (text) => page.getByText(text).filter({ visible: true }).first(),

    async openApp(query = '') {
      await page.goto(`/?${query}`);
      await page.getByRole('heading').first().waitFor({ timeout: START_TIMEOUT_MS });
    },

    async openFreshInstall(query) {
      await driver.openApp(query);
      await driver.tapControl(t('versions.start'));
    },

    async tapControl(name, role = 'button') {
      driver.tapCount += 1;
      await getControl(role, name).click();
    },

    /** Taps a control whose label continues with its value, as in "Currency, TWD". */
    tapLabelledControl: (label, role) =>
      driver.tapControl(new RegExp(`^${label.replace(/[.*+?()]/g, '\\$&')}(,|$)`), role),

    openTab: (name) => driver.tapControl(name, 'tab'),

    async fillField(name, text) {
      await driver.tapControl(name, 'textbox');
      await driver.getField(name).fill(text);
    },

    async chooseFiles(openChooser, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
      await chooser.setFiles(files);
    },

    /** Returns { name, path, bytes } of the file that startDownload shares. */
    async captureDownload(startDownload) {
      const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
      const filePath = await download.path();
      return {
        name: download.suggestedFilename(),
        path: filePath,
        bytes: await fs.readFile(filePath),
      };
    },

    async restoreBackup(filePath) {
      await driver.tapControl(t('settings.title'));
      await driver.chooseFiles(() => driver.tapControl(t('restore.title')), filePath);
      await driver.tapControl(t('restore.replace'));
      await driver.getText(t('restore.done')).waitFor({ timeout: START_TIMEOUT_MS });
    },

    setFaults: (faults) =>
      page.evaluate((previewFaults) => Object.assign(globalThis, { previewFaults }), faults),
  };
  return driver;
}
