import { areFramesIdentical, decodeGif } from '../support/decodeGif';
import { decodeFrames, probeStream } from '../support/ffmpeg';
import { setUpScenarios } from '../support/glHost';
import { getVariation, measureBrightness, measurePsnr } from '../support/rendering/imageMetrics';
import { readSample } from '../support/samples';

const runScenario = setUpScenarios(require.resolve('../support/animationScenarios'));

const CIRCLE = { path: 'circle', focusMode: 'fixed', durationS: 2 };

function measureMeanColor({ width, height, data }) {
  return [0, 1, 2].map((channel) => {
    let sum = 0;
    for (let offset = channel; offset < data.length; offset += 4) sum += data[offset];
    return sum / (width * height);
  });
}

function measureColorError(image, expectedImage) {
  const expected = measureMeanColor(expectedImage);
  return Math.max(
    ...measureMeanColor(image).map((mean, channel) => Math.abs(mean - expected[channel])),
  );
}

describe.each([
  ['gen1-tea.lfr', 'vertical', 1080, 1920],
  ['gen1-road.lfr', 'landscape', 1080, 1080],
  ['gen2-dinosaurs.lfr.gz', 'landscape', 1552, 1080],
])('a 2 s Circle of %s', (fileName, orientation, width, height) => {
  let clips;
  beforeAll(async () => {
    clips = await runScenario('renderClips', {
      containerBytes: readSample(`camera/raw/${fileName}`),
      clips: {
        video: { ...CIRCLE, format: 'video', orientation },
        real: { ...CIRCLE, format: 'gif', strength: 'real' },
        boosted: { ...CIRCLE, format: 'gif', strength: 'boosted' },
      },
    });
  });

  describe(`as a ${orientation} video`, () => {
    let bytes;
    let frames;
    beforeAll(() => {
      bytes = Buffer.concat(clips.video.chunks);
      frames = decodeFrames(bytes, { width: width / 2, height: height / 2 });
    });

    test(`is ${width} x ${height} H.264 with 60 frames at 30 fps`, () => {
      expect(probeStream(bytes)).toMatchObject({
        codec_name: 'h264',
        width,
        height,
        nb_read_frames: '60',
        avg_frame_rate: '30/1',
        duration: '2.000000',
      });
    });

    test('has a seam no larger than its other steps', () => {
      const [seamPsnr, ...stepPsnrs] = frames.map((frame, index) =>
        measurePsnr(frames.at(index - 1), frame),
      );

      expect(seamPsnr).toBeGreaterThanOrEqual(Math.min(...stepPsnrs));
    });

    test("decodes to the rendered frame's mean colour within 3/255", () => {
      expect(measureColorError(frames[0], clips.video.firstFrame)).toBeLessThan(3);
    });
  });

  describe.each(['real', 'boosted'])('as a %s GIF', (strength) => {
    let gif;
    beforeAll(() => {
      gif = decodeGif(Buffer.concat(clips[strength].chunks));
    });

    test('is 480 wide, loops forever and lasts exactly 2 s', () => {
      expect([gif.width, gif.loopsForever, gif.durationMs]).toEqual([480, true, 2000]);
    });

    test('has identical first and last frames in ffmpeg', () => {
      const frames = decodeFrames(Buffer.concat(clips[strength].chunks), gif);

      expect(areFramesIdentical(frames[0], frames[30])).toBe(true);
    });

    test('varies in mean brightness by under 1 %', () => {
      expect(getVariation(gif.frames.map((frame) => measureBrightness(frame)))).toBeLessThan(0.01);
    });

    test("decodes to the rendered frame's mean colour within 1/255", () => {
      expect(measureColorError(gif.frames[0], clips[strength].firstFrame)).toBeLessThan(1);
    });
  });
});
