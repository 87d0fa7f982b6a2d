import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

function restrictImports(workspaces, extraPatterns = []) {
  const workspacePattern = {
    regex: `^(@apronlog/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: 'This workspace may not import that one: see docs/architecture.md.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [workspacePattern, ...extraPatterns] }] };
}

const OUTSIDE_MOBILE = ['backend', 'dev', 'tests', 'bench'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', '{mobile,dev}/{android,ios}']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    settings: { 'import/resolver': { typescript: { project: 'mobile/jsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These parse the source of every dependency, and misread CommonJS and Flow modules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.{js,cjs}', '{.ci,backend,bench,dev,tests}/**', 'mobile/plugins/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/mobile/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['domain/**'],
    rules: {
      ...restrictImports(
        ['mobile', ...OUTSIDE_MOBILE],
        [{ regex: '^(node:|react|expo)', message: 'domain has no I/O and no React.' }],
      ),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'domain has no clock: take `now` as a parameter.',
        },
      ],
    },
  },
  { files: ['backend/**'], rules: restrictImports(['mobile', 'dev', 'tests', 'bench']) },
  {
    files: ['mobile/**'],
    rules: { ...restrictImports(OUTSIDE_MOBILE), 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['mobile/{api,i18n,persistence,reports,stores,sync}/**'],
    rules: restrictImports(OUTSIDE_MOBILE, [
      {
        regex: '^(@/|react|expo)',
        message: 'This directory also runs in Node: use relative imports and no React Native.',
      },
    ]),
  },
]);
