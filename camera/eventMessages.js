import { decodeText } from './bytes';

const MAX_MESSAGE_LENGTH = 1024;
const MESSAGE_PATTERN = /^\[(\w+)\]\s*(\S*)/;

/**
 * Returns a function that takes TCP segments of the event socket and returns the messages that
 * they complete, as `{ name, argument }`. Malformed messages are skipped.
 */
export function createEventParser() {
  let incompleteText = '';

  return function parseSegment(segment) {
    const messages = (incompleteText + decodeText(segment)).split('\0');
    incompleteText = messages.pop().slice(0, MAX_MESSAGE_LENGTH);
    return messages
      .map((message) => MESSAGE_PATTERN.exec(message.trim()))
      .filter(Boolean)
      .map(([, name, argument]) => ({ name, argument }));
  };
}
