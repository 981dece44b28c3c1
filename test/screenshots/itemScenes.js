// Scenes of the Items tab.
import { getSamplePhotoPath } from '../support/previewDriver';

const CORRUPT_PHOTO_PATH = __filename;

export const ITEM_SCENES = {
  async itemGrid({
    t,
    page,
    openSample,
    capture,
    tap,
    tapLabelled,
    fill,
    openTab,
    getControl,
    scrollTo,
  }) {
    await openSample();
    await openTab(t('items.title'));
    await capture('items-filled');
    await fill(t('items.priceOf', { name: 'Runner, 24.5 cm', currency: 'JPY' }), '12abc');
    await tap(t('items.next'));
    await capture('items-price-invalid');
    await tap(t('common.done'));

    for (const [label, name] of [
      [t('items.sort'), 'items-sort-sheet'],
      [t('fields.status'), 'items-status-sheet'],
      [t('items.tag'), 'items-tag-sheet'],
      [t('export.list'), 'items-export-sheet'],
    ]) {
      await tapLabelled(label);
      await capture(name);
      await tap(t('common.close'));
    }
    await page.getByRole('searchbox').fill('zzz');
    await capture('items-no-results');
    await tap(t('common.clearSearch'));

    await page
      .getByRole('button', { name: new RegExp(t('statuses.ordered')) })
      .first()
      .click();
    await capture('item-detail');
    await scrollTo(getControl('button', t('items.deleteItem')));
    await capture('item-detail-bottom');
    await tap(t('items.deleteItem'));
    await capture('item-delete-dialog');
    await tap(t('common.cancel'));
    await tap(t('photos.replacePhoto'));
    await capture('item-photo-source-sheet');
  },

  async itemSelection({ t, page, openSample, capture, tap, openTab, getControl }) {
    await openSample();
    await openTab(t('items.title'));
    await tap(t('selection.select'));
    for (const index of [3, 1, 0]) await page.getByRole('checkbox').nth(index).click();
    await capture('items-select-mode');
    await tap(t('selection.editTags'));
    await tap(t('selection.addTag'));
    await capture('items-add-tag-sheet');
    await tap(t('common.close'));
    await tap(t('selection.addToQuote'));
    await capture('items-quote-picker');
    await tap(t('common.close'));
    await tap(t('selection.delete'));
    await capture('items-delete-dialog');
    await tap(t('common.cancel'));
    await tap(t('quotes.new'));
    await capture('pricing-sheet-no-rate');
    await tap(t('rate.update'));
    await getControl('button', t('pricing.createQuote')).click({ trial: true });
    await capture('pricing-sheet');
  },

  async itemImport({ t, openEmpty, capture, tap, openTab, setFaults, chooseFiles, getText }) {
    await openEmpty();
    await tap(t('versions.start'));
    await setFaults({ 'connection.getAllAsync': 'fail' });
    await openTab(t('items.title'));
    await capture('items-error');
    await setFaults({ 'connection.getFirstAsync': 'hang', 'connection.getAllAsync': 'hang' });
    await tap(t('common.retry'));
    await capture('items-loading');
    await setFaults({
      'photoPicker.isLibraryDenied': true,
      'photoPicker.requestCameraPermission': false,
    });
    await capture('items-empty');
    await tap(t('photos.takePhoto'));
    await capture('items-camera-denied');
    await tap(t('common.cancel'));
    await tap(t('photos.addPhotos'));
    await capture('items-library-denied');

    await setFaults({ 'imageProcessor.createResizedCopy': 'hang' });
    const photoPaths = ['tote.jpeg', 'camera.jpeg', 'bear.jpeg'].map(getSamplePhotoPath);
    await chooseFiles(() => tap(t('photos.choosePhotos')), [...photoPaths, CORRUPT_PHOTO_PATH]);
    await capture('items-importing');
    await setFaults({});
    await getText(t('import.select')).waitFor();
    await capture('items-imported');
    await tap(t('items.tag'));
    await capture('items-tag-sheet-empty');
  },
};
