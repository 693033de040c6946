const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** Each layer may import only the layers after it. */
const LAYERS = ['./app', './components', './lib/hooks', './lib/store', './lib/ports', './lib/domain'];
const FEATURES = [
  'about',
  'alarms',
  'bookmarks',
  'calendar',
  'duas',
  'duha',
  'fasting',
  'home',
  'learn',
  'more',
  'onboarding',
  'qibla',
  'quran',
  'settings',
  'tasbih',
].map((feature) => `./components/${feature}`);
const SHIPPED_FILES = ['app/**', 'components/**', 'lib/**', 'index.tsx', 'boot.tsx'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  ...FEATURES.map((feature) => ({ target: feature, from: FEATURES.filter((other) => other !== feature) })),
  { target: [...LAYERS, './boot.tsx'], from: './lib/adapters' },
  { target: '.', from: ['./dev', './test', './scripts', './bench'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'assets/generated', 'test-results', 'playwright-report']),
  expoConfig,
  prettierConfig,
  // tsc checks namespace members, and this rule misses some of expo-notifications' enums.
  { rules: { 'import/namespace': 'off' } },
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['*.js', 'dev/*.js', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: SHIPPED_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(getFullYear|getMonth|getHours|getMinutes|toLocale.*String)$/]',
          message: "Local Date getters use the device's time zone. Use lib/domain/time.",
        },
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Read the time through the Clock port.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Read the time through the Clock port.' },
      ],
    },
  },
  { files: ['lib/adapters/system-clock.ts'], rules: { 'no-restricted-properties': 'off' } },
  {
    files: ['lib/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }] },
  },
]);
