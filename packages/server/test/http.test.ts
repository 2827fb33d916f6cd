import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MINUTE_MS, routes, SERVER_TIME_HEADER, type Route } from '@identity-check/common';

import { at, openDesk, seal, send, showCode, signUp } from './support/actors';
import { refused, start } from './support/harness';
import { listen } from './support/socket';

const codeOf = async (reply: Response) => ((await reply.json()) as { code?: string }).code;

test('every declared route is served, documented and guarded', async (t) => {
  const server = await start();
  t.after(() => server.close());
  const document = (await (await fetch(`${server.url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, { summary: string }>>;
  };
  const declared: Route[] = Object.values(routes);
  assert.equal(Object.values(document.paths).flatMap(Object.keys).length, declared.length);
  for (const { method, path, summary, callers } of declared) {
    assert.equal(
      document.paths[path.replace(':id', '{id}')]?.[method.toLowerCase()]?.summary,
      summary,
    );
    const reply = await fetch(server.url + path.replace(':id', randomUUID()), { method });
    assert.equal(reply.status === 401, !callers.includes('anyone'), path);
    assert.equal(reply.headers.get('cache-control'), 'no-store');
  }
});

test("every refusal has a code and the server's time", async (t) => {
  const server = await start({}, { now: () => 1234 });
  t.after(() => server.close());
  const post = (body: string, type = 'application/json') => ({
    method: 'POST',
    body,
    headers: { 'content-type': type },
  });
  const cases: [string, RequestInit, string][] = [
    ['/nothing', {}, 'not_found'],
    ['/businesses/%E0%A4%A', {}, 'invalid'],
    ['/businesses/1', {}, 'invalid'],
    ['/asks', post('{'), 'invalid'],
    ['/asks', post('<a/>', 'text/xml'), 'invalid'],
    ['/asks', post(JSON.stringify('x'.repeat(33_000))), 'too_large'],
  ];
  for (const [path, init, code] of cases) {
    const reply = await fetch(server.url + path, init);
    assert.deepEqual(
      [await codeOf(reply), reply.headers.get(SERVER_TIME_HEADER)],
      [code, '1234'],
      path,
    );
  }
  const { api } = await signUp(server);
  await refused(
    api(routes.setReceiptEmail, { body: { email: 'a@mail.example' } }),
    'not_configured',
  );
});

test('a coach party of 80 on one address signs up and checks in within a minute', async (t) => {
  const now = Date.now();
  const server = await start({}, { now: () => now });
  t.after(() => server.close());
  const desk = await openDesk(server);
  const target = await showCode(desk);
  const checkIn = async () => {
    const traveller = await signUp(server);
    await traveller.api(routes.getBusiness, { ...at(desk.business), query: {} });
    await send(traveller, target, now);
  };
  await Promise.all(Array.from({ length: 80 }, checkIn));
  assert.equal((await desk.api(routes.listInbox, { query: {} })).items.length, 80);
});

test('past the rate, calls are refused for a minute, by the address that a trusted proxy gives', async (t) => {
  for (const TRUST_PROXY of ['loopback', '']) {
    let now = 1;
    const server = await start({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY }, { now: () => now });
    t.after(() => server.close());
    const from = (address: string) =>
      fetch(`${server.url}/health`, { headers: { 'x-forwarded-for': address } });
    assert.equal((await from('192.0.2.1')).status, 200);
    const second = await from('192.0.2.1');
    assert.deepEqual(
      [await codeOf(second), second.headers.get('retry-after')],
      ['rate_limited', '60'],
    );
    assert.equal((await from('192.0.2.2')).status, TRUST_PROXY ? 200 : 429);
    now += MINUTE_MS;
    assert.equal((await from('192.0.2.1')).status, 200);
  }
});

test('the log is JSON with no token, ciphertext or id, and shutdown closes sockets', async () => {
  const lines: string[] = [];
  const server = await start(
    { LOG_LEVEL: 'info' },
    { logStream: { write: (line) => lines.push(line) } },
  );
  const [traveller, desk] = [await signUp(server), await openDesk(server)];
  const body = await seal(await showCode(desk), Date.now());
  const socket = await listen(server, traveller.token);
  await traveller.api(routes.sendShare, { body });
  await desk.api(routes.getCiphertext, at(body));
  await server.close();
  assert.equal(await socket.closed, 1001);
  const routesLogged = lines.map((line) => (JSON.parse(line) as { route?: string }).route);
  assert.ok(routesLogged.includes('/shares/:id/ciphertext'));
  for (const secret of [traveller.token, desk.token, body.ciphertext, body.id, traveller.user.id]) {
    assert.ok(!lines.join('').includes(secret));
  }
});

test('a bad setting stops start-up with its name', async () => {
  const bad = {
    PORT: 'eighty',
    PUBLIC_URL: 'http://id.example',
    DATABASE_URL: 'mysql://localhost',
    TRUST_PROXY: 'true',
    SMTP_URL: 'smtp://localhost',
    APPLE_APP_IDS: 'app',
    ANDROID_CERT_SHA256: 'abc',
    APPLE_PASS_CERT: 'alone.pem',
  };
  for (const [name, value] of Object.entries(bad)) {
    await assert.rejects(start({ [name]: value }), new RegExp(name));
  }
});
