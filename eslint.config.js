const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A feature imports only features of a later row, and only through `index.ts` or `core.ts`. */
const FEATURE_LAYERS = [
  ['map', 'menu', 'onboarding'],
  ['zones', 'anchor', 'points', 'ports', 'ships', 'gauges', 'articles', 'offline'],
  ['contacts'],
  ['position', 'content'],
  ['settings'],
];

const featureRestrictions = FEATURE_LAYERS.flatMap((layer, layerIndex) => {
  const lowerFeatures = FEATURE_LAYERS.slice(layerIndex + 1).flat();
  const entryFiles = lowerFeatures.flatMap((name) => [`./${name}/index.ts`, `./${name}/core.ts`]);
  return layer.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`, ...entryFiles],
    message: 'Import only the index.ts or core.ts of a feature in a lower layer.',
  }));
});

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // tsc checks these two, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './test', './scripts'] },
            { target: ['./src/!(native)/**', './src/*.{ts,tsx}'], from: './src/native' },
            { target: './src/shared', from: './src', except: ['./shared'] },
            { target: './src/native', from: './src', except: ['./native', './shared'] },
            { target: './src/features', from: './src', except: ['./features', './shared'] },
            ...featureRestrictions,
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand in a service.' }],
    },
  },
  {
    files: ['src/features/*/{core.ts,services/**,store/**}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react-native*', '@react-native*/*', 'expo*'],
              message: 'Stores and rules must run on plain Node.',
            },
          ],
        },
      ],
    },
  },
]);
