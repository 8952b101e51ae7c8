import { createEventParser } from '../../../camera/eventMessages';
import { createReplyParser, encodeRequest } from '../../../camera/frames';
import { createFrame } from '../../support/cameraFrames';

const RAW_PATH = 'I:\\DCIM\\100PHOTO\\IMG_0001.RAW';
const RAW_PATH_HEX = '493a5c4443494d5c31303050484f544f5c494d475f303030312e52415700';

describe('encodeRequest', () => {
  test.each([
    [{ command: 'loadHardwareInfo' }, createFrame(0, 1, 'c20000')],
    [{ command: 'loadPictureList' }, createFrame(0, 1, 'c20002')],
    [{ command: 'loadFile', argument: RAW_PATH }, createFrame(30, 0, 'c20001', RAW_PATH_HEX)],
    [{ command: 'loadPicture', argument: 'ab1' }, createFrame(4, 0, 'c20005', '61623100')],
    [{ command: 'querySize' }, createFrame(4, 1, 'c60000')],
    [{ command: 'queryBattery' }, createFrame(4, 1, 'c60006')],
    [{ command: 'fireShutter' }, createFrame(0, 1, 'c00000')],
    [{ command: 'read', offset: 16121856, length: 15744 }, createFrame(15744, 1, 'c400000000f6')],
  ])('encodes %j as documented', (request, expectedFrame) => {
    expect(Buffer.from(encodeRequest(request))).toEqual(expectedFrame);
  });

  test('keeps a read offset out of a load, where it would reset the camera', () => {
    const request = { command: 'loadFile', argument: RAW_PATH };

    expect(encodeRequest({ ...request, offset: 3, length: 9 })).toEqual(encodeRequest(request));
  });

  test.each(['deletePicture', 'constructor', 0xc0, undefined])('refuses command %s', (command) => {
    expect(() => encodeRequest({ command })).toThrow('not in the allowlist');
  });

  test.each([
    { command: 'loadFile', argument: 'I:\\DCIM\\..\\IMG_0001.RAW' },
    { command: 'loadFile', argument: `${RAW_PATH}\0` },
    { command: 'loadFile' },
    { command: 'loadPicture', argument: 'a\0b1' },
    { command: 'read', offset: 0, length: 2 * 1024 * 1024 + 1 },
    { command: 'read', offset: 0, length: 0 },
    { command: 'read', offset: -1, length: 1 },
    { command: 'read', offset: NaN, length: 1 },
  ])('refuses the parameters of %j', (request) => {
    expect(() => encodeRequest(request)).toThrow(RangeError);
  });
});

describe('createReplyParser', () => {
  const READ_REQUEST = { command: 'read', offset: 0, length: 2 };

  test.each([2, 3])('reads a payload with flags %i', (flags) => {
    const payload = createReplyParser(READ_REQUEST)(createFrame(2, flags, 'c40000', '0102'));

    expect([...payload]).toEqual([1, 2]);
  });

  test.each([
    ['another command', createFrame(0, 3, 'c60000')],
    ['no reply flag', createFrame(0, 1, 'c40000')],
    ['more bytes than requested', createFrame(3, 3, 'c40000')],
    ['trailing bytes', createFrame(1, 3, 'c40000', '0102')],
  ])('rejects a reply with %s', (_, frame) => {
    expect(() => createReplyParser(READ_REQUEST)(frame)).toThrow(
      expect.objectContaining({ code: 'connectionLost' }),
    );
  });
});

describe('createEventParser', () => {
  test('joins a message that spans segments', () => {
    const parseSegment = createEventParser();

    expect(parseSegment(Buffer.from('[HeartbeatTick] tick\r\n\0[NewPictureAv'))).toHaveLength(1);
    expect(parseSegment(Buffer.from('ailable] sha1-91af\r\n\0'))).toEqual([
      { name: 'NewPictureAvailable', argument: 'sha1-91af' },
    ]);
  });

  test('skips a malformed message', () => {
    expect(createEventParser()(Buffer.from('\xff]\0[AllPicturesDeleted]\r\n\0'))).toEqual([
      { name: 'AllPicturesDeleted', argument: '' },
    ]);
  });
});
