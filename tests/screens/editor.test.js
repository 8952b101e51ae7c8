import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { State } from 'react-native-gesture-handler';

import english from '../../locales/en.json';
import { createTestServices } from '../support/createTestServices';
import {
  expectPreviewFrame,
  getPreviews,
  getScreenRenderers,
  moveSlider,
  performGesture,
  renderEditor,
} from '../support/editorScreen';
import { FAKE_DEFAULT_FOCUS, decodeFakeOutput, getFakeFocusAt } from '../support/fakeRenderer';
import { importRollPhotos } from '../support/library';
import {
  PICTURE_SIZE,
  expectElementCount,
  goBack,
  layOutPicture,
  openEditor,
  pressControl,
  renderApp,
} from '../support/renderApp';

const { width, height } = PICTURE_SIZE;

const tapPicture = (xFraction) =>
  performGesture('picture-tap', [
    { state: State.BEGAN },
    { state: State.ACTIVE, x: xFraction * width, y: height / 2 },
  ]);

function zoomTwiceAtCentre() {
  const focalPoint = { focalX: width / 2, focalY: height / 2 };
  return performGesture('picture-pinch', [
    { state: State.ACTIVE, scale: 1, ...focalPoint },
    { scale: 2, ...focalPoint },
  ]);
}

async function reopenEditor() {
  goBack();
  await openEditor();
}

describe('the picture', () => {
  test('opens focused on the subject with the aperture wide open', async () => {
    const services = await renderEditor();

    await expectPreviewFrame(services, { focus: FAKE_DEFAULT_FOCUS, aperture: 1, brightness: 0 });
  });

  test('a tap focuses the tapped depth and moves the slider', async () => {
    const services = await renderEditor();

    await tapPicture(0.8);

    await expectPreviewFrame(services, { focus: getFakeFocusAt({ x: 0.8 }) });
    await waitFor(() =>
      expect(screen.getByRole('adjustable', { name: 'Focus' })).toHaveAccessibilityValue({
        now: 80,
      }),
    );
  });

  test('a tap on the zoomed picture focuses the point under the finger', async () => {
    const services = await renderEditor();
    await zoomTwiceAtCentre();

    await tapPicture(1);

    await expectPreviewFrame(services, { focus: getFakeFocusAt({ x: 0.75 }) });
  });

  test('a drag moves the viewpoint, which returns on release', async () => {
    const services = await renderEditor();

    await performGesture('picture-drag', [
      { state: State.ACTIVE },
      { translationX: -width, translationY: 0 },
    ]);

    expect(getPreviews(services).map(({ frame }) => frame.viewpoint.x)).toContain(1);
    await expectPreviewFrame(services, { viewpoint: { x: 0 } });
  });

  test('a hold shows the unedited photo until release', async () => {
    const services = await renderEditor();
    moveSlider('aperture', 0.25);

    await performGesture('picture-hold');

    expect(
      getPreviews(services)
        .slice(-2)
        .map(({ frame }) => frame.aperture),
    ).toEqual([1, 0.25]);
  });

  test('the depth overlay follows its switch', async () => {
    const services = await renderEditor();

    await pressControl('Show what is sharp', 'switch');

    await expectPreviewFrame(services, { showsDepthOverlay: true });
  });

  test('the gesture hint appears on first use only', async () => {
    await renderEditor();
    await screen.findByText('Tap to focus');

    await reopenEditor();

    expect(screen.queryByText('Tap to focus')).toBeNull();
  });
});

describe('the sliders', () => {
  test('an edit is kept when the Editor is left at once', async () => {
    const services = await renderEditor();
    moveSlider('aperture', 0.25);

    await reopenEditor();

    await expectPreviewFrame(services, { aperture: 0.25 });
  });

  test('a closed aperture marks the whole histogram as sharp', async () => {
    await renderEditor();

    moveSlider('aperture', 0);

    expect(screen.getAllByTestId('sharp-depth-bar', { includeHiddenElements: true })).toHaveLength(
      48,
    );
  });

  test('a screen reader can adjust a slider', async () => {
    const services = await renderEditor();

    fireEvent(screen.getByLabelText('Aperture'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    await expectPreviewFrame(services, { aperture: 0.95 });
  });

  test('a double tap on a label resets only that slider', async () => {
    const services = await renderEditor();
    await pressControl('Adjust', 'radio');
    moveSlider('brightness', 1);
    moveSlider('contrast', 1);

    await performGesture('contrast-label');

    await expectPreviewFrame(services, { brightness: 1, contrast: 0 });
  });

  test('Undo is not offered after the Editor is left', async () => {
    await renderEditor();
    moveSlider('aperture', 0.25);
    await pressControl('Reset');
    await screen.findByText('Undo');

    goBack();

    await screen.findByTestId('gallery');
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('Reset can be undone', async () => {
    const services = await renderEditor();
    moveSlider('aperture', 0.25);
    await pressControl('Reset');
    await expectPreviewFrame(services, { aperture: 1 });

    await pressControl('Undo');

    await expectPreviewFrame(services, { aperture: 0.25 });
  });
});

describe('Export Photo', () => {
  test('saves the edit without the zoom or the overlay', async () => {
    const services = await renderEditor();
    moveSlider('aperture', 0.25);
    await zoomTwiceAtCentre();
    await pressControl('Show what is sharp', 'switch');

    await pressControl('Export Photo');

    await screen.findByText('Saved to your library');
    expect(decodeFakeOutput(services.mediaLibrary.savedFiles[0].bytes).frame).toEqual({
      focus: FAKE_DEFAULT_FOCUS,
      aperture: 0.25,
      brightness: 0,
      contrast: 0,
      saturation: 0,
    });
  });

  test('offers Share when library access is denied', async () => {
    const services = await renderEditor();
    services.mediaLibrary.isPermissionGranted = false;
    await pressControl('Export Photo');

    await pressControl('Share');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  });

  test("offers the app's settings when library access is denied", async () => {
    const services = await renderEditor();
    services.mediaLibrary.isPermissionGranted = false;
    await pressControl('Export Photo');

    await pressControl('Open Settings');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  test('resumes after a purchase', async () => {
    const services = await renderEditor({ isProOnly: true });
    await pressControl('Export Photo');

    await pressControl('Subscribe');

    await waitFor(() => expect(services.mediaLibrary.savedFiles).toHaveLength(1));
  });
});

describe('the info sheet', () => {
  test('shares the original without Pro', async () => {
    const services = await renderEditor({ isProOnly: true });
    await pressControl('Photo info');

    await pressControl('Share original');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  });

  test('returns to Gallery after Delete from phone', async () => {
    await renderEditor();
    await pressControl('Photo info');
    await pressControl('Delete from phone');

    await pressControl('Delete');

    await expectElementCount(() => screen.queryAllByText('Camera'), 5);
  });
});

describe('the GL context', () => {
  test('is replaced when Android creates a new one for the same view', async () => {
    const services = await renderEditor();

    fireEvent(screen.getByTestId('gl-view'), 'contextCreate', {});

    await waitFor(() =>
      expect(getScreenRenderers(services).map(({ isDisposed }) => isDisposed)).toEqual([
        true,
        false,
      ]),
    );
    await expectPreviewFrame(services, { aperture: 1 });
  });

  test('is drawn again at the new size after a resize', async () => {
    const services = await renderEditor();

    await layOutPicture({ width: 200, height: 200 });

    await waitFor(() => expect(getPreviews(services).at(-1).width).toBe(200 * PixelRatio.get()));
  });

  test.each(['unsupportedGpu', 'truncatedFile'])('explains the error %s', async (code) => {
    const services = await createTestServices();
    await importRollPhotos(services, 1);
    services.lightField.controls.failStep('openRenderer', code);
    await renderApp(services);

    fireEvent.press(await screen.findByLabelText(/, Phone$/));
    await layOutPicture();

    expect(await screen.findByText(english.errors[code].title)).toBeOnTheScreen();
  });
});
