import NetInfo from '@react-native-community/netinfo';

const UNASSIGNED_ADDRESS = '0.0.0.0';

/** @returns {{ isOnWifi(): Promise<boolean> }} */
export function createNetwork() {
  // By default NetInfo polls an internet URL. This must precede every other NetInfo call.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // `type` describes the default network, which on Android stays cellular while the joined Wi-Fi
  // network has no internet access. The Wi-Fi interface's own address is reliable.
  async function isOnWifi() {
    const { details } = await NetInfo.fetch('wifi');
    return Boolean(details?.ipAddress) && details.ipAddress !== UNASSIGNED_ADDRESS;
  }

  return { isOnWifi };
}
