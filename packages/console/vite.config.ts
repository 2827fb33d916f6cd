import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const PAGES = ['console/index.html', 'q/index.html', 'p/index.html'];

/** The site's pages. `--mode demo` adds the side-by-side page, and prefers `.demo` twins. */
export default defineConfig(({ mode }) => {
  const isDemo = mode === 'demo';
  return {
    root: here('.'),
    base: '/',
    plugins: [react()],
    resolve: {
      alias: [{ find: /^@identity-check\/common$/, replacement: here('../common/src/index.ts') }],
      extensions: [...(isDemo ? ['.demo.tsx', '.demo.ts'] : []), '.tsx', '.ts', '.mjs', '.js'],
    },
    build: {
      // The content security policy allows no data: URL for fonts.
      assetsInlineLimit: 0,
      modulePreload: { polyfill: false },
      rolldownOptions: { input: [...PAGES, ...(isDemo ? ['index.html'] : [])].map(here) },
    },
  };
});
