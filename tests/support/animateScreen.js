import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { getPreviews, getScreenRenderers, renderEditor } from './editorScreen';
import { decodeFakeOutput } from './fakeRenderer';
import { layOutPicture, layOutView, pressControl } from './renderApp';

/** Goes from the Editor to Animate, and waits for its first preview frame. */
export async function openAnimate(services) {
  const rendererCount = getScreenRenderers(services).length;
  await pressControl('Animate');
  await screen.findByRole('tab', { name: 'Motion' });
  await layOutPicture();
  await waitFor(() => {
    expect(getScreenRenderers(services)).toHaveLength(rendererCount + 1);
    expect(getPreviews(services)).not.toHaveLength(0);
  });
}

export async function renderAnimate(editorOptions) {
  const services = await renderEditor(editorOptions);
  await openAnimate(services);
  return services;
}

export async function chooseOptions(tabLabel, ...choiceLabels) {
  await pressControl(tabLabel, 'tab');
  for (const label of choiceLabels) await pressControl(label, 'radio');
}

/** Presses Render and holds the job at half of its progress. */
export async function startHeldRender({ lightField }) {
  lightField.controls.holdStep('renderAnimation');
  await pressControl('Render');
  await screen.findByRole('progressbar', { value: { now: 50 } });
}

/** Renders an animation and lays out its player. */
export async function renderAndPlay() {
  await pressControl('Render');
  await screen.findByText('Save to library');
  await layOutView('picture-bounds');
}

/** Renders and shares an animation, and returns the `{ edit, options }` that the file holds. */
export async function renderAndShare({ sharing }) {
  await pressControl('Render');
  await pressControl('Share');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return decodeFakeOutput(sharing.sharedFiles[0].bytes);
}

/** Call before the app mounts. Returns a function that presses Android's back button. */
export function mockBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  // The result of act() is not returned, because awaiting a synchronous act() makes React warn.
  return function pressBackButton() {
    act(() => [...listeners].reverse().some((listener) => listener()));
  };
}
