// These loops run hundreds of millions of times, so they use scalars instead of the vector functions.

/**
 * Finds the nearest triangle of `bvh`, or with `acceptsAny` any, that a ray meets in a range.
 * Returns `{ distance, triangle, weightB, weightC }` (barycentric weights), or null.
 */
export function findIntersection(bvh, origin, direction, minDistance, maxDistance, acceptsAny) {
  const { boxes, firstIndices, counts, stack } = bvh;
  const originX = origin[0];
  const originY = origin[1];
  const originZ = origin[2];
  const inverseX = 1 / direction[0];
  const inverseY = 1 / direction[1];
  const inverseZ = 1 / direction[2];
  // Offsets, within a box, of the planes through which the ray enters.
  const entryX = inverseX < 0 ? 3 : 0;
  const entryY = inverseY < 0 ? 4 : 1;
  const entryZ = inverseZ < 0 ? 5 : 2;
  let nearest = null;
  let limit = maxDistance;
  let stackSize = 1;
  stack[0] = 0;

  while (stackSize > 0) {
    const node = stack[--stackSize];
    const box = 6 * node;
    const entry = Math.max(
      (boxes[box + entryX] - originX) * inverseX,
      (boxes[box + entryY] - originY) * inverseY,
      (boxes[box + entryZ] - originZ) * inverseZ,
      minDistance,
    );
    const isMissed =
      entry > (boxes[box + 5 - entryY] - originY) * inverseY ||
      entry > (boxes[box + 3 - entryX] - originX) * inverseX ||
      entry > (boxes[box + 7 - entryZ] - originZ) * inverseZ ||
      entry > limit;
    if (isMissed) continue;

    const firstIndex = firstIndices[node];
    if (counts[node] === 0) {
      stack[stackSize++] = firstIndex + 1;
      stack[stackSize++] = firstIndex;
    }
    for (let index = firstIndex; index < firstIndex + counts[node]; index += 1) {
      const intersection = intersectTriangle(bvh, index, origin, direction);
      if (intersection && intersection.distance > minDistance && intersection.distance < limit) {
        if (acceptsAny) return intersection;
        nearest = intersection;
        limit = intersection.distance;
      }
    }
  }
  return nearest;
}

/** The Möller–Trumbore test, with edges `b` and `c` from the triangle's first corner. */
function intersectTriangle({ corners, order }, index, origin, direction) {
  const offset = 9 * index;
  const bX = corners[offset + 3] - corners[offset];
  const bY = corners[offset + 4] - corners[offset + 1];
  const bZ = corners[offset + 5] - corners[offset + 2];
  const cX = corners[offset + 6] - corners[offset];
  const cY = corners[offset + 7] - corners[offset + 1];
  const cZ = corners[offset + 8] - corners[offset + 2];
  const pX = direction[1] * cZ - direction[2] * cY;
  const pY = direction[2] * cX - direction[0] * cZ;
  const pZ = direction[0] * cY - direction[1] * cX;
  const inverse = 1 / (bX * pX + bY * pY + bZ * pZ);
  const tX = origin[0] - corners[offset];
  const tY = origin[1] - corners[offset + 1];
  const tZ = origin[2] - corners[offset + 2];
  const weightB = (tX * pX + tY * pY + tZ * pZ) * inverse;
  if (!(weightB >= 0 && weightB <= 1)) return null;
  const qX = tY * bZ - tZ * bY;
  const qY = tZ * bX - tX * bZ;
  const qZ = tX * bY - tY * bX;
  const weightC = (direction[0] * qX + direction[1] * qY + direction[2] * qZ) * inverse;
  if (weightC < 0 || weightB + weightC > 1) return null;
  const distance = (cX * qX + cY * qY + cZ * qZ) * inverse;
  return { distance, triangle: order[index], weightB, weightC };
}
