import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

const root = import.meta.dirname;
const repositoryRoot = path.resolve(root, '../..');

// Libraries ship their browser implementation in `.web.*` files.
const sourceExtensions = ['.mjs', '.js', '.ts', '.jsx', '.tsx'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
  '.json',
];

// Libraries ship JSX in `.js` files, and the icon font is imported with `require`.
const moduleTypes = {'.js': 'jsx', '.ttf': 'empty'} as const;

/** Compiles gesture and animation callbacks to worklets, as Metro does. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {include: /\.tsx?$/, exclude: /node_modules/},
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          cwd: repositoryRoot,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx', 'typescript']},
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? source, map: result?.map};
      },
    },
  };
}

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'process.env.JEST_WORKER_ID': 'undefined',
  };

  return {
    root,
    cacheDir:
      process.env.PREVIEW_CACHE_DIR ??
      path.join(repositoryRoot, 'node_modules/.cache/vite'),
    clearScreen: false,
    plugins: [compileWorklets(), react()],
    define,
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        transform: {define},
      },
    },
    build: {
      outDir: path.join(repositoryRoot, 'build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 10_000,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [path.join(root, 'index.html'), path.join(root, 'app.html')],
        moduleTypes,
      },
    },
    server: {
      host: '127.0.0.1',
      port: Number(process.env.PREVIEW_PORT ?? 5173),
      strictPort: true,
      proxy: {
        '/api/': {
          target: `http://127.0.0.1:${process.env.API_PORT ?? 8080}`,
          rewrite: url => url.replace(/^\/api/, ''),
          ws: true,
        },
      },
    },
    preview: {port: Number(process.env.PREVIEW_PORT ?? 5173)},
  };
});
