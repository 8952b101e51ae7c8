import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

import { startCallServer } from './callServer';
import { launchChromium } from './launchChromium';

/** Bundles a scenario module as a function body that returns `{ scenarios, executeRun }`. */
async function bundleScenarios(modulePath) {
  const { outputFiles } = await build({
    stdin: {
      contents: `export * as scenarios from ${JSON.stringify(modulePath)};
                 export { executeRun } from './page';`,
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    globalName: 'bundle',
    footer: { js: 'return bundle;' },
    logLevel: 'silent',
  });
  return outputFiles[0].text;
}

/**
 * Starts a headless Chromium that runs scenarios: exported functions that take
 * `(environment, args)`, where runScenario.js defines `environment`. Arguments and results are JSON
 * with typed arrays at any depth. A scenario's error is rethrown with its own properties.
 *
 * @returns {Promise<{ run(absoluteModulePath, exportName, args): Promise, close(): Promise }>}
 */
export async function openChromiumHost() {
  const runsById = new Map();
  const bundlesByPath = new Map();
  const browser = await launchChromium();
  const session = await browser.newBrowserCDPSession();
  const page = await browser.newPage();
  page.on('console', (message) => message.type() === 'log' && console.log(message.text()));

  async function readCpuSeconds() {
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    return processInfo.reduce((sum, { cpuTime }) => sum + cpuTime, 0);
  }

  const server = await startCallServer({
    readFile,
    writeFile,
    readCpuSeconds,
    getArguments: (runId) => runsById.get(runId).args,
    setOutcome(runId, outcome) {
      runsById.get(runId).outcome = outcome;
    },
  });
  await page.goto(server.url);

  async function loadBundle(modulePath) {
    return page.evaluateHandle(`(() => { ${await bundleScenarios(modulePath)} })()`);
  }

  async function run(modulePath, exportName, args) {
    if (!bundlesByPath.has(modulePath)) bundlesByPath.set(modulePath, loadBundle(modulePath));
    const bundle = await bundlesByPath.get(modulePath);
    const runId = randomUUID();
    const state = { args };
    runsById.set(runId, state);
    await bundle
      .evaluate(
        ({ executeRun, scenarios }, [name, id]) => executeRun(scenarios[name], id),
        [exportName, runId],
      )
      .finally(() => runsById.delete(runId));
    const { result, error } = state.outcome;
    if (error) throw Object.assign(new Error(error.message), error);
    return result;
  }

  async function close() {
    await browser.close();
    server.close();
  }

  return { run, close };
}
