const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'lipcue-native',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera',
];

const UNSHIPPED_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/server/**'],
  message: 'Shipped code must not import dev/, test/ or server/.',
};
const NATIVE_IMPORTS = {
  group: [...NATIVE_ONLY_LIBRARIES, '../**/native/*'],
  message: 'Only src/native may import this; use a service interface.',
};
const UPWARD_IMPORTS = {
  group: ['**/screens/**', '**/store/**'],
  message: 'Imports point down: screens, then domains, then services.',
};
const LUCIDE_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2 MB.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { paths: [LUCIDE_BARREL], patterns },
  ],
});

const TEST_FILES = ['**/*.test.*', 'test/**', 'e2e/**'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['server', 'out', 'coverage', 'src/api/schema.ts'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(UNSHIPPED_IMPORTS, NATIVE_IMPORTS, UPWARD_IMPORTS),
    },
    {
      files: ['App.tsx', 'src/{navigation,screens,store}/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(UNSHIPPED_IMPORTS, NATIVE_IMPORTS),
    },
    {
      files: ['src/native/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(UNSHIPPED_IMPORTS, UPWARD_IMPORTS),
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
  ],
};
