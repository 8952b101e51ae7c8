const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const globals = require('globals');

const TOOLING = ['dev', 'scripts', 'tests'];
const INJECTED = ['camera', 'services'];
const VIEWS = ['screens', 'components', 'hooks', 'contexts'];

/** Maps a path to the top-level directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  'index.js': TOOLING,
  'App.js': [...TOOLING, ...INJECTED],
  screens: [...TOOLING, ...INJECTED, 'database'],
  components: [...TOOLING, ...INJECTED, 'database', 'screens'],
  hooks: [...TOOLING, ...INJECTED, 'screens'],
  contexts: [...TOOLING, ...INJECTED, 'screens'],
  workflows: [...TOOLING, ...INJECTED, ...VIEWS, 'modules'],
  database: [...TOOLING, ...INJECTED, ...VIEWS, 'modules', 'workflows'],
  models: [...TOOLING, ...INJECTED, ...VIEWS, 'modules', 'workflows', 'database'],
  utils: [...TOOLING, ...INJECTED, ...VIEWS, 'modules', 'workflows', 'database'],
  camera: [...TOOLING, ...VIEWS, 'services', 'workflows', 'database'],
  services: [...TOOLING, ...VIEWS, 'workflows', 'database'],
  modules: [...TOOLING, ...INJECTED, ...VIEWS, 'workflows', 'database', 'models', 'utils'],
};

const zones = Object.entries(FORBIDDEN_IMPORTS).map(([target, directories]) => ({
  target: `./${target}`,
  from: directories.map((directory) => `./${directory}`),
}));

module.exports = [
  { ignores: ['**/.cache/', '**/.expo/', '**/dist/', 'ios/', 'android/'] },
  ...expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'max-lines': ['error', 300],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['App.js', ...VIEWS.map((directory) => `${directory}/**`)],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/\\S/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/\\S/], JSXAttribute[name.name=/^(label|title|subtitle|message|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/] > Literal',
          message: 'User text must come from t().',
        },
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use the Start or End property, which follows the layout direction.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', ...TOOLING.map((directory) => `${directory}/**`)],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' },
  },
  {
    files: ['tests/**'],
    ...jest.configs['flat/recommended'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
    },
  },
];
