import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig, loadEnv, type Plugin } from 'vite';

// Libraries ship their browser implementations as .web files.
const EXTENSIONS = ['.web.mjs', '.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

const WORKLET_MODULE_PATTERN =
  /(apps\/mobile\/src|node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller))\/.*\.[jt]sx?$/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: WORKLET_MODULE_PATTERN, code: /worklet|reanimated|gesture-handler/i },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: import.meta.dirname,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ mode }) => {
  const { HOST = '127.0.0.1', PORT = '3000' } = loadEnv(mode, join(import.meta.dirname, '../../..'), [
    'HOST',
    'PORT',
  ]);
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    clearScreen: false,
    plugins: [react(), workletsPlugin],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      rolldownOptions: { input: join(import.meta.dirname, 'app.html') },
    },
    // The preview and the server share an origin, so the server needs no CORS.
    server: {
      proxy: {
        '^/(v1|photos|classes|instructors|static|calendars|account|terms|privacy|support|health|dev/pushes)\\b':
          {
            target: `http://${HOST}:${PORT}`,
            ws: true,
          },
      },
    },
  };
});
