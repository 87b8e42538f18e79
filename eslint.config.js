const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '**/test/**',
  'e2e/**',
  '**/*.config.ts',
];

module.exports = defineConfig(
  globalIgnores([
    'server',
    'ios',
    'android',
    '**/dist',
    '**/.expo',
    '**/schema.d.ts',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // TypeScript resolves imports, including the `.js` suffixes in controller/.
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**', 'controller/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^\\.{1,2}/(.*/)?(dev|test)(/|$)',
              message: 'Production code must not import from dev/ or test/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
);
