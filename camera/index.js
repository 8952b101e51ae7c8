import { Mutex } from 'async-mutex';

import { createConnectionManager } from './connectionManager';
import { fetchBatteryLevel } from './deviceInfo';
import { downloadPicture } from './download';
import { fetchPictureFile, loadPictureFile } from './pictureFiles';
import { capturePicture } from './shutter';
import { convertThumbnailToPng } from './thumbnail';
import { DEFAULT_TIMING } from './timing';

const THUMBNAIL_PRIORITY = 0;
const DOWNLOAD_PRIORITY = 1;

/**
 * @typedef {object} CameraClient Methods reject with an AppError: connectionLost without a working
 *   link, photoNotOnCamera for an unknown ID, or a code named below. Each `on…` method returns the
 *   function that unsubscribes.
 * @property {() => Promise<{serial, model}>} connect Idempotent. Codes: cameraTimeout,
 *   unsupportedCamera, localNetworkDenied, and cancelled after `disconnect`.
 * @property {() => void} disconnect
 * @property {() => {serial, model} | null} getIdentity Null unless connected.
 * @property {() => Promise<{id, name, capturedAt, sizeBytes?, sha1?}[]>} listRoll Resolves only to a
 *   complete listing. Codes: incompleteRoll, ambiguousRoll, rollTooLong.
 * @property {(id) => Promise<{bytes, extension}>} getThumb An upright PNG or JPEG. Waits for downloads.
 * @property {(id) => Promise<number>} getFileSize
 * @property {(id, onProgress, signal, sink) => Promise<{sizeBytes, sha1?, metadataBytes?}>} download
 *   One attempt: streams the file from `sink.offset` to `sink.write(bytes)` and reports
 *   `onProgress(receivedBytes, totalBytes)`. With `metadataBytes` the file is a bare .RAW, otherwise
 *   a container. Codes: cancelled, corruptDownload.
 * @property {() => Promise<{id}>} fireShutter Resolves when the new picture can be downloaded.
 *   Codes: shutterTimeout, and shutterRefused with `error.cameraMessage`.
 * @property {() => Promise<number | null>} getBatteryLevel In percent.
 * @property {(listener: (identity) => void) => Function} onConnect
 * @property {(listener: (error) => void) => Function} onDisconnect `error` is null after `disconnect`.
 * @property {(listener: (id) => void) => Function} onNewPhoto
 * @property {(listener: (id) => void) => Function} onPhotoDeleted `id` is null for an erased roll.
 */

/**
 * @param options.address `{ host, commandPort, eventPort }`
 * @param options.appState See services/appState.js.
 * @param options.openSocket See services/sockets.js, also for `releaseNetwork` and
 *   `isPermissionError`, which only a phone needs. Node's `net.createConnection` fits.
 * @param options.timing Overrides of DEFAULT_TIMING.
 * @returns {CameraClient}
 */
export function createCameraClient(options) {
  const timing = { ...DEFAULT_TIMING, ...options.timing };
  const { connect, disconnect, getConnection, getIdentity, subscribe } = createConnectionManager({
    releaseNetwork: () => {},
    isPermissionError: () => false,
    ...options,
    timing,
  });
  const fileMutex = new Mutex();
  const shutterMutex = new Mutex();

  async function locatePicture(id) {
    const { channel, identity, roll } = getConnection();
    return { channel, model: identity.model, picture: await roll.getPicture(id) };
  }

  async function listRoll() {
    const pictures = await getConnection().roll.reloadPictures();
    return [...pictures.values()].map(({ id, name, capturedAt }) => ({ id, name, capturedAt }));
  }

  async function fetchThumbnail(id) {
    const { channel, model, picture } = await locatePicture(id);
    const file = await fetchPictureFile(channel, { model, picture, kind: 'thumbnail' });
    if (file.format === 'jpeg') return { bytes: file.bytes, extension: 'jpg' };
    return { bytes: convertThumbnailToPng(file.bytes, picture.orientation), extension: 'png' };
  }

  async function getFileSize(id) {
    const { channel, model, picture } = await locatePicture(id);
    const { startOffset, endOffset } = await channel.runExclusive((sendRequest) =>
      loadPictureFile(sendRequest, { model, picture, kind: 'original' }),
    );
    return endOffset - startOffset;
  }

  function download(id, onProgress, signal, sink) {
    return fileMutex.runExclusive(async () => {
      const { channel, model, picture } = await locatePicture(id);
      return downloadPicture(channel, { model, picture, onProgress, signal, sink });
    }, DOWNLOAD_PRIORITY);
  }

  return {
    connect,
    disconnect,
    getIdentity,
    listRoll,
    getThumb: (id) => fileMutex.runExclusive(() => fetchThumbnail(id), THUMBNAIL_PRIORITY),
    getFileSize,
    download,
    fireShutter: () => shutterMutex.runExclusive(() => capturePicture(getConnection(), timing)),
    getBatteryLevel: async () => fetchBatteryLevel(getConnection().channel),
    onConnect: (listener) => subscribe('connect', listener),
    onDisconnect: (listener) => subscribe('disconnect', listener),
    onNewPhoto: (listener) => subscribe('newPhoto', listener),
    onPhotoDeleted: (listener) => subscribe('photoDeleted', listener),
  };
}
