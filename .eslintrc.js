const TEST_FILES = ['**/*.test.*', 'dev/testing/**'];

/** Directories of src/, highest layer first. A layer imports only from itself and later layers. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['session'],
  ['sync'],
  ['atoms', 'search', 'api'],
  ['services', 'theme', 'utils'],
];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/netinfo',
  '@react-native-firebase/*',
  '@react-native-voice/voice',
  '@rnmapbox/maps',
  'react-native-bootsplash',
  'react-native-compressor',
  'react-native-config',
  'react-native-fast-image',
  'react-native-get-random-values',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-permissions',
];

const DEV_PATTERN = {
  group: ['**/dev/**'],
  message: 'src/ must not import dev/.',
};

const ADAPTER_PATTERN = {
  group: [...NATIVE_LIBRARIES, '**/adapters/**'],
  message: 'Use the injected Services; only index.js imports src/adapters.',
};

function restrictImports(files, patterns) {
  const lucideIndex = {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/NAME; the index adds 1.6 MB.',
  };
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {paths: [lucideIndex], patterns},
      ],
    },
  };
}

function restrictLayerImports(directories, layerIndex) {
  const higherLayerPatterns = LAYERS.slice(0, layerIndex)
    .flat()
    .map(directory => ({
      group: [`@/${directory}`],
      allowTypeImports: directory === 'navigation',
      message: `src/${directory} is a higher layer.`,
    }));
  return restrictImports(
    directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    [DEV_PATTERN, ADAPTER_PATTERN, ...higherLayerPatterns],
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '!.*.js',
    '/android/',
    '/build/',
    '/ios/',
    '/server/',
    '/src/api/generated/',
    '/test-results/',
  ],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {files: TEST_FILES, env: {jest: true}},
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: [...TEST_FILES, 'e2e/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    restrictImports(['src/*.{ts,tsx}'], [DEV_PATTERN, ADAPTER_PATTERN]),
    restrictImports(['src/adapters/**/*.{ts,tsx}'], [DEV_PATTERN]),
    ...LAYERS.map(restrictLayerImports),
  ],
};
