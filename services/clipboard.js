// The system clipboard.
import * as Clipboard from 'expo-clipboard';

export const clipboard = {
  readText: () => Clipboard.getStringAsync(),
  writeText: (text) => Clipboard.setStringAsync(text),
};
