// Scenes of the Calculator and of start-up.

export const CALCULATOR_SCENES = {
  async captureCalculator({
    t,
    page,
    openSampleApp,
    captureScreen,
    tapControl,
    tapLabelledControl,
    fillField,
    getControl,
    scrollToControl,
  }) {
    await openSampleApp();
    await captureScreen('calculator-forward');
    await scrollToControl(getControl('button', t('calculator.saveAsItem')));
    await captureScreen('calculator-forward-breakdown');

    await fillField(t('fields.price'), '10');
    await tapControl(t('calculator.saveAsItem'));
    await captureScreen('calculator-new-item');
    await fillField(t('fields.name'), 'Tea tin');
    await tapControl(t('common.close'));
    await captureScreen('calculator-discard-dialog');
    await tapControl(t('unsaved.discard'));

    await tapControl(t('calculator.reverse.mode'), 'radio');
    await fillField(t('calculator.reverse.amount'), '810.39');
    await captureScreen('calculator-reverse');
    await scrollToControl(getControl('button', t('calculator.saveAsItem')));
    await captureScreen('calculator-reverse-breakdown');
    await fillField(t('calculator.reverse.amount'), '20');
    await captureScreen('calculator-total-too-low');
    await fillField(t('fields.quantity'), '1.2.3');
    await fillField(t('fields.markupPct'), '120');
    await captureScreen('calculator-invalid');

    await tapLabelledControl(t('calculator.from'));
    await captureScreen('currency-picker');
    await page.getByRole('searchbox').fill('zzz');
    await captureScreen('currency-picker-no-results');
  },

  async captureRates({ t, page, openSampleApp, captureScreen, tapControl, setFaults }) {
    await openSampleApp('rate=slow');
    await page.clock.setSystemTime(Date.now() + 3 * 24 * 60 * 60 * 1000);
    await page.context().setOffline(true);
    await tapControl(t('rate.update'));
    await captureScreen('calculator-rate-offline-outdated');
    await page.context().setOffline(false);
    await tapControl(t('rate.update'));
    await captureScreen('calculator-rate-busy');

    await setFaults({ 'clock.getNow': 'fail' });
    await page.getByRole('tab').nth(2).dispatchEvent('click');
    await captureScreen('app-crash');
  },

  async captureStartup({ t, page, openEmptyApp, captureScreen, tapControl }) {
    await openEmptyApp();
    await captureScreen('app-welcome');
    await tapControl(t('versions.start'));
    await captureScreen('calculator-empty');
    await openEmptyApp('version=1.0.1');
    await captureScreen('app-whats-new');

    await page.addInitScript(() => {
      globalThis.previewFaults = { 'databaseDriver.openConnection': 'fail' };
    });
    await openEmptyApp();
    await captureScreen('app-database-error');
  },
};
