import path from 'node:path';

export const ADDON_SOURCE_DIRECTORY = path.join(__dirname, 'addon');
export const ADDON_PATH = path.resolve(__dirname, '../../../.cache/expo-gl/addon.node');
