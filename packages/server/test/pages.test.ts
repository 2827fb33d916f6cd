import assert from 'node:assert/strict';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';

import {
  HOUR_MS,
  newSecret,
  openShare,
  fromBase64,
  readReceptionLink,
  routes,
  type Route,
} from '@identity-check/common';
import { demoRoutes } from '@identity-check/common/demo';

import { startDemo } from '../src/demo/start-demo';
import { apiFor, at, openDesk, RECORD, send, signUp } from './support/actors';
import { addPass } from './support/asks';
import { refused, scratchFolder, start } from './support/harness';

const webRoot = scratchFolder();
const FILES = ['web/app/index.html', 'web/app/assets/a.wasm', 'web/site/console/index.html'];
for (const file of [...FILES, 'demo/app/index.html', 'demo/site/index.html', 'cli.js']) {
  mkdirSync(dirname(join(webRoot, file)), { recursive: true });
  writeFileSync(join(webRoot, file), file);
}
for (const file of FILES) writeFileSync(join(webRoot, `${file}.br`), brotliCompressSync(file));

const APPS = {
  APPLE_APP_IDS: 'ABCDE12345.example.app',
  ANDROID_PACKAGE: 'example.app',
  ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
};
const real = await start(APPS, { webRoot });
const demo = await startDemo({ env: { PORT: '0', LOG_LEVEL: 'error' }, webRoot });
after(async () => {
  await Promise.all([real.close(), demo.close()]);
  rmSync(webRoot, { recursive: true });
});

const get = (url: string) =>
  fetch(url, { headers: { 'accept-encoding': 'br', accept: 'text/html' } });
const textAt = async (url: string) => (await get(url)).text();

test('the real service reaches no demo page, route or root', async () => {
  assert.equal(await textAt(`${real.url}/`), 'web/app/index.html');
  assert.equal(await textAt(`${real.url}/console`), 'web/site/console/index.html');
  for (const path of [
    '/index.html',
    '/demo/site/index.html',
    '/app/..%2f..%2fcli.js',
    '/app/gone.js',
  ]) {
    assert.equal((await get(real.url + path)).status, 404, path);
  }
  for (const { method, path } of Object.values<Route>(demoRoutes)) {
    assert.equal((await fetch(real.url + path, { method })).status, 404, path);
  }
  assert.deepEqual(await apiFor(real)(routes.trustRoots), { roots: [] });
});

test('pages have a strict policy, and assets are compressed and cached for good', async () => {
  const policy = async (url: string) =>
    (await get(url)).headers.get('content-security-policy') ?? '';
  assert.match(
    await policy(`${real.url}/console/`),
    /^default-src 'self';.*frame-ancestors 'none'$/,
  );
  assert.doesNotMatch(await policy(`${real.url}/console/`), /unsafe-inline/);
  assert.match(
    await policy(`${demo.url}/app/`),
    /style-src 'self' 'unsafe-inline'.*ancestors 'self'$/,
  );
  const { headers } = await get(`${real.url}/app/assets/a.wasm`);
  assert.equal(headers.get('content-type'), 'application/wasm');
  assert.equal(headers.get('content-encoding'), 'br');
  assert.match(headers.get('cache-control') ?? '', /immutable/);
  assert.equal((await get(`${real.url}/app/`)).headers.get('cache-control'), 'no-cache');
});

test('the association files name the apps in the settings', async () => {
  assert.match(
    await textAt(`${real.url}/.well-known/apple-app-site-association`),
    /ABCDE12345.*\/app\/\*/,
  );
  assert.match(await textAt(`${real.url}/.well-known/assetlinks.json`), /example\.app.*AB:AB/);
  assert.equal((await get(`${demo.url}/.well-known/assetlinks.json`)).status, 404);
});

test("the demo's pages overlay the real ones, on localhost", async () => {
  assert.equal(await textAt(`${demo.url}/`), 'demo/site/index.html');
  assert.equal(await textAt(`${demo.url}/app/`), 'demo/app/index.html');
  assert.equal(await textAt(`${demo.url}/console/inbox`), 'web/site/console/index.html');
  assert.equal((await get(`http://127.0.0.1:${demo.port}/app/`)).url, `${demo.url}/app/`);
});

test('the demo seeds three businesses, signs passes and moves its clock', async () => {
  const traveller = await signUp(demo);
  const { api } = traveller;
  const { items } = await api(demoRoutes.directory);
  const [hotel, unverified, belgian] = items.map(({ link }) => readReceptionLink(link));
  await refused(send(traveller, unverified!, Date.now()), 'not_verified');
  await refused(send(traveller, belgian!, Date.now()), 'not_in_france');
  const share = await send(traveller, hotel!, Date.now());
  const { privateKey } = await api(demoRoutes.openDesk, at(items[0]!));
  assert.deepEqual(await openShare(share, fromBase64(privateKey)), RECORD);
  await refused(api(demoRoutes.openDesk, at((await openDesk(demo)).business)), 'not_found');

  const body = { secret: newSecret(), wallet: 'google' as const };
  await refused(api(routes.signPass, { body }), 'not_found');
  await addPass(traveller, body.secret);
  assert.equal((await api(routes.signPass, { body })).pass.split('.').length, 3);

  await api(demoRoutes.advanceClock, { body: { advanceMs: 7 * 24 * HOUR_MS } });
  await refused(api(routes.getCiphertext, at(share)), 'not_found');
});
