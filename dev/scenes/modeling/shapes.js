// A shape is a parametric surface: `getPoint(u, v)` on a grid of `columnCount` by `rowCount` cells.
// Lengths are in centimetres; x points right, y up and z away from the camera.

export const FULL_TURN = 2 * Math.PI;

/** Chaikin's corner cutting. A repeated point stays a sharp corner. */
function roundCorners(points) {
  const blendPoints = (a, b) => a.map((value, axis) => 0.75 * value + 0.25 * b[axis]);
  const cuts = points
    .slice(1)
    .flatMap((point, index) => [
      blendPoints(points[index], point),
      blendPoints(point, points[index]),
    ]);
  return [points[0], ...cuts, points.at(-1)];
}

/**
 * Revolves a rounded profile about the y axis. `profile` lists `radius,height` pairs like the
 * points of an SVG polyline, upwards along the outside.
 */
export function createLathe(profile, columnCount = 40) {
  const controlPoints = profile
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(',').map(Number));
  const points = roundCorners(roundCorners(controlPoints));
  const rowCount = points.length - 1;
  function getPoint(u, v) {
    const index = Math.min(rowCount - 1, Math.floor(v * rowCount));
    const start = points[index];
    const end = points[index + 1];
    const fraction = v * rowCount - index;
    const radius = start[0] + (end[0] - start[0]) * fraction;
    const height = start[1] + (end[1] - start[1]) * fraction;
    return getRingPoint(radius, height, u);
  }
  return { columnCount, rowCount, getPoint };
}

/** Returns the point at `turns` around a horizontal circle, starting at its far side. */
export function getRingPoint(radius, height, turns) {
  return [radius * Math.sin(FULL_TURN * turns), height, radius * Math.cos(FULL_TURN * turns)];
}

export function createSphere(radius, columnCount = 56) {
  const getPoint = (u, v) =>
    getRingPoint(radius * Math.sin(Math.PI * v), -radius * Math.cos(Math.PI * v), u);
  return { columnCount, rowCount: columnCount / 2, getPoint };
}

/** A horizontal sheet centred on the origin, at the height `getHeight(x, z)`. */
export function createSheet(width, depth, { cellCount = 16, getHeight = () => 0 } = {}) {
  function getPoint(u, v) {
    const [x, z] = [(0.5 - u) * width, (v - 0.5) * depth];
    return [x, getHeight(x, z), z];
  }
  return { columnCount: cellCount, rowCount: cellCount, getPoint };
}

/** A vertical sheet that faces the camera, centred on the z axis at `z`. */
export function createWall(width, height, z) {
  return deformShape(createSheet(width, height), ([x, , y]) => [x, y, z]);
}

/** A box centred on the origin, with edges rounded to `radius`. */
export function createBox(size, radius = 0.2) {
  // An odd number of steps across each quadrant puts no vertex on a plane of symmetry.
  const [columnCount, rowCount] = [12, 5];
  const sphere = createSphere(radius);
  function getPoint(u, v) {
    const point = sphere.getPoint(u + 0.5 / columnCount, v);
    const corner = point.map((value, axis) => value + Math.sign(value) * (size[axis] / 2 - radius));
    const isAtPole = Math.min(v, 1 - v) < 0.75 / rowCount;
    return isAtPole ? [0, corner[1], 0] : corner;
  }
  return { columnCount, rowCount, getPoint };
}

/**
 * A pointed leaf or petal that starts upwards from the origin and arches through `bend` radians
 * towards z. `fold` lifts its sides; a `taper` below 1 makes its ends rounder.
 */
export function createLeaf({ length, width, bend = 0.6, fold = 0.3, taper = 0.8, rowCount = 12 }) {
  function getPoint(u, v) {
    const across = (u - 0.5) * width * Math.abs(Math.sin(Math.PI * v)) ** taper;
    const radius = length / bend + fold * Math.abs(across);
    return [across, radius * Math.sin(bend * v), length / bend - radius * Math.cos(bend * v)];
  }
  return { columnCount: fold === 0 ? 1 : 2 * Math.ceil(rowCount / 6), rowCount, getPoint };
}

/** A tube along `getCenter(v)`, which must not run along z, with radius `getRadius(v)`. */
export function createTube(getCenter, getRadius, { columnCount = 10, rowCount = 24 } = {}) {
  function getPoint(u, v) {
    const [x, y, z] = getCenter(v);
    const [nextX, nextY] = getCenter(v + 1e-3);
    const heading = Math.atan2(nextY - y, nextX - x);
    const [side, , depth] = getRingPoint(getRadius(v), 0, u);
    return [x + side * Math.sin(heading), y - side * Math.cos(heading), z + depth];
  }
  return { columnCount, rowCount, getPoint };
}

/** Maps every point of `shape` through `movePoint(point, u, v)`. */
export function deformShape(shape, movePoint) {
  return { ...shape, getPoint: (u, v) => movePoint(shape.getPoint(u, v), u, v) };
}
