// The system share sheet. It resolves alike on success and on cancel.
import { shareAsync } from 'expo-sharing';

export const shareSheet = {
  // iOS goes by the file extension, and Android by mimeType.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
