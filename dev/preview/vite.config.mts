import path from 'node:path';

import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';

import {compileWorklets} from './compileWorklets.mts';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');

// The .web.* extensions select the libraries' own web files.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

// NativeWind ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [compileWorklets()],
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  server: {
    host: '127.0.0.1',
    // The page reaches the API on its own origin, so the server needs no CORS.
    proxy: {
      '/api/': {
        target: 'http://127.0.0.1:8000',
        ws: true,
        rewrite: url => url.replace(/^\/api/, ''),
      },
    },
  },
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^@\//, replacement: path.join(REPOSITORY_ROOT, 'src/')},
    ],
    extensions,
  },
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwindcss()]}},
  optimizeDeps: {
    // Discovering this import late would reload the page on the first start.
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {resolve: {extensions}, moduleTypes},
  },
  build: {chunkSizeWarningLimit: Infinity, rolldownOptions: {moduleTypes}},
}));
