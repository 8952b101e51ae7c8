import { randomBytes } from 'node:crypto';

import { setUpScenarios } from '../support/glHost';

const runScenario = setUpScenarios(require.resolve('./gpu.scenarios'));

const RED = [1, 0, 0, 1];

test('keeps every byte through an upload, a draw and a download that each take several steps', async () => {
  const size = { width: 1201, height: 1001 };
  const pixels = randomBytes(size.width * size.height * 4);

  const copy = await runScenario('copyPixels', { ...size, pixels, fetchesPerPixel: 40 });

  expect(copy.drawCount).toBeGreaterThan(1);
  expect(pixels.equals(copy.pixels)).toBe(true);
});

test('draws to several array layers at once', async () => {
  expect(await runScenario('drawToTwoLayers')).toEqual([
    [255, 0, 0, 255],
    [0, 255, 0, 255],
  ]);
});

test('takes matrices in row-major order', async () => {
  expect(await runScenario('multiplyMatrix', { matrix: [0, 1, 0, 0] })).toEqual([255, 0]);
});

test('skips a uniform that the driver removed', async () => {
  const texel = await runScenario('fillTexel', { uniforms: { fill: RED, unused: 0.5 } });

  expect(texel).toEqual([255, 0, 0, 255]);
});

test('leaves other textures intact when one is deleted twice', async () => {
  const texel = [1, 2, 3, 4];

  expect(await runScenario('deleteTextureTwice', { texel })).toEqual(texel);
});

test.each([
  ['a missing uniform', 'fillTexel', { uniforms: {} }, 'needs uniform fill'],
  [
    'a float target',
    'fillTexel',
    { uniforms: { fill: RED }, format: 'r32f' },
    'Unknown texture format',
  ],
  [
    'a read of rgb10a2',
    'fillTexel',
    { uniforms: { fill: RED }, format: 'rgb10a2' },
    'Only 2D rgba8',
  ],
  ['a feedback loop', 'sampleOwnTarget', {}, 'samples its own target'],
  ['a texture wider than 4096', 'createTexture', { width: 4097, height: 1 }, 'received 4097'],
  [
    'a short upload',
    'copyPixels',
    { width: 2, height: 2, pixels: new Uint8Array(15) },
    'need Uint8Array(16)',
  ],
])('refuses %s', async (_, scenarioName, args, expectedMessage) => {
  await expect(runScenario(scenarioName, args)).rejects.toThrow(expectedMessage);
});
