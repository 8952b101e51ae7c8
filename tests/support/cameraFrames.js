/** Builds a frame of the command socket. `commandHex` starts at byte 12 and is padded with zeros. */
export function createFrame(length, flags, commandHex, payloadHex = '') {
  const frame = Buffer.from(
    'af55aafa'.padEnd(24, '0') + commandHex.padEnd(32, '0') + payloadHex,
    'hex',
  );
  frame.writeUInt32LE(length, 4);
  frame.writeUInt32LE(flags, 8);
  return frame;
}
