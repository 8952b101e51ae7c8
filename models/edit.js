import { clamp } from '../utils/clamp';

export const EDIT_RANGES = {
  focus: { min: 0, max: 1 },
  aperture: { min: 0, max: 1 },
  brightness: { min: -1, max: 1 },
  contrast: { min: -1, max: 1 },
  saturation: { min: -1, max: 1 },
};

/** The edit of a new photo, and after Reset. `focus` is the depth of the photo's subject. */
export function createDefaultEdit(focus) {
  return { focus, aperture: 1, brightness: 0, contrast: 0, saturation: 0 };
}

/** Returns only the five adjustable values of `edit`, each limited to its range. */
export function clampEdit(edit) {
  return Object.fromEntries(
    Object.entries(EDIT_RANGES).map(([name, { min, max }]) => [name, clamp(edit[name], min, max)]),
  );
}
