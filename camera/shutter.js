import { AppError } from '../utils/AppError';
import { readString } from './bytes';

const PRINTABLE_TEXT_PATTERN = /^[ -~]{4,200}$/;

async function getKnownPictures({ identity, roll, hasEventSocket }) {
  try {
    if (!hasEventSocket()) return await roll.reloadPictures();
    return await roll.getPictures().catch(roll.reloadPictures);
  } catch (error) {
    // An empty gen1 may send no list. gen2 must first show that it shares gen1's commands.
    if (error.code === 'ambiguousRoll' && identity.model === 'gen1') return new Map();
    throw error;
  }
}

async function findNewPictureId(roll, knownPictures) {
  try {
    const pictures = await roll.reloadPictures();
    return [...pictures.keys()].findLast((id) => !knownPictures.has(id));
  } catch (error) {
    if (error.code === 'connectionLost') throw error;
    // The list may be unreadable while the camera stores the picture.
    return undefined;
  }
}

/** Observes the connection until a new picture is announced or the connection closes. */
function observeNewPicture(events, knownPictures) {
  let handleEvent;
  let timer = null;
  const announcedId = new Promise((resolve) => {
    handleEvent = (eventName, id) => {
      if (eventName === 'newPhoto' && id && !knownPictures.has(id)) resolve(id);
      if (eventName === 'close') resolve(undefined);
    };
  });
  events.on('*', handleEvent);

  return {
    waitForId: (timeoutMs) =>
      Promise.race([
        announcedId,
        new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs))),
      ]),
    stopObserving() {
      clearTimeout(timer);
      events.off('*', handleEvent);
    },
  };
}

// No refusal format is known, so text in the reply counts as one only if no picture follows.
function createShutterError(reply, timeoutMs) {
  const cameraMessage = readString(reply).trim();
  return PRINTABLE_TEXT_PATTERN.test(cameraMessage)
    ? new AppError('shutterRefused', `The shutter reply is "${cameraMessage}"`, { cameraMessage })
    : new AppError('shutterTimeout', `No new picture within ${timeoutMs} ms`);
}

/** Sends the shutter command exactly once, and resolves to the new picture's `{ id }`. */
export async function capturePicture(connection, { shutterTimeoutMs, shutterPollIntervalMs }) {
  const { channel, events, roll, hasEventSocket } = connection;
  const knownPictures = await getKnownPictures(connection);
  const observer = observeNewPicture(events, knownPictures);
  try {
    const reply = await channel.runExclusive((sendRequest) =>
      sendRequest({ command: 'fireShutter' }),
    );
    const intervalMs = hasEventSocket() ? shutterTimeoutMs : shutterPollIntervalMs;
    for (let elapsedMs = 0; elapsedMs < shutterTimeoutMs; elapsedMs += intervalMs) {
      const announcedId = await observer.waitForId(intervalMs);
      if (announcedId) return { id: announcedId };

      const listedId = await findNewPictureId(roll, knownPictures);
      if (listedId) {
        events.emit('newPhoto', listedId);
        return { id: listedId };
      }
    }
    throw createShutterError(reply, shutterTimeoutMs);
  } finally {
    observer.stopObserving();
  }
}
