import mitt from 'mitt';

import { AppError } from '../utils/AppError';

const CHUNKS_PER_DOWNLOAD = 50;
const DEFAULT_SERIALS = { gen1: 'A500000001', gen2: 'B5500000002' };

const DEFAULT_SETTINGS = {
  model: 'gen1',
  serial: null, // null: the serial number of the roll's files
  batteryLevel: 64,
  latencyMs: 0,
  bytesPerSecond: null, // null: unthrottled
  heldCalls: [], // Methods named here wait until they are removed from the array.
  holdAtFraction: null, // A download waits at this fraction until the setting changes.
  connectErrorCode: null, // cameraTimeout, unsupportedCamera or localNetworkDenied
  listErrorCode: null, // incompleteRoll or ambiguousRoll
  failsThumbnails: false,
  dropAtFraction: null,
  dropCount: Infinity, // Number of download attempts that dropAtFraction affects
  corruptsDownload: false,
  shutterRefusal: null, // The camera's message, such as 'Card full'
  shutterTimesOut: false,
};

/**
 * An in-memory CameraClient (see camera/index.js) with a `controls` object for faults.
 * `loadRoll(model, { shotCount })` resolves to the roll followed by `shotCount` additional photos:
 * `{ id, name, capturedAt, serial, sizeBytes, sha1 or readSha1(), readBytes(), readThumb() }`.
 */
export function createFakeCamera({ loadRoll, ...initialSettings }) {
  const settings = { ...DEFAULT_SETTINGS };
  const events = mitt();
  const cardsByModel = {};
  let identity = null;
  configure(initialSettings);

  function configure(changes) {
    const unknownKey = Object.keys(changes).find((key) => !(key in DEFAULT_SETTINGS));
    if (unknownKey) throw new Error(`Unknown fake camera setting ${unknownKey}`);
    const { model, serial } = settings;
    Object.assign(settings, changes);
    if (settings.model !== model || settings.serial !== serial) closeConnection(null);
    events.emit('change');
  }

  function subscribe(eventName, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  async function waitUntil(condition) {
    if (condition()) return;
    await new Promise((resolve) => {
      const unsubscribe = subscribe('change', () => {
        if (!condition()) return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function waitForReply(methodName) {
    await waitUntil(() => !settings.heldCalls.includes(methodName));
    await waitMs(settings.latencyMs);
  }

  function assertConnected() {
    if (!identity) throw new AppError('connectionLost', 'The fake camera is not connected');
  }

  function closeConnection(error) {
    if (!identity) return;
    identity = null;
    events.emit('disconnect', error);
    events.emit('change');
  }

  function dropConnection() {
    closeConnection(new AppError('connectionLost', 'The fake camera dropped the connection'));
  }

  function loadCard() {
    const { model } = settings;
    cardsByModel[model] ??= Promise.resolve(loadRoll(model, { shotCount: 0 })).then((photos) => ({
      photos,
      serial: photos[0]?.serial || DEFAULT_SERIALS[model],
      shotCount: 0,
    }));
    return cardsByModel[model];
  }

  async function findPhoto(id) {
    assertConnected();
    const photo = (await loadCard()).photos.find((candidate) => candidate.id === id);
    if (!photo) throw new AppError('photoNotOnCamera', `Picture ${id} is not on the roll`);
    return photo;
  }

  async function connect() {
    if (identity) return identity;
    await waitForReply('connect');
    throwIfSet(settings.connectErrorCode);
    const { serial } = await loadCard();
    if (!identity) {
      identity = { serial: settings.serial ?? serial, model: settings.model };
      events.emit('connect', identity);
    }
    return identity;
  }

  async function listRoll() {
    await waitForReply('listRoll');
    assertConnected();
    throwIfSet(settings.listErrorCode);
    const { photos } = await loadCard();
    return photos.map(({ id, name, capturedAt, sizeBytes, sha1 }) => ({
      id,
      name,
      capturedAt,
      sizeBytes,
      sha1,
    }));
  }

  async function getThumb(id) {
    await waitForReply('getThumb');
    const photo = await findPhoto(id);
    throwIfSet(settings.failsThumbnails && 'corruptDownload');
    return photo.readThumb();
  }

  /** Applies the hold, the cancellation and the drop that are due at `fraction` of a download. */
  async function applyDownloadFaults(fraction, signal) {
    const isDue = (threshold) => threshold !== null && fraction >= threshold;
    await waitUntil(() => !isDue(settings.holdAtFraction) || signal?.aborted || !identity);
    throwIfSet(signal?.aborted && 'cancelled');
    if (isDue(settings.dropAtFraction) && settings.dropCount > 0) {
      settings.dropCount -= 1;
      dropConnection();
    }
    assertConnected();
  }

  async function download(id, onProgress, signal, sink) {
    signal?.addEventListener('abort', () => events.emit('change'));
    await waitForReply('download');
    const photo = await findPhoto(id);
    const bytes = await photo.readBytes();
    const chunkSize = Math.ceil(bytes.length / CHUNKS_PER_DOWNLOAD);
    onProgress(sink.offset, bytes.length);
    for (let offset = sink.offset; offset < bytes.length; offset += chunkSize) {
      await applyDownloadFaults(offset / bytes.length, signal);
      const chunk = new Uint8Array(bytes.subarray(offset, offset + chunkSize));
      if (settings.corruptsDownload) chunk[chunk.length >> 1] ^= 0xff;
      if (settings.bytesPerSecond) await waitMs((1000 * chunk.length) / settings.bytesPerSecond);
      await sink.write(chunk);
      onProgress(offset + chunk.length, bytes.length);
    }
    return { sizeBytes: photo.sizeBytes, sha1: photo.sha1 ?? (await photo.readSha1?.()) };
  }

  async function pressShutter() {
    const card = await loadCard();
    card.shotCount += 1;
    const photo = (await loadRoll(settings.model, { shotCount: card.shotCount })).at(-1);
    card.photos = [...card.photos, { ...photo, capturedAt: new Date().toISOString() }];
    if (identity) events.emit('newPhoto', photo.id);
    return { id: photo.id };
  }

  async function fireShutter() {
    await waitForReply('fireShutter');
    assertConnected();
    throwIfSet(settings.shutterRefusal && 'shutterRefused', {
      cameraMessage: settings.shutterRefusal,
    });
    throwIfSet(settings.shutterTimesOut && 'shutterTimeout');
    return pressShutter();
  }

  async function deletePhoto(id) {
    const card = await loadCard();
    card.photos = card.photos.filter((photo) => photo.id !== id);
    if (identity) events.emit('photoDeleted', id);
  }

  return {
    connect,
    disconnect: () => closeConnection(null),
    getIdentity: () => identity,
    listRoll,
    getThumb,
    getFileSize: async (id) => (await findPhoto(id)).sizeBytes,
    download,
    fireShutter,
    async getBatteryLevel() {
      assertConnected();
      return settings.batteryLevel;
    },
    onConnect: (listener) => subscribe('connect', listener),
    onDisconnect: (listener) => subscribe('disconnect', listener),
    onNewPhoto: (listener) => subscribe('newPhoto', listener),
    onPhotoDeleted: (listener) => subscribe('photoDeleted', listener),
    controls: {
      configure,
      getSettings: () => ({ ...settings }),
      getRoll: async () => (await loadCard()).photos,
      pressShutter,
      deletePhoto,
      dropConnection,
    },
  };
}

function throwIfSet(code, details) {
  if (code) throw new AppError(code, `The fake camera is configured to fail with ${code}`, details);
}

// A zero duration sets no timer, so tests with fake timers need not advance them.
async function waitMs(durationMs) {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
}
