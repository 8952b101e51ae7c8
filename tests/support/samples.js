import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

/** Resolves a path inside SAMPLES_DIRECTORY, such as `camera/raw/gen1-tea.lfr`. */
export function getSamplePath(relativePath) {
  const directory = process.env.SAMPLES_DIRECTORY;
  if (!directory || !existsSync(directory)) {
    throw new Error(
      `SAMPLES_DIRECTORY must name the directory of real camera files (see docs/testing.md); received ${directory}`,
    );
  }
  return path.resolve(directory, relativePath);
}

/** Reads a sample, decompressing it if its name ends in `.gz`. */
export function readSample(relativePath) {
  const bytes = readFileSync(getSamplePath(relativePath));
  return new Uint8Array(relativePath.endsWith('.gz') ? gunzipSync(bytes) : bytes);
}
