import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = ['domain/src/**/*.ts', 'server/{src,sandbox,stand-in}/**/*.ts', 'mobile/src/**/*.{ts,tsx}'];
const TESTS = ['**/__tests__/**', '*/test/**', 'e2e/**', 'faults/**', 'bench/**'];

/** Lowest first. A folder imports only from its own floor and those below it. */
const MOBILE_FLOORS = [
  ['lib', 'constants', 'i18n'],
  ['services'],
  ['context'],
  ['hooks'],
  ['components'],
  ['screens'],
  ['app'],
];
const SERVER_FLOORS = [
  ['models'],
  ['core', 'providers'],
  ['services', 'workers'],
  ['pages'],
  ['routers'],
  ['modules'],
  ['cli'],
];

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const floorRules = (root, floors, prefix, ...more) =>
  floors.map((folders, level) => {
    const above = floors.slice(level + 1).flat();
    const upward = { regex: `^${prefix}(${above.join('|')})(/|$)`, message: 'Import only from lower floors.' };
    const files = folders.map((folder) => `${root}/${folder}/**`);
    return forbid(files, ...(above.length > 0 ? [upward] : []), ...more);
  });

const noServer = {
  regex: '(^@warranty-garage|\\.\\.)/server(/|$)',
  message: 'The app shares only `domain` with the server.',
};
const noParent = { regex: '^(\\.\\./)+(?!\\.|assets/)', message: 'Import across folders with `@/`.' };
const noModal = {
  regex: '^react-native$',
  importNames: ['Modal'],
  message: 'On iOS it can stay behind and take every touch. Use Sheet or Overlay, from components/ui.',
};
const noApp = {
  regex: '(^@warranty-garage|\\.\\.)/mobile(/|$)',
  message: 'The server shares only `domain` with the app.',
};

export default defineConfig(
  globalIgnores(['dist', 'mobile/dist*', 'mobile/.expo', '.cache', '.wireit', 'data', 'data-sandbox', 'test-results']),
  { files: ['mobile/**'], extends: [expo], rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  {
    files: ['**/*.{ts,tsx,js,mjs,cjs}'],
    ignores: ['mobile/**'],
    extends: [typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: TESTS.map((glob) => `${glob}/*.{ts,tsx}`),
    languageOptions: {
      globals: { ...globals.node, ...globals.browser, ...globals.jest, NodeJS: false, PDFKit: false },
    },
    // `tsc` doesn't see these files.
    rules: { '@typescript-eslint/no-explicit-any': 'off', 'no-undef': 'error' },
  },
  // Jest runs a mock's factory before the file's imports.
  { files: ['mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['mobile/scripts/**'], languageOptions: { globals: globals.node } },
  forbid(
    ['domain/src/**'],
    { regex: '^(node:|react|expo)', message: 'The domain has no I/O or React.' },
    noServer,
    noApp,
  ),
  {
    files: ['server/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name="where"][arguments.1.value!="is"] > Literal[value=/(^|\\.)userId$/]',
          message: 'Filter by owner with `ownedBy`, from services/ownership.',
        },
      ],
    },
  },
  floorRules('mobile/src', MOBILE_FLOORS, '@/', noServer, noParent, noModal),
  floorRules('server/src', SERVER_FLOORS, '(\\.\\./)+', noApp),
);
