import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useKeepAwake } from 'expo-keep-awake';
import { useVideoPlayer } from 'expo-video';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import {
  chooseOptions,
  mockBackButton,
  openAnimate,
  renderAndPlay,
  renderAndShare,
  renderAnimate,
  startHeldRender,
} from '../support/animateScreen';
import {
  expectPreviewFrame,
  getPreviews,
  moveSlider,
  performGesture,
  renderEditor,
} from '../support/editorScreen';
import { getFakeFocusAt } from '../support/fakeRenderer';
import { goBack, PICTURE_SIZE, pressControl } from '../support/renderApp';

jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual('expo-keep-awake'),
  useKeepAwake: jest.fn(),
}));

const { width, height } = PICTURE_SIZE;

const tapPicture = (x) =>
  performGesture('rack-tap', [{ state: State.ACTIVE, x: x * width, y: height / 2 }]);
const findRenderButton = () => screen.findByRole('button', { name: 'Render' });
const waitForFrames = () => new Promise((resolve) => setTimeout(resolve, 100));

afterEach(() => useKeepAwake.mockClear());

describe('the options', () => {
  test('default to Boosted on a first-generation photo', async () => {
    await renderAnimate();

    expect(screen.getByRole('radio', { name: 'Boosted' })).toBeChecked();
  });

  test('change the preview at once', async () => {
    const services = await renderAnimate();

    await chooseOptions('Motion', 'Wiggle', 'Real');

    await expectPreviewFrame(services, { strength: 'real', viewpoint: { x: 1, y: 0 } });
  });

  test('explain why None with Fixed cannot be rendered', async () => {
    await renderAnimate();

    await chooseOptions('Motion', 'None');

    expect(await screen.findByText(/^Nothing moves/)).toBeOnTheScreen();
    expect(await findRenderButton()).toBeDisabled();
  });

  test('say when the aperture hides a sweep', async () => {
    const services = await renderEditor();
    moveSlider('aperture', 0);
    await openAnimate(services);

    await chooseOptions('Motion', 'Sweep');

    expect(await screen.findByText(/^The aperture hides/)).toBeOnTheScreen();
  });

  test("reach the file together with the Editor's adjustments", async () => {
    const services = await renderEditor();
    moveSlider('aperture', 0.5);
    await openAnimate(services);
    await chooseOptions('Motion', 'Sway', 'Sweep');
    await chooseOptions('Output', '6 s', 'GIF');

    expect(await renderAndShare(services)).toMatchObject({
      edit: { aperture: 0.5 },
      options: { path: 'sway', focusMode: 'sweep', durationS: 6, format: 'gif' },
    });
  });

  test('of the last render return when the screen is opened again', async () => {
    const services = await renderAnimate();
    await chooseOptions('Motion', 'Sway');
    await renderAndShare(services);
    goBack();

    await openAnimate(services);

    expect(await screen.findByRole('radio', { name: 'Sway', checked: true })).toBeOnTheScreen();
  });
});

describe('the picture', () => {
  test('focuses on the first rack point and asks for the second', async () => {
    const services = await renderAnimate();
    await chooseOptions('Motion', 'Rack');

    await tapPicture(0.9);

    await expectPreviewFrame(services, { focus: getFakeFocusAt({ x: 0.9 }) });
    expect(screen.getByText('Tap where focus ends')).toBeOnTheScreen();
  });

  test('starts a new pair of rack points on the third tap', async () => {
    const services = await renderAnimate();
    await chooseOptions('Motion', 'Rack');

    for (const x of [0.1, 0.9, 1, 0.5]) await tapPicture(x);

    const { options } = await renderAndShare(services);
    expect(options.rackPoints.map(({ x }) => x)).toEqual([1, 0.5]);
  });

  test('lets a screen reader set both rack points', async () => {
    await renderAnimate();
    await chooseOptions('Motion', 'Rack');

    // TalkBack still sends the action once both points are set.
    for (let count = 0; count < 3; count++) {
      fireEvent(screen.getByLabelText('Animation preview'), 'accessibilityAction');
    }

    expect(await findRenderButton()).toBeEnabled();
  });

  test('moves the vertical crop with a drag, as far as the edge', async () => {
    const services = await renderAnimate();
    await chooseOptions('Output', 'Vertical 9:16');

    await performGesture(
      'crop-pan',
      [0, 10, width].map((translationX) => ({ translationX })),
    );

    expect((await renderAndShare(services)).options.cropPan).toBe(1);
  });

  test('lets a screen reader move the vertical crop', async () => {
    await renderAnimate();
    await chooseOptions('Output', 'Vertical 9:16');
    const crop = await screen.findByRole('adjustable', { name: 'Vertical frame position' });

    fireEvent(crop, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(crop).toHaveAccessibilityValue({ text: '40%' });
  });

  test('stands still with Reduce Motion', async () => {
    const services = await renderEditor();
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await openAnimate(services);
    await screen.findByRole('button', { name: 'Play' });
    const { viewpoint } = getPreviews(services).at(-1).frame;

    await waitForFrames();

    expect(getPreviews(services).at(-1).frame.viewpoint).toEqual(viewpoint);
  });
});

describe('a render', () => {
  test('keeps the screen awake', async () => {
    await startHeldRender(await renderAnimate());

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('can be cancelled, which leaves no file and shows no error', async () => {
    const services = await renderAnimate();
    await startHeldRender(services);

    // Cancel ignores presses that directly follow Render.
    await waitFor(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
      expect(screen.queryByRole('progressbar')).toBeNull();
    });

    await waitFor(async () => expect(await services.files.list('cache/tmp')).toEqual([]));
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['Keep rendering', 'Cancel'],
    ['Stop', 'Export Photo'],
  ])('asks on the back button, and %s leads to %s', async (answer, expectedButton) => {
    const pressBackButton = mockBackButton();
    await startHeldRender(await renderAnimate());

    pressBackButton();
    await pressControl(answer);

    expect(await screen.findByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });

  test.each([
    ['videoEncodingFailed', 'The video couldn’t be made'],
    ['contextLost', 'Rendering was interrupted'],
  ])('that fails with %s says so and can be repeated', async (code, expectedTitle) => {
    const services = await renderAnimate();
    services.lightField.controls.failStep('renderAnimation', code);

    await pressControl('Render');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(await findRenderButton()).toBeEnabled();
  });

  test('that failed is no longer reported once an option changes', async () => {
    const services = await renderAnimate();
    services.lightField.controls.failStep('renderAnimation', 'videoUnsupported');
    await pressControl('Render');
    await screen.findByRole('alert');

    await chooseOptions('Output', 'GIF');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('that needs Pro starts by itself after the purchase', async () => {
    await renderAnimate({ isProOnly: true });
    await pressControl('Render');

    await pressControl('Subscribe');

    expect(await screen.findByText('Save to library')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('of a video loops', async () => {
    await renderAnimate();

    await renderAndPlay();

    expect(useVideoPlayer().loop).toBe(true);
    expect(useVideoPlayer().play).toHaveBeenCalled();
  });

  test('of a GIF plays in an image view', async () => {
    await renderAnimate();
    await chooseOptions('Output', 'GIF');

    await renderAndPlay();

    expect(screen.UNSAFE_getAllByType(Image).at(-1).props).toMatchObject({
      source: { uri: expect.stringMatching(/\.gif$/) },
      autoplay: true,
    });
  });

  test('is saved to the library', async () => {
    const services = await renderAnimate();
    await pressControl('Render');

    await pressControl('Save to library');

    await screen.findByText('Saved to your library');
    expect(services.mediaLibrary.savedFiles).toMatchObject([{ mimeType: 'video/mp4' }]);
  });

  test('is shared when library access is denied', async () => {
    const services = await renderAnimate();
    services.mediaLibrary.isPermissionGranted = false;
    await pressControl('Render');
    await pressControl('Save to library');
    await screen.findByText('Allow Refocal to add photos');

    await pressControl('Share');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  });

  test('gives way to the options on Edit', async () => {
    await renderAnimate();
    await pressControl('Render');

    await pressControl('Edit');

    expect(await findRenderButton()).toBeEnabled();
  });
});
