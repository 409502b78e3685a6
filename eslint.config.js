const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const CORE = ['domain', 'templates', 'db', 'drizzle', 'services', 'sync', 'privacy'];
const STATE = ['context', 'store', 'hooks'];
const APPLICATION = [...CORE, ...STATE, 'theme', 'components', 'app'];
const DIRECTORIES = [...APPLICATION, 'server', 'dev', 'test', 'bench'];

/** The directories that each directory or entry point may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  templates: ['domain'],
  db: ['domain', 'drizzle'],
  services: ['domain'],
  sync: ['domain', 'db', 'services'],
  privacy: ['domain', 'db', 'services', 'sync'],
  context: [...CORE, ...STATE],
  store: [...CORE, ...STATE],
  hooks: [...CORE, ...STATE],
  theme: [],
  'components/ui': ['theme'],
  components: [...STATE, 'theme', 'domain'],
  app: ['components'],
  server: ['domain'],
  dev: [...APPLICATION, 'server'],
  'AppRoot.tsx': APPLICATION,
  'index.tsx': ['services'],
};

/** Paths that are allowed inside an otherwise forbidden directory. */
const IMPORT_EXCEPTIONS = {
  services: { db: ['./sqliteConnection.ts'] },
  hooks: { components: ['./ui'] },
  'components/ui': { components: ['./ui'] },
  dev: { test: ['./server'] },
};

const restrictedZones = Object.entries(ALLOWED_IMPORTS).flatMap(([target, allowedDirectories]) =>
  DIRECTORIES.filter((from) => from !== target && !allowedDirectories.includes(from)).map(
    (from) => ({ target, from, except: IMPORT_EXCEPTIONS[target]?.[from] ?? [] }),
  ),
);

const INTL_MEMBERS_MISSING_IN_HERMES = [
  'supportedValuesOf',
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'Segmenter',
];

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', 'drizzle/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...restrictedZones, { target: 'test/server', from: 'dev' }] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [...APPLICATION.map((directory) => `${directory}/**/*.{ts,tsx}`), '*.tsx'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from dev/index.tsx instead.' },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>; Metro does not tree-shake.' },
        { name: 'lodash', message: 'Import lodash/<function>; Metro does not tree-shake.' },
        { name: 'chrono-node', message: 'Import chrono-node/en; Metro does not tree-shake.' },
      ],
      'no-restricted-properties': [
        'error',
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'formatToParts', message: 'Hermes on iOS does not implement it.' },
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    // jest.mock factories cannot reference imports.
    files: ['test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
