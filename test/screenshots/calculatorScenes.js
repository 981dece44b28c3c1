// Scenes of the Calculator and of start-up.

export const CALCULATOR_SCENES = {
  async calculator({ t, page, openSample, capture, tap, tapLabelled, fill, getControl, scrollTo }) {
    await openSample();
    await capture('calculator-forward');
    await scrollTo(getControl('button', t('calculator.saveAsItem')));
    await capture('calculator-forward-breakdown');

    await fill(t('fields.price'), '10');
    await tap(t('calculator.saveAsItem'));
    await capture('calculator-new-item');
    await fill(t('fields.name'), 'Tea tin');
    await tap(t('common.close'));
    await capture('calculator-discard-dialog');
    await tap(t('unsaved.discard'));

    await tap(t('calculator.reverse.mode'), 'radio');
    await fill(t('calculator.reverse.amount'), '810.39');
    await capture('calculator-reverse');
    await scrollTo(getControl('button', t('calculator.saveAsItem')));
    await capture('calculator-reverse-breakdown');
    await fill(t('calculator.reverse.amount'), '20');
    await capture('calculator-total-too-low');
    await fill(t('fields.quantity'), '1.2.3');
    await fill(t('fields.markupPct'), '120');
    await capture('calculator-invalid');

    await tapLabelled(t('calculator.from'));
    await capture('currency-picker');
    await page.getByRole('searchbox').fill('zzz');
    await capture('currency-picker-no-results');
  },

  async rates({ t, page, openSample, capture, tap, setFaults }) {
    await openSample('rate=slow');
    await page.clock.setSystemTime(Date.now() + 3 * 24 * 60 * 60 * 1000);
    await page.context().setOffline(true);
    await tap(t('rate.update'));
    await capture('calculator-rate-offline-outdated');
    await page.context().setOffline(false);
    await tap(t('rate.update'));
    await capture('calculator-rate-busy');

    await setFaults({ 'clock.getNow': 'fail' });
    await page.getByRole('tab').nth(2).dispatchEvent('click');
    await capture('app-crash');
  },

  async startup({ t, page, openEmpty, capture, tap }) {
    await openEmpty();
    await capture('app-welcome');
    await tap(t('versions.start'));
    await capture('calculator-empty');
    await openEmpty('version=1.0.1');
    await capture('app-whats-new');

    await page.addInitScript(() => {
      globalThis.previewFaults = { 'databaseDriver.openConnection': 'fail' };
    });
    await openEmpty();
    await capture('app-database-error');
  },
};
