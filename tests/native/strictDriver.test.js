import { computeSha1 } from '../../dev/scenes/container';
import { createLightField } from '../../modules/light-field';
import { createDefaultAnimationOptions } from '../../modules/light-field/animation';
import { createMemoryStorage } from '../../scripts/headless/memoryStorage';
import { createFakeAppState } from '../support/fakeAppState';
import { SAMPLE_EDIT } from '../support/library';
import { createFakePhoneGl } from '../support/rendering/fakePhoneGl';
import { createSmallPhoto } from '../support/smallRoll';

// The check compares pixels, and the mock GL context draws none.
jest.mock('../../modules/light-field/rendering/gpuCheck');

const UNIFORM_DECLARATION = /^\s*uniform (\w+) (\w+)/gm;
const ARRAY_CONSTRUCTOR = /\w+\[\w*\]\s*\(/;

function parseUniforms(source) {
  return [...source.matchAll(UNIFORM_DECLARATION)].map(([, typeName, name]) => ({
    name,
    type: typeName.includes('sampler') ? 'SAMPLER_2D' : 'FLOAT',
  }));
}

/**
 * A mock context with two behaviours of phone drivers that the pixel tests cannot show. It reports
 * unused uniforms as active, which OpenGL ES allows, and rejects array constructors, as Mali does.
 */
function createStrictGl(appState) {
  const methods = {
    shaderSource: (shader, source) => (shader.source = source),
    attachShader: (program, { source }) => (program.source = (program.source ?? '') + source),
    getShaderInfoLog: ({ source }) => `S0032 for ${source.match(ARRAY_CONSTRUCTOR)}`,
    getProgramParameter: ({ source }, name) =>
      name === 'LINK_STATUS' ? !ARRAY_CONSTRUCTOR.test(source) : parseUniforms(source).length,
    getActiveUniform: ({ source }, index) => parseUniforms(source)[index],
    getUniformLocation: (program, name) => ({ name }),
  };
  return Object.setPrototypeOf(methods, createFakePhoneGl(appState));
}

function openRenderer(model, appendBytes) {
  const appState = createFakeAppState();
  const lightField = createLightField({
    appState,
    computeSha1: async (bytes) => computeSha1(bytes),
    createVideoEncoder: async () => ({ appendFrame: appendBytes, finish() {}, release() {} }),
  });
  const storage = createMemoryStorage(createSmallPhoto(model).containerBytes);
  return lightField.openRenderer({ gl: createStrictGl(appState), storage });
}

test.each([
  ['gen1', 'video'],
  ['gen2', 'gif'],
])('a strict driver develops a %s photo and renders a Boosted %s', async (model, format) => {
  const appendBytes = jest.fn();
  const renderer = await openRenderer(model, appendBytes);
  const options = { ...createDefaultAnimationOptions(model), strength: 'boosted', format };

  await renderer.renderAnimation({ edit: SAMPLE_EDIT, options, output: { appendBytes } });

  expect(appendBytes).toHaveBeenCalled();
});
