import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Dimensions } from 'react-native';

import { createLightField } from '../../modules/light-field';
import { createAppState } from '../../services/appState';
import { createTestServices } from '../support/createTestServices';
import { importBytes } from '../support/library';
import MockGLView from '../support/MockGLView';
import { goBack, layOutPicture, openEditor, renderApp } from '../support/renderApp';
import { createFakePhoneGl } from '../support/rendering/fakePhoneGl';
import { createSmallPhoto } from '../support/smallRoll';

// The check compares pixels, and the mock GL contexts draw none.
jest.mock('../../modules/light-field/rendering/gpuCheck');

const ROUND_TRIP_COUNT = 50;
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 100;
/** Longer than every one-shot timer of the two screens. */
const SETTLE_DURATION_MS = 10_000;

/** Returns the Set of React Native event subscriptions that have not been removed. */
function trackSubscriptions() {
  const subscriptions = new Set();
  for (const emitter of [AccessibilityInfo, AppState, BackHandler, Dimensions]) {
    jest.spyOn(emitter, 'addEventListener').mockImplementation((eventName) => {
      const subscription = { eventName, remove: () => subscriptions.delete(subscription) };
      subscriptions.add(subscription);
      return subscription;
    });
  }
  return subscriptions;
}

/** Opens the Editor on the real renderer. Returns the state of every GL context, oldest first. */
async function renderEditorOnMockGl() {
  const appState = createAppState();
  const glStates = [];
  MockGLView.createContext = () => {
    const gl = createFakePhoneGl(appState);
    glStates.push(gl.state);
    return gl;
  };
  const services = await createTestServices({ appState });
  services.lightField = createLightField({
    appState,
    computeSha1: services.crypto.computeSha1,
    headlessContexts: { create: async () => MockGLView.createContext(), destroy: async () => {} },
    encodeJpeg: async () => new Uint8Array(),
  });
  const { containerBytes } = createSmallPhoto('gen1', { sensor: { width: 96, height: 96 } });
  await importBytes(services, containerBytes);
  await renderApp(services);
  await openEditor();
  return glStates;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function waitForFirstFrame({ screenViewports }) {
  for (let pollCount = 0; screenViewports.length === 0; pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) throw new Error('The GL context presented no frame');
    await advanceTime(POLL_INTERVAL_MS);
  }
}

async function visitAnimate(glStates) {
  fireEvent.press(screen.getByLabelText('Animate'));
  await layOutPicture();
  await waitForFirstFrame(glStates.at(-1));
  goBack();
  await waitForFirstFrame(glStates.at(-1));
}

test(`${ROUND_TRIP_COUNT} visits from the Editor to Animate leak no GL object, listener or timer`, async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const subscriptions = trackSubscriptions();
  const glStates = await renderEditorOnMockGl();
  async function countResources() {
    await advanceTime(SETTLE_DURATION_MS);
    return {
      glObjectCount: glStates.reduce((count, { liveObjects }) => count + liveObjects.size, 0),
      eventNames: [...subscriptions].map(({ eventName }) => eventName).sort(),
      timerCount: jest.getTimerCount(),
    };
  }
  // The first renderer develops the photo; all later ones load its stored files.
  await advanceTime(SETTLE_DURATION_MS);
  await visitAnimate(glStates);
  const expectedResources = await countResources();
  const contextCount = glStates.length;

  for (let index = 0; index < ROUND_TRIP_COUNT; index += 1) await visitAnimate(glStates);

  expect(await countResources()).toEqual(expectedResources);
  expect(glStates).toHaveLength(contextCount + 2 * ROUND_TRIP_COUNT);
  expect(glStates.flatMap(({ violations }) => violations)).toEqual([]);
});
