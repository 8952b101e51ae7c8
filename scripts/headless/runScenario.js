import { createGpu } from '../../modules/light-field/gl/gpu';

const ALWAYS_ACTIVE_APP_STATE = {
  isActive: () => true,
  onChange: () => () => {},
};

/**
 * Calls `scenario(environment, args)` with a fresh GL context. Every host runs scenarios through
 * this function, so a scenario sees the same environment in each.
 */
export async function runScenario(scenario, host, args) {
  const { headlessContexts, encodeJpeg, computeSha1, readFile, writeFile, readCpuSeconds } = host;
  const adapters = { appState: ALWAYS_ACTIVE_APP_STATE, computeSha1, headlessContexts, encodeJpeg };
  const gl = await headlessContexts.create();
  try {
    const gpu = createGpu(gl);
    return await scenario({ gl, gpu, adapters, readFile, writeFile, readCpuSeconds }, args);
  } finally {
    await headlessContexts.destroy(gl);
  }
}
