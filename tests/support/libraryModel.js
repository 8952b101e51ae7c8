const FREE_IMPORT_LIMIT = 3;

/**
 * The rules of the specification as plain sets of pictures, sharing no code with the app. A picture
 * has a `pictureId` and the `serial` of its camera.
 */
export function createLibraryModel(pictures) {
  const onCard = new Set(pictures.filter((picture) => picture.startsOnCard));
  const listed = new Set();
  const onPhone = new Set();
  const deletedFromCamera = new Set();
  const free = new Set();
  const focusByPicture = new Map();

  function getState(picture) {
    if (deletedFromCamera.has(picture)) return 'deletedFromCamera';
    return onPhone.has(picture) ? 'onPhone' : 'onCamera';
  }

  const model = {
    isPro: false,
    onCard,

    syncRoll(serial) {
      for (const picture of pictures.filter((candidate) => candidate.serial === serial)) {
        if (onCard.has(picture)) {
          listed.add(picture);
          deletedFromCamera.delete(picture);
        } else if (listed.delete(picture) && onPhone.has(picture)) {
          deletedFromCamera.add(picture);
        }
      }
    },

    /** Returns the outcome of an import whose transfer would fail with `errorCode`, if any. */
    importPicture(picture, errorCode) {
      if (onPhone.has(picture)) return 'duplicate';
      const isAllowed = model.isPro || free.has(picture) || free.size < FREE_IMPORT_LIMIT;
      if (!isAllowed) return 'proRequired';
      if (errorCode) return errorCode;
      if (!model.isPro) free.add(picture);
      onPhone.add(picture);
      return 'imported';
    },

    editPicture(picture, focus) {
      if (onPhone.has(picture)) focusByPicture.set(picture, focus);
    },

    deletePicture(picture) {
      [onPhone, deletedFromCamera, focusByPicture].forEach((set) => set.delete(picture));
    },

    describeLibrary() {
      const knownPictures = [...new Set([...listed, ...onPhone])];
      const entries = knownPictures.map((picture) => [
        picture.pictureId,
        {
          state: getState(picture),
          focus: focusByPicture.get(picture),
          canExport: model.isPro || free.has(picture),
        },
      ]);
      const photos = Object.fromEntries(entries);
      return { photos, photoCount: entries.length, freeImportsUsed: free.size };
    },
  };
  return model;
}
