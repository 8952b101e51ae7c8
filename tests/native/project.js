import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules');

const MAXIMUM_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the absolute paths of the files under `directory` whose names end with `suffix`. */
export function listFiles(directory, suffix) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

export function readText(...pathSegments) {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

export function createTemporaryDirectory() {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'refocal-'));
}

export const LOCAL_MODULES = fs.readdirSync(MODULES_DIRECTORY).map((name) => {
  const directory = path.join(MODULES_DIRECTORY, name);
  return { name, directory, config: JSON.parse(readText(directory, 'expo-module.config.json')) };
});

/** Runs a program of node_modules/.bin offline, and returns its standard output. */
export async function runExpoTool(programName, args, workingDirectory = ROOT_DIRECTORY) {
  const programPath = path.join(ROOT_DIRECTORY, 'node_modules/.bin', programName);
  const { stdout } = await promisify(execFile)(programPath, args, {
    cwd: workingDirectory,
    maxBuffer: MAXIMUM_OUTPUT_BYTES,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  return stdout;
}

/** `command` is 'resolve' for Expo modules, or 'react-native-config' for other libraries. */
export async function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(await runExpoTool('expo-modules-autolinking', args));
}
