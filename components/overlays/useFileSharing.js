// Builds an export and opens the share sheet with it.
import { useTranslation } from 'react-i18next';

import { MAX_PDF_PHOTO_COUNT } from '@/constants/limits';
import { useFormatter } from '@/context/LocaleContext';
import { useStorage } from '@/context/StorageContext';

import { useChoiceDialog } from './ChoiceDialog';
import { useProgressDialog } from './ProgressDialog';

// A PDF with fewer rows is ready within about a second, so the button's spinner is enough.
const MIN_PROGRESS_ROW_COUNT = 40;

/** exportFile is a function of operations/exports.js. Both functions resolve to true if shared. */
export function useFileSharing() {
  const { t } = useTranslation();
  const storage = useStorage();
  const formatter = useFormatter();
  const { confirmAction } = useChoiceDialog();
  const runWithProgress = useProgressDialog();

  async function shareFile({ uri, mimeType }) {
    await storage.shareSheet.shareFile(uri, mimeType);
    return true;
  }

  async function shareCsv(exportFile, content) {
    return shareFile(await exportFile(storage, content, { t }));
  }

  async function sharePdf(exportFile, content, { rows, showsPhotos }) {
    const photoCount = showsPhotos ? rows.filter((row) => row.thumbPath).length : 0;
    const hasTooManyPhotos = photoCount > MAX_PDF_PHOTO_COUNT;
    const isAccepted =
      !hasTooManyPhotos ||
      (await confirmAction({
        title: t('export.tooManyPhotosTitle'),
        message: t('export.tooManyPhotosMessage', { photoCount }),
        confirmLabel: t('export.withoutPhotos'),
      }));
    if (!isAccepted) return false;

    const options = { t, formatter, includesPhotos: showsPhotos && !hasTooManyPhotos };
    const buildFile = (job) => exportFile(storage, content, { ...options, ...job });
    const file =
      rows.length < MIN_PROGRESS_ROW_COUNT
        ? await buildFile()
        : await runWithProgress({ title: t('export.creatingPdf'), unit: 'photos' }, buildFile);
    return shareFile(file);
  }

  return { shareCsv, sharePdf };
}
