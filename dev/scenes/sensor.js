const { floor } = Math;

const PIXEL_PITCH_METRES = 1.4e-6;
const ROW_SPACING = Math.sqrt(3) / 2;

// The generator keeps its own description of each camera, so that an error in the decoder's
// geometry or colour cannot cancel itself.
const SENSORS = {
  gen1: {
    width: 3280,
    height: 3280,
    bitsPerPixel: 12,
    endianness: 'big',
    bayerTile: ['b', 'gb', 'gr', 'r'],
    blackLevel: 168,
    whiteLevel: 4095,
    wbGains: [1.1, 1, 1.25],
    colorMatrix: [2.9, -1.75, -0.15, -0.35, 1.62, -0.27, 0.07, -1.1, 2.03],
    vignetting: [1, 0.96, 0.85, 0.72, 0.56, 0.31, 0.15],
    grid: { lensPitchMetres: 14e-6, lensletGapMetres: 25e-6, rotation: 0.0031 },
  },
  gen2: {
    width: 7728,
    height: 5368,
    bitsPerPixel: 10,
    endianness: 'little',
    bayerTile: ['gr', 'r', 'b', 'gb'],
    blackLevel: 64,
    whiteLevel: 1023,
    wbGains: [1.35, 1, 1.18],
    colorMatrix: [2.2, -1.03, -0.17, -0.42, 1.75, -0.33, -0.2, -0.73, 1.93],
    vignetting: [1, 0.99, 0.97, 0.94, 0.89, 0.68, 0.21, 0.1, 0.06],
    grid: { lensPitchMetres: 20e-6, lensletGapMetres: 37e-6, rotation: -0.0012 },
  },
};

const DEFAULT_GRID = {
  offsetPixels: { x: 1.6, y: -2.3 },
  scale: { x: 1, y: 1.0002 },
  exitPupilMetres: 0.12,
};

/**
 * Describes a sensor of `model`. `overrides` replaces any field of the table above, such as
 * `width` and `height`; `overrides.grid` is merged field by field.
 */
export function createSensor(model, overrides = {}) {
  const grid = { ...DEFAULT_GRID, ...SENSORS[model].grid, ...overrides.grid };
  const magnification = 1 + grid.lensletGapMetres / grid.exitPupilMetres;
  return {
    ...SENSORS[model],
    ...overrides,
    model,
    grid,
    pixelPitchMetres: PIXEL_PITCH_METRES,
    pitchPixels: (grid.lensPitchMetres / PIXEL_PITCH_METRES) * magnification,
  };
}

/**
 * Returns `findLensletCenter(x, y, center)`, which writes the centre of the lenslet that covers
 * sensor pixel (`x`, `y`) to `center[0]` and `center[1]`.
 */
export function createLensletFinder({ width, height, grid, pitchPixels }) {
  const originX = (width - 1) / 2 + grid.offsetPixels.x;
  const originY = (height - 1) / 2 + grid.offsetPixels.y;
  const cosine = Math.cos(grid.rotation);
  const sine = Math.sin(grid.rotation);
  // A hexagonal lattice is two interleaved rectangular lattices: the even rows and the odd rows.
  const cellWidth = pitchPixels * grid.scale.x;
  const cellHeight = 2 * ROW_SPACING * pitchPixels * grid.scale.y;

  return function findLensletCenter(x, y, center) {
    const along = (x - originX) * cosine + (y - originY) * sine;
    const across = (y - originY) * cosine - (x - originX) * sine;
    const evenAlong = floor(along / cellWidth + 0.5) * cellWidth;
    const evenAcross = floor(across / cellHeight + 0.5) * cellHeight;
    const oddAlong = (floor(along / cellWidth) + 0.5) * cellWidth;
    const oddAcross = (floor(across / cellHeight) + 0.5) * cellHeight;
    const isEvenRow =
      (along - evenAlong) * (along - evenAlong) + (across - evenAcross) * (across - evenAcross) <=
      (along - oddAlong) * (along - oddAlong) + (across - oddAcross) * (across - oddAcross);
    const centerAlong = isEvenRow ? evenAlong : oddAlong;
    const centerAcross = isEvenRow ? evenAcross : oddAcross;
    center[0] = originX + centerAlong * cosine - centerAcross * sine;
    center[1] = originY + centerAlong * sine + centerAcross * cosine;
  };
}
