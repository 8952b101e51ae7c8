import { createDefaultAnimationOptions } from '../../modules/light-field/animation';
import { renderAnimation } from '../../modules/light-field/encoding/renderAnimation';
import { createNv12Converter } from '../../modules/light-field/passes/nv12';

const INFO = { model: 'gen2', width: 2160, height: 1500 };
const SMALLEST_VIDEO_HEIGHT = 720;

/**
 * A smooth gradient, like a blurred background. Its bottom 5 % is red at viewpoint x = 1 and fades
 * to black at x = 0, so a Sway shows that colour only in the middle of the move.
 */
const TEST_PICTURE_PASS = {
  name: 'testPicture',
  fetchesPerPixel: 0,
  fragmentShader: /* glsl */ `
    uniform float viewpointX;
    in vec2 targetPosition;
    out vec4 color;

    void main() {
      vec3 gradient = vec3(0.6 * targetPosition.x, 0.2 + 0.7 * targetPosition.y, 0.9 - 0.5 * targetPosition.x);
      color = vec4(targetPosition.y > 0.95 ? vec3(viewpointX, 0.0, 0.0) : gradient, 1.0);
    }
  `,
};

function drawTestPicture(gpu, { viewpoint }, target) {
  gpu.draw(TEST_PICTURE_PASS, { target, uniforms: { viewpointX: viewpoint.x } });
}

function renderTestAnimation(gpu, { options, createVideoEncoder, ...request }) {
  const drawFrame = (frame, target) => drawTestPicture(gpu, frame, target);
  const defaults = { ...createDefaultAnimationOptions(INFO.model), path: 'sway', durationS: 2 };
  return renderAnimation(
    { gpu, info: INFO, drawFrame, createVideoEncoder },
    { ...request, edit: { focus: 0.5 }, options: { ...defaults, ...options } },
  );
}

export async function convertToNv12({ gpu }, { image, settings }) {
  const frame = gpu.createTexture({ width: image.width, height: image.height });
  await gpu.upload(frame, image.data);
  return createNv12Converter(gpu, settings)(frame);
}

/** Returns the chunks written to the file, and the first frame before its colours are reduced. */
export async function renderGif({ gpu }) {
  const chunks = [];
  const output = { appendBytes: async (bytes) => chunks.push(bytes) };
  const size = await renderTestAnimation(gpu, { options: { format: 'gif' }, output });
  const target = gpu.createTexture(size);
  drawTestPicture(gpu, { viewpoint: { x: -1 } }, target);
  return { chunks, firstFrame: { ...size, data: gpu.readPixels(target) } };
}

/**
 * Renders a video into an encoder that records its calls and accepts frames of at most `maxHeight`
 * rows. After `frameLimit` frames, `interruption` ('cancel' or 'failure') stops the render.
 */
export async function recordVideoCalls(
  { gpu },
  { options, maxHeight = SMALLEST_VIDEO_HEIGHT, frameLimit, interruption },
) {
  const calls = [];
  const buffers = new Set();
  const signal = { aborted: false };
  const encoder = {
    async appendFrame(nv12Bytes) {
      buffers.add(nv12Bytes.buffer);
      if (calls.push('appendFrame') !== frameLimit) return;
      if (interruption === 'failure')
        throw Object.assign(new Error(), { code: 'videoEncodingFailed' });
      signal.aborted = true;
    },
    finish: async () => calls.push('finish'),
    release: async () => calls.push('release'),
  };
  let settings;
  async function createVideoEncoder(output, offeredSettings) {
    settings = offeredSettings;
    return settings.height <= maxHeight ? encoder : null;
  }

  const initialBytes = gpu.getStatistics().textureBytes;
  const outcome = await renderTestAnimation(gpu, { options, signal, createVideoEncoder }).then(
    (size) => ({ size }),
    (error) => ({ errorCode: error.code }),
  );
  const leakedTextureBytes = gpu.getStatistics().textureBytes - initialBytes;
  return { ...outcome, calls, settings, bufferCount: buffers.size, leakedTextureBytes };
}
