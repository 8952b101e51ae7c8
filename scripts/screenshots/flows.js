import { CAMERA_FLOWS } from './cameraFlows';
import { EDITOR_FLOWS } from './editorFlows';
import { SETTINGS_FLOWS } from './settingsFlows';

/** Each flow is `{ states, prepare?, expectsErrors? }`, and starts on a fresh install. */
export const FLOWS = [...CAMERA_FLOWS, ...EDITOR_FLOWS, ...SETTINGS_FLOWS];
