import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, listFiles, readText, runExpoTool } from './project';

const EXPORT_TIMEOUT_MS = 15 * 60 * 1000;

const outputDirectory = createTemporaryDirectory();

function readBundleSources(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return listFiles(bundleDirectory, '.map').flatMap(
    (filePath) => JSON.parse(readText(filePath)).sources,
  );
}

beforeAll(async () => {
  const args = ['export', '-p', 'ios', '-p', 'android', '--source-maps'];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  await runExpoTool('expo', [...args, '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  test('contains the production entry point', () => {
    expect(readBundleSources(platform)).toContain('/index.js');
  });

  test('contains nothing from dev/, tests/ or scripts/', () => {
    const isTooling = (source) => /^\/(dev|tests|scripts)\//.test(source);

    expect(readBundleSources(platform).filter(isTooling)).toEqual([]);
  });
});
