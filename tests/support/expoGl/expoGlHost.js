import { fork } from 'node:child_process';
import { once } from 'node:events';

import { Mutex } from 'async-mutex';

import { parseMessage, sendMessage } from './ipc';

// iOS stops at OpenGL ES 3.0. llvmpipe also evaluates mediump floats at 16 bits, as phones do.
const MESA_ENVIRONMENT = { MESA_GLES_VERSION_OVERRIDE: '3.0', LIBGL_ALWAYS_SOFTWARE: '1' };

/**
 * Runs scenarios on expo-gl's own C++, with the interface of `openChromiumHost`. expo-gl does not
 * validate its input, so it runs in a child process, where a crash fails the test and not Jest.
 *
 * @param options.nodeArguments For the child process, such as `['--jitless']`.
 */
export async function openExpoGlHost({ nodeArguments = [] } = {}) {
  const child = fork(require.resolve('./hostProcess'), {
    execArgv: [...nodeArguments, '-r', require.resolve('esbuild-register')],
    env: { ...process.env, ...MESA_ENVIRONMENT },
    serialization: 'advanced',
  });
  const exitOutcome = once(child, 'exit').then(([status, signal]) => ({
    error: { message: `The expo-gl host exited with ${signal ?? `status ${status}`}` },
  }));
  const mutex = new Mutex();

  async function run(modulePath, exportName, args) {
    const { result, error } = await mutex.runExclusive(() => {
      if (!child.connected) return exitOutcome;
      sendMessage(child, { modulePath, exportName, args });
      const outcome = once(child, 'message').then(([message]) => parseMessage(message));
      return Promise.race([outcome, exitOutcome]);
    });
    if (error) throw Object.assign(new Error(error.message), error);
    return result;
  }

  async function close() {
    child.kill();
    await exitOutcome;
  }

  return { run, close };
}
