import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath, type Plugin } from 'vite';

const SOURCE_DIRECTORY = normalizePath(fileURLToPath(new URL('src', import.meta.url)));
const DEV_DIRECTORY = normalizePath(fileURLToPath(new URL('dev', import.meta.url)));
/** The `.web` extensions select the libraries' own browser files. The app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs the React Compiler and worklets plugins on `src/`, as babel.config.js does for the phone. */
function compileAppSources(): Plugin {
  return {
    name: 'compile-app-sources',
    enforce: 'pre',
    async transform(code, filename) {
      if (!filename.startsWith(SOURCE_DIRECTORY) || !/\.tsx?$/.test(filename)) return null;
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: DEV_DIRECTORY,
  cacheDir: `../node_modules/.vite/${mode}`,
  plugins: [compileAppSources(), react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web', '@': SOURCE_DIRECTORY, '@dev': DEV_DIRECTORY },
    extensions: EXTENSIONS,
  },
  optimizeDeps: { include: ['react/compiler-runtime'], rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: { outDir: `../build/preview-${mode}`, emptyOutDir: true, chunkSizeWarningLimit: 6000 },
}));
