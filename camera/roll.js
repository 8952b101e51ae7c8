import { AppError } from '../utils/AppError';
import { MAX_ROLL_LENGTH, parsePictureList } from './pictureList';
import { fetchContent } from './transfer';

const GEN1_HEADER_BYTES = 92;
const GEN1_RECORD_BYTES = 128;
const PICTURE_LIST = {
  request: { command: 'loadPictureList' },
  maxBytes: GEN1_HEADER_BYTES + GEN1_RECORD_BYTES * MAX_ROLL_LENGTH,
  errorCode: 'incompleteRoll',
  oversizeCode: 'rollTooLong',
};

async function fetchPictures(channel, isKnownEmpty) {
  let bytes = await fetchContent(channel, PICTURE_LIST);
  // No content may mean an empty roll or a camera that is not ready.
  if (bytes.length === 0) bytes = await fetchContent(channel, PICTURE_LIST);
  if (bytes.length > 0) return parsePictureList(bytes);
  if (isKnownEmpty()) return new Map();
  throw new AppError('ambiguousRoll', 'The picture list has no content');
}

/**
 * One connection's picture list. The list, or the failure to load it, is cached until
 * `reloadPictures()` or until the camera reports a change.
 */
export function createRoll({ channel, events }) {
  let cachedPictures = null;
  // The IDs that the last list and the events since then imply; null while they are unknown.
  let expectedIds = null;

  events.on('newPhoto', (id) => {
    cachedPictures = null;
    expectedIds?.add(id);
  });
  events.on('photoDeleted', (id) => {
    cachedPictures = null;
    expectedIds?.delete(id);
  });
  events.on('rollErased', () => {
    cachedPictures = null;
    expectedIds = new Set();
  });

  function reloadPictures() {
    const request = fetchPictures(channel, () => expectedIds?.size === 0).then((pictures) => {
      if (cachedPictures === request) expectedIds = new Set(pictures.keys());
      return pictures;
    });
    cachedPictures = request;
    return request;
  }

  const getPictures = () => cachedPictures ?? reloadPictures();

  async function getPicture(id) {
    const picture = (await getPictures()).get(id);
    if (!picture) throw new AppError('photoNotOnCamera', `Picture ${id} is not in the list`);
    return picture;
  }

  return { getPicture, getPictures, reloadPictures };
}
