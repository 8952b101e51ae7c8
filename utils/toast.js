import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { translateError } from './translateError';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

let latestToast = null;

function presentToast(toast) {
  latestToast = toast;
  Toast.show(toast);
  return function hideToast() {
    if (latestToast === toast) Toast.hide();
  };
}

/**
 * Confirms a success. `action` is an optional `{ label, onPress }`. Returns a function that hides
 * this toast, unless another has replaced it.
 */
export function showToast(title, action) {
  AccessibilityInfo.announceForAccessibility(title);
  return presentToast({
    type: 'success',
    text1: title,
    props: { action },
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showErrorToast(t, error) {
  const { title, message } = translateError(t, error.code);
  AccessibilityInfo.announceForAccessibility(`${title}\n${message}`);
  presentToast({
    type: 'error',
    text1: title,
    text2: message,
    props: {},
    visibilityTime: LONG_DURATION_MS,
  });
}
