import { startBrowserSession } from '../../scripts/browserApp';
import { connectCamera, importPhoto } from '../../scripts/browserApp/steps';
import { loadSmallRoll } from '../support/smallRoll';

/**
 * Returns functions that each start a fresh install of the dev entry point, with small photos
 * on the fake camera. Every test also fails if the app logs an error or a warning, or requests
 * anything from a host other than its own server. Reduce Motion is on by default, because a looping
 * preview keeps a software rasteriser busy.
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

  async function openApp(options) {
    app = await session.openApp({ loadRoll, isMotionReduced: true, ...options });
    return app;
  }

  async function openConnectedApp({ model = 'gen1', ...options } = {}) {
    await openApp(options);
    await app.configureCamera({ model });
    await connectCamera(app);
    return app;
  }

  async function openImportedPhoto(options) {
    await openConnectedApp(options);
    await importPhoto(app, 'IMG_0001');
    await app.pressButton('editor.hint.dismiss');
    return app;
  }

  return { openApp, openConnectedApp, openImportedPhoto };
}

function expectNoProblems({ problems, requestedHosts }, serverHost) {
  expect(problems).toEqual([]);
  expect([...requestedHosts]).toEqual([serverHost]);
}
