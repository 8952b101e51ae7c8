import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

import { createNetwork } from '../../../services/network';
import { createSockets } from '../../../services/sockets';
import { connectCamera } from '../../../workflows/connectCamera';
import { setUpSimulatedCameras } from '../../support/simulatedCamera';

const mockLightFieldModule = { releaseNetworkBinding: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockLightFieldModule }));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));
jest.mock('react-native-tcp-socket', () => ({
  createConnection: jest.fn(require('node:net').createConnection),
}));

const { startCamera } = setUpSimulatedCameras();

/** A phone whose default network is cellular, and whose Wi-Fi interface has `wifiDetails`. */
async function createPhone(wifiDetails = { ipAddress: '192.0.2.100' }) {
  NetInfo.fetch.mockImplementation(async (requestedInterface) =>
    requestedInterface === 'wifi'
      ? { type: 'wifi', isConnected: false, details: wifiDetails }
      : { type: 'cellular', isConnected: true, details: {} },
  );
  const { camera, address } = await startCamera({}, createSockets());
  return { camera, address, network: createNetwork() };
}

beforeEach(() => jest.clearAllMocks());

test('connects while NetInfo reports cellular and Wi-Fi is joined', async () => {
  expect(await connectCamera(await createPhone())).toMatchObject({ model: 'gen1' });
});

test.each([null, {}, { ipAddress: '0.0.0.0' }])(
  'reports notOnWifi for Wi-Fi details %j',
  async (wifiDetails) => {
    const phone = await createPhone(wifiDetails);

    await expect(connectCamera(phone)).rejects.toMatchObject({ code: 'notOnWifi' });
  },
);

test('turns off the reachability requests of NetInfo and does not request the SSID', () => {
  createNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(Object.keys(configuration)).toEqual(['reachabilityShouldRun']);
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('opens only the two injected ports, bound to Wi-Fi', async () => {
  const phone = await createPhone();
  const { host, commandPort, eventPort } = phone.address;

  await connectCamera(phone);

  expect(TcpSocket.createConnection.mock.calls).toEqual([
    [{ host, port: commandPort, interface: 'wifi' }],
    [{ host, port: eventPort, interface: 'wifi' }],
  ]);
});

test('releases the process binding through the native module on disconnect', async () => {
  const phone = await createPhone();
  await connectCamera(phone);

  phone.camera.disconnect();

  expect(mockLightFieldModule.releaseNetworkBinding).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'No route to host', true],
  ['ios', 'Connection refused', false],
  ['android', 'No route to host', false],
])('on %s, isPermissionError of "%s" is %s', (platform, message, isExpected) => {
  Platform.OS = platform;

  expect(createSockets().isPermissionError(new Error(message))).toBe(isExpected);
});
