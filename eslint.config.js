const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

// A layer may import only the layers listed after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'domain',
  'constants',
];

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  LAYERS.slice(0, index + 1).map((upperLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${upperLayer}`,
    except:
      upperLayer === 'navigation' && ['screens', 'hooks'].includes(layer) ? ['./routes.ts'] : [],
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
);

const entryPointZones = [
  {
    target: [
      './src/App.tsx',
      './src/services/types.ts',
      ...LAYERS.filter((layer) => layer !== 'services').map((layer) => `./src/${layer}`),
    ],
    from: ['./src/services/native', './modules'],
    message: 'Only entry points import native adapters. Use useServices() or a services parameter.',
  },
  {
    target: ['./src', './index.ts', './modules'],
    from: ['./dev', './tests'],
    message: 'Production code does not import dev/ or tests/. Inject the value through Services.',
  },
];

const restrictedImports = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
  { name: '@expo-google-fonts/readex-pro', message: 'Import one font weight by its path.' },
  { name: 'zustand/middleware', message: 'Persist through stores/persistence/recordRepository.' },
];

const restrictedSyntax = [
  { selector: "Identifier[name='__DEV__']", message: 'Put development behaviour in dev/.' },
  { selector: "Literal[value='web']", message: 'Correct the browser preview from dev/.' },
  {
    selector: "MemberExpression[object.name='Intl'], MemberExpression[property.name=/^toLocale/]",
    message: 'Intl output varies by device. Use domain/formatNumber or domain/formatDate.',
  },
];

const currentTimeSyntax = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
  message: 'Read the current time from the Clock service.',
};

module.exports = defineConfig([
  { ignores: ['build/', 'screenshots/', 'coverage/', 'ios/', 'android/', '**/.expo/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { typescript: typescript.plugin },
    rules: {
      'typescript/no-explicit-any': 'error',
      'typescript/no-floating-promises': 'error',
      'typescript/no-non-null-assertion': 'error',
      'typescript/consistent-type-imports': 'error',
      'typescript/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryPointZones] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'typescript/no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-syntax': ['error', ...restrictedSyntax, currentTimeSyntax],
    },
  },
  {
    files: ['src/services/native/clock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react*', 'expo*'], message: 'domain/ has no React and no I/O.' }] },
      ],
    },
  },
]);
