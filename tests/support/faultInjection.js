import { AppError } from '../../utils/AppError';
import { relaunchApp } from './createTestServices';

export const FAULTS = ['crash', 'fullDisk'];

const PARTIAL_WRITES = ['writeBytes', 'appendBytes'];
const FILE_STEPS = [...PARTIAL_WRITES, 'copy', 'move', 'remove'];
const FILE_READS = ['readBytes', 'readRange', 'getSize', 'list', 'getFreeBytes'];
// These still work on a full disk. A move fails only if it is the step that finds the disk full.
const STEPS_WITHOUT_ALLOCATION = [
  'remove',
  'BEGIN IMMEDIATE',
  'ROLLBACK',
  'PRAGMA foreign_keys = ON',
];

/**
 * Wraps `files` and `sqlite`. After `arm(fault, stepIndex)`, the change with that index fails, and
 * a write stores only half of its bytes. After a crash every later call fails too; on a full disk,
 * every later call that needs space.
 */
export function createFaultInjector({ files, sqlite }) {
  let fault = null;
  let stepsLeft = Infinity;

  function assertRunning() {
    if (fault === 'crash' && stepsLeft < 0) throw new Error('The process has crashed');
  }

  function countStepAndCheckFailure(name) {
    assertRunning();
    stepsLeft -= 1;
    if (stepsLeft >= 0) return false;
    if (fault === 'crash') return true;
    return name === 'move' ? stepsLeft === -1 : !STEPS_WITHOUT_ALLOCATION.includes(name);
  }

  async function callFiles(name, path, ...args) {
    assertRunning();
    if (!FILE_STEPS.includes(name) || !countStepAndCheckFailure(name)) {
      return files[name](path, ...args);
    }
    const [bytes] = args;
    if (PARTIAL_WRITES.includes(name)) await files[name](path, bytes.slice(0, bytes.length >> 1));
    assertRunning();
    throw new AppError('notEnoughStorage', `No space for ${name} at ${path}`);
  }

  async function callConnection(connection, name, sql, parameters) {
    const isFailing = name !== 'getAllAsync' && countStepAndCheckFailure(sql);
    assertRunning();
    if (!isFailing) return connection[name](sql, parameters);
    // SQLite ends the open transaction when the disk is full.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw new Error('Error code 13: database or disk is full');
  }

  function wrapMethods(target, names, callMethod) {
    const methods = names.map((name) => [name, (...args) => callMethod(name, ...args)]);
    return { ...target, ...Object.fromEntries(methods) };
  }

  async function openDatabase() {
    const connection = await sqlite.openDatabase();
    return wrapMethods(connection, ['getAllAsync', 'runAsync', 'execAsync'], (...args) =>
      callConnection(connection, ...args),
    );
  }

  return {
    services: {
      files: wrapMethods(files, [...FILE_STEPS, ...FILE_READS], callFiles),
      sqlite: { ...sqlite, openDatabase },
    },
    arm(newFault, stepIndex) {
      fault = newFault;
      stepsLeft = stepIndex;
    },
    hasFired: () => stepsLeft < 0,
  };
}

/**
 * Runs an operation once for each of its file and database changes, with `fault` injected at that
 * change, and finally once without a fault. The app is relaunched after each run.
 *
 * @param setUp Resolves to fresh `services` and anything else that `run` and the test need.
 * @param run Takes the result of `setUp`, with faulty `services`.
 * @returns For each run, the result of `setUp` with the relaunched `services`, and `error` or null.
 */
export async function injectFaultAtEveryStep(fault, { setUp, run }) {
  const outcomes = [];
  for (let stepIndex = 0; ; stepIndex += 1) {
    const context = await setUp();
    const injector = createFaultInjector(context.services);
    const services = await relaunchApp({ ...context.services, ...injector.services });
    injector.arm(fault, stepIndex);
    const [{ reason: error = null }] = await Promise.allSettled([run({ ...context, services })]);
    outcomes.push({ ...context, services: await relaunchApp(context.services), error });
    if (!injector.hasFired()) return outcomes;
  }
}
