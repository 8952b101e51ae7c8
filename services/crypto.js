import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

/**
 * - `computeSha1(bytes)` resolves to 40 lower-case hex digits. On a phone it blocks the JavaScript
 *   thread while the native code hashes.
 * - `createUuid()` returns a random UUID.
 */
export function createCrypto() {
  return {
    async computeSha1(bytes) {
      const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA1, bytes));
      return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    createUuid: () => randomUUID(),
  };
}
