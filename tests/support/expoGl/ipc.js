// Uses the Chromium host's encoding, so that a value crosses both hosts alike.

import { decodeMessage, encodeMessage } from '../../../scripts/headless/messages';

export function sendMessage(targetProcess, message) {
  targetProcess.send(Buffer.concat(encodeMessage(message)));
}

export function parseMessage(buffer) {
  return decodeMessage(new Uint8Array(buffer).buffer);
}
