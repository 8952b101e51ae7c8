import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs ffmpeg or ffprobe on `bytes`, through a file because an MP4 reader seeks. */
function runOnBytes(command, bytes, outputArguments) {
  const directory = mkdtempSync(path.join(tmpdir(), 'refocal-'));
  try {
    const inputPath = path.join(directory, 'input');
    writeFileSync(inputPath, bytes);
    const args = ['-v', 'error', '-i', inputPath, ...outputArguments];
    return execFileSync(command, args, { maxBuffer: Infinity });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns ffprobe's description of a file's first stream. */
export function probeStream(bytes) {
  const output = runOnBytes('ffprobe', bytes, ['-count_frames', '-show_streams', '-of', 'json']);
  return JSON.parse(output).streams[0];
}

/** Decodes every frame to an RGBA image `{ width, height, data }` of the given size. */
export function decodeFrames(bytes, { width, height }) {
  const pixels = runOnBytes(
    'ffmpeg',
    bytes,
    [
      ['-vf', `scale=${width}:${height}:flags=area+accurate_rnd+full_chroma_int`],
      ['-fps_mode', 'passthrough', '-pix_fmt', 'rgba', '-f', 'rawvideo', '-'],
    ].flat(),
  );
  const frameBytes = width * height * 4;
  return Array.from({ length: pixels.length / frameBytes }, (_, index) => ({
    width,
    height,
    data: pixels.subarray(index * frameBytes, (index + 1) * frameBytes),
  }));
}
