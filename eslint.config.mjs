import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import perfectionist from 'eslint-plugin-perfectionist';
import reactHooks from 'eslint-plugin-react-hooks';
import unicorn from 'eslint-plugin-unicorn';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/__tests__/**'];

// Ordered from the top layer down. A layer imports only the layers after it.
const LAYERS = ['src/screens', 'src/hooks', 'src/sync', 'src/store', 'src/data', 'domain'];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  from: LAYERS.slice(0, index + 1),
  target,
}));

const importZones = [
  ...layerZones,
  { from: LAYERS.slice(0, -1), target: 'src/components' },
  { from: ['src', 'functions', 'admin'], target: 'domain' },
  { from: ['dev', 'test'], target: ['admin', 'domain', 'functions', 'index.js', 'src'] },
];

export default tseslint.config(
  { ignores: ['android', 'build', 'ios', '**/lib'] },
  tseslint.configs.strict,
  {
    plugins: { import: importPlugin, perfectionist, 'react-hooks': reactHooks, unicorn },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'object-shorthand': 'error',
      'perfectionist/sort-exports': 'error',
      'perfectionist/sort-imports': ['error', { internalPattern: ['^@/', '^@domain$'] }],
      'perfectionist/sort-interfaces': 'error',
      'perfectionist/sort-jsx-props': 'error',
      'perfectionist/sort-named-exports': 'error',
      'perfectionist/sort-named-imports': 'error',
      'perfectionist/sort-object-types': 'error',
      'perfectionist/sort-objects': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'unicorn/catch-error-name': 'error',
      'unicorn/no-abusive-eslint-disable': 'error',
      'unicorn/no-useless-promise-resolve-reject': 'error',
      'unicorn/no-useless-spread': 'error',
      'unicorn/numeric-separators-style': 'error',
      'unicorn/prefer-array-flat-map': 'error',
      'unicorn/prefer-array-some': 'error',
      'unicorn/prefer-node-protocol': 'error',
      'unicorn/prefer-number-properties': 'error',
      'unicorn/prefer-optional-catch-binding': 'error',
      'unicorn/prefer-string-slice': 'error',
    },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: true },
    },
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/assets/theme/tokens.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { message: 'Import lucide-react-native/icons/<name>.', name: 'lucide-react-native' },
        { allowTypeImports: true, message: 'zod adds 0.56 MB to the bundle.', name: 'zod' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          message: 'Colour literals belong in src/assets/theme/tokens.ts.',
          selector: String.raw`Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\(|hsla?\()/i]`,
        },
      ],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TEST_FILES,
    plugins: { jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
);
