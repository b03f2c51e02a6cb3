import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const standInImports = {
  regex: String.raw`^(\.\./)+(dev|test|bench)/`,
  message: 'src/ must not import from dev/, test/ or bench/. The dev entry passes stand-ins in.',
};
const inputOutputImports = {
  regex: String.raw`^(\.\./)+(features|clients|db|http|jobs|realtime|cli)/`,
  message: 'src/domain/ is pure and must not import modules that perform I/O.',
};

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strictTypeChecked,
  typescriptEslint.configs.stylisticTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [standInImports] }] },
  },
  {
    files: ['src/domain/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [standInImports, inputOutputImports] }],
    },
  },
  {
    files: ['**/*.test.ts', 'test/**', '*.config.{js,ts}'],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
);
