import { buildBvh } from './bvh';
import { findIntersection } from './intersect';
import { createMesh, interpolateAttributes } from './mesh';
import { getNoise } from './noise';
import { addScaled, createBasis, dot, normalize, scale, subtract } from './vector';

const SURFACE_OFFSET_CM = 0.02;

/** `color` is what a white surface at `target` would reflect if it faced the light. */
function prepareLight({ position, target, size: [width, height], color, getTransmission = null }) {
  const toTarget = subtract(target, position);
  const forward = normalize(toTarget);
  const { right, up } = createBasis(forward);
  const intensity = scale(color, dot(toTarget, toTarget));
  const radiance = scale(intensity, Math.PI / (width * height));
  return { position, forward, right, up, width, height, intensity, radiance, getTransmission };
}

/** Prepares a scene (see catalog/index.js) for ray queries. */
export function createWorld(scene) {
  const parts = scene.createModel().flat(Infinity);
  const mesh = createMesh(parts);
  return {
    mesh,
    bvh: buildBvh(mesh),
    materials: parts.map(({ material }) => material),
    lights: scene.lights.map(prepareLight),
    getEnvironment: scene.getEnvironment,
    ambient: scene.ambient,
  };
}

function perturbNormal(normal, [x, y, z], { frequency, strength }) {
  const getOffset = (phase) => getNoise(x * frequency + phase, y * frequency, z * frequency) - 0.5;
  return normalize(addScaled(normal, [getOffset(0), getOffset(10.3), getOffset(20.7)], strength));
}

/** Returns the first surface point along a ray, with its normal facing the ray, or null. */
export function findSurface(world, origin, direction, minDistance = SURFACE_OFFSET_CM) {
  const intersection = findIntersection(world.bvh, origin, direction, minDistance, Infinity, false);
  if (!intersection) return null;
  const { distance, triangle } = intersection;
  const { normal, local, u, v } = interpolateAttributes(world.mesh, intersection);
  const partIndex = world.mesh.partIndices[triangle];
  const isBackFace = dot(normal, direction) > 0.1;
  return {
    distance,
    position: addScaled(origin, direction, distance),
    normal: isBackFace ? scale(normal, -1) : normal,
    isBackFace,
    local,
    u,
    v,
    partIndex,
    material: world.materials[partIndex],
  };
}

export function getBumpedNormal({ normal, local, material }) {
  return material.bump ? perturbNormal(normal, local, material.bump) : normal;
}

export function isOccluded(world, origin, direction, distance) {
  return findIntersection(world.bvh, origin, direction, SURFACE_OFFSET_CM, distance, true) !== null;
}

/** Returns a point just off `surface` on the side of `direction`, from which rays can start. */
export function getRayOrigin({ position, normal }, direction) {
  return addScaled(position, normal, Math.sign(dot(normal, direction)) * SURFACE_OFFSET_CM);
}
