// Adds or replaces the photo of a useItemForm. The photo stays in the cache until the form is saved.
import { useTranslation } from 'react-i18next';

import { useStorage } from '@/context/StorageContext';
import { useActionRunner } from '@/hooks/useActionRunner';
import { preparePhoto } from '@/operations/photos';

import { Button } from '../Button';
import { usePhotoSources } from '../overlays/usePhotoSources';

export function ItemPhotoButton({ form, hasPhoto, style }) {
  const { t } = useTranslation();
  const storage = useStorage();
  const { pickOrTakePhoto } = usePhotoSources();
  const { runAction, runningActionName } = useActionRunner('photoUnreadable');

  async function replacePhoto() {
    const [pickedUri] = await pickOrTakePhoto();
    if (pickedUri) form.setValues({ newPhoto: await preparePhoto(storage, pickedUri) });
  }

  return (
    <Button
      label={t(hasPhoto ? 'photos.replacePhoto' : 'photos.addPhoto')}
      icon="camera-outline"
      variant="secondary"
      isBusy={runningActionName !== null}
      onPress={() => runAction('photo', replacePhoto)}
      style={style}
    />
  );
}
