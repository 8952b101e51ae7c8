import { AppError } from '../utils/AppError';
import { createDataView, hasBytesAt } from './bytes';

const MAGIC = [0xaf, 0x55, 0xaa, 0xfa];
const HEADER_BYTES = 28;
const OFFSETS = { length: 4, flags: 8, command: 12, readOffset: 15 };
const FLAG_NO_PAYLOAD = 1;
const FLAG_REPLY = 2;
const MAX_PAYLOAD_BYTES = 2 * 1024 * 1024;
const MAX_UINT32 = 0xffffffff;

/**
 * The allowlist. Delete, reboot and firmware update differ from the shutter by one byte, so callers
 * name a command and never supply its bytes.
 */
const COMMANDS = new Map([
  ['loadHardwareInfo', { code: [0xc2, 0, 0] }],
  [
    'loadFile',
    { code: [0xc2, 0, 1], argumentPattern: /^I:\\DCIM\\\w{3,18}\\\w{4,18}\.(128|RAW|TXT|LFR)$/ },
  ],
  ['loadPictureList', { code: [0xc2, 0, 2] }],
  ['loadPicture', { code: [0xc2, 0, 5], argumentPattern: /^[\w-]{1,48}[0-4]$/ }],
  ['querySize', { code: [0xc6, 0, 0], replyBytes: 4 }],
  ['queryBattery', { code: [0xc6, 0, 6], replyBytes: 4 }],
  ['read', { code: [0xc4, 0, 0] }],
  ['fireShutter', { code: [0xc0, 0, 0] }],
]);

function assertIntegerInRange(name, value, min, max) {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} must be an integer from ${min} to ${max}; received ${value}`);
  }
}

function encodeArgument(argument, argumentPattern) {
  if (typeof argument !== 'string' || !argumentPattern.test(argument)) {
    throw new RangeError(`argument ${JSON.stringify(argument)} must match ${argumentPattern}`);
  }
  return new TextEncoder().encode(`${argument}\0`);
}

function createFrame(code, { flags, length, payload = [] }) {
  const frame = new Uint8Array(HEADER_BYTES + payload.length);
  const view = createDataView(frame);
  frame.set(MAGIC);
  view.setUint32(OFFSETS.length, length, true);
  view.setUint32(OFFSETS.flags, flags, true);
  frame.set(code, OFFSETS.command);
  frame.set(payload, HEADER_BYTES);
  return frame;
}

/**
 * Encodes an allowlisted request. `argument` belongs to loadFile and loadPicture; `offset` and
 * `length` belong to read. Every other parameter byte is zero.
 */
export function encodeRequest({ command, argument, offset, length }) {
  if (!COMMANDS.has(command)) throw new RangeError(`Command ${command} is not in the allowlist`);
  const { code, argumentPattern, replyBytes = 0 } = COMMANDS.get(command);

  if (argumentPattern) {
    const payload = encodeArgument(argument, argumentPattern);
    return createFrame(code, { flags: 0, length: payload.length, payload });
  }
  if (command === 'read') {
    assertIntegerInRange('offset', offset, 0, MAX_UINT32);
    assertIntegerInRange('length', length, 1, MAX_PAYLOAD_BYTES);
    const frame = createFrame(code, { flags: FLAG_NO_PAYLOAD, length });
    createDataView(frame).setUint32(OFFSETS.readOffset, offset, true);
    return frame;
  }
  return createFrame(code, { flags: FLAG_NO_PAYLOAD, length: replyBytes });
}

export function createProtocolError(message) {
  return new AppError('connectionLost', message, { isProtocolError: true });
}

function readPayloadLength(header, request) {
  const view = createDataView(header);
  const isReply = hasBytesAt(header, 0, MAGIC) && view.getUint32(OFFSETS.flags, true) & FLAG_REPLY;
  if (!isReply || !hasBytesAt(header, OFFSETS.command, COMMANDS.get(request.command).code)) {
    throw createProtocolError(`Header [${header}] is not a reply to ${request.command}`);
  }
  const length = view.getUint32(OFFSETS.length, true);
  const maxLength = request.length ?? MAX_PAYLOAD_BYTES;
  if (length > maxLength) {
    throw createProtocolError(`Reply to ${request.command} has ${length} > ${maxLength} bytes`);
  }
  return length;
}

/**
 * Returns a function that takes the TCP segments of the reply to `request`. It returns null until
 * the reply is complete, then the payload, and throws on anything but exactly one matching reply.
 */
export function createReplyParser(request) {
  const header = new Uint8Array(HEADER_BYTES);
  let payload = null;
  let receivedBytes = 0;

  return function parseSegment(segment) {
    const headerPart = segment.subarray(0, Math.max(0, HEADER_BYTES - receivedBytes));
    const payloadPart = segment.subarray(headerPart.length);
    if (headerPart.length > 0) header.set(headerPart, receivedBytes);
    receivedBytes += segment.length;
    if (receivedBytes < HEADER_BYTES) return null;

    payload ??= new Uint8Array(readPayloadLength(header, request));
    const payloadEnd = receivedBytes - HEADER_BYTES;
    if (payloadEnd > payload.length) {
      throw createProtocolError(`Reply declares ${payload.length} bytes; ${payloadEnd} arrived`);
    }
    payload.set(payloadPart, payloadEnd - payloadPart.length);
    return payloadEnd === payload.length ? payload : null;
  };
}
