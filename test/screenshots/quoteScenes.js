// Scenes of the Quotes tab and the editor.

export const QUOTE_SCENES = {
  async captureQuoteEditor(scene) {
    const {
      t,
      page,
      openSampleApp,
      captureScreen,
      tapControl,
      tapLabelledControl,
      fillField,
      openTab,
      setFaults,
    } = scene;
    const { getField, getControl, getText, scrollToControl, captureDownload } = scene;
    await openSampleApp();
    await openTab(t('quotes.title'));
    await captureScreen('quotes-filled');
    await page.getByRole('searchbox').fill('zzz');
    await captureScreen('quotes-no-results');
    await tapControl(t('common.clearSearch'));

    await tapControl(new RegExp(`, ${t('statuses.draft')}$`));
    await captureScreen('quote-editor');
    await scrollToControl(getField(t('fields.discountValue')));
    await captureScreen('quote-editor-totals');
    await scrollToControl(getControl('switch', t('quotes.showsPhotos')));
    await captureScreen('quote-editor-details');
    await tapLabelledControl(t('fields.currency'));
    await tapLabelledControl('USD', 'radio');
    await captureScreen('quote-conversion-sheet');
    await tapControl(t('common.close'));
    await tapLabelledControl('Runner');
    await captureScreen('quote-line-sheet');
    await tapControl(t('common.close'));
    await tapLabelledControl(t('fields.validUntil'));
    await captureScreen('quote-date-sheet');
    await tapControl(t('common.close'));
    await tapControl(t('lines.fromItems'));
    await page.getByRole('checkbox').nth(2).click();
    await captureScreen('quote-item-picker');
    await tapControl(t('common.add'));

    await tapControl(t('export.pdf'));
    await captureScreen('quote-unpriced-dialog');
    await setFaults({ 'pdfRenderer.renderPdf': 'hang' });
    await tapControl(t('export.exportAnyway'));
    await captureScreen('quote-exporting');
    await captureDownload(() => setFaults({}));
    await getText(t('quotes.markAsSent')).waitFor();
    await captureScreen('quote-mark-as-sent');

    await tapControl(t('common.more'));
    await captureScreen('quote-menu');
    await tapControl(t('common.delete'));
    await captureScreen('quote-delete-dialog');
    await tapControl(t('common.cancel'));
    await fillField(t('fields.project'), 'Osaka');
    await tapControl(t('common.back'));
    await captureScreen('quote-unsaved-dialog');
    await setFaults({ 'connection.runAsync': 'fail' });
    await tapControl(t('common.save'));
    await captureScreen('quote-save-failed');
    await setFaults({});
    await tapControl(t('common.back'));
    await tapControl(t('unsaved.discard'));
    await tapControl(t('quotes.new'));
    await captureScreen('quote-new-with-suggestions');
  },

  async captureQuotesEmpty({ t, openEmptyApp, captureScreen, tapControl, openTab, setFaults }) {
    await openEmptyApp();
    await tapControl(t('versions.start'));
    await setFaults({ 'connection.getAllAsync': 'fail' });
    await openTab(t('quotes.title'));
    await captureScreen('quotes-error');
    await setFaults({ 'connection.getAllAsync': 'hang' });
    await tapControl(t('common.retry'));
    await captureScreen('quotes-loading');
    await setFaults({});
    await captureScreen('quotes-empty');
    await tapControl(t('quotes.new'));
    await tapControl(t('lines.fromItems'));
    await captureScreen('quote-item-picker-empty');
    await tapControl(t('common.ok'));
    await tapControl(t('lines.add'));
    await tapControl(t('common.add'));
    await captureScreen('quote-line-sheet-invalid');
  },
};
