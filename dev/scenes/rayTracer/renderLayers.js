import { createFrameBuffer, resolveColors, writePixel } from './frameBuffer';
import { getPixelSamples } from './samples';
import { shadeSurface } from './shade';
import { addScaled, createBasis, dot, mix, normalize, scale, subtract } from './vector';
import { createWorld, findSurface } from './world';

const NEAR_LAMBDA = -10;
export const INFINITY_LAMBDA = 10;

/** Each layer holds the surfaces within `LAYER_HALF_DEPTH` of its lambda; the ends are open. */
export const LAYER_LAMBDAS = [-8, -4, 0, 4, 8];
const LAYER_HALF_DEPTH = 2;
// Layers overlap, so that no crack opens in a surface that runs through several of them.
const LAYER_OVERLAP = 0.3;
// No view sees further behind an edge than this, so nothing beyond it is shaded.
const TILE_PIXELS = 10;
const DISOCCLUSION_TILES = 2;

/** Converts a depth along the camera's axis to lambda, as a thin lens does. */
export function getLambda({ nearDepth }, depth) {
  return INFINITY_LAMBDA - ((INFINITY_LAMBDA - NEAR_LAMBDA) * nearDepth) / depth;
}

function getDepth({ nearDepth }, lambda) {
  return ((INFINITY_LAMBDA - NEAR_LAMBDA) * nearDepth) / (INFINITY_LAMBDA - lambda);
}

function createView({ position, target, fieldOfViewDegrees }, width, height) {
  const forward = normalize(subtract(target, position));
  const { right, up } = createBasis(forward);
  const pixelSize = (2 * Math.tan((fieldOfViewDegrees * Math.PI) / 360)) / height;
  function getDirection(x, y) {
    // Staggered samples halve the steps of an edge once neighbouring pixels are averaged.
    const sampleX = x + (y & 1 ? 0.25 : 0.75);
    const sampleY = y + (x & 1 ? 0.75 : 0.25);
    const rowCenter = addScaled(forward, up, (height / 2 - sampleY) * pixelSize);
    return normalize(addScaled(rowCenter, right, (sampleX - width / 2) * pixelSize));
  }
  return { position, forward, getDirection };
}

function applyHaze({ albedo, irradiance, specular }, haze, distance) {
  const opacity = 1 - Math.exp(-((distance / haze.distance) ** 2));
  return {
    albedo: scale(albedo, 1 - opacity),
    irradiance,
    specular: mix(specular, haze.color, opacity),
  };
}

/** Returns `isVisible(x, y)`: whether a pixel is near one that no nearer layer covers. */
function createVisibilityTest(coveredPixels, width, height) {
  const rowLength = Math.ceil(width / TILE_PIXELS) + DISOCCLUSION_TILES;
  const getTile = (x, y) => Math.floor(y / TILE_PIXELS) * rowLength + Math.floor(x / TILE_PIXELS);
  const openTiles = new Uint8Array(rowLength * Math.ceil(height / TILE_PIXELS));
  coveredPixels.forEach((isCovered, pixel) => {
    if (!isCovered) openTiles[getTile(pixel % width, pixel / width)] = 1;
  });
  const visibleTiles = new Uint8Array(openTiles.length);
  openTiles.forEach((isOpen, tile) => {
    for (let row = -DISOCCLUSION_TILES; isOpen && row <= DISOCCLUSION_TILES; row += 1) {
      const center = Math.max(0, tile + row * rowLength);
      visibleTiles.fill(
        1,
        Math.max(0, center - DISOCCLUSION_TILES),
        center + DISOCCLUSION_TILES + 1,
      );
    }
  });
  return (x, y) => visibleTiles[getTile(x, y)] === 1;
}

/**
 * Ray traces `scene` from one viewpoint as depth layers, nearest first. A layer continues behind
 * the edges of nearer ones, so other viewpoints can be composed from them with true occlusion.
 * Yields `{ colors, lambdas }`: premultiplied linear RGBA, and lambda (Infinity where empty).
 */
export function* renderLayers(scene, { width, height }) {
  const { camera, haze } = scene;
  const world = createWorld(scene);
  const view = createView(camera, width, height);
  const coveredPixels = new Uint8Array(width * height);
  const nextDepths = new Float32Array(width * height);

  function renderPixel(frame, x, y, minDepth, maxDepth) {
    const pixel = y * width + x;
    if (nextDepths[pixel] > maxDepth) return;
    const direction = view.getDirection(x, y);
    const cosine = dot(direction, view.forward);
    let surface = findSurface(world, view.position, direction, minDepth / cosine);
    // A ray that starts inside a solid object must leave it first.
    while (coveredPixels[pixel] && surface?.isBackFace && !surface.material.translucency) {
      surface = findSurface(world, view.position, direction, surface.distance);
    }
    const depth = surface ? surface.distance * cosine : Infinity;
    nextDepths[pixel] = depth;
    if (!surface || depth > maxDepth) return;
    const shading = shadeSurface(world, surface, direction, getPixelSamples(x, y));
    const lambda = getLambda(camera, depth);
    writePixel(frame, pixel, surface, lambda, haze ? applyHaze(shading, haze, depth) : shading);
    coveredPixels[pixel] = 1;
  }

  for (const [index, lambda] of LAYER_LAMBDAS.entries()) {
    const minDepth = index === 0 ? 0 : getDepth(camera, lambda - LAYER_HALF_DEPTH - LAYER_OVERLAP);
    const maxDepth = getDepth(camera, lambda + LAYER_HALF_DEPTH);
    const isVisible = createVisibilityTest(coveredPixels, width, height);
    const frame = createFrameBuffer(width, height);
    for (let y = 0; y < height; y += 1) {
      for (let x = 0; x < width; x += 1) {
        if (isVisible(x, y)) renderPixel(frame, x, y, minDepth, maxDepth);
      }
    }
    yield { colors: resolveColors(frame), lambdas: frame.lambdas };
  }
}
