// Captures every scene in every variant into build/screenshots/<variant>/.
import { expect, test } from '@playwright/test';

import { BIG_CALC_SCENES } from './bigCalcScenes';
import { CALCULATOR_SCENES } from './calculatorScenes';
import { ITEM_SCENES } from './itemScenes';
import { QUOTE_SCENES } from './quoteScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { createPreviewDriver } from '../support/previewDriver';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

const VARIANTS = {
  'phone-light-en': { ...PHONE },
  'phone-dark-zh': { ...PHONE, colorScheme: 'dark', language: 'zh-Hant' },
  'small-dark-en-long': { ...SMALL_PHONE, colorScheme: 'dark', sample: 'long' },
  'small-light-zh': { ...SMALL_PHONE, language: 'zh-Hant' },
  'phone-light-en-large-text': { ...PHONE, fontScale: 2 },
  'tablet-light-en': { ...TABLET },
};
const SCENES = {
  ...CALCULATOR_SCENES,
  ...ITEM_SCENES,
  ...QUOTE_SCENES,
  ...BIG_CALC_SCENES,
  ...SETTINGS_SCENES,
};

// Long enough for a sheet to finish sliding and for images to load.
const SETTLE_TIME_MS = 450;

/** Runs in the page. Returns the reachable controls that lack a label or are under 44 pt. */
function listInaccessibleControls() {
  const selector = ['button', 'tab', 'radio', 'checkbox', 'switch']
    .map((role) => `[role=${role}]`)
    .join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => !control.closest('[aria-hidden=true]'))
    .filter(
      (control) => !control.ariaLabel || Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => `${control.ariaLabel} ${control.offsetWidth}×${control.offsetHeight}`);
}

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  const { viewport, insets, colorScheme, language = 'en', sample = '1', fontScale = 1 } = variant;

  test.describe(variantName, () => {
    test.use({ viewport, colorScheme, locale: language === 'en' ? 'en-TW' : 'zh-TW' });

    for (const [sceneName, runScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page }) => {
        const driver = createPreviewDriver(page, language);
        const browserSession = await page.context().newCDPSession(page);
        await browserSession.send('Emulation.setSafeAreaInsetsOverride', { insets });

        await runScene({
          ...driver,
          openEmptyApp: (query = '') => driver.openApp(`fontScale=${fontScale}&${query}`),
          openSampleApp: (query = '') =>
            driver.openApp(`fontScale=${fontScale}&sample=${sample}&${query}`),
          scrollToControl: (locator) =>
            locator.evaluate((element) => element.scrollIntoView({ block: 'center' })),
          async captureScreen(name) {
            await page.waitForTimeout(SETTLE_TIME_MS);
            // On a busy machine, measured layouts may still be a few frames behind.
            await page.evaluate(
              () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
            );
            await page.screenshot({ path: `build/screenshots/${variantName}/${name}.png` });
            expect.soft(await page.evaluate(listInaccessibleControls), name).toEqual([]);
          },
        });
        expect(driver.pageErrors.filter((message) => !message.includes('Injected'))).toEqual([]);
      });
    }
  });
}
