import {
  encodeFloat,
  encodeHardwareInfo,
  encodePictureList,
  encodeTime,
  encodeUint32s,
} from './contents';

const EMPTY = Buffer.alloc(0);
const TRUNCATED_BYTE_COUNT = 40;
const ORIGINAL_PATTERN = /(\.RAW|\.LFR|^[^.]*1)$/i;

/**
 * Returns one connection's `handleRequest(request)`, which resolves to the reply's payload, or to
 * null if the connection must drop instead.
 */
export function createRequestHandler({ settings, card, onViolation }) {
  let content;
  let isOriginalLoaded = false;

  function loadContent(request, newContent) {
    content = newContent;
    isOriginalLoaded = ORIGINAL_PATTERN.test(request.argument);
    return content ? request.payload : EMPTY;
  }

  function getListContent() {
    if (settings.listFault === 'empty') return undefined;
    const list = encodePictureList(card.getRoll());
    return settings.listFault === 'truncated' ? list.subarray(0, -TRUNCATED_BYTE_COUNT) : list;
  }

  function readContent({ offset, length }) {
    if (!content || offset >= content.length) {
      onViolation(`read at offset ${offset} of ${content?.length ?? 0} loaded bytes`);
      return EMPTY;
    }
    const chunk = content.subarray(offset, offset + Math.min(length, settings.maxReadBytes));
    return isOriginalLoaded ? applyDownloadFaults(Buffer.from(chunk), offset) : chunk;
  }

  function applyDownloadFaults(chunk, offset) {
    const { dropAtFraction, dropCount, corruptsDownload } = settings;
    const endFraction = (offset + chunk.length) / content.length;
    if (dropAtFraction !== null && dropCount > 0 && endFraction > dropAtFraction) {
      settings.dropCount -= 1;
      return null;
    }
    const middleIndex = Math.floor(content.length / 2) - offset;
    if (corruptsDownload && middleIndex in chunk) chunk[middleIndex] ^= 0xff;
    return chunk;
  }

  async function fireShutter() {
    if (settings.shutterRefusal) return Buffer.from(`${settings.shutterRefusal}\0`);
    if (!settings.shutterTimesOut) await card.pressShutter();
    return EMPTY;
  }

  const handlers = {
    loadHardwareInfo: (request) => loadContent(request, encodeHardwareInfo(settings)),
    loadPictureList: (request) => loadContent(request, getListContent()),
    loadFile: async (request) => loadContent(request, await card.readByPath(request.argument)),
    loadPicture: async (request) =>
      loadContent(request, settings.loadsById ? await card.readById(request.argument) : undefined),
    loadCalibration: (request) => loadContent(request, undefined),
    querySize: () => (content ? encodeUint32s(settings.reportedSize ?? content.length) : EMPTY),
    queryTime: () => encodeTime(new Date()),
    queryBattery: () => encodeFloat(settings.batteryLevel),
    read: readContent,
    fireShutter,
  };
  return async (request) => handlers[request.name](request);
}
