import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.tsx', '.ts', '.json'];

const WORKLET_FILES =
  /(apps\/mobile\/src|dev\/fakes|node_modules\/(react-native-(reanimated|worklets|gesture-handler|reorderable-list|sortables|keyboard-controller)|@gorhom\/bottom-sheet))\/.*\.[jt]sx?$/;

const WORKLET_CODE = /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/;

/** Runs the Babel plugin that Metro runs. Without it, animations fail silently. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_FILES, code: WORKLET_CODE },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });

      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  envPrefix: ['SMULTRON_API_URL', 'SMULTRON_MAILBOX_URL'],
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      plugins: [workletsPlugin],
    },
  },
  server: { fs: { allow: [REPOSITORY_ROOT] } },
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    minify: false,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map((name) => path.join(import.meta.dirname, name)),
      moduleTypes: { '.js': 'jsx' },
    },
  },
}));
