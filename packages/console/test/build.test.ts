import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { build, type Rolldown } from 'vite';

let files: Rolldown.RolldownOutput['output'];
const chunks = () => files.filter((file) => file.type === 'chunk');

before(async () => {
  const configFile = fileURLToPath(new URL('../vite.config.ts', import.meta.url));
  process.env.NODE_ENV = 'production';
  const built = await build({ configFile, logLevel: 'error', build: { write: false } });
  files = (built as Rolldown.RolldownOutput).output;
});

void test('the My QR page is under 150 kB of gzipped script, with all that it can load', (context) => {
  const needed = new Set(
    chunks().filter((chunk) => chunk.facadeModuleId?.endsWith('q/index.html')),
  );
  assert.equal(needed.size, 1);
  for (const { imports, dynamicImports } of needed) {
    const names = [...imports, ...dynamicImports];
    chunks().forEach((chunk) => names.includes(chunk.fileName) && needed.add(chunk));
  }
  const bytes = [...needed].reduce((sum, chunk) => sum + gzipSync(chunk.code).length, 0);
  context.diagnostic(`${bytes} bytes`);
  assert.ok(bytes < 150_000, `${bytes} bytes`);
});

void test('the real build holds no stand-in, and no page has inline script or style', () => {
  const modules = chunks().flatMap((chunk) => chunk.moduleIds);
  assert.deepEqual(
    modules.filter((id) => /\.demo\.|(src|locales)\/demo\//.test(id)),
    [],
  );
  const pages = files
    .filter((file) => file.type === 'asset')
    .filter((file) => file.fileName.endsWith('.html'));
  assert.deepEqual(pages.map((page) => page.fileName).sort(), [
    'console/index.html',
    'p/index.html',
    'q/index.html',
  ]);
  for (const page of pages)
    assert.doesNotMatch(String(page.source), /<style|style=|<script(?![^>]*src=)|https?:/);
});
