// Builds an export and opens the share sheet with it.
import { useTranslation } from 'react-i18next';

import { MAX_PDF_PHOTO_COUNT } from '@/constants/limits';
import { useFormatter } from '@/context/LocaleContext';
import { useStorage } from '@/context/StorageContext';

import { useChoiceDialog } from './ChoiceDialog';
import { useProgressDialog } from './ProgressDialog';

// With fewer rows a file is ready within about a second, and needs no progress dialog.
const PROGRESS_BY_FORMAT = {
  pdf: { minRowCount: 40, unit: 'photos' },
  csv: { minRowCount: 1500, unit: 'rows' },
};

/** exportFile is a function of operations/exports.js. Both functions resolve to true if shared. */
export function useFileSharing() {
  const { t } = useTranslation();
  const storage = useStorage();
  const formatter = useFormatter();
  const { confirmAction } = useChoiceDialog();
  const runWithProgress = useProgressDialog();

  async function buildAndShare(format, rowCount, buildFile) {
    const { minRowCount, unit } = PROGRESS_BY_FORMAT[format];
    const { uri, mimeType } =
      rowCount < minRowCount
        ? await buildFile()
        : await runWithProgress({ title: t('export.creatingFile'), unit }, buildFile);
    await storage.shareSheet.shareFile(uri, mimeType);
    return true;
  }

  function shareCsv(exportFile, content, rows = content) {
    return buildAndShare('csv', rows.length, (job) => exportFile(storage, content, { t, ...job }));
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
    return buildAndShare('pdf', rows.length, (job) =>
      exportFile(storage, content, { ...options, ...job }),
    );
  }

  return { shareCsv, sharePdf };
}
