const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 6;

// Reading a global is slow in Jest's sandbox, and pixel loops and React read these constantly.
const sandboxInjectedGlobals = ['Array', 'Math', 'Object'];

function createNodeProject(displayName, directories = [displayName]) {
  return {
    displayName,
    sandboxInjectedGlobals,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`),
    transformIgnorePatterns: ['/node_modules/(?!make-plural/)'],
    transform: {
      '\\.js$': [
        'babel-jest',
        { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
      ],
    },
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    sandboxInjectedGlobals,
    testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpScreens.js'],
    // The preset's options plus `engine`, so that Babel applies only the transforms that Metro does.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|react-error-boundary|make-plural))',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/.+/lib/commonjs/.+\\.js$',
    ],
  };
}

module.exports = {
  projects: [
    createNodeProject('unit', ['unit', 'workflows', 'protocol']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('pixel'),
    {
      ...createNodeProject('acceptance'),
      globalSetup: '<rootDir>/tests/acceptance/globalSetup.js',
      globalTeardown: '<rootDir>/tests/acceptance/globalTeardown.js',
    },
    createNodeProject('samples'),
    createNodeProject('native'),
  ],
  // Jest's default leaves one core unused.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // With a cold cache, a first test also transforms or bundles the app.
  testTimeout: 300_000,
};
