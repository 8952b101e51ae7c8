/** Returns the name that a camera gives to the photo at `index` of its roll, such as IMG_0001. */
export function getPhotoName(index) {
  return `IMG_${String(index + 1).padStart(4, '0')}`;
}
