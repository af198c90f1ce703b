import path from 'node:path';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const serverOptions = { host: '127.0.0.1', port, strictPort: true };

// Dependencies ship their browser builds as `.web.*` files, and JSX in `.js` files.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite-preview',
  clearScreen: false,
  plugins: [createWorkletsPlugin()],
  define: {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
    'import.meta.env.API_URL': JSON.stringify(
      `http://localhost:${process.env.PORT ?? 3000}`,
    ),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    mainFields: ['browser', 'module', 'main'],
  },
  worker: { format: 'es' },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    // The package loads its WebAssembly file relative to its own path.
    exclude: ['@sqlite.org/sqlite-wasm'],
    entries: ['phone.html'],
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [createWorkletsPlugin()],
      transform: { jsx: { runtime: 'automatic' } },
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(name =>
        path.join(import.meta.dirname, name),
      ),
      moduleTypes,
      transform: { jsx: { runtime: 'automatic' } },
    },
  },
  server: serverOptions,
  preview: serverOptions,
}));
