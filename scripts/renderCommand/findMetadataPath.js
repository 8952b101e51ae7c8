import { readdirSync } from 'node:fs';
import path from 'node:path';

const METADATA_EXTENSIONS = ['.txt', '.json'];

/** The metadata file beside a `.raw`, in any letter case; null for any other input. */
export function findMetadataPath(inputPath) {
  const { dir, name, ext } = path.parse(inputPath);
  if (ext.toLowerCase() !== '.raw') return null;
  const candidates = readdirSync(dir)
    .map((fileName) => path.parse(fileName))
    .filter((file) => METADATA_EXTENSIONS.includes(file.ext.toLowerCase()));
  const metadataFile =
    candidates.find((file) => file.name === name) ??
    candidates.find((file) => file.name.toLowerCase() === name.toLowerCase());
  if (!metadataFile) throw new Error(`${inputPath} has no ${name}.txt or ${name}.json beside it`);
  return path.join(dir, metadataFile.base);
}
