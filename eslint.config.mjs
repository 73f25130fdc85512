import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const LAYERS = ['app', 'features', 'shared', 'store', 'services', 'domain'];

const COMMON_PATTERNS = [
  { group: ['../*'], message: 'Import from another directory through "@/".' },
  { group: ['@dev/*', '@test/*'], message: 'src/ must not import development code.' },
  { group: ['@/services/native/*'], message: 'Only index.js imports the native adapters.' },
  { regex: '^date-fns(-tz|/locale)?$', message: 'Metro does not tree-shake: import each function by its own path.' },
];

/** Restricts `directory` to imports from the layers below its own, and applies `extraPatterns`. */
function restrictImports(directory, ...extraPatterns) {
  const [layer] = directory.split('/');
  const layerPatterns = LAYERS.slice(0, LAYERS.indexOf(layer)).map((upperLayer) => ({
    group: [`@/${upperLayer}/*`],
    message: `${layer} must not import ${upperLayer}.`,
  }));
  return {
    files: [`src/${directory}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [...COMMON_PATTERNS, ...layerPatterns, ...extraPatterns] }],
    },
  };
}

export default defineConfig([
  globalIgnores(['android', 'ios', 'build', 'coverage', 'screenshots', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  { files: ['*.{js,mjs}'], languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } } },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports('app'),
  restrictImports('features', { group: ['@/features/*'], message: 'A feature must not import another feature.' }),
  restrictImports('shared'),
  restrictImports('shared/ui', { group: ['@/store/*'], message: 'shared/ui must not import the store.' }),
  restrictImports('store'),
  restrictImports('services'),
  restrictImports('domain', { regex: '^@?react', message: 'domain must not import React or React Native.' }),
]);
