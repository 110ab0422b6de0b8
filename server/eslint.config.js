import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DEVELOPMENT_IMPORTS = { group: ['**/dev/*', '**/test/*'], message: 'Production code cannot use dev/ or test/.' };
const MODULE_IMPORTS = { group: ['**/modules/*'], message: 'Infrastructure cannot depend on a module.' };

export default defineConfig(
  { ignores: ['dist', '.cache', '.data', 'src/db/generated'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: ['src/{db,domain,http,mail,masking,pdf,storage}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, MODULE_IMPORTS] }] },
  },
);
