import { cross, normalize, subtract } from './vector';

// A vertex holds its normal (3 numbers), its position in the untransformed shape (3), u and v.
const ATTRIBUTE_COUNT = 8;
const POLE_MARGIN = 1e-3;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

function computeNormal(getPoint, u, v, { columnCount, rowCount }) {
  const [stepU, stepV] = [0.5 / columnCount, 0.5 / rowCount];
  // At a pole the derivative along u is zero.
  const innerV = clamp(v, POLE_MARGIN, 1 - POLE_MARGIN);
  const alongU = subtract(getPoint(u + stepU, innerV), getPoint(u - stepU, innerV));
  const alongV = subtract(getPoint(u, clamp(v + stepV, 0, 1)), getPoint(u, clamp(v - stepV, 0, 1)));
  return normalize(cross(alongU, alongV));
}

function appendPart(mesh, { shape, transformPoint }, partIndex) {
  const { columnCount, rowCount } = shape;
  const getPoint = (u, v) => transformPoint(shape.getPoint(u, v));
  for (let row = 0; row <= rowCount; row += 1) {
    for (let column = 0; column <= columnCount; column += 1) {
      const [u, v] = [column / columnCount, row / rowCount];
      const vertex = mesh.positions.length / 3;
      mesh.positions.push(...getPoint(u, v));
      mesh.attributes.push(...computeNormal(getPoint, u, v, shape), ...shape.getPoint(u, v), u, v);
      if (row === rowCount || column === columnCount) continue;
      const above = vertex + columnCount + 1;
      mesh.indices.push(vertex, vertex + 1, above, vertex + 1, above + 1, above);
      mesh.partIndices.push(partIndex, partIndex);
    }
  }
}

/** Tessellates `parts` (see modeling/parts.js) into one indexed triangle mesh. */
export function createMesh(parts) {
  const mesh = { positions: [], attributes: [], indices: [], partIndices: [] };
  parts.forEach((part, partIndex) => appendPart(mesh, part, partIndex));
  return mesh;
}

/** Interpolates the vertex attributes at a ray's intersection with `mesh`. */
export function interpolateAttributes({ attributes, indices }, { triangle, weightB, weightC }) {
  const a = indices[3 * triangle] * ATTRIBUTE_COUNT;
  const b = indices[3 * triangle + 1] * ATTRIBUTE_COUNT;
  const c = indices[3 * triangle + 2] * ATTRIBUTE_COUNT;
  const readAttribute = (offset) =>
    attributes[a + offset] * (1 - weightB - weightC) +
    attributes[b + offset] * weightB +
    attributes[c + offset] * weightC;
  return {
    normal: normalize([readAttribute(0), readAttribute(1), readAttribute(2)]),
    local: [readAttribute(3), readAttribute(4), readAttribute(5)],
    u: readAttribute(6),
    v: readAttribute(7),
  };
}
