import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import App from '../../App';
import { createUnopenedServices } from './createTestServices';

export const PICTURE_SIZE = { width: 390, height: 390 };

// The in-memory services answer at once, so most of the default 50 ms interval would be idle.
const WAIT_OPTIONS = { interval: 10 };

function findByTestId(testId) {
  return screen.findByTestId(testId, {}, WAIT_OPTIONS);
}

/**
 * Mounts the whole app on `services` and waits for Gallery. Returns the services without
 * `database`, which the app opens for itself.
 */
export async function renderApp(services) {
  const { database, ...appServices } = services ?? (await createUnopenedServices());
  render(<App services={appServices} />);
  await findByTestId('gallery');
  return appServices;
}

/** Waits for the enabled control that has the accessible `label`, and presses it. */
export async function pressControl(label, role = 'button') {
  const controls = await screen.findAllByRole(role, { name: label, disabled: false }, WAIT_OPTIONS);
  // A dialog's controls follow those of the screen behind it.
  fireEvent.press(controls.at(-1));
}

/** Compares only the count, because toHaveLength would print each element's fiber at every poll. */
export function expectElementCount(queryElements, expectedCount) {
  return waitFor(() => {
    const elementCount = queryElements().length;
    expect(elementCount).toBe(expectedCount);
  }, WAIT_OPTIONS);
}

/** Jest computes no layout, so tests report the sizes that views wait for. */
export async function layOutView(testId, size = PICTURE_SIZE) {
  fireEvent(await findByTestId(testId), 'layout', { nativeEvent: { layout: size } });
}

export async function layOutPicture(size) {
  await layOutView('picture-bounds', size);
  await layOutView('photo-surface', size);
}

/** Opens the Editor from the first Gallery tile of a photo on the phone, and waits until it is ready. */
export async function openEditor() {
  const [tile] = await screen.findAllByLabelText(
    /, (Phone|Deleted from camera)$/,
    {},
    WAIT_OPTIONS,
  );
  fireEvent.press(tile);
  await layOutPicture();
  await screen.findByRole('button', { name: 'Export Photo', disabled: false }, WAIT_OPTIONS);
}

/** Goes from Gallery through Connect, and waits until Gallery is back. */
export async function connectCamera() {
  await pressControl('Connect');
  await pressControl('Connect');
  await findByTestId('gallery');
}

/** Pops the top screen as the native header's back button does. */
export function goBack() {
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
}
