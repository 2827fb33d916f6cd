// Builds the command, the real pages (web/) and the demo's (demo/) into DIST, by default `dist`.
// It does nothing when the sources have not changed since the last build.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { build } from 'esbuild';

import { sourceFingerprint } from './build/fingerprint';
import { bundleServer } from './build/server-bundle';
import { compress, dropRepeats } from './build/static-files';
import { ROOT, runNode } from './run.js';

const dist = resolve(ROOT, process.env.DIST ?? 'dist');
const web = join(dist, 'web');
const demo = join(dist, 'demo');
const stamp = join(dist, '.sources');

function buildPages(workspace: string, folder: string): Promise<void>[] {
  return Object.entries({ production: web, demo }).map(([mode, layer]) =>
    runNode([
      ...['node_modules/vite/bin/vite.js', 'build', '--logLevel', 'error', '--emptyOutDir'],
      ...['--config', `packages/${workspace}/vite.config.ts`],
      ...['--mode', mode, '--outDir', join(layer, folder)],
    ]),
  );
}

const buildCommon = () =>
  build({
    entryPoints: [join(ROOT, 'packages/common/src/index.ts')],
    outfile: join(ROOT, 'packages/common/dist/index.js'),
    bundle: true,
    format: 'esm',
    target: 'es2022',
  });

const fingerprint = sourceFingerprint();
if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== fingerprint) {
  // On stderr, because `npm pack` prints its result on stdout.
  console.error('Building…');
  rmSync(stamp, { force: true });
  await Promise.all([
    runNode(['--import', 'tsx', 'packages/mobile/scripts/face-models.ts']),
    buildCommon(),
  ]);
  await Promise.all([
    bundleServer(join(ROOT, 'packages/server/src/cli.ts'), join(dist, 'cli.js')),
    ...buildPages('console', 'site'),
    ...buildPages('mobile', 'app'),
  ]);
  dropRepeats(demo, web);
  await Promise.all([compress(web), compress(demo)]);
  writeFileSync(stamp, fingerprint);
}
