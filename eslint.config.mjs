import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'e2e/screenshots/*.ts'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@dev/|(\\.\\.?/)+(dev|e2e|server)/|react-dom|react-native-web)',
  message: 'The app cannot depend on dev/, e2e/, server/ or the browser.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Metro bundles all of a root module. Import lucide-react-native/icons/<name> or date-fns/<name>.',
};
const ZOD_4_IMPORTS = {
  regex: '^zod(?!/v3$)',
  message: 'Import zod/v3. Metro would bundle all of Zod 4 and its locales, six times as much code.',
};
const DEVICE_IMPORTS = {
  regex:
    '^(react-native-(keychain|vision-camera|image-picker|maps|pdf|share|blob-util|localize|background-fetch|modal-datetime-picker)$' +
    '|@(react-native-(async-storage|community|documents)|notifee|dr\\.pogodin)/' +
    '|@/adapters/(createPhoneAdapters|.+/[pP]hone))',
  message: 'Use useAdapters() or getAdapters(). Only index.js passes the phone implementations in.',
};
const HTTP_IMPORTS = { regex: '^axios$', message: 'Only src/services/ calls the network.' };
const API_IMPORTS = {
  regex: '^@/services/(api|httpClient|upload|download|\\w+Service)$',
  allowTypeImports: true,
  message: 'Screens and components reach the API through a hook in src/hooks/.',
};
const SCREEN_IMPORTS = { regex: '^@/screens/', message: 'Only navigation and other screens import screens.' };
const INTERFACE_IMPORTS = {
  regex: '^@/(components|hooks)/',
  message: 'Services, stores and utilities cannot depend on hooks or components.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, BARREL_IMPORTS, ZOD_4_IMPORTS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  { ignores: ['server', 'android', 'ios', 'vendor', 'build', '.cache', 'test-results', 'src/generated'] },
  eslint.configs.recommended,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptEslint.configs.recommended] },
  {
    // React Navigation is typed by merging an interface that only extends the root navigator.
    files: ['src/navigation/stack.ts'],
    rules: { '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }] },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{src,dev,e2e}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{src,dev,e2e}/**/*.{ts,tsx,mts}'],
    ignores: [...TEST_FILES, 'dev/jest/**'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['*.config.js', 'buildSettings.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
  },
  {
    files: ['index.js'],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { API_BASE_URL: 'readonly', HAS_GOOGLE_MAPS_KEY: 'readonly' },
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], DEVICE_IMPORTS, HTTP_IMPORTS),
  restrictImports(['index.js', 'src/adapters/**/*.{ts,tsx}'], HTTP_IMPORTS, SCREEN_IMPORTS, INTERFACE_IMPORTS),
  restrictImports(['src/screens/**/*.{ts,tsx}'], DEVICE_IMPORTS, HTTP_IMPORTS, API_IMPORTS),
  restrictImports(['src/components/**/*.{ts,tsx}'], DEVICE_IMPORTS, HTTP_IMPORTS, API_IMPORTS, SCREEN_IMPORTS),
  restrictImports(['src/hooks/**/*.{ts,tsx}'], DEVICE_IMPORTS, HTTP_IMPORTS, SCREEN_IMPORTS),
  restrictImports(['src/{services,stores,utils}/**/*.ts'], DEVICE_IMPORTS, SCREEN_IMPORTS, INTERFACE_IMPORTS),
);
