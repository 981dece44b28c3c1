// The system pickers for a file to read and a directory to write to. Both return null on cancel.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

const CANCELLED_ERROR_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export const documentPicker = {
  /** Returns { uri, isTemporaryCopy }. iOS hands over a copy, and Android the user's own file. */
  async pickFile() {
    // Android may label JSON as octet-stream, so every type is offered.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (result.canceled) return null;
    return { uri: result.assets[0].uri, isTemporaryCopy: Platform.OS === 'ios' };
  },

  async pickDirectory() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (CANCELLED_ERROR_CODES.includes(error.code)) return null;
      throw error;
    }
  },
};
