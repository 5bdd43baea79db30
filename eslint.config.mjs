import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A folder imports only from those after it. */
const LAYERS = ['app', 'features', 'components', 'hooks', 'state', 'lib', 'constants', 'domain'];
const NEVER_SHIPPED = ['dev', 'test'];
const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

const forbid = (folders, ...others) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        { regex: `^@/(${folders.join('|')})/`, message: 'See the folder order in docs/architecture.md.' },
        {
          regex: `^(\\.\\./)+(${[...LAYERS, ...NEVER_SHIPPED, 'functions'].join('|')})/`,
          message: 'Import another top-level folder through "@/".',
        },
        ...others,
      ],
    },
  ],
});

const PURE = { regex: '^(node:|react|expo|firebase)', message: 'domain/ is pure TypeScript with no I/O.' };

export default defineConfig(
  globalIgnores([
    'dist',
    '**/.build',
    'local-data',
    '**/.expo',
    'functions/lib',
    'functions/web',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_', varsIgnorePattern: '^_$' },
      ],
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.browser } } },
  LAYERS.map((layer, depth) => ({
    files: [`${layer}/**`],
    ignores: TESTS,
    rules: forbid(
      [...LAYERS.slice(0, depth), ...NEVER_SHIPPED, 'functions'],
      ...(layer === 'domain' ? [PURE] : []),
    ),
  })),
  { files: ['index.ts'], rules: forbid([...NEVER_SHIPPED, 'functions']) },
  { files: ['functions/**'], ignores: TESTS, rules: forbid([...LAYERS.slice(0, -1), ...NEVER_SHIPPED]) },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'domain/ has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'features/**', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]', message: 'Take colours from the theme.' },
        {
          selector: 'MemberExpression[object.name="Alert"]',
          message: 'It does nothing on the web: use a sheet.',
        },
      ],
    },
  },
);
