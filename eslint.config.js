const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Each layer of src/ and the layers that it may import.
const ALLOWED_IMPORTS = {
  app: ['features', 'components', 'theme', 'services', 'database', 'lib'],
  features: ['components', 'theme', 'services', 'database', 'lib'],
  components: ['theme', 'services', 'lib'],
  theme: ['lib'],
  platform: ['services', 'database', 'lib'],
  services: ['database', 'lib'],
  database: ['lib'],
  lib: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const BARREL_IMPORTS = [
  'date-fns',
  'lucide-react-native',
  '@expo-google-fonts/bricolage-grotesque',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the subpath: Metro bundles every export of a barrel module.',
}));

const HERMES_MESSAGE = 'Not implemented by Hermes on iOS or Android.';
const UNSUPPORTED_METHODS = ['toSorted', 'formatRange', 'formatToParts', 'forUpdate', 'modifyEnd'];
const UNSUPPORTED_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
        { name: 'Temporal', message: HERMES_MESSAGE },
        { name: 'crypto', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ...UNSUPPORTED_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...UNSUPPORTED_INTL_MEMBERS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
        {
          selector: 'JSXAttribute[name.name="style"] > * > ArrowFunctionExpression',
          message: 'NativeWind drops a style function on iOS and Android. Use an active: class.',
        },
        {
          selector:
            'JSXOpeningElement[name.name="Pressable"]:not(:has(JSXAttribute[name.name=/^(role|accessible)$/]))',
          message: 'Pressable requires a role, or accessible={false}.',
        },
      ],
    },
  },
]);
