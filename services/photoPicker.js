// The photo library and the camera. Pickers return cache URIs, or [] on cancel.
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { AppError } from '@/domain/appError';

function getAssetUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

export const photoPicker = {
  cacheDirectoryName: 'ImagePicker',

  /** The system picker needs no permission, so this reads the status and never prompts. */
  async isLibraryDenied() {
    return (await ImagePicker.getMediaLibraryPermissionsAsync()).status === 'denied';
  },

  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  openSystemSettings: () => Linking.openSettings(),

  async pickPhotos(maxPhotoCount) {
    try {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxPhotoCount > 1,
        selectionLimit: maxPhotoCount,
        orderedSelection: true,
      });
      return getAssetUris(result);
    } catch (error) {
      // One unreadable asset, such as a cloud-only photo while offline, rejects the whole pick.
      throw new AppError('photoPickFailed', 'launchImageLibraryAsync failed', { cause: error });
    }
  },

  async takePhoto() {
    return getAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },

  /** Returns a pick that finished after Android destroyed the activity. */
  getPendingPhotos: async () => getAssetUris(await ImagePicker.getPendingResultAsync()),
};
