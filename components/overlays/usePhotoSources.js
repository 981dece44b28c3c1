// Picks or takes photos, and explains a denied permission. Each function resolves to cache URIs.
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';

import { useChoiceDialog } from './ChoiceDialog';
import { useOptionPicker } from './OptionSheet';

export function usePhotoSources() {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { askChoice } = useChoiceDialog();
  const pickOption = useOptionPicker();

  // The system picker works without the library permission, so it is offered in both cases.
  async function explainDeniedPermission(source, maxPhotoCount) {
    const choice = await askChoice({
      title: t(`photos.${source}DeniedTitle`),
      message: t(`photos.${source}DeniedMessage`),
      choices: [
        { value: 'settings', label: t('photos.openSettings') },
        { value: 'library', label: t('photos.choosePhotos'), variant: 'secondary' },
      ],
    });
    if (choice === 'settings') await photoPicker.openSystemSettings();
    return choice === 'library' ? photoPicker.pickPhotos(maxPhotoCount) : [];
  }

  async function pickPhotos(maxPhotoCount) {
    return (await photoPicker.isLibraryDenied())
      ? explainDeniedPermission('library', maxPhotoCount)
      : photoPicker.pickPhotos(maxPhotoCount);
  }

  async function takePhoto() {
    return (await photoPicker.requestCameraPermission())
      ? photoPicker.takePhoto()
      : explainDeniedPermission('camera', 1);
  }

  async function pickOrTakePhoto() {
    const source = await pickOption({
      title: t('photos.sourceTitle'),
      options: [
        { value: 'library', label: t('photos.choosePhoto'), icon: 'images-outline' },
        { value: 'camera', label: t('photos.takePhoto'), icon: 'camera-outline' },
      ],
    });
    if (!source) return [];
    return source === 'camera' ? takePhoto() : pickPhotos(1);
  }

  return { pickPhotos, takePhoto, pickOrTakePhoto };
}
