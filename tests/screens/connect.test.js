import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createSystemSettings } from '../../services/systemSettings';
import { createUnopenedServices } from '../support/createTestServices';
import { expectElementCount, pressControl, renderApp } from '../support/renderApp';

const HEADING = 'Join your camera’s Wi-Fi';

async function openConnect(cameraSettings = {}, overrides = {}) {
  const { camera } = await renderApp(await createUnopenedServices(overrides));
  camera.controls.configure(cameraSettings);
  await pressControl('Connect');
  await screen.findByText(HEADING);
  return camera;
}

test('returns to Gallery with the roll after connecting', async () => {
  await openConnect();

  await pressControl('Connect');

  await expectElementCount(() => screen.queryAllByLabelText(/, Camera$/), 5);
  expect(screen.queryByText(HEADING)).toBeNull();
});

test.each([
  ['connect', 'Connecting…'],
  ['listRoll', 'Reading the camera’s photos…'],
])('shows a busy button while %s is pending', async (heldCall, label) => {
  await openConnect({ heldCalls: [heldCall] });

  await pressControl('Connect');

  expect(await screen.findByRole('button', { name: label, busy: true })).toBeDisabled();
});

test('explains that the phone is not on Wi-Fi', async () => {
  await openConnect({}, { network: { isOnWifi: async () => false } });

  await pressControl('Connect');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not on Wi-Fi/);
});

test.each([
  ['Camera not responding (timeout 5 s)', { connectErrorCode: 'cameraTimeout' }],
  ['Unsupported camera model', { connectErrorCode: 'unsupportedCamera' }],
  ['Allow Local Network access', { connectErrorCode: 'localNetworkDenied' }],
  ['Couldn’t read the camera’s photos', { listErrorCode: 'incompleteRoll' }],
])('shows the failure "%s"', async (title, cameraSettings) => {
  await openConnect(cameraSettings);

  await pressControl('Connect');

  expect(await screen.findByRole('alert')).toHaveTextContent(title, { exact: false });
});

test('opens the system settings', async () => {
  await openConnect({}, { systemSettings: createSystemSettings() });

  await pressControl('Open Settings');

  expect(Platform.OS === 'ios' ? Linking.openSettings : Linking.sendIntent).toHaveBeenCalled();
});

test('disconnects a connected camera', async () => {
  const camera = await openConnect({ model: 'gen2' });
  await camera.connect();
  await screen.findByText('Lytro Illum');

  await pressControl('Disconnect');

  expect(await screen.findByText(HEADING)).toBeOnTheScreen();
  expect(camera.getIdentity()).toBeNull();
});
