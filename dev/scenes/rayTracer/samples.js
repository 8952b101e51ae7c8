import { DENOISE_WINDOW_PIXELS } from './frameBuffer';

// Steps of a low-discrepancy sequence, one for each dimension that is sampled.
const SEQUENCE_STEPS = [0.7548777, 0.5698403, 0.2071068, 0.309017];

/** Maps two numbers in [0, 1) uniformly onto the unit sphere. */
function getSpherePoint(first, second) {
  const y = 1 - 2 * first;
  const radius = Math.sqrt(1 - y * y);
  return [radius * Math.cos(2 * Math.PI * second), y, radius * Math.sin(2 * Math.PI * second)];
}

/** Returns a pixel's point on each light, its scattering direction and its share of bounce light. */
export function getPixelSamples(x, y) {
  // With this numbering, every denoising window holds one run of the sequence.
  const index = x + DENOISE_WINDOW_PIXELS * y;
  const values = SEQUENCE_STEPS.map((step) => index * step - Math.floor(index * step));
  return {
    lightX: values[0] - 0.5,
    lightY: values[1] - 0.5,
    spread: getSpherePoint(values[2], values[3]),
    // Bounce light is smooth, so every second pixel traces it for both.
    bounceWeight: 2 * (index % 2),
  };
}
