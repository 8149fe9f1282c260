const { builtinModules } = require('node:module');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** Directories of src/ from the top layer down. A layer imports only from itself and below. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['api', 'services'],
  ['theme', 'utils'],
  ['world'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const importZones = [
  ...layerZones,
  { target: './src', from: ['./App.tsx', './index.ts'] },
  {
    target: LAYERS.flat().map((directory) => `./src/${directory}`),
    from: './src/navigation',
    except: ['./routes.ts'],
  },
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './test', './server', './scripts', './benchmarks'],
  },
  {
    target: [
      './src/!(services)/**',
      './src/services/*.ts',
      './src/services/projects/**',
      './App.tsx',
    ],
    from: './src/services/device',
    message: 'Device implementations are passed in through AppServices.',
  },
];

const DETERMINISM_MESSAGE =
  'The generator may use only arithmetic, Math.imul, Math.floor and Math.sqrt, whose results are equal on every engine.';

module.exports = defineConfig([
  {
    ignores: [
      'server',
      'coverage',
      'android',
      'ios',
      '**/dist',
      '**/.expo',
      'dev/public',
      '**/*.generated.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['dev/index.tsx'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['App$', 'Services$'] }] },
  },
  { files: ['test/**'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['src/world/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: builtinModules,
          patterns: [
            'react',
            'react-native*',
            'expo*',
            '@expo*',
            '@react-*',
            '@shopify/*',
            'zustand*',
            'node:*',
          ],
        },
      ],
    },
  },
  {
    files: ['src/world/generation/**', 'src/world/{arithmetic,geometry,random}.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Math'][property.name!=/^(imul|floor|sqrt)$/]",
          message: DETERMINISM_MESSAGE,
        },
        { selector: "[operator='**'], [operator='**=']", message: DETERMINISM_MESSAGE },
      ],
    },
  },
]);
