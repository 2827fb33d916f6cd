import { build } from 'esbuild';

/** Bundles a server program into one executable ES module, which needs only better-sqlite3 beside it. */
export async function bundleServer(entry: string, outfile: string): Promise<void> {
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3'],
    // The CommonJS dependencies call `require` for Node's own modules.
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requirer } from 'node:module'; const require = requirer(import.meta.url);",
    },
  });
}
