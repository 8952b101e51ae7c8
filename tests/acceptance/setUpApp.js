import { startBrowserSession } from '../../scripts/browserApp';
import { loadSmallRoll } from '../support/smallRoll';

/**
 * Returns `openApp(options)`, which starts a fresh install of the dev entry point with small photos
 * on the fake camera. Every test also fails if the app logs an error or a warning, or requests
 * anything from a host other than its own server.
 */
export function setUpApp({ sensorScale = 1 } = {}) {
  const loadRoll = (model, options) => loadSmallRoll(model, { ...options, scale: sensorScale });
  let session;
  let app;

  beforeAll(async () => {
    session = await startBrowserSession();
  });
  afterAll(() => session?.close());

  afterEach(async () => {
    await app.page.close();
    expectNoProblems(app, new URL(session.url).host);
  });

  return async function openApp(options) {
    app = await session.openApp({ loadRoll, ...options });
    return app;
  };
}

function expectNoProblems({ problems, requestedHosts }, serverHost) {
  expect(problems).toEqual([]);
  expect([...requestedHosts]).toEqual([serverHost]);
}
