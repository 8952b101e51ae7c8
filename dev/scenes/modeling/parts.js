/**
 * Creates a part from a shape (see shapes.js) and a material. A model is a part or a nested array
 * of parts.
 *
 * `color` is linear sRGB, or a function of the surface point `{ position, local, u, v }`.
 * `reflectance` applies at normal incidence. A sheet with `translucency` passes that share of the
 * light behind it. `bump` is `{ frequency, strength }`, with `frequency` per centimetre.
 */
export function createPart(shape, material) {
  const { color, roughness = 0.7, reflectance = 0.04, translucency = 0, bump = null } = material;
  const { isMetal = false, isEmissive = false } = material;
  const getColor = Array.isArray(color) ? () => color : color;
  return {
    shape,
    material: { getColor, roughness, reflectance, translucency, bump, isMetal, isEmissive },
    transformPoint: (point) => point,
  };
}

/** Scales `model`, rotates it about x, then z, then y (in degrees), and moves it to `position`. */
export function transformModel(model, { position = [0, 0, 0], rotation = [0, 0, 0], scale = 1 }) {
  const [scaleX, scaleY, scaleZ] = Array.isArray(scale) ? scale : [scale, scale, scale];
  const [cosX, cosY, cosZ] = rotation.map((degrees) => Math.cos((degrees * Math.PI) / 180));
  const [sinX, sinY, sinZ] = rotation.map((degrees) => Math.sin((degrees * Math.PI) / 180));

  function transformPoint(point) {
    const x = point[0] * scaleX;
    const y = point[1] * scaleY * cosX - point[2] * scaleZ * sinX;
    const z = point[1] * scaleY * sinX + point[2] * scaleZ * cosX;
    const rolledX = x * cosZ - y * sinZ;
    return [
      position[0] + rolledX * cosY + z * sinY,
      position[1] + x * sinZ + y * cosZ,
      position[2] - rolledX * sinY + z * cosY,
    ];
  }

  return [model].flat(Infinity).map((part) => ({
    ...part,
    transformPoint: (point) => transformPoint(part.transformPoint(point)),
  }));
}

export function createModels(count, createModel) {
  return Array.from({ length: count }, (_, index) => createModel(index));
}
