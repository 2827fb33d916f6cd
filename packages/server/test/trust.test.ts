import assert from 'node:assert/strict';
import { createHash, X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, mock, test } from 'node:test';

import { toBase64 } from '@identity-check/common';
import {
  issueCertificate,
  testAuthority,
  testMasterList,
  testParty,
  testRoots,
} from '@identity-check/common/simulated-chip';

import { testdataMissing, testdataPath } from '../../../test-support/testdata';
import { startServer } from '../src/server';
import { trustCommand } from '../src/trust/command';

const [french, swedish] = testRoots(['FR', 'SE']);
const list = testMasterList([french, swedish], testAuthority('SE'));
const sha256 = (der) => createHash('sha256').update(der).digest('hex');
const changed = (bytes, index) => bytes.with(index, bytes.at(index) ^ 1);

let folder, server;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'trust-'));
  delete process.env.DATABASE_URL;
  process.env.DATA_DIR = folder;
  server = await startServer({ env: { DATA_DIR: folder, PORT: '0' }, logStream: { write() {} } });
});
afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

async function trust(...words) {
  const log = mock.method(console, 'log', () => {});
  try {
    await trustCommand().parseAsync(words, { from: 'user' });
    return log.mock.calls.map((call) => call.arguments[0]).join('\n');
  } finally {
    log.mock.restore();
  }
}

function importBytes(bytes) {
  writeFileSync(join(folder, 'roots'), bytes);
  return trust('import', join(folder, 'roots'));
}

const served = async () =>
  (await (await fetch(`http://127.0.0.1:${server.port}/trust/roots`)).json()).roots;

test('a server trusts nothing until a list is imported, and needs no restart', async () => {
  assert.deepEqual(await served(), []);
  const report = await importBytes(list);
  assert.match(report, /Roots: 2\. New: 2\. Countries: 2\./);
  assert.match(report, new RegExp(`${sha256(swedish)}  SE`));
  assert.deepEqual(await served(), [french, swedish].map(toBase64));
  assert.match(await importBytes(list), /Roots: 2\. New: 0\./);
});

test('certificates import as DER, or as PEM with text around it', async () => {
  await importBytes(french);
  const pem = [french, swedish].map((der) => `A root\n${new X509Certificate(der)}`).join('');
  assert.match(await importBytes(pem.replaceAll('\n', '\r\n')), /Roots: 2\. New: 1\./);
  assert.deepEqual(await served(), [french, swedish].map(toBase64));
});

test('a root can be listed, and removed by its fingerprint as OpenSSL prints it', async () => {
  await importBytes(list);
  assert.match(await trust('list'), new RegExp(`^${sha256(french)}  FR  until 2049-12-31`));
  await trust('remove', new X509Certificate(french).fingerprint256);
  assert.deepEqual(await served(), [toBase64(swedish)]);
  await assert.rejects(trust('remove', sha256(french)), /No trusted root has this fingerprint/);
});

test('a bad file is refused with the reason, and nothing of it is trusted', async () => {
  const signer = issueCertificate(testParty('FR', 'signer'), testAuthority('FR'));
  const cases = [
    [changed(list, 200), /signature does not match the content/],
    [testMasterList([french], testAuthority('SE')), /No root in the list issued/],
    [changed(french, -1), /own signature does not match/],
    [`${new X509Certificate(french)}${new X509Certificate(signer)}`, /not a state's root/],
    [list.subarray(0, 500), /not a whole master list or certificate/],
    [Buffer.concat([french, swedish]), /not a whole master list or certificate/],
    ['<html>Not found</html>', /not a whole master list or certificate/],
    ['', /not a whole master list or certificate/],
    [Buffer.alloc(11 * 1024 * 1024), /over 10 MB/],
  ];
  for (const [bytes, reason] of cases) await assert.rejects(importBytes(bytes), reason);
  await assert.rejects(trust('import', join(folder, 'absent')), /There is no such file/);
  await assert.rejects(trust('import', folder), /It is not a file/);
  assert.deepEqual(await served(), []);
});

test(
  "the German and Dutch lists and France's roots import",
  { skip: testdataMissing },
  async () => {
    const imports = (name) => trust('import', testdataPath(`chip/${name}`));
    assert.match(
      await imports('masterlist/DE_ML_2026-05-28-08-28-45.ml'),
      /Roots: 588\. New: 588\./,
    );
    assert.match(await imports('masterlist/NL_ML_2026-07-22.ml'), /Roots: 411\./);
    assert.match(await imports('csca-fr/CSCA-FRANCE_2025-02-19_D4A5B143.cer'), /Roots: 1\./);
    assert.match(await imports('csca-fr/CSCA-FRANCE_2025-02-19_D628B510.cer'), /Roots: 1\./);
    assert.match(await imports('csca-fr/eID-FRANCE_2021-02-15_B33EA63B.cer'), /New: 1\./);
    assert.ok((await served()).length > 588);
  },
);
