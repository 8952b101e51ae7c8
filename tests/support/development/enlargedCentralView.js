const { floor } = Math;

const ROW_SPACING = Math.sqrt(3) / 2;
const CHANNEL_INDEX = { r: 0, gr: 1, gb: 1, b: 2 };

function interpolateLinear(position, getValue) {
  const index = floor(position);
  return getValue(index) * (index + 1 - position) + getValue(index + 1) * (position - index);
}

function interpolateCatmullRom(position, getValue) {
  const index = floor(position);
  const t = position - index;
  const [a, b, c, d] = [-1, 0, 1, 2].map((offset) => getValue(index + offset));
  return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
}

/**
 * What other tools export: the lenslet centres, resampled to square pixels of one pitch and
 * enlarged bicubically. The scene must be grey, so that every pixel counts and demosaicing loses
 * nothing; the app's own central view is softer.
 *
 * @returns `getLevel({ x, y })`, the linear level at a sensor position.
 */
export function createEnlargedCentralView({ sensor, values }) {
  const { width, height, grid, pitchPixels, bayerTile, blackLevel, wbGains } = sensor;
  const originX = (width - 1) / 2 + grid.offsetPixels.x;
  const originY = (height - 1) / 2 + grid.offsetPixels.y;
  const [cosine, sine] = [Math.cos(grid.rotation), Math.sin(grid.rotation)];
  const columnStep = pitchPixels * grid.scale.x;
  const rowStep = pitchPixels * grid.scale.y * ROW_SPACING;

  function readSensor(x, y) {
    const channel = CHANNEL_INDEX[bayerTile[(y & 1) * 2 + (x & 1)]];
    return (values[y * width + x] - blackLevel) * wbGains[channel];
  }

  function readLenslet(i, j) {
    const [along, across] = [(i + j / 2) * columnStep, j * rowStep];
    return interpolateLinear(originY + along * sine + across * cosine, (y) =>
      interpolateLinear(originX + along * cosine - across * sine, (x) => readSensor(x, y)),
    );
  }

  function readView(column, row) {
    const [x, y] = [column * pitchPixels - originX, row * pitchPixels - originY];
    return interpolateLinear((y * cosine - x * sine) / rowStep, (j) =>
      interpolateLinear((x * cosine + y * sine) / columnStep - j / 2, (i) => readLenslet(i, j)),
    );
  }

  return ({ x, y }) =>
    interpolateCatmullRom(y / pitchPixels, (row) =>
      interpolateCatmullRom(x / pitchPixels, (column) => readView(column, row)),
    );
}
