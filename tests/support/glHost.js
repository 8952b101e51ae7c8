import { openChromiumHost } from '../../scripts/headless/chromiumHost';

function openHost() {
  // Loaded on demand, because the addon exists only after `npm run test:expo-gl` has built it.
  if (process.env.GL_HOST === 'expo-gl') return require('./expoGl/expoGlHost').openExpoGlHost();
  return openChromiumHost();
}

/**
 * Keeps a GL host open for the calling test file: Chromium, or with GL_HOST=expo-gl, expo-gl's own
 * C++ in Node. Returns `runScenario(exportName, args)` for the module at `modulePath`.
 */
export function setUpScenarios(modulePath) {
  let host;
  beforeAll(async () => {
    host = await openHost();
  });
  afterAll(() => host?.close());
  return (exportName, args) => host.run(modulePath, exportName, args);
}
