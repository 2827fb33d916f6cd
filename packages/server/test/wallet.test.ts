import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { createHash, createPrivateKey, createPublicKey, verify } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { newSecret, readPassBarcode } from '@identity-check/common';
import { unzipSync } from 'fflate';

import { readWalletSettings, signPass } from '../src/wallet';
import { makeTestWalletSettings } from '../src/wallet/test-settings';

const folder = mkdtempSync(join(tmpdir(), 'wallet-'));
after(() => rmSync(folder, { recursive: true }));

function file(name: string, content: string | Uint8Array = '') {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const { apple, google } = makeTestWalletSettings();
const pem = { type: 'pkcs8', format: 'pem' } as const;
const variables = {
  APPLE_PASS_CERT: file('pass.pem', apple.certificates.signerCert),
  APPLE_PASS_KEY: file(
    'pass.key',
    createPrivateKey(apple.certificates.signerKey).export({
      ...pem,
      cipher: 'aes-256-cbc',
      passphrase: 'open sesame',
    }),
  ),
  APPLE_PASS_KEY_PASSPHRASE: 'open sesame',
  APPLE_WWDR_CERT: file('wwdr.pem', apple.certificates.wwdr),
  GOOGLE_WALLET_ISSUER_ID: google.issuerId,
  GOOGLE_WALLET_KEY: file(
    'google.json',
    JSON.stringify({ client_email: google.email, private_key: google.key.export(pem) }),
  ),
};
const settings = readWalletSettings(variables);
const secret = newSecret();
const origin = 'https://check.example';

const unpacked = async (of: string) =>
  unzipSync(
    Buffer.from(await signPass(settings, { secret: of, wallet: 'apple', origin }), 'base64'),
  );
const json = (bytes: Uint8Array | undefined) => JSON.parse(Buffer.from(bytes ?? []).toString());

const skip = spawnSync('openssl', ['version']).error && 'openssl is not installed';

test(
  "OpenSSL verifies the pass's signature, and refuses it over another manifest",
  { skip },
  async () => {
    const files = await unpacked(secret);
    const check = (manifest: string) =>
      spawnSync('openssl', [
        ...['cms', '-verify', '-binary', '-inform', 'DER', '-purpose', 'any'],
        ...['-in', file('signature', files.signature), '-content', manifest],
        ...['-CAfile', variables.APPLE_WWDR_CERT],
      ]);
    const good = check(file('manifest.json', files['manifest.json']));
    assert.equal(good.status, 0, good.stderr.toString());
    assert.notEqual(check(file('other.json', '{}')).status, 0);
  },
);

test('the manifest covers every file, and the pass holds the secret and the identifiers', async () => {
  const { signature, 'manifest.json': manifest, ...files } = await unpacked(secret);
  const sha1 = (bytes: Uint8Array) => createHash('sha1').update(bytes).digest('hex');
  assert.ok(signature && files['icon.png']);
  assert.deepEqual(
    json(manifest),
    Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, sha1(bytes)])),
  );
  const pass = json(files['pass.json']);
  assert.equal(readPassBarcode(pass.barcodes[0].message), secret);
  assert.equal(pass.passTypeIdentifier, apple.passTypeIdentifier);
  assert.equal(pass.teamIdentifier, apple.teamIdentifier);
  assert.equal(pass.formatVersion, 1);
  assert.ok(pass.generic);
});

test('a pass keeps its serial number, and its replacement has another', async () => {
  const serial = async (of: string) => json((await unpacked(of))['pass.json']).serialNumber;
  assert.equal(await serial(secret), await serial(secret));
  assert.notEqual(await serial(secret), await serial(newSecret()));
});

test("Google's save token is signed by the service account, and fits a link", async () => {
  const token = await signPass(settings, { secret, wallet: 'google', origin });
  const [header = '', body = '', signature = ''] = token.split('.');
  assert.ok(
    verify(
      'sha256',
      Buffer.from(`${header}.${body}`),
      createPublicKey(google.key),
      Buffer.from(signature, 'base64url'),
    ),
  );
  const { iss, aud, typ, origins, payload } = json(Buffer.from(body, 'base64url'));
  assert.deepEqual([iss, aud, typ, origins], [google.email, 'google', 'savetowallet', [origin]]);
  assert.equal(readPassBarcode(payload.genericObjects[0].barcode.value), secret);
  assert.equal(payload.genericObjects[0].classId, payload.genericClasses[0].id);
  assert.ok(token.length < 1800);
});

test('a wallet that is not set up is refused by name', async () => {
  for (const wallet of ['apple', 'google'] as const) {
    await assert.rejects(signPass(readWalletSettings({}), { secret, wallet, origin }), {
      code: 'not_configured',
    });
  }
});

test('wrong settings name their variable', () => {
  for (const [change, message] of [
    [{ APPLE_PASS_KEY: undefined }, /Not set: APPLE_PASS_KEY/],
    [{ APPLE_PASS_KEY_PASSPHRASE: 'wrong' }, /APPLE_PASS_KEY: .* passphrase/],
    [{ APPLE_PASS_CERT: join(folder, 'absent') }, /APPLE_PASS_CERT: /],
    [{ APPLE_PASS_CERT: variables.APPLE_WWDR_CERT }, /not a Pass Type ID certificate/],
    [{ APPLE_WWDR_CERT: variables.APPLE_PASS_CERT }, /did not issue/],
    [{ GOOGLE_WALLET_ISSUER_ID: 'mine' }, /must be a number/],
    [{ GOOGLE_WALLET_KEY: variables.APPLE_PASS_CERT }, /GOOGLE_WALLET_KEY: /],
  ] as const) {
    assert.throws(() => readWalletSettings({ ...variables, ...change }), message);
  }
});
