/** Keeps a value such as "+12" or "f/2" in reading order inside right-to-left text. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}
