import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { saveToLibraryAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

// From this API level, adding to MediaStore needs no permission.
const ANDROID_SCOPED_STORAGE_API_LEVEL = 30;
const IS_WRITE_ONLY = true;

/**
 * Add-only access to the phone's photo library.
 *
 * - `requestAddPermission()` prompts if necessary and resolves to whether saving is allowed.
 * - `saveFile(uri, mimeType)` adds a .jpg, .gif or .mp4 file without re-encoding it.
 */
export function createMediaLibrary() {
  return {
    async requestAddPermission() {
      if (Platform.OS === 'android' && Platform.Version >= ANDROID_SCOPED_STORAGE_API_LEVEL) {
        return true;
      }
      const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY);
      return granted;
    },
    async saveFile(uri, mimeType) {
      // On iOS only the legacy call is known to keep a GIF animated, but it re-encodes a JPEG.
      if (Platform.OS === 'ios' && mimeType === 'image/gif') await saveToLibraryAsync(uri);
      else await Asset.create(uri);
    },
  };
}
