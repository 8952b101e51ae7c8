import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

import { releaseNetworkBinding } from '../modules/light-field/native/networkBinding';

// strerror(EHOSTUNREACH): how iOS reports a missing Local Network permission to a BSD socket.
// react-native-tcp-socket passes on only this text.
const PERMISSION_ERROR_TEXT = 'No route to host';

/**
 * @returns {{
 *   openSocket({ host, port }): object,
 *   releaseNetwork(): void,
 *   isPermissionError(socketError): boolean,
 * }} A socket has the `on`, `write` and `destroy` methods of Node's net.Socket.
 */
export function createSockets() {
  return {
    // Android routes an unbound socket over cellular while the Wi-Fi network has no internet.
    // `interface` also binds the whole process, which `releaseNetwork` undoes. iOS ignores it.
    openSocket: ({ host, port }) => TcpSocket.createConnection({ host, port, interface: 'wifi' }),
    releaseNetwork: releaseNetworkBinding,
    isPermissionError: (error) =>
      Platform.OS === 'ios' && error.message.includes(PERMISSION_ERROR_TEXT),
  };
}
