import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';

import { readTestdata, testdataMissing, testdataPath } from '../../../test-support/testdata';
import { toBase64 } from '../src/bytes';
import { testAuthority, testMasterList, testParty, testRoots } from '../src/simulated-chip';
import {
  Ber,
  findIssuer,
  OID,
  openMasterList,
  parseCertificate,
  SignatureError,
  TAG,
} from '../src/trust';
import { objectId, sequence, tlv } from '../src/trust/ber';
import { namesAsIssuer, sameName } from '../src/trust/certificate';
import { rootsNamedBy } from '../src/trust/root-set';

const open = (bytes) => openMasterList(Ber.parse(bytes));

test('OpenSSL accepts a test root and its signature', () => {
  const certificate = new X509Certificate(testRoots(['FR'])[0]);
  assert.equal(certificate.subject, 'C=FR\nCN=TEST ONLY root');
  assert.ok(certificate.ca && certificate.verify(certificate.publicKey));
});

test('names match whatever their order, case and string type', () => {
  const part = (oid, tag, text) =>
    tlv(TAG.set, sequence(objectId(oid), tlv(tag, Buffer.from(text))));
  const name = (...parts) => Ber.parse(sequence(...parts));
  const printed = name(part(OID.country, 0x13, 'FR'), part(OID.commonName, 0x13, 'CSCA'));
  assert.ok(
    sameName(printed, name(part(OID.commonName, 0x0c, 'csca'), part(OID.country, 0x13, 'fr'))),
  );
  assert.ok(!sameName(printed, name(part(OID.country, 0x13, 'FR'))));
});

describe('a master list', () => {
  const roots = testRoots(['FR', 'SE']);

  test('gives its roots, and the one behind its signer', async () => {
    const list = await open(testMasterList(roots, testAuthority('SE')));
    assert.deepEqual(
      list.roots.map((root) => root.country),
      ['FR', 'SE'],
    );
    assert.equal(list.anchor.country, 'SE');
  });

  test('is refused where no root of its own appointed its signer for master lists', async () => {
    await assert.rejects(open(testMasterList(roots, testParty('SE', 'forger'))), SignatureError);
    await assert.rejects(open(testMasterList(roots, testAuthority('SE'), [])), SignatureError);
  });
});

describe("states' own certificates", { skip: testdataMissing }, () => {
  const german = () => readTestdata('chip/masterlist/DE_ML_2026-05-28-08-28-45.ml');

  test('the German and Dutch lists open, under the roots that those states publish', async () => {
    const lists = [
      [german(), 'DE_ROOT_CA_CSCA07.cer', 588],
      [readTestdata('chip/masterlist/NL_ML_2026-07-22.ml'), 'NL_ROOT_CA.cer', 411],
    ];
    for (const [bytes, published, count] of lists) {
      const { roots, anchor } = await open(bytes);
      const root = parseCertificate(readTestdata(`chip/masterlist/${published}`));
      assert.equal(roots.length, count);
      assert.deepEqual(anchor.publicKey.raw, root.publicKey.raw);
    }
  });

  test('one changed byte breaks a list', async () => {
    const bytes = german();
    bytes[400_000] ^= 1;
    await assert.rejects(open(bytes), SignatureError);
  });

  test('every root whose issuer is listed verifies, and none once its body is changed', async () => {
    const { roots } = await open(german());
    const set = roots.map((root) => toBase64(root.der));
    const verified = new Map();
    for (const root of roots) {
      if (!roots.some((other) => namesAsIssuer(root, other))) continue;
      const issuer = await findIssuer(root, root.authorityKeyId ? rootsNamedBy(root, set) : roots);
      assert.ok(issuer, root.country);
      const explicit = issuer.publicKey.at(0).children[1]?.tag === TAG.sequence;
      verified.set(`${root.signed.algorithm.at(0).oid}${explicit ? ' explicit' : ''}`, root);
    }
    const [rsaSha1, rsaSha256] = ['1.2.840.113549.1.1.5', '1.2.840.113549.1.1.11'];
    for (const kind of [rsaSha1, rsaSha256, OID.rsaPss, `${OID.ecdsaWithSha256} explicit`]) {
      assert.ok(verified.has(kind), kind);
    }
    for (const root of verified.values()) {
      const signed = { ...root.signed, message: root.signed.message.with(20, 0xee) };
      assert.equal(await findIssuer({ ...root, signed }, roots), undefined);
    }
  });

  test("France's roots verify, that of the 2021 ID card included", async () => {
    const roots = readdirSync(testdataPath('chip/csca-fr')).map((name) =>
      parseCertificate(readTestdata(`chip/csca-fr/${name}`)),
    );
    assert.equal(roots.length, 6);
    for (const root of roots) assert.equal((await findIssuer(root, roots))?.country, 'FR');
  });
});
