import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestServices } from './createTestServices';
import { cachePro, importRollPhotos } from './library';
import { openEditor, renderApp } from './renderApp';

/** Mounts the app with one photo open in the Editor. `isProOnly` imports it under a lapsed Pro. */
export async function renderEditor({ isProOnly = false } = {}) {
  const services = await createTestServices();
  if (isProOnly) await cachePro(services);
  await importRollPhotos(services, 1);
  if (isProOnly) await cachePro(services, Date.now() - 1);
  await renderApp(services);
  await openEditor();
  return services;
}

export function getScreenRenderers({ lightField }) {
  return lightField.controls.renderers.filter((renderer) => !renderer.isBackground);
}

export function getPreviews(services) {
  return getScreenRenderers(services).at(-1).previews;
}

export async function expectPreviewFrame(services, expectedFrame) {
  await waitFor(() => expect(getPreviews(services).at(-1).frame).toMatchObject(expectedFrame));
}

export function moveSlider(name, fraction) {
  const slider = screen.getByTestId(`${name}-slider`, { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', fraction);
}

export async function performGesture(testId, events) {
  // Gesture Handler attaches a render's callbacks in a later task.
  await act(() => new Promise(setImmediate));
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}
