const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// From the top down. A directory of src/ may import its own layer and those below it.
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks', 'stores', 'styles'],
  ['services'],
  ['database'],
  ['domain'],
  ['types'],
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const NO_DEV_IMPORTS = {
  regex: '^(\\.{1,2}/)+(dev|e2e)/|^wellies-dev',
  message: 'Only dev/ and tests may import dev/ or e2e/.',
};
const NO_NODE_IMPORTS = { regex: '^node:', message: 'Node modules do not exist on a phone.' };
const NO_DATE_FNS_INDEX = {
  regex: '^date-fns$',
  message: 'Metro would bundle all of date-fns: import each function by its path, such as date-fns/addDays.',
};
const NO_FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react|axios|zustand)',
  message: 'src/domain holds pure rules, without React or I/O.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NO_DEV_IMPORTS, NO_NODE_IMPORTS, NO_DATE_FNS_INDEX, ...patterns] },
      ],
    },
  };
}

function restrictLayer(directory, higherDirectories) {
  const noUpwardImports = {
    regex: `^(@/|(\\.\\./)+)(${higherDirectories.join('|')})/`,
    message: `src/${directory} may not import ${higherDirectories.join(', ')}.`,
  };
  const patterns = directory === 'domain' ? [noUpwardImports, NO_FRAMEWORK_IMPORTS] : [noUpwardImports];
  return restrictImports([`src/${directory}/**`], patterns);
}

const layerConfigs = LAYERS.slice(1).flatMap((directories, index) =>
  directories.map((directory) => restrictLayer(directory, LAYERS.slice(0, index + 1).flat())),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'server', 'test-results', 'src/types/api.ts']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-console': 'error',
    },
  },
  {
    // These rules parse every imported package. TypeScript reports the same faults in a fraction of the time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports(['App.tsx', 'index.ts', 'src/**'], []),
  layerConfigs,
  {
    // Playwright reads a fixture's dependencies from its destructured parameter, even when there are none.
    files: ['e2e/**', 'dev/bench/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
