import { screen, waitFor } from '@testing-library/react-native';

import { createFakeCamera } from '../../dev/fakeCamera';
import { createUnopenedServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';
import { loadSmallRoll } from '../support/smallRoll';

const loadEmptyRoll = async (model, options) => (await loadSmallRoll(model, options)).slice(5);

async function openRemoteShutter(cameraSettings) {
  const camera = createFakeCamera({ loadRoll: loadSmallRoll, ...cameraSettings });
  await renderApp(await createUnopenedServices({ camera }));
  await camera.connect();
  await pressControl('Shutter');
  await screen.findByText('Tap to take a photo');
  return camera.controls;
}

test('shows the four newest photos with the last one selected', async () => {
  await openRemoteShutter();

  const options = await screen.findAllByRole('radio');

  expect(options).toHaveLength(4);
  expect(options[0]).toBeChecked();
});

test('replaces the placeholder of an empty roll with the new photo', async () => {
  await openRemoteShutter({ loadRoll: loadEmptyRoll });
  expect(screen.getByText('Photos you take appear here')).toBeOnTheScreen();

  await pressControl('Shutter');

  expect(await screen.findByText(/^Last photo · /)).toBeOnTheScreen();
});

test('opens the selected photo', async () => {
  await openRemoteShutter();
  await pressControl(/^Photo taken/, 'radio');
  await waitFor(() => expect(screen.getAllByRole('radio').at(-1)).toBeChecked());

  await pressControl(/^Open photo/);

  expect(await screen.findByRole('button', { name: /^Import/ })).toBeOnTheScreen();
});

test('disables the shutter while it waits for the photo', async () => {
  await openRemoteShutter({ heldCalls: ['fireShutter'] });

  await pressControl('Shutter');

  await screen.findByText('Waiting for the photo…');
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
});

test.each([
  ['the message of a refusal as it is', { shutterRefusal: 'Card full %{x}' }, 'Card full %{x}'],
  ['its own message after a timeout', { shutterTimesOut: true }, 'No photo arrived'],
])('shows %s', async (_, cameraSettings, expectedText) => {
  await openRemoteShutter(cameraSettings);

  await pressControl('Shutter');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText, { exact: false });
});

test('disables the shutter after a lost link until Connect succeeds', async () => {
  const controls = await openRemoteShutter();

  controls.dropConnection();
  await screen.findByRole('button', { name: 'Shutter', disabled: true });
  await pressControl('Connect');
  await screen.findByText('Connection to the camera was lost');
  await pressControl('Connect');

  expect(await screen.findByText('Tap to take a photo')).toBeOnTheScreen();
});

test('confirms a photo whose sync fails, and offers to sync again', async () => {
  const controls = await openRemoteShutter({ listErrorCode: 'incompleteRoll' });
  await pressControl('Shutter');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Photo taken/);
  controls.configure({ listErrorCode: null });

  await pressControl(/^Refresh/);

  expect(await screen.findByText(/^Last photo · /)).toBeOnTheScreen();
});
