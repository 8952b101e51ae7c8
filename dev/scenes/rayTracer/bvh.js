const MAX_LEAF_TRIANGLES = 4;
const MAX_DEPTH = 128;
const SIZE_KEY_WEIGHT = 3;

/** Sorts the triangles of `mesh` into a bounding volume hierarchy, split at spatial midpoints. */
export function buildBvh({ positions, indices }) {
  const triangleCount = indices.length / 3;
  const getCoordinate = (triangle, corner, axis) =>
    positions[3 * indices[3 * triangle + corner] + axis];
  const order = new Uint32Array(triangleCount).map((_, triangle) => triangle);
  const sortKeys = computeSortKeys(triangleCount, getCoordinate);
  // Each node has a box (minimum, then maximum). A leaf covers `counts` triangles of `order` from
  // `firstIndices`; an inner node has count 0, and its two children start at `firstIndices`.
  const boxes = new Float32Array(12 * triangleCount);
  const firstIndices = new Int32Array(2 * triangleCount);
  const counts = new Int32Array(2 * triangleCount);
  const corners = new Float32Array(9 * triangleCount);
  let nodeCount = 1;

  function buildLeaf(node, start, end) {
    firstIndices[node] = start;
    counts[node] = end - start;
    for (let corner = 3 * start; corner < 3 * end; corner += 1) {
      for (let axis = 0; axis < 3; axis += 1) {
        corners[3 * corner + axis] = getCoordinate(order[Math.floor(corner / 3)], corner % 3, axis);
      }
    }
    enclosePoints(boxes, node, corners, 9 * start, 9 * end);
  }

  function buildNode(node, start, end) {
    if (end - start <= MAX_LEAF_TRIANGLES) return buildLeaf(node, start, end);
    const middle = partitionTriangles(order, sortKeys, start, end);
    const child = nodeCount;
    nodeCount += 2;
    firstIndices[node] = child;
    buildNode(child, start, middle);
    buildNode(child + 1, middle, end);
    enclosePoints(boxes, node, boxes, 6 * child, 6 * (child + 2));
  }

  buildNode(0, 0, triangleCount);
  return { boxes, firstIndices, counts, corners, order, stack: new Int32Array(MAX_DEPTH) };
}

/**
 * Returns four keys for each triangle: its centre and its size. Splitting by size keeps a table top
 * from enlarging the boxes of the small triangles on it.
 */
function computeSortKeys(triangleCount, getCoordinate) {
  const sizes = new Float32Array(triangleCount);
  const centers = [0, 1, 2].map((axis) =>
    sizes.map((_, triangle) => {
      const [a, b, c] = [0, 1, 2].map((corner) => getCoordinate(triangle, corner, axis));
      const extent = Math.max(a, b, c) - Math.min(a, b, c);
      sizes[triangle] = Math.max(sizes[triangle], SIZE_KEY_WEIGHT * extent);
      return Math.min(a, b, c) + extent / 2;
    }),
  );
  return [...centers, sizes];
}

/** Sets the box of `node` to enclose the points in `coordinates`, from `start` to `end`. */
function enclosePoints(boxes, node, coordinates, start, end) {
  for (let axis = 0; axis < 3; axis += 1) {
    let min = Infinity;
    let max = -Infinity;
    for (let index = start + axis; index < end; index += 3) {
      min = Math.min(min, coordinates[index]);
      max = Math.max(max, coordinates[index]);
    }
    boxes[6 * node + axis] = min;
    boxes[6 * node + axis + 3] = max;
  }
}

/** Partitions a range of `order` by its most varied key; returns the start of the second half. */
function partitionTriangles(order, sortKeys, start, end) {
  let split = { extent: -1 };
  for (const coordinates of sortKeys) {
    let min = Infinity;
    let max = -Infinity;
    for (let index = start; index < end; index += 1) {
      const coordinate = coordinates[order[index]];
      if (coordinate < min) min = coordinate;
      if (coordinate > max) max = coordinate;
    }
    if (max - min > split.extent) split = { extent: max - min, coordinates, at: (min + max) / 2 };
  }
  let middle = start;
  for (let index = start; index < end; index += 1) {
    const triangle = order[index];
    if (split.coordinates[triangle] >= split.at) continue;
    order[index] = order[middle];
    order[middle++] = triangle;
  }
  return middle > start && middle < end ? middle : (start + end) >> 1;
}
