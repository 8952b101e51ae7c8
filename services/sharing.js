import { shareAsync } from 'expo-sharing';

/** `shareFile(uri, mimeType)` opens the system share sheet and resolves when it closes. */
export function createSharing() {
  return { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) };
}
