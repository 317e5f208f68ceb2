import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const SCENARIOS = {
  'single-holder': 'Free, one holder',
  team: 'Pro, a crew',
  large: 'Pro, 5,000 credentials',
};

// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

function createScenarioLinksPlugin(): Plugin {
  return {
    name: 'scenario-links',
    configureServer(server) {
      const { printUrls } = server;
      server.printUrls = () => {
        printUrls();
        for (const [scenario, description] of Object.entries(SCENARIOS)) {
          const url = `${server.resolvedUrls?.local[0]}?scenario=${scenario}`;
          server.config.logger.info(`  ➜  ${description}: ${url}`);
        }
      };
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), createScenarioLinksPlugin()],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  server: { host: '127.0.0.1' },
}));
