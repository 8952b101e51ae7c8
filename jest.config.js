function createNodeProject(displayName, directories = [displayName]) {
  return {
    displayName,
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
    testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpScreens.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|react-error-boundary|make-plural))',
      '/node_modules/@react-native/babel-preset/',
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
  // With a cold cache, a first test also transforms or bundles the app.
  testTimeout: 300_000,
};
