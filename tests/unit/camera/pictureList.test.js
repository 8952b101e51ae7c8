import { MAX_ROLL_LENGTH, parsePictureList } from '../../../camera/pictureList';
import { encodePictureList, encodeUint32s } from '../../../dev/simulator/contents';

const PICTURE = { id: 'sha1-66b7', fileNumber: 42, capturedAt: '2026-01-30T16:57:15.000Z' };
const HEADER_BYTES = 92;
const RECORD = encodePictureList([PICTURE]).subarray(HEADER_BYTES);
const PATH_FIELD = RECORD.subarray(0, 24);

function parsePictures(...changeList) {
  const list = encodePictureList(changeList.map((changes) => ({ ...PICTURE, ...changes })));
  return [...parsePictureList(list).values()];
}

const matchCode = (code) => expect.objectContaining({ code });

test('reads the ID, path and orientation of a record', () => {
  expect(parsePictures({ orientation: 6 })).toMatchObject([
    { id: 'sha1-66b7', directory: '100PHOTO', name: 'IMG_0042', orientation: 6 },
  ]);
});

test('takes the record size and field offsets from the header', () => {
  const header = encodeUint32s(1, 72, 2, ...[7, 0], ...[0, 48]);
  const list = Buffer.concat([header, RECORD.subarray(0x30, 0x60), PATH_FIELD]);

  expect(parsePictureList(list).get(PICTURE.id)).toMatchObject({ name: 'IMG_0042' });
});

test.each([
  ['2026-01-30T16:57:15.000Z', '2026-01-30T16:57:15.000Z'],
  ['2099-12-31T23:59:59', '2099-12-31T23:59:59.000Z'],
  ['0000-00-00T00:00:00.000Z', '1970-01-01T00:00:00.000Z'],
  ['', '1970-01-01T00:00:00.000Z'],
])('reads capture time "%s" as %s', (capturedAt, expectedTime) => {
  expect(parsePictures({ capturedAt })[0].capturedAt).toBe(expectedTime);
});

test('keeps two pictures without an ID apart by capture time', () => {
  const pictures = parsePictures({ id: '' }, { id: '', capturedAt: '2026-02-01T10:00:00.000Z' });

  expect(pictures).toHaveLength(2);
});

test('lists two copies of one picture once', () => {
  expect(parsePictures({ fileNumber: 1 }, { fileNumber: 2 })).toHaveLength(1);
});

test.each([{ filePrefix: '..\\..\\' }, { filePrefix: 'a/b' }, { id: '../photos' }])(
  'rejects a list with the path characters of %j',
  (changes) => {
    expect(() => parsePictures(changes)).toThrow(matchCode('incompleteRoll'));
  },
);

test.each([5, 50, HEADER_BYTES + 127])('rejects a list truncated to %i bytes', (byteCount) => {
  const list = encodePictureList([PICTURE]).subarray(0, byteCount);

  expect(() => parsePictureList(list)).toThrow(matchCode('incompleteRoll'));
});

test('rejects more than MAX_ROLL_LENGTH records', () => {
  const records = Array(MAX_ROLL_LENGTH + 1).fill(PATH_FIELD);
  const list = Buffer.concat([encodeUint32s(1, PATH_FIELD.length, 1, 0, 0), ...records]);

  expect(() => parsePictureList(list)).toThrow(matchCode('rollTooLong'));
});
