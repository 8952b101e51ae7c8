import { Linking, Platform } from 'react-native';

/** Opens pages of the phone's Settings app: `openAppSettings()` and `openNetworkSettings()`. */
export function createSystemSettings() {
  const openAppSettings = () => Linking.openSettings();
  const openWifiSettings = () => Linking.sendIntent('android.settings.WIFI_SETTINGS');
  return {
    openAppSettings,
    // iOS has no public link to its Wi-Fi page. The app's own page holds the Local Network switch.
    openNetworkSettings: Platform.OS === 'android' ? openWifiSettings : openAppSettings,
  };
}
