// Gives each test a driver, and fails it on a page error or a request that leaves the dev server.
import { test as baseTest, expect } from '@playwright/test';

import { createPreviewDriver } from '../support/previewDriver';

export const LANGUAGE_LOCALES = ['en-TW', 'zh-TW'];

export const test = baseTest.extend({
  async driver({ page, locale, baseURL }, provideFixture) {
    const externalUrls = [];
    page.on('request', (request) => {
      if (/^http/.test(request.url()) && !request.url().startsWith(baseURL))
        externalUrls.push(request.url());
    });
    const driver = createPreviewDriver(page, locale === 'zh-TW' ? 'zh-Hant' : 'en');

    await provideFixture(driver);

    expect([...driver.pageErrors, ...externalUrls]).toEqual([]);
  },
});
