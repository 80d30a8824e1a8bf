import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** A server domain may import only the domains before it, which rules out cycles. */
const DOMAIN_LAYERS = [
  'users',
  'auth',
  'passkeys',
  'notifications',
  'periods',
  'memberships',
  'stores',
  'places',
  'display',
  'photos',
  'staff',
  'hiring',
  'pay',
  'schedule',
  'attendance',
  'requests',
  'coverage',
  'calculators',
  'payroll',
  'messenger',
  'support',
  'employment',
  'deletion',
];

const domainZones = DOMAIN_LAYERS.map((domain, index) => ({
  target: `./server/domains/${domain}`,
  from: './server/domains',
  except: DOMAIN_LAYERS.slice(0, index + 1).map((allowed) => `./${allowed}`),
  message: 'A domain may import only those before it in DOMAIN_LAYERS.',
}));

/** Forbids `workspace` to import the named top-level directories, by package name or by path. */
function forbidImports(workspace, directories, extraPatterns = []) {
  const regex = `^(@dangbeon/|(\\.\\.?/)+)(${directories.join('|')})(/|$)`;
  return {
    files: [`${workspace}/**`],
    ignores: [`${workspace}/test/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex }, ...extraPatterns] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules/(?!@dangbeon)'] },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The resolver does not read `exports` maps, so it checks only the project's own modules.
      'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@dangbeon/)'] }],
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: domainZones }],
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', '*/test/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  forbidImports(
    'rules',
    ['dev', 'test', 'server', 'mobile', 'locales'],
    [{ regex: '^node:', message: 'Rules do no I/O and also run on the phone.' }],
  ),
  forbidImports('locales', ['dev', 'test', 'server', 'mobile']),
  forbidImports('server', ['dev', 'test', 'mobile']),
  forbidImports(
    'mobile',
    ['dev', 'test', 'server'],
    [
      {
        regex: '^(@expo/vector-icons|date-fns)$',
        message: 'Import a subpath: Metro bundles the whole root.',
      },
    ],
  ),
  {
    files: ['rules/**', 'server/domains/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use the injected clock.' },
      ],
    },
  },
]);
