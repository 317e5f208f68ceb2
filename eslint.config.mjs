import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Each layer imports only the layers after it. */
const LAYERS = ['navigation', 'component', 'store', 'api', 'domain'];

const DEV_IMPORT = { regex: '^(\\.\\./)+dev/', message: 'The app must build without dev/.' };
const ADAPTER_IMPORT = { regex: '/native/', message: 'Only index.js imports src/api/native.' };
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The root import adds 1.9 MB. Import lucide-react-native/icons/NAME.',
};
const FRAMEWORK_IMPORT = {
  regex: '^(react|@react|@reduxjs)',
  message: 'src/domain has no React, Redux or I/O.',
};

function createLayerConfig(layer, layerIndex) {
  const upperLayerImports = LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    regex: `^(\\.\\./)+${upperLayer}/`,
    message: `src/${layer} must not import src/${upperLayer}.`,
  }));
  const patterns = [DEV_IMPORT, ADAPTER_IMPORT, ICON_BARREL_IMPORT, ...upperLayerImports];
  if (layer === 'domain') patterns.push(FRAMEWORK_IMPORT);
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default tseslint.config(
  { ignores: ['android', 'ios', 'build', 'test-results', 'vendor'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: {
      globals: { module: 'writable', require: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**', 'dev/**', 'bench/**', 'scripts/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT, ADAPTER_IMPORT] }] },
  },
  LAYERS.map(createLayerConfig),
);
