import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'tests/**'];

const DEV_IMPORT = { regex: '^(\\.\\.?/)+(dev|tests|bench)/', message: 'Only tests and bench import dev.' };
const FOREIGN_PATH_IMPORT = {
  regex: '^(\\.\\./)+(src|packages|functions/src|domain/src|router/src|network-builder/src)/',
  message: 'Import another workspace by its package name.',
};
const NATIVE_SERVICE_IMPORT = {
  regex: '/native/',
  message: 'Only phone entries import services/native; use AppServices.',
};
const NODE_IMPORT = { regex: '^node:', message: 'This code runs on the phone.' };

/** Restricts the non-test `files` to the workspaces that match `allowedWorkspaces`, and forbids `patterns`. */
function restrictImports(files, allowedWorkspaces, patterns = []) {
  const workspacePattern = {
    regex: `^@keelway/(?!${allowedWorkspaces})`,
    message: 'This import runs against the dependency direction in docs/architecture.md.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORT, FOREIGN_PATH_IMPORT, workspacePattern, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/build/', '.cache/', 'android/', 'ios/', 'coverage/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['index.ts', 'App.tsx', 'src/services/native/**'], 'domain/', [NODE_IMPORT]),
  {
    ...restrictImports(['src/**'], 'domain/', [NODE_IMPORT, NATIVE_SERVICE_IMPORT]),
    ignores: [...TEST_FILES, 'src/services/native/**'],
  },
  restrictImports(['packages/domain/**'], 'domain/', [NODE_IMPORT]),
  restrictImports(['packages/router/**'], 'domain/'),
  restrictImports(['packages/network-builder/**'], 'domain/|router/format$'),
  restrictImports(['functions/**'], 'domain/|router'),
);
