// Scenes of the Items tab.
import { getSamplePhotoPath } from '../support/previewDriver';

const CORRUPT_PHOTO_PATH = __filename;

export const ITEM_SCENES = {
  async captureItemGrid({
    t,
    page,
    openSampleApp,
    captureScreen,
    tapControl,
    tapLabelledControl,
    fillField,
    openTab,
    getControl,
    scrollToControl,
  }) {
    await openSampleApp();
    await openTab(t('items.title'));
    await captureScreen('items-filled');
    await fillField(t('items.priceOf', { name: 'Runner, 24.5 cm', currency: 'JPY' }), '12abc');
    await tapControl(t('items.next'));
    await captureScreen('items-price-invalid');
    await tapControl(t('common.done'));

    for (const [label, name] of [
      [t('items.sort'), 'items-sort-sheet'],
      [t('fields.status'), 'items-status-sheet'],
      [t('items.tag'), 'items-tag-sheet'],
      [t('export.list'), 'items-export-sheet'],
    ]) {
      await tapLabelledControl(label);
      await captureScreen(name);
      await tapControl(t('common.close'));
    }
    await page.getByRole('searchbox').fill('zzz');
    await captureScreen('items-no-results');
    await tapControl(t('common.clearSearch'));

    await page
      .getByRole('button', { name: new RegExp(t('statuses.ordered')) })
      .first()
      .click();
    await captureScreen('item-detail');
    await scrollToControl(getControl('button', t('items.deleteItem')));
    await captureScreen('item-detail-bottom');
    await tapControl(t('items.deleteItem'));
    await captureScreen('item-delete-dialog');
    await tapControl(t('common.cancel'));
    await tapControl(t('photos.replacePhoto'));
    await captureScreen('item-photo-source-sheet');
  },

  async captureItemSelection({
    t,
    page,
    openSampleApp,
    captureScreen,
    tapControl,
    openTab,
    getControl,
  }) {
    await openSampleApp();
    await openTab(t('items.title'));
    await tapControl(t('selection.select'));
    for (const index of [3, 1, 0]) await page.getByRole('checkbox').nth(index).click();
    await captureScreen('items-select-mode');
    await tapControl(t('selection.editTags'));
    await tapControl(t('selection.addTag'));
    await captureScreen('items-add-tag-sheet');
    await tapControl(t('common.close'));
    await tapControl(t('selection.addToQuote'));
    await captureScreen('items-quote-picker');
    await tapControl(t('common.close'));
    await tapControl(t('selection.deleteSelection'));
    await captureScreen('items-delete-dialog');
    await tapControl(t('common.cancel'));
    await tapControl(t('quotes.new'));
    await captureScreen('pricing-sheet-no-rate');
    await tapControl(t('rate.update'));
    await getControl('button', t('pricing.createQuote')).click({ trial: true });
    await captureScreen('pricing-sheet');
  },

  async captureItemImport({
    t,
    openEmptyApp,
    captureScreen,
    tapControl,
    openTab,
    setFaults,
    chooseFiles,
    getText,
  }) {
    await openEmptyApp();
    await tapControl(t('versions.start'));
    await setFaults({ 'connection.getAllAsync': 'fail' });
    await openTab(t('items.title'));
    await captureScreen('items-error');
    await setFaults({ 'connection.getFirstAsync': 'hang', 'connection.getAllAsync': 'hang' });
    await tapControl(t('common.retry'));
    await captureScreen('items-loading');
    await setFaults({
      'photoPicker.isLibraryDenied': true,
      'photoPicker.requestCameraPermission': false,
    });
    await captureScreen('items-empty');
    await tapControl(t('photos.takePhoto'));
    await captureScreen('items-camera-denied');
    await tapControl(t('common.cancel'));
    await tapControl(t('photos.addPhotos'));
    await captureScreen('items-library-denied');

    await setFaults({ 'imageProcessor.createResizedCopy': 'hang' });
    const photoPaths = ['tote.jpeg', 'camera.jpeg', 'bear.jpeg'].map(getSamplePhotoPath);
    await chooseFiles(
      () => tapControl(t('photos.choosePhotos')),
      [...photoPaths, CORRUPT_PHOTO_PATH],
    );
    await captureScreen('items-importing');
    await setFaults({});
    await getText(t('import.select')).waitFor();
    await captureScreen('items-imported');
    await tapControl(t('items.tag'));
    await captureScreen('items-tag-sheet-empty');
  },
};
