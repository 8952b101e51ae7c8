import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import App from '../../App';
import { createUnopenedServices } from './createTestServices';

export const PICTURE_SIZE = { width: 390, height: 390 };

/**
 * Mounts the whole app on `services` and waits for Gallery. Returns the services without
 * `database`, which the app opens for itself.
 */
export async function renderApp(services) {
  const { database, ...appServices } = services ?? (await createUnopenedServices());
  render(<App services={appServices} />);
  await screen.findByTestId('gallery');
  return appServices;
}

/** Waits for the enabled control that has the accessible `label`, and presses it. */
export async function pressControl(label, role = 'button') {
  const controls = await screen.findAllByRole(role, { name: label, disabled: false });
  // A dialog's controls follow those of the screen behind it.
  fireEvent.press(controls.at(-1));
}

/** Jest computes no layout, so this reports the sizes that the picture's views wait for. */
export async function layOutPicture(size = PICTURE_SIZE) {
  for (const testId of ['picture-bounds', 'photo-surface']) {
    fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout: size } });
  }
}

/** Opens the Editor from the first Gallery tile of a photo on the phone, and waits until it is ready. */
export async function openEditor() {
  const [tile] = await screen.findAllByLabelText(/, (Phone|Deleted from camera)$/);
  fireEvent.press(tile);
  await layOutPicture();
  await screen.findByRole('button', { name: 'Export Photo', disabled: false });
}

/** Goes from Gallery through Connect, and waits until Gallery is back. */
export async function connectCamera() {
  await pressControl('Connect');
  await pressControl('Connect');
  await screen.findByTestId('gallery');
}

/** Pops the top screen as the native header's back button does. */
export function goBack() {
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
}
