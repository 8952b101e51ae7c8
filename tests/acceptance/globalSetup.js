import { requestBundle, startDevServer } from '../../scripts/browserApp/devServer';

/** Starts one development server for all test files, which find it through APP_URL. */
export default async function startSharedServer() {
  globalThis.devServer = await startDevServer();
  process.env.APP_URL = globalThis.devServer.url;
  // Not awaited, so that Metro works while other tests run. A failure recurs at the first page load.
  requestBundle(process.env.APP_URL).catch(() => {});
}
