// Scenes of the Quotes tab and the editor.

export const QUOTE_SCENES = {
  async quoteEditor(scene) {
    const { t, page, openSample, capture, tap, tapLabelled, fill, openTab, setFaults } = scene;
    const { getField, getControl, getText, scrollTo, captureDownload } = scene;
    await openSample();
    await openTab(t('quotes.title'));
    await capture('quotes-filled');
    await page.getByRole('searchbox').fill('zzz');
    await capture('quotes-no-results');
    await tap(t('common.clearSearch'));

    await tap(new RegExp(`, ${t('statuses.draft')}$`));
    await capture('quote-editor');
    await scrollTo(getField(t('fields.discountValue')));
    await capture('quote-editor-totals');
    await scrollTo(getControl('switch', t('quotes.showsPhotos')));
    await capture('quote-editor-details');
    await tapLabelled(t('fields.currency'));
    await tapLabelled('USD', 'radio');
    await capture('quote-conversion-sheet');
    await tap(t('common.close'));
    await tapLabelled('Runner');
    await capture('quote-line-sheet');
    await tap(t('common.close'));
    await tapLabelled(t('fields.validUntil'));
    await capture('quote-date-sheet');
    await tap(t('common.close'));
    await tap(t('lines.fromItems'));
    await page.getByRole('checkbox').nth(2).click();
    await capture('quote-item-picker');
    await tap(t('common.add'));

    await tap(t('export.pdf'));
    await capture('quote-unpriced-dialog');
    await setFaults({ 'pdfRenderer.renderPdf': 'hang' });
    await tap(t('export.exportAnyway'));
    await capture('quote-exporting');
    await captureDownload(() => setFaults({}));
    await getText(t('quotes.markAsSent')).waitFor();
    await capture('quote-mark-as-sent');

    await tap(t('common.more'));
    await capture('quote-menu');
    await tap(t('common.delete'));
    await capture('quote-delete-dialog');
    await tap(t('common.cancel'));
    await fill(t('fields.project'), 'Osaka');
    await tap(t('common.back'));
    await capture('quote-unsaved-dialog');
    await setFaults({ 'connection.runAsync': 'fail' });
    await tap(t('common.save'));
    await capture('quote-save-failed');
    await setFaults({});
    await tap(t('common.back'));
    await tap(t('unsaved.discard'));
    await tap(t('quotes.new'));
    await capture('quote-new-with-suggestions');
  },

  async quotesEmpty({ t, openEmpty, capture, tap, openTab, setFaults }) {
    await openEmpty();
    await tap(t('versions.start'));
    await setFaults({ 'connection.getAllAsync': 'fail' });
    await openTab(t('quotes.title'));
    await capture('quotes-error');
    await setFaults({ 'connection.getAllAsync': 'hang' });
    await tap(t('common.retry'));
    await capture('quotes-loading');
    await setFaults({});
    await capture('quotes-empty');
    await tap(t('quotes.new'));
    await tap(t('lines.fromItems'));
    await capture('quote-item-picker-empty');
    await tap(t('common.ok'));
    await tap(t('lines.add'));
    await tap(t('common.add'));
    await capture('quote-line-sheet-invalid');
  },
};
