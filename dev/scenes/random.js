const { imul } = Math;

/** Hashes three integers to a number in [0, 1). */
export function hashIntegers(x, y, z) {
  let hash = imul(x, 0x27d4eb2f) ^ imul(y, 0x165667b1) ^ imul(z, 0x2545f491);
  hash = imul(hash ^ (hash >>> 15), 0x2c1b3c6d);
  hash = imul(hash ^ (hash >>> 13), 0x297a2d39);
  return ((hash ^ (hash >>> 16)) & 0x3fffffff) / 0x40000000;
}

/** Returns a function that yields a repeatable sequence of numbers in [0, 1). */
export function createRandom(seed) {
  let index = 0;
  return () => hashIntegers(index++, seed, 1);
}
