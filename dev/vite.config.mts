import { realpathSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from 'vite';
import { API_HOST, API_PORT, LOOPBACK_HOST, PREVIEW_PORT } from './addresses.mts';
import { createImageDensityPlugin } from './vite/imageDensityPlugin.mts';
import { createWorkletsPlugin } from './vite/workletsPlugin.mts';

const projectRoot = path.dirname(import.meta.dirname);
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(projectRoot, '.cache/vite'),
  clearScreen: false,
  plugins: [createImageDensityPlugin(), createWorkletsPlugin()],
  define: { __DEV__: String(process.env.NODE_ENV !== 'production'), global: 'globalThis', 'process.env': '{}' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    extensions,
    alias: { 'react-native': 'react-native-web', '@': path.join(projectRoot, 'src') },
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    host: LOOPBACK_HOST,
    port: PREVIEW_PORT,
    strictPort: true,
    fs: { allow: [projectRoot, realpathSync(path.join(projectRoot, 'node_modules'))] },
    // The API sends no CORS headers, because a phone needs none.
    proxy: { '/api': { target: `http://${API_HOST}:${API_PORT}`, rewrite: (url) => url.replace(/^\/api/, '') } },
  },
  preview: { port: PREVIEW_PORT },
  build: {
    outDir: path.join(projectRoot, '.cache/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});
