const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['index.ts', '{app,src,contract,server,dev,bench}/**/*.{ts,tsx}'];

const FEATURE_INTERNALS = {
  regex: '^@/src/features/[^/]+/',
  message: 'Import another feature through its index.',
};

/** Forbids `files` to import the top-level `directories`. */
function restrictImports(files, directories, extraPatterns = []) {
  const patterns = [
    {
      regex: `^(@|\\.\\.?)/(${directories.join('|')})/`,
      message: 'Imports run one way: app → src → contract ← server.',
    },
    { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias outside the current feature.' },
    ...extraPatterns,
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const TOOLING = ['dev', 'test', 'bench'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // tsc checks these, and the import plugin would parse all of node_modules to repeat it.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  restrictImports(['contract/**'], ['app', 'src', 'server', ...TOOLING]),
  restrictImports(['server/**'], ['app', 'src', ...TOOLING]),
  restrictImports(['index.ts', 'app/**'], ['server', ...TOOLING], [FEATURE_INTERNALS]),
  restrictImports(
    ['src/**'],
    ['app', 'server', ...TOOLING],
    [{ regex: '^(@/src|\\.\\.)/features', message: 'Shared code may not import a feature.' }],
  ),
  restrictImports(['src/features/**'], ['app', 'server', ...TOOLING], [FEATURE_INTERNALS]),
  {
    files: ['server/**', 'contract/**'],
    ignores: ['server/adapters/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.object.name='Date'][callee.property.name='now']",
          message: 'Read the time from the injected clock.',
        },
      ],
    },
  },
  prettierConfig,
]);
