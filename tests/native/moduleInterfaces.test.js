import { listFiles, LOCAL_MODULES, readText } from './project';

const MODULE_NAME = /\bName\("(\w+)"\)/g;
const FUNCTION_NAME = /Function(?:<\w+>)?\("(\w+)"\)/g;
const ASYNC_FUNCTION_NAME = /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g;
const EVENT_NAME = /\b(?:Events|sendEvent)\("(\w+)"\)/g;
// From the function's name to the arrow that follows its parameters, in both languages.
const FUNCTION_HEADER = /Function(?:<\w+>)?\((".*?)(?:->|$)/gm;

describe.each(LOCAL_MODULES)('$name', ({ directory, config }) => {
  /** Returns the distinct values of `pattern`'s first group in the module's files, sorted. */
  function findMatches(extension, pattern) {
    const matches = listFiles(directory, extension).flatMap((filePath) => [
      ...readText(filePath).matchAll(pattern),
    ]);
    return [...new Set(matches.map((match) => match[1]))].sort();
  }

  /** Returns each function's name, followed by the names of its parameters. */
  function findSignatures(extension) {
    return findMatches(extension, FUNCTION_HEADER).map((header) => header.match(/\w+(?=[":])/g));
  }

  describe.each(['.swift', '.kt'])('%s', (extension) => {
    test('has the module name that JavaScript requires', () => {
      const requiredNames = findMatches('.js', /requireNativeModule\('(\w+)'\)/g);

      expect(requiredNames).toHaveLength(1);
      expect(findMatches(extension, MODULE_NAME)).toEqual(requiredNames);
    });

    test('defines exactly the functions that JavaScript calls', () => {
      const call = /(?:nativeModule|requireNativeModule\('\w+'\))\s*\.(?!addListener)(\w+)\(/g;
      const calledNames = findMatches('.js', call);

      expect(calledNames).not.toEqual([]);
      expect(findMatches(extension, FUNCTION_NAME)).toEqual(calledNames);
    });

    test('sends exactly the events that JavaScript listens to', () => {
      const observedNames = findMatches('.js', /nativeModule\.addListener\('(\w+)'/g);

      expect(findMatches(extension, EVENT_NAME)).toEqual(observedNames);
    });
  });

  test('the same functions are asynchronous in Swift and Kotlin', () => {
    expect(findMatches('.kt', ASYNC_FUNCTION_NAME)).toEqual(
      findMatches('.swift', ASYNC_FUNCTION_NAME),
    );
  });

  test('each function has the same parameter count in Swift and Kotlin', () => {
    const countParameters = ([name, ...parameters]) => [name, parameters.length];

    expect(findSignatures('.kt').map(countParameters)).toEqual(
      findSignatures('.swift').map(countParameters),
    );
  });

  test('expo-module.config.json names the Swift class', () => {
    expect(findMatches('.swift', /class (\w+): Module\b/g)).toEqual(config.apple.modules);
  });

  test('expo-module.config.json names the Kotlin class', () => {
    const [packageName] = findMatches('.kt', /^package (.+)/gm);
    const classNames = findMatches('.kt', /class (\w+) : Module\(\)/g);

    expect(classNames.map((name) => `${packageName}.${name}`)).toEqual(config.android.modules);
  });
});
