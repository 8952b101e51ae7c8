// Compiles expo-gl's unmodified C++ as a Node addon for `npm run test:expo-gl`.

import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ADDON_PATH, ADDON_SOURCE_DIRECTORY } from '../tests/support/expoGl/paths';

const REQUIREMENTS =
  "Linux, Node's headers and the Debian packages g++, libegl-dev, libgles-dev, libegl-mesa0 and libgl1-mesa-dri";
const HASH_PATH = `${ADDON_PATH}.sha1`;
const EXPO_GL_DIRECTORY = path.resolve(require.resolve('expo-gl/package.json'), '../common');
const NODE_HEADER_DIRECTORY = path.resolve(process.execPath, '../../include/node');

function listSourcePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => /\.(cpp|h|def)$/.test(name))
    .map((name) => path.join(directory, name))
    .sort();
}

function getCompilerArguments(sourcePaths) {
  const includeDirectories = [ADDON_SOURCE_DIRECTORY, EXPO_GL_DIRECTORY, NODE_HEADER_DIRECTORY];
  return [
    ...['-std=c++20', '-O1', '-shared', '-fPIC', '-pthread', '-w', '-include', 'prelude.h'],
    ...includeDirectories.map((directory) => `-I${directory}`),
    ...sourcePaths.filter((sourcePath) => sourcePath.endsWith('.cpp')),
    ...['-lEGL', '-lGLESv2', '-o', ADDON_PATH],
  ];
}

function buildAddon() {
  const sourcePaths = [ADDON_SOURCE_DIRECTORY, EXPO_GL_DIRECTORY].flatMap(listSourcePaths);
  const compilerArguments = getCompilerArguments(sourcePaths);
  const inputHash = sourcePaths
    .reduce((hash, sourcePath) => hash.update(readFileSync(sourcePath)), createHash('sha1'))
    .update(compilerArguments.join())
    .digest('hex');
  const isBuilt = existsSync(ADDON_PATH) && existsSync(HASH_PATH);
  if (isBuilt && readFileSync(HASH_PATH, 'utf8') === inputHash) return;

  console.log(`Compiling ${path.relative('.', ADDON_PATH)}`);
  mkdirSync(path.dirname(ADDON_PATH), { recursive: true });
  rmSync(HASH_PATH, { force: true });
  if (spawnSync('g++', compilerArguments, { stdio: 'inherit' }).status !== 0) {
    console.error(`g++ failed. The expo-gl host needs ${REQUIREMENTS}.`);
    process.exit(1);
  }
  writeFileSync(HASH_PATH, inputHash);
}

buildAddon();
