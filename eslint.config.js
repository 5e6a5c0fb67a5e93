const { readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const APP_FILES = ['index.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The directories of src/ that each directory may import, besides itself. */
const LAYER_DEPENDENCIES = {
  navigation: ['features', 'components', 'ui', 'storage', 'services', 'domain', 'format'],
  features: ['navigation/routes.ts', 'components', 'ui', 'storage', 'services', 'domain', 'format'],
  components: ['ui', 'storage', 'services', 'domain', 'format'],
  ui: ['services', 'format'],
  storage: ['services', 'domain', 'format'],
  services: ['domain', 'format'],
  domain: [],
  format: [],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...dependencies],
  message: `From src/, ${layer}/ may import only: ${[layer, ...dependencies].join(', ')}.`,
}));

const featuresDirectory = path.join(__dirname, 'src/features');
const featureZones = readdirSync(featuresDirectory).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'A feature may not import another. Move the shared part to src/components.',
}));

function createToolingZone(directories) {
  return {
    target: ['index.tsx', 'src'],
    from: directories,
    message: 'The app may not import development tooling.',
  };
}

const APP_IMPORT_PATHS = [
  { name: 'react-native', importNames: ['Alert'], message: 'Alert.prompt is iOS-only. Use a Dialog.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The barrel bundles every icon. Import lucide-react-native/icons/<name>.',
  },
];

const APP_IMPORT_PATTERNS = [
  {
    regex: '^@expo-google-fonts/[^/]+$',
    message: 'The barrel bundles every weight. Import one by its path.',
  },
  { regex: '^(react-dom|react-native-web)(/|$)', message: 'Browser code belongs in dev/.' },
];

const BACK_HANDLER_IMPORT = {
  name: 'react-native',
  importNames: ['BackHandler'],
  message: 'Use services.backButton.',
};

const DEVICE_MODULE_IMPORT = {
  regex: '^expo-(?!(font|splash-screen|status-bar|system-ui)$)',
  message: 'Only src/services may import an Expo device module.',
};

function restrictImports({ paths = [], patterns = [] }) {
  return {
    'no-restricted-imports': [
      'error',
      { paths: [...APP_IMPORT_PATHS, ...paths], patterns: [...APP_IMPORT_PATTERNS, ...patterns] },
    ],
  };
}

// Node and Chromium have these built-ins, so no test would fail.
const HERMES_MESSAGE = 'Hermes does not reliably provide this built-in.';
const HERMES_MISSING_PROPERTIES = [
  ...['toSorted', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom', 'symmetricDifference'].map((property) => ({
    property,
  })),
  ...['union', 'intersection'].map((property) => ({ property, allowObjects: ['z'] })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'try' },
  { object: 'RegExp', property: 'escape' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_SYNTAX = {
  selector:
    'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
    '[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

const BROWSER_BRANCH_SYNTAX = {
  selector: [
    'BinaryExpression > Literal[value="web"]',
    'SwitchCase > Literal[value="web"]',
    'CallExpression[callee.object.name="Platform"] Property[key.name=/^(web|native)$/]',
  ].join(', '),
  message: 'The app has no browser branch. Pass a stand-in from dev/ through Services.',
};

const OWN_MODULE_MOCK_SYNTAX = {
  selector:
    'CallExpression[callee.object.name="jest"][callee.property.name=/^(mock|doMock|setMock)$/]' +
    '[arguments.0.value=/^\\./]',
  message: "Do not mock the project's own modules. Pass a fake through Services.",
};

module.exports = defineConfig([
  globalIgnores(['android/', 'ios/', 'build/', '**/.expo/', '**/expo-env.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-default-export': 'error',
      'no-restricted-syntax': ['error', OWN_MODULE_MOCK_SYNTAX],
      // These parse every imported package. The compiler reports the same faults.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: APP_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: [createToolingZone(['dev', 'e2e'])] }] },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports({ paths: [BACK_HANDLER_IMPORT], patterns: [DEVICE_MODULE_IMPORT] }),
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            ...featureZones,
            createToolingZone(['benchmark', 'dev', 'e2e', 'scripts', 'test']),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            ...['EventSource', 'fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
              name,
              message: 'The app makes no network request.',
            })),
            ...['alert', 'document', 'localStorage', 'location', 'navigator', 'window'].map((name) => ({
              name,
              message: 'Browser code belongs in dev/.',
            })),
          ],
        },
      ],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX, BROWSER_BRANCH_SYNTAX],
    },
  },
  { files: ['src/services/**'], ignores: TEST_FILES, rules: restrictImports({}) },
  {
    files: ['src/features/**'],
    ignores: TEST_FILES,
    rules: restrictImports({
      paths: [BACK_HANDLER_IMPORT],
      patterns: [
        DEVICE_MODULE_IMPORT,
        { regex: '/navigation/routes$', allowTypeImports: true, message: 'Import only types from routes.' },
      ],
    }),
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports({
      patterns: [{ regex: '^(?!\\.|zod$)', message: 'The domain imports only zod.' }],
    }),
  },
  {
    files: ['src/**/*.{web,native}.*'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: BROWSER_BRANCH_SYNTAX.message }],
    },
  },
]);
