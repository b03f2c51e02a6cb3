const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];

/** A layer imports only from itself and from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'domain'];

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((outerLayer) => `src/${outerLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

// Node and Chromium have these, so no test would notice their use.
const MISSING_HERMES_APIS = [
  ...['toSorted', 'formatRange'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((api) => ({ ...api, message: 'Hermes lacks this API, so it fails on a phone.' }));

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
    '**/expo-env.d.ts',
    'src/services/api/api-schema.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict, typescriptEslint.configs.stylistic],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The compiler reports these, and the rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [
      typescriptEslint.configs.strictTypeCheckedOnly,
      typescriptEslint.configs.stylisticTypeCheckedOnly,
    ],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...LAYER_ZONES,
            {
              target: ['src', 'index.ts'],
              from: ['dev', 'e2e', 'server', 'test'],
              message: 'The dev entry passes stand-ins in through AppServices.',
            },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...MISSING_HERMES_APIS],
      'no-restricted-syntax': [
        'error',
        {
          selector: String.raw`Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i]`,
          message: 'Take colours from src/constants/theme.ts.',
        },
      ],
    },
  },
  { files: ['src/constants/theme.ts'], rules: { 'no-restricted-syntax': 'off' } },
  // Playwright reads a fixture's dependencies from its first parameter, which may be `{}`.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
