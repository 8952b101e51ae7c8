import fs from 'node:fs';
import path from 'node:path';

import english from '../../../locales/en.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const SOURCE_DIRECTORIES = ['screens', 'components', 'hooks', 'utils', 'locales'];
const KEY_LITERAL = new RegExp(`(?<=')(?:${Object.keys(english).join('|')})(?:\\.\\w+)+(?=')`, 'g');

function listSourcePaths(directory) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => path.join(directory, fileName));
}

function readKeys(sourcePath) {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, sourcePath), 'utf8').match(KEY_LITERAL) ?? [];
}

test('every translation key that the source spells out has an English text', () => {
  const keys = ['App.js', ...SOURCE_DIRECTORIES.flatMap(listSourcePaths)].flatMap(readKeys);
  const findEntry = (key) => key.split('.').reduce((entry, name) => entry?.[name], english);

  expect(keys).toContain('paywall.subscribe');
  expect(keys.filter((key) => !findEntry(key))).toEqual([]);
});
