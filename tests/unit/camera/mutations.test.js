import * as fc from 'fast-check';

import { createEventParser } from '../../../camera/eventMessages';
import { createReplyParser, encodeRequest } from '../../../camera/frames';
import { loadPictureFile } from '../../../camera/pictureFiles';
import { parsePictureList } from '../../../camera/pictureList';
import { encodeEvent, encodePictureList } from '../../../dev/simulator/contents';
import { parseRequest } from '../../../dev/simulator/requests';
import { createFrame } from '../../support/cameraFrames';

const RUN_OPTIONS = { seed: 5678, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 300) };

const PICTURE_LIST = encodePictureList(
  [1, 2].map((fileNumber) => ({
    id: `sha1-${String(fileNumber).repeat(40)}`,
    fileNumber,
    capturedAt: '2026-01-30T16:57:15.000Z',
  })),
);
const READ_REQUEST = { command: 'read', offset: 0, length: 16 };
const READ_REPLY = createFrame(16, 3, 'c40000', '000102030405060708090a0b0c0d0e0f');

/** An arbitrary of `original` with up to 6 bytes replaced, and sometimes another length. */
function createMutations(original) {
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(original.length - 1)), fc.nat(255)), {
    maxLength: 6,
  });
  const length = fc.oneof(
    { arbitrary: fc.constant(original.length), weight: 4 },
    { arbitrary: fc.nat(original.length + 8), weight: 1 },
  );
  return fc.tuple(edits, length).map(([byteEdits, byteLength]) => {
    const bytes = Buffer.concat([original], byteLength);
    byteEdits.forEach(([index, value]) => (bytes[index] = value));
    return bytes;
  });
}

function parseInSegments(bytes, segmentBytes) {
  const parseSegment = createReplyParser(READ_REQUEST);
  let payload = null;
  for (let offset = 0; offset < bytes.length; offset += segmentBytes) {
    payload = parseSegment(bytes.subarray(offset, offset + segmentBytes));
  }
  return payload;
}

/** Returns 'valid' if `checkResult` returns true, or the code of the error that it throws. */
async function getOutcome(checkResult) {
  try {
    return (await checkResult()) ? 'valid' : 'invalid';
  } catch (error) {
    return error.code ?? error;
  }
}

/** Whether the simulator accepts every request by which the client would load `picture`. */
async function isSafeToLoad(picture) {
  async function sendRequest(request) {
    const { violation } = parseRequest(Buffer.from(encodeRequest(request)));
    if (violation) throw new Error(violation);
    return new Uint8Array();
  }
  const loadFile = () => loadPictureFile(sendRequest, { model: 'gen2', picture, kind: 'original' });
  return (await getOutcome(loadFile)) === 'photoNotOnCamera';
}

test('a mutated picture list gives a typed error or pictures that are safe to load', async () => {
  const property = fc.asyncProperty(createMutations(PICTURE_LIST), async (bytes) => {
    const outcome = await getOutcome(async () => {
      const pictures = [...parsePictureList(bytes).values()];
      return (await Promise.all(pictures.map(isSafeToLoad))).every(Boolean);
    });
    expect(['valid', 'incompleteRoll']).toContain(outcome);
  });

  await fc.assert(property, RUN_OPTIONS);
});

test('a mutated reply gives a typed error or at most the requested bytes', async () => {
  const segmentSizes = fc.integer({ min: 1, max: 64 });
  const property = fc.asyncProperty(createMutations(READ_REPLY), segmentSizes, async (...args) => {
    const outcome = await getOutcome(() => !(parseInSegments(...args)?.length > 16));
    expect(['valid', 'connectionLost']).toContain(outcome);
  });

  await fc.assert(property, RUN_OPTIONS);
});

test('a mutated event does not affect the next one', () => {
  const event = encodeEvent('PictureDeleted', 'sha1-91af');
  const property = fc.property(createMutations(event), (bytes) => {
    const parseSegment = createEventParser();
    parseSegment(Buffer.concat([bytes, Buffer.of(0)]));
    expect(parseSegment(event)).toEqual([{ name: 'PictureDeleted', argument: 'sha1-91af' }]);
  });

  fc.assert(property, RUN_OPTIONS);
});
