import { createByteSource } from '../../modules/light-field/formats';

/** The `storage` of `openRenderer` in memory. `files` maps names to derived and cached bytes. */
export function createMemoryStorage(containerBytes) {
  const files = new Map();
  const readFile = async (name) => files.get(name) ?? null;
  async function writeFile(name, bytes) {
    files.set(name, bytes.slice());
  }
  return {
    files,
    original: createByteSource(containerBytes),
    readDerived: readFile,
    writeDerived: writeFile,
    readCache: readFile,
    writeCache: writeFile,
  };
}
