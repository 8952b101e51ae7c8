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

async function fetchPictures(channel) {
  let bytes = await fetchContent(channel, PICTURE_LIST);
  // No content may mean an empty roll or a camera that is not ready.
  if (bytes.length === 0) bytes = await fetchContent(channel, PICTURE_LIST);
  if (bytes.length === 0) throw new AppError('ambiguousRoll', 'The picture list has no content');
  return parsePictureList(bytes);
}

/** One connection's picture list, cached until the camera reports a change. */
export function createRoll({ channel, events }) {
  let cachedPictures = null;

  function invalidateCache() {
    cachedPictures = null;
  }
  events.on('newPhoto', invalidateCache);
  events.on('photoDeleted', invalidateCache);

  function reloadPictures() {
    cachedPictures = fetchPictures(channel);
    cachedPictures.catch(invalidateCache);
    return cachedPictures;
  }

  const getPictures = () => cachedPictures ?? reloadPictures();

  async function getPicture(id) {
    const picture = (await getPictures()).get(id);
    if (!picture) throw new AppError('photoNotOnCamera', `Picture ${id} is not in the list`);
    return picture;
  }

  return { getPicture, getPictures, reloadPictures };
}
