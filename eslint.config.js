const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'sync',
  'stores',
  'services',
  'utils',
  'constants',
];
/** Route and API types, which every layer may import. */
const SHARED_TYPE_PATHS = { navigation: ['routes.ts'], services: ['api/generated'] };
const PRODUCTION_PATHS = ['App.tsx', 'index.ts', 'config', 'locales', ...LAYERS];
const PRODUCTION_FILES = [
  `{${PRODUCTION_PATHS.join()}}`,
  `{${PRODUCTION_PATHS.join()}}/**/*.{ts,tsx}`,
];
const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: LAYERS.slice(index + 1),
  from: layer,
  except: SHARED_TYPE_PATHS[layer] ?? [],
  message: `Imports run one way: ${LAYERS.join(', ')}.`,
}));

const developmentZone = {
  target: PRODUCTION_PATHS,
  from: ['dev', 'tests', 'benchmarks'],
  message: 'Production code receives fakes from an entry point and never imports them.',
};

// Node implements all of Intl, so no test would catch these.
const unsupportedIntlProperties = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' })),
  ...['formatToParts', 'formatRange'].map((property) => ({
    property,
    message: 'Hermes on iOS does not implement it.',
  })),
];

module.exports = defineConfig([
  globalIgnores(['server/', 'services/api/generated/', '**/dist/', '**/dist-web/', '**/.expo/']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      'import/order': ['error', { groups: ['builtin', 'external', ['parent', 'sibling']] }],
      // tsc checks the same, and these rules parse every imported module.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, developmentZone] },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behavior in from the dev entry.' },
      ],
      'no-restricted-imports': [
        'error',
        ...['lodash', '@expo/vector-icons', '@expo-google-fonts/nunito'].map((name) => ({
          name,
          message: 'Import a subpath: Metro would bundle the whole package.',
        })),
      ],
      'no-restricted-properties': ['error', ...unsupportedIntlProperties],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: 'Hermes on iOS does not implement compact notation.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
