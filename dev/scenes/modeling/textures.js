import { getFractalNoise, getNoise, smoothstep } from '../rayTracer/noise';
import { mix, scale } from '../rayTracer/vector';

/** Interpolates evenly spaced `colors` at `fraction`, which is clamped to [0, 1]. */
export function sampleGradient(colors, fraction) {
  const position = Math.min(0.9999, Math.max(0, fraction)) * (colors.length - 1);
  const index = Math.floor(position);
  return mix(colors[index], colors[index + 1], position - index);
}

/** The grain of wood whose fibres run along x, in [0, 1]. */
export function getWoodGrain(x, y, z) {
  const rings = 9 * getNoise(x * 0.035, y * 0.2, z * 0.2) + z * 0.5;
  const fibres = getFractalNoise(x * 0.22, y * 4, z * 4);
  return 0.4 * (1 - (rings - Math.floor(rings)) ** 2) + 0.6 * smoothstep(0.2, 0.8, fibres);
}

/** Returns the colour function of planks that run along the shape's x axis. */
export function createPlankTexture(darkColor, lightColor, plankWidth) {
  return ({ local: [x, y, z] }) => {
    const plank = Math.round(z / plankWidth);
    const edgeDistance = plankWidth / 2 - Math.abs(z - plank * plankWidth);
    const tone = 0.75 + 0.5 * getNoise(plank, 3, 1);
    const color = mix(darkColor, lightColor, getWoodGrain(x + 173 * plank, y, z));
    return scale(color, tone * (0.12 + 0.88 * smoothstep(0.04, 0.2, edgeDistance)));
  };
}
