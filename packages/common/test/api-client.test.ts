import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient, isTransient, routes, SERVER_TIME_HEADER } from '../src';

const id = 'b50dfb43-0707-4600-91b0-5fdfc953874c';
const confirmed = { id, status: 'revoked' };
const PAGE = '<html>Welcome to the hotel Wi-Fi</html>';
const ours = { [SERVER_TIME_HEADER]: '1799316000000' };

function revoke(status: number, headers: Record<string, string>, data: unknown) {
  const signedOut: string[] = [];
  const api = createApiClient({
    http: { request: () => Promise.resolve({ status, headers, data }) },
    token: () => 'token',
    onUnauthorized: (token) => signedOut.push(token),
  });
  return { reply: api(routes.revokeShare, { params: { id } }), signedOut };
}

test("the server's 200 is success", async () =>
  assert.deepEqual(await revoke(200, ours, confirmed).reply, confirmed));

test("a captive portal's 200 is not success, and is worth trying again", async () => {
  await assert.rejects(revoke(200, {}, PAGE).reply, isTransient);
  await assert.rejects(revoke(200, {}, confirmed).reply, isTransient);
  await assert.rejects(revoke(200, ours, PAGE).reply, isTransient);
});

test("only the server's 401 signs the traveller out", async () => {
  const refusal = { code: 'unauthorized', message: 'Sign in.' };
  const portal = revoke(401, {}, refusal);
  await assert.rejects(portal.reply, { code: 'unreachable' });
  const server = revoke(401, ours, refusal);
  await assert.rejects(server.reply, { code: 'unauthorized' });
  assert.deepEqual([portal.signedOut, server.signedOut], [[], ['token']]);
});
