import path from 'node:path';
import {defineConfig, type ProxyOptions} from 'vite';

const projectDirectory = path.dirname(import.meta.dirname);
// `.web.js` selects the web builds that React Native libraries publish.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Several React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

function createProxy(
  prefix: string,
  port: string,
): Record<string, ProxyOptions> {
  return {
    [`${prefix}/`]: {
      target: `http://127.0.0.1:${port}`,
      rewrite: url => url.slice(prefix.length),
    },
  };
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: path.join(projectDirectory, '.cache/vite'),
  clearScreen: false,
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    outDir: path.join(projectDirectory, 'build/browser'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes,
      onLog(level, log, handleLog) {
        // "use client" has no effect outside server components.
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') {
          handleLog(level, log);
        }
      },
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.DEV_APP_PORT || 5173),
    strictPort: true,
    proxy: {
      ...createProxy('/api', process.env.PORT || '3000'),
      ...createProxy('/dev-api', process.env.DEV_CONTROL_PORT || '3001'),
    },
  },
}));
