import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const ANIMATION_LIBRARIES = /react-native-(reanimated|worklets|gesture-handler)|@gorhom/;

/** Without the worklets transform, Reanimated silently moves nothing. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const animates = ANIMATION_LIBRARIES.test(id) || code.includes('react-native-reanimated');
    if (!/\.[jt]sx?$/.test(id) || !animates || !/worklet|useAnimated|useDerived/.test(code)) return;
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      parserOpts: { plugins: /\.tsx?$/.test(id) ? ['jsx', 'typescript'] : ['jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

/** The app for browsers. `--mode demo` prefers `.demo` twins, which no other build holds. */
export default defineConfig(({ mode }) => ({
  root: here('web'),
  base: '/app/',
  define: { __DEV__: 'false', global: 'globalThis', 'process.env': '{}' },
  worker: { format: 'es' },
  plugins: [
    worklets,
    VitePWA({
      injectRegister: 'script-defer',
      manifest: false,
      workbox: {
        // All that an offline check-in needs. The face models load only when they are used.
        globPatterns: ['index.html', 'assets/*.{js,css,svg,woff2}', 'assets/zxing*.wasm'],
        maximumFileSizeToCacheInBytes: 6_000_000,
        inlineWorkboxRuntime: true,
        clientsClaim: true,
      },
    }),
  ],
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@identity-check\/common$/, replacement: here('../common/src/index.ts') },
    ],
    extensions: [
      ...(mode === 'demo' ? ['.demo.tsx', '.demo.ts'] : []),
      ...['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
    ],
  },
  build: {
    // The content security policy allows no data: URL for fonts.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true },
  },
}));
