import { ROLL_PATH } from './rollClient';

const MODELS = ['gen1', 'gen2'];
const MAX_SHOT_COUNT = 1000;
const NOT_FOUND = { status: 404, contentType: 'text/plain', body: 'No such roll or photo' };

const PHOTO_RESOURCES = new Map([
  ['sha1', { contentType: 'text/plain', read: (photo) => photo.readSha1() }],
  ['file', { contentType: 'application/octet-stream', read: (photo) => photo.readBytes() }],
  [
    'thumbnail',
    { contentType: 'image/jpeg', read: async (photo) => (await photo.readThumb()).bytes },
  ],
]);

/** Answers one request of rollClient.js from `loadRoll`, as `{ status, contentType, body }`. */
export function createRollResponse(loadRoll, url) {
  return readResource(loadRoll, url).catch((error) => ({
    status: 500,
    contentType: 'text/plain',
    body: error.message,
  }));
}

async function readResource(loadRoll, { pathname, searchParams }) {
  const model = searchParams.get('model');
  const shotCount = Number(searchParams.get('shotCount'));
  if (!MODELS.includes(model) || !(shotCount >= 0 && shotCount <= MAX_SHOT_COUNT)) return NOT_FOUND;

  const roll = await loadRoll(model, { shotCount });
  const resourceName = pathname.slice(ROLL_PATH.length + 1);
  if (resourceName === 'listing') {
    return { status: 200, contentType: 'application/json', body: JSON.stringify(roll) };
  }

  const resource = PHOTO_RESOURCES.get(resourceName);
  const photo = roll[Number(searchParams.get('index'))];
  if (!resource || !photo) return NOT_FOUND;
  const body = Buffer.from(await resource.read(photo));
  return { status: 200, contentType: resource.contentType, body };
}
