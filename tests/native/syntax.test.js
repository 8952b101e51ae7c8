import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, listFiles, MODULES_DIRECTORY, readText } from './project';

registerDynamicLanguage({ swift: swiftLanguage });

/** The parser marks an unexpected token with an ERROR node, and a missing one with an empty leaf. */
function findErrorLines(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

const findSwiftErrorLines = (source) => findErrorLines(parse('swift', source).root());

function runKtlint(directory) {
  const { error, status, stdout } = spawnSync('ktlint', ['--log-level=error', '**/*.kt'], {
    cwd: directory,
    encoding: 'utf8',
  });
  if (error) throw new Error(`ktlint must be on PATH (see docs/release.md): ${error.message}`);
  return { status, stdout };
}

describe('Swift', () => {
  const relativePaths = listFiles(MODULES_DIRECTORY, '.swift').map((filePath) =>
    path.relative(MODULES_DIRECTORY, filePath),
  );

  test.each(relativePaths)('%s has no syntax error', (relativePath) => {
    expect(findSwiftErrorLines(readText(MODULES_DIRECTORY, relativePath))).toEqual([]);
  });

  test('the check detects an unclosed parenthesis', () => {
    expect(findSwiftErrorLines('func start() {\n  print(1\n}\n')).not.toEqual([]);
  });
});

describe('Kotlin', () => {
  test('every file passes ktlint', () => {
    expect(runKtlint(MODULES_DIRECTORY)).toEqual({ status: 0, stdout: '' });
  });

  test('the check detects an unclosed parenthesis', () => {
    const directory = createTemporaryDirectory();
    fs.writeFileSync(path.join(directory, 'Start.kt'), 'fun start() {\n    print(1\n}\n');

    const { stdout } = runKtlint(directory);
    fs.rmSync(directory, { recursive: true });

    expect(stdout).toContain('Not a valid Kotlin file');
  });
});
