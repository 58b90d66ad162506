const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const MOBILE_DIRECTORY = path.join(__dirname, 'apps/mobile');
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/{test,e2e,benchmarks}/**'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks'];

/** Each layer with the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  'src/domain': ['src/infrastructure', 'src/application', 'src/features', 'src/shared'],
  'src/shared': ['src/infrastructure', 'src/application', 'src/features'],
  'src/infrastructure': ['src/application', 'src/features', 'src/shared'],
  'src/application': ['src/features'],
  src: ['app', ...TOOLING_DIRECTORIES],
  app: TOOLING_DIRECTORIES,
  'index.tsx': TOOLING_DIRECTORIES,
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from }));
const featureZones = readdirSync(path.join(MOBILE_DIRECTORY, 'src/features')).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Move code that two features need into application, shared or domain.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'apps/mobile/{android,ios,test-results}',
    'packages/api-types/index.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript reports the same mistakes without parsing every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: path.join(MOBILE_DIRECTORY, 'tsconfig.json') } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/mobile/{src,app}/**', 'apps/mobile/index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: MOBILE_DIRECTORY, zones: [...layerZones, ...featureZones] },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'formatRange',
          'Segmenter',
          'RelativeTimeFormat',
          'PluralRules',
          'ListFormat',
        ].map((property) => ({ property, message: 'Hermes does not implement this API.' })),
      ],
    },
  },
]);
