import { createDefaultEdit } from './edit';
import { FULL_CROP } from './viewport';

const PLACEHOLDER_FOCUS = 0.5;

export const INITIAL_EDITOR_STATE = {
  isEditLoaded: false,
  /** Null until the user edits the photo. */
  userEdit: null,
  defaultEdit: createDefaultEdit(PLACEHOLDER_FOCUS),
  /** The focus shown while it eases towards the edit's, otherwise null. */
  easedFocus: null,
  viewpoint: { x: 0, y: 0 },
  crop: FULL_CROP,
  showsDepthOverlay: false,
  isComparing: false,
};

export function getCurrentEdit(state) {
  return state.userEdit ?? state.defaultEdit;
}

export function getShownFocus(state) {
  return state.easedFocus ?? getCurrentEdit(state).focus;
}

export function isEdited(state) {
  const edit = getCurrentEdit(state);
  return Object.entries(state.defaultEdit).some(([name, value]) => edit[name] !== value);
}

/** Returns the renderer's Frame for the preview. */
export function getPreviewFrame(state) {
  const { viewpoint, crop, showsDepthOverlay } = state;
  const view = { viewpoint, crop, strength: 'real' };
  if (state.isComparing) return { ...state.defaultEdit, ...view };
  return { ...getCurrentEdit(state), ...view, focus: getShownFocus(state), showsDepthOverlay };
}
