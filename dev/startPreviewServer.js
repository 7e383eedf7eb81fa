import { transformAsync } from '@babel/core';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createViteServer } from 'vite';
import {
  getClientSettings,
  getPortOffset,
  getPreviewPort,
  HOST,
} from './emulatorSettings.js';

// Libraries ship their own browser variants under these extensions; this project has none.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.jsx', '.json'];

// Files that contain worklets, or JSX in a .js file.
const BABEL_FILE_PATTERN =
  /(\/src\/.*\.jsx|node_modules\/react-native-(reanimated|worklets|gesture-handler|calendars|swipe-gestures|toast-message)\/.*\.js)$/;

const babelPlugin = {
  name: 'react-native-babel',
  enforce: 'pre',
  transform: {
    filter: { id: BABEL_FILE_PATTERN },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          'react-native-worklets/plugin',
        ],
      });
      return { code, map };
    },
  },
};

function readPackageFile(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Serves dev/preview and returns its URL. */
export async function startPreviewServer(addCleanup) {
  const globalDefinitions = {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env': '{"NODE_ENV":"development"}',
  };
  const httpServer = createHttpServer();
  const viteServer = await createViteServer({
    configFile: false,
    root: 'dev/preview',
    cacheDir: `../../node_modules/.vite/${getPortOffset()}`,
    logLevel: 'warn',
    // With its own HTTP server, Vite exits the process on SIGTERM before the emulators have stopped.
    server: { middlewareMode: true, ws: { server: httpServer } },
    appType: 'mpa',
    plugins: [babelPlugin],
    define: {
      ...globalDefinitions,
      'import.meta.env.FIREBASE_SETTINGS': JSON.stringify(getClientSettings()),
      'import.meta.env.APP_VERSION': JSON.stringify(
        readPackageFile('package.json').version,
      ),
    },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
      dedupe: Object.keys(
        readPackageFile('functions/package.json').dependencies,
      ),
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [babelPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define: globalDefinitions },
        // Libraries import native-only names from react-native that they do not use in a browser.
        shimMissingExports: true,
      },
    },
  });
  addCleanup(() => viteServer.close());
  httpServer
    .on('request', viteServer.middlewares)
    .listen(getPreviewPort(), HOST);
  await once(httpServer, 'listening');
  return `http://${HOST}:${getPreviewPort()}/`;
}
