import { smoothstep } from './noise';
import {
  add,
  addScaled,
  dot,
  getLength,
  mix,
  multiply,
  normalize,
  scale,
  subtract,
} from './vector';
import { findSurface, getBumpedNormal, getRayOrigin, isOccluded } from './world';

const BLACK = [0, 0, 0];
const WHITE = [1, 1, 1];
// A smoother surface traces its reflection; a rougher one has analytic highlights only.
const MAX_MIRROR_ROUGHNESS = 0.12;
// Small lamps light no surface, because the few rays that meet them would leave speckles.
const MAX_BOUNCE_RADIANCE = 1.5;

/** Schlick's approximation of the share of extra reflection at a grazing angle. */
function getGrazingWeight(cosine) {
  const complement = 1 - Math.min(1, Math.abs(cosine));
  return complement * complement * complement * complement * complement;
}

/** Returns the light that arrives at `surface` from one sampled point of `light`. */
function sampleLight(world, light, surface, samples) {
  const { position, normal, material } = surface;
  const rowCenter = addScaled(light.position, light.up, samples.lightY * light.height);
  const point = addScaled(rowCenter, light.right, samples.lightX * light.width);
  const offset = subtract(point, position);
  const distance = getLength(offset);
  const direction = scale(offset, 1 / distance);
  const cosine = dot(normal, direction);
  const incidence = cosine > 0 ? cosine : -cosine * material.translucency;
  const transmission = light.getTransmission ? light.getTransmission(position) : 1;
  const weight = incidence * transmission * -dot(light.forward, direction);
  if (weight <= 0 || isOccluded(world, getRayOrigin(surface, direction), direction, distance)) {
    return BLACK;
  }
  return scale(light.intensity, weight / (distance * distance));
}

/** The GGX lobe of `light`, widened by the light's angular size. */
function getHighlight(light, { position, material }, normal, direction) {
  const offset = subtract(light.position, position);
  const distance = getLength(offset);
  const halfway = normalize(subtract(scale(offset, 1 / distance), direction));
  const width = material.roughness * material.roughness + light.width / (5 * distance);
  const cosine = dot(normal, halfway);
  const lobe = width / (cosine * cosine * (width * width - 1) + 1);
  const viewCosine = Math.max(0.5, -dot(halfway, direction));
  return (lobe * lobe) / (4 * viewCosine * viewCosine);
}

/** Returns the radiance of the lights that a ray meets within `maxDistance`. */
function getVisibleLights(world, origin, direction, maxDistance) {
  let radiance = BLACK;
  for (const light of world.lights) {
    const cosine = dot(direction, light.forward);
    const distance = dot(subtract(light.position, origin), light.forward) / cosine;
    if (cosine >= 0 || distance < 0 || distance > maxDistance) continue;
    const offset = subtract(addScaled(origin, direction, distance), light.position);
    const coverage =
      smoothstep(0.54, 0.44, Math.abs(dot(offset, light.right)) / light.width) *
      smoothstep(0.54, 0.44, Math.abs(dot(offset, light.up)) / light.height);
    radiance = addScaled(radiance, light.radiance, coverage);
  }
  return radiance;
}

/** Shades what a secondary ray meets; `world.ambient` stands in for all but the first light. */
function getSecondaryRadiance(world, surface, direction, samples) {
  if (!surface) return world.getEnvironment(direction);
  const color = surface.material.getColor(surface);
  if (surface.material.isEmissive) return color;
  return multiply(color, add(world.ambient, sampleLight(world, world.lights[0], surface, samples)));
}

function traceBounce(world, surface, samples) {
  if (samples.bounceWeight === 0) return BLACK;
  const direction = normalize(add(surface.normal, samples.spread));
  const target = findSurface(world, getRayOrigin(surface, direction), direction);
  const radiance = getSecondaryRadiance(world, target, direction, samples);
  const limiter = Math.min(1, MAX_BOUNCE_RADIANCE / Math.max(radiance[0], radiance[2]));
  return scale(radiance, limiter * samples.bounceWeight);
}

function traceReflection(world, surface, normal, incoming, samples) {
  const cosine = dot(incoming, normal);
  const mirrored = addScaled(incoming, normal, -2 * cosine);
  const direction = normalize(addScaled(mirrored, samples.spread, surface.material.roughness));
  const origin = getRayOrigin(surface, surface.normal);
  const target = findSurface(world, origin, direction);
  const lights = getVisibleLights(world, origin, direction, target ? target.distance : Infinity);
  return add(lights, getSecondaryRadiance(world, target, direction, samples));
}

/**
 * Shades the `surface` that a camera ray meets, using the pixel's `samples`. Its radiance is
 * `albedo * irradiance + specular`, kept apart so that the noisy irradiance can be filtered alone.
 */
export function shadeSurface(world, surface, direction, samples) {
  const { material } = surface;
  const color = material.getColor(surface);
  if (material.isEmissive) return { albedo: BLACK, irradiance: BLACK, specular: color };

  const normal = getBumpedNormal(surface);
  const reflectance = material.isMetal ? color : scale(WHITE, material.reflectance);
  const isMirror = material.roughness <= MAX_MIRROR_ROUGHNESS;
  let irradiance = traceBounce(world, surface, samples);
  let specular = BLACK;
  for (const light of world.lights) {
    const incident = sampleLight(world, light, surface, samples);
    irradiance = add(irradiance, incident);
    if (isMirror || incident === BLACK) continue;
    const highlight = getHighlight(light, surface, normal, direction);
    specular = addScaled(specular, multiply(incident, reflectance), highlight);
  }
  if (isMirror) {
    const fresnel = mix(reflectance, WHITE, 0.7 * getGrazingWeight(dot(direction, normal)));
    specular = multiply(fresnel, traceReflection(world, surface, normal, direction, samples));
  }
  return { albedo: scale(color, material.isMetal ? 0.15 : 1), irradiance, specular };
}
