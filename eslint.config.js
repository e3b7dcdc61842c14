const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['test/**', '**/__tests__/**'];

/** Layers of src/, highest first. A layer may not import one above it. */
const APP_LAYERS = [['app'], ['components'], ['hooks'], ['stores'], ['api', 'services'], ['lib']];

function matchRootDirectories(names) {
  const aliases = names.map((name) => (name === 'src' ? '@' : `@${name}`));
  return {
    regex: `^(${aliases.join('|')}|(\\.\\./)+(${names.join('|')}))/`,
    message: 'This import runs against the dependency direction.',
  };
}

function matchAppLayers(names) {
  return { regex: `^(@/|(\\.\\./)+)(${names.join('|')})/`, message: 'A layer may import only the layers beneath it.' };
}

const ICON_INDEX = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>. The index bundles every icon.',
};

const ZOD_4_ENTRY = { name: 'zod', message: 'Import from zod/v3. Metro cannot tree-shake the far larger version 4.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_INDEX, ZOD_4_ENTRY], patterns }] },
  };
}

const outsideApp = matchRootDirectories(['server', 'push', 'dev', 'test']);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'android', 'ios', '**/expo-env.d.ts']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@(assets|dev|domain|push|server|test)?/'], ['^\\.']] },
      ],
      // The compiler checks these, far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/#[0-9a-fA-F]{6}\\b/]', message: 'Use a token from domain/common/palette.' },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  // Playwright requires a destructured first parameter, even in a fixture with no dependencies.
  { files: ['test/browser/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  restrictImports(['domain/**/*.ts'], [matchRootDirectories(['src', 'server', 'push', 'dev', 'test'])]),
  restrictImports(['server/**/*.ts'], [matchRootDirectories(['src', 'push', 'dev', 'test'])]),
  restrictImports(['index.ts', 'push/**/*.ts', 'scripts/**/*.ts'], [matchRootDirectories(['server', 'dev', 'test'])]),
  restrictImports(['src/**/*.{ts,tsx}'], [outsideApp]),
  ...APP_LAYERS.slice(1).map((layer, index) =>
    restrictImports(
      layer.map((name) => `src/${name}/**/*.{ts,tsx}`),
      [outsideApp, matchAppLayers(APP_LAYERS.slice(0, index + 1).flat())]
    )
  ),
]);
