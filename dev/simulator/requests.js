// The camera's side of the framing. It shares no code with camera/, so that an encoding error in
// the client cannot cancel itself.

const MAGIC_HEX = 'af55aafa';
const HEADER_LENGTH = 28;
const MAX_LENGTH = 2 * 1024 * 1024;

/** By bytes 12 to 14. `length` is the only value that the command accepts in its length field. */
const ALLOWED_COMMANDS = {
  c20000: { name: 'loadHardwareInfo', length: 0 },
  c20001: { name: 'loadFile', hasPayload: true },
  c20002: { name: 'loadPictureList', length: 0 },
  c20005: { name: 'loadPicture', hasPayload: true },
  c20006: { name: 'loadCalibration', length: 0 },
  c60000: { name: 'querySize', length: 4 },
  c60003: { name: 'queryTime', length: 14 },
  c60006: { name: 'queryBattery', length: 4 },
  c40000: { name: 'read', parameterLength: 4 },
  c00000: { name: 'fireShutter', length: 0 },
};

function findViolation(header, command) {
  const length = header.readUInt32LE(4);
  const flags = header.readUInt32LE(8);
  if (header.toString('hex', 0, 4) !== MAGIC_HEX) return 'wrong magic';
  if (!command) return 'command outside the allowlist';
  if (header.subarray(15 + (command.parameterLength ?? 0)).some(Boolean)) {
    return 'non-zero unused parameter';
  }
  if (length > MAX_LENGTH || length !== (command.length ?? length)) return 'invalid length';
  const expectedFlags = length === 0 ? [0, 1] : [command.hasPayload ? 0 : 1];
  return expectedFlags.includes(flags) ? null : 'invalid flags';
}

/**
 * Parses the request at the start of `buffer`. Returns null while it is incomplete, `{ violation }`
 * if it could harm a camera, and otherwise `{ name, length, offset, argument, header, payload }`.
 */
export function parseRequest(buffer) {
  if (buffer.length < HEADER_LENGTH) return null;
  const header = buffer.subarray(0, HEADER_LENGTH);
  const command = ALLOWED_COMMANDS[header.toString('hex', 12, 15)];
  const violation = findViolation(header, command);
  if (violation) return { violation: `${violation}: ${header.toString('hex')}` };

  const length = header.readUInt32LE(4);
  const frameLength = HEADER_LENGTH + (command.hasPayload ? length : 0);
  if (buffer.length < frameLength) return null;
  const payload = buffer.subarray(HEADER_LENGTH, frameLength);
  if (command.hasPayload && payload.indexOf(0) !== length - 1) {
    return { violation: `payload must end with its only NUL: ${payload.toString('hex')}` };
  }
  const argument = payload.subarray(0, -1).toString('latin1');
  return { name: command.name, length, offset: header.readUInt32LE(15), argument, header, payload };
}

export function encodeReply(request, payload) {
  const reply = Buffer.concat([request.header, payload]);
  reply.writeUInt32LE(payload.length, 4);
  reply[8] |= 2;
  return reply;
}
