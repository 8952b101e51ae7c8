// npm run render -- INPUT OUTPUT [options]: runs one file through the app's own module, headless.

import { accessSync, constants, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { assertWithinLimit } from '../modules/light-field/formats/limits';
import { openChromiumHost } from './headless/chromiumHost';
import { findMetadataPath } from './renderCommand/findMetadataPath';
import { parseCommandLine } from './renderCommand/parseCommandLine';

function assertInputUsable(filePath, limitName) {
  const stats = statSync(filePath);
  if (!stats.isFile()) throw new Error(`${filePath} is not a file`);
  assertWithinLimit(limitName, stats.size);
}

function assertOutputUsable(outputPath) {
  accessSync(path.dirname(outputPath), constants.W_OK);
  if (statSync(outputPath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`OUTPUT ${outputPath} is a directory`);
  }
}

function writeFileAtomically(outputPath, bytes) {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  try {
    writeFileSync(temporaryPath, bytes);
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}

async function runCommand() {
  // npm runs scripts in the package's directory, and passes the caller's as INIT_CWD.
  const request = parseCommandLine(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  assertInputUsable(request.inputPath, 'fileBytes');
  const metadataPath = findMetadataPath(request.inputPath);
  if (metadataPath) assertInputUsable(metadataPath, 'metadataBytes');
  assertOutputUsable(request.outputPath);
  const host = await openChromiumHost();
  const { bytes, summary } = await host
    .run(require.resolve('./renderCommand/scenarios'), 'renderFile', { ...request, metadataPath })
    .finally(host.close);
  writeFileAtomically(request.outputPath, bytes);
  console.log(JSON.stringify(summary));
}

runCommand().catch((error) => {
  const [cause] = error.message.split('\n');
  console.error(error.name === 'LightFieldError' ? `${error.code}: ${cause}` : cause);
  process.exitCode = 1;
});
