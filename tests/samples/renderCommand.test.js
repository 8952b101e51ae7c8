import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import jpeg from 'jpeg-js';

import { convertLambdaToFocus } from '../../modules/light-field/cameraModels';
import { measureMaxChroma } from '../support/rendering/imageMetrics';
import { getSamplePath, readSample } from '../support/samples';
import { createSmallPhoto } from '../support/smallRoll';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const { containerBytes, rawBytes, metadataBytes } = createSmallPhoto('gen1');

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'refocal-render-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Writes `files` to the temporary directory and runs the command from there. */
function runRender(args, files = {}) {
  for (const [name, bytes] of Object.entries(files)) {
    writeFileSync(path.join(directory, name), bytes);
  }
  const npmArgs = ['--prefix', PROJECT_DIRECTORY, '--silent', 'run', 'render', '--', ...args];
  return spawnSync('npm', npmArgs, { cwd: directory, encoding: 'utf8' });
}

const readOutput = (name) => readFileSync(path.join(directory, name));

test('reports the model, size, focus and cost of a real photo on its last line', () => {
  const inputPath = getSamplePath('camera/raw/gen1-tea.lfr');

  const { stdout } = runRender([inputPath, 'tea.jpg', '--tap', '0.88,0.33']);

  expect(JSON.parse(stdout.trim().split('\n').at(-1))).toEqual({
    model: 'gen1',
    width: 1080,
    height: 1080,
    focus: expect.closeTo(convertLambdaToFocus(6.5, 'gen1'), 1.5),
    firstFrameCpuSeconds: expect.any(Number),
  });
});

test('writes a greyscale JPEG with --saturation -1', () => {
  runRender(['in.lfp', 'out.jpg', '--saturation', '-1'], { 'in.lfp': containerBytes });

  expect(measureMaxChroma(jpeg.decode(readOutput('out.jpg')))).toBe(0);
});

test.each(['IMG_0001.TXT', 'img_0001.json'])('renders a raw that has %s beside it', (name) => {
  const files = { 'IMG_0001.RAW': rawBytes, [name]: metadataBytes };

  expect(runRender(['IMG_0001.RAW', 'OUT.JPG'], files)).toMatchObject({ status: 0, stderr: '' });
});

test.each([
  ['out.gif', 'GIF89a'],
  ['out.mp4', 'ftyp'],
])('writes %s as a file that starts with %s', (outputName, signature) => {
  runRender(['in.lfr', outputName, '--duration', '2'], { 'in.lfr': containerBytes });

  expect(readOutput(outputName).toString('latin1', 0, 8)).toContain(signature);
});

describe('exits with status 1, a one-line cause and no output file for', () => {
  function expectRefusal(args, files, expectedCause) {
    const { status, stderr } = runRender(args, files);

    expect({ status, lines: stderr.trim().split('\n'), names: readdirSync(directory) }).toEqual({
      status: 1,
      lines: [expect.stringContaining(expectedCause)],
      names: Object.keys(files),
    });
  }

  test('a missing file', () => {
    expectRefusal(['in.lfr', 'out.jpg'], {}, 'no such file');
  });

  test('a truncated file', () => {
    const files = { 'in.lfr': containerBytes.subarray(0, containerBytes.length / 2) };

    expectRefusal(['in.lfr', 'out.jpg'], files, 'truncatedFile');
  });

  test('a processed file', () => {
    const files = { 'in.lfp': readSample('camera/processed/gen2-camera-stack.lfp') };

    expectRefusal(['in.lfp', 'out.jpg'], files, 'noLightFieldData');
  });

  test('a raw without metadata', () => {
    expectRefusal(['in.raw', 'out.jpg'], { 'in.raw': rawBytes }, 'no in.txt or in.json');
  });

  test('an animation in which nothing moves', () => {
    const args = ['in.lfr', 'out.gif', '--path', 'none', '--focus-mode', 'fixed'];

    expectRefusal(args, { 'in.lfr': containerBytes }, 'has no motion');
  });
});
