import { readPictureFile } from './pictureFiles';

const PATH_PATTERN = /^I:\\DCIM\\100PHOTO\\IMG_(\d{4,})\.(\w{3})$/;
const EXTENSIONS_BY_DIGIT = {
  gen1: { 1: 'RAW', 2: 'TXT', 3: '128' },
  gen2: { 1: 'LFR', 3: '128' },
};
const LOAD_BY_ID_PREFIX = Buffer.alloc(4);

/** The camera's storage. `sendEvent(name, argument)` announces each change. */
export async function loadCard({ model, loadRoll, sendEvent }) {
  const roll = await loadRoll(model, { shotCount: 0 });
  let pictures = roll.map((entry, index) => ({ fileNumber: index + 1, ...entry }));
  let shotCount = 0;

  async function readByPath(path) {
    const [, digits, extension] = PATH_PATTERN.exec(path.toUpperCase()) ?? [];
    const picture = pictures.find(({ fileNumber }) => fileNumber === Number(digits));
    return picture && readPictureFile(model, picture, extension);
  }

  async function readById(argument) {
    const picture = pictures.find(({ id }) => id === argument.slice(0, -1));
    const extension = EXTENSIONS_BY_DIGIT[model][argument.at(-1)];
    const file = picture && (await readPictureFile(model, picture, extension));
    return file && Buffer.concat([LOAD_BY_ID_PREFIX, file]);
  }

  // The number of a deleted last picture is reused, which is the harder case for a client.
  async function pressShutter() {
    shotCount += 1;
    const entry = (await loadRoll(model, { shotCount })).at(-1);
    const fileNumber = (pictures.at(-1)?.fileNumber ?? 0) + 1;
    pictures = [...pictures, { ...entry, fileNumber, capturedAt: new Date().toISOString() }];
    sendEvent('ShutterPressed', 'CLICK');
    sendEvent('NewPictureAvailable', entry.id);
    return { id: entry.id };
  }

  function deletePhoto(id) {
    pictures = pictures.filter((picture) => picture.id !== id);
    sendEvent('PictureDeleted', id);
  }

  function eraseRoll() {
    pictures = [];
    sendEvent('AllPicturesDeleted', '');
  }

  return { getRoll: () => pictures, readByPath, readById, pressShutter, deletePhoto, eraseRoll };
}
