import path from 'node:path';

import { startBrowserSession } from './browserApp';
import { FLOWS } from './screenshots/flows';

const PIXEL_RATIO = 2;
// Long enough for transitions and image fades to end.
const SETTLE_MS = 700;

/** One directory of screenshots each. All but the first hold only the main states. */
const VARIANTS = [
  { name: 'phone', hasEveryState: true },
  { name: 'small', device: 'smallPhone' },
  { name: 'tablet', device: 'tablet' },
  ...['ar', 'de', 'ru', 'hi', 'ja'].map((language) => ({
    name: language,
    device: 'smallPhone',
    language,
  })),
];

/** Runs `flow` on a fresh install as far as its last selected state. */
async function captureFlow(session, variant, flow, { outputDirectory, namePattern }) {
  const getName = (state) => `${variant.name}/${state.name}`;
  const isSelected = (state) =>
    (variant.hasEveryState || state.isMain) && namePattern.test(getName(state));
  const states = flow.states.slice(0, flow.states.findLastIndex(isSelected) + 1);
  if (states.length === 0) return;

  const app = await session.openApp({ ...variant, pixelRatio: PIXEL_RATIO, prepare: flow.prepare });
  for (const state of states) {
    try {
      await state.reach(app);
    } catch (error) {
      reportProblem(`${getName(state)} was not reached: ${error.message}`);
      await saveScreenshot(app, path.join(outputDirectory, `${getName(state)}.failed.png`));
      break;
    }
    if (isSelected(state))
      await saveScreenshot(app, path.join(outputDirectory, `${getName(state)}.png`));
  }
  await app.page.close();
  if (!flow.expectsErrors) new Set(app.problems).forEach(reportProblem);
}

function reportProblem(message) {
  console.error(message);
  process.exitCode = 1;
}

async function saveScreenshot({ page }, outputPath) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: outputPath });
  console.log(outputPath);
}

async function captureScreenshots([outputDirectory, nameFilter = '']) {
  if (!outputDirectory)
    throw new Error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [NAME_FILTER]');
  const options = { outputDirectory, namePattern: new RegExp(nameFilter) };
  const session = await startBrowserSession();
  try {
    for (const variant of VARIANTS) {
      for (const flow of FLOWS) await captureFlow(session, variant, flow, options);
    }
  } finally {
    await session.close();
  }
}

captureScreenshots(process.argv.slice(2)).catch((error) => reportProblem(error.message));
