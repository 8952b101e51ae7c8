// Points, directions and linear sRGB colours are all arrays of three numbers.

export const add = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const multiply = (a, b) => [a[0] * b[0], a[1] * b[1], a[2] * b[2]];
export const scale = (a, factor) => [a[0] * factor, a[1] * factor, a[2] * factor];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const getLength = (a) => Math.sqrt(dot(a, a));
export const normalize = (a) => scale(a, 1 / (getLength(a) || 1));

export function addScaled(a, b, factor) {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function cross(a, b) {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function mix(a, b, fraction) {
  return addScaled(a, subtract(b, a), fraction);
}

/** Returns the horizontal and the vertical unit vector of the plane that faces `forward`. */
export function createBasis(forward) {
  const right = Math.abs(forward[1]) > 0.9999 ? [1, 0, 0] : normalize([forward[2], 0, -forward[0]]);
  return { right, up: cross(forward, right) };
}
