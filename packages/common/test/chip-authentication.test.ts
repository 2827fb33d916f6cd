import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { readTestdata, testdataMissing } from '../../../test-support/testdata';
import { concatBytes, toBase64 } from '../src/bytes';
import { authenticateChip } from '../src/chip';
import { LDS, photoOf, stripOf } from '../src/chip/data-groups';
import { signerOf } from '../src/chip/security-object';
import { readMrz, SPECIMEN_HOLDER, SPECIMEN_MRZ, writeMrz } from '../src/mrz';
import { testAuthority, testDocument, testParty, testRoots } from '../src/simulated-chip';
import { Ber, nameAttribute, OID, TAG } from '../src/trust';
import { tlv } from '../src/trust/ber';

const NOW = new Date('2027-01-07T10:00:00Z');
const portrait = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9);
const roots = testRoots(['DE', 'FR', 'SE']).map(toBase64);
const documentWith = (options) => testDocument({ mrz: SPECIMEN_MRZ, portrait, ...options });
const genuine = documentWith();
const resultOf = async (files, trusted = roots) =>
  (await authenticateChip(files, trusted, NOW)).result;
const changed = (bytes, index, mask = 1) => bytes.with(index, bytes[index] ^ mask);

/** Where the SOD's content and signed attributes lie. */
function signedOffsets(sod) {
  const signedData = Ber.parse(sod).get(TAG.sequence, 0xa0, TAG.sequence);
  const parts = [signedData.at(2).get(0xa0).at(0).bytes, signedData.at(-1).at(0).get(0xa0).raw];
  return parts.flatMap((part) => {
    const start = Buffer.from(sod).indexOf(part);
    return Array.from(part, (_, index) => start + index);
  });
}

describe('passive authentication', () => {
  test("a genuine chip gives the chip's own holder and photo", async () => {
    assert.deepEqual(await authenticateChip(genuine, roots, NOW), {
      result: 'valid',
      holder: SPECIMEN_HOLDER,
      photo: { format: 'jpeg', bytes: portrait },
    });
  });

  test("an ID card's three lines are read", async () => {
    const holder = { ...SPECIMEN_HOLDER, kind: 'id_card', issuingCountry: 'FRA' };
    const verdict = await authenticateChip(documentWith({ mrz: writeMrz(holder) }), roots, NOW);
    assert.deepEqual(verdict.holder, holder);
  });

  test("any changed byte in DG1, DG2 or the SOD's signed content gives invalid", async () => {
    const offsets = {
      dg1: [...genuine.dg1.keys()],
      dg2: [...genuine.dg2.keys()],
      sod: signedOffsets(genuine.sod),
    };
    for (const [name, indexes] of Object.entries(offsets)) {
      for (const index of indexes) {
        const files = { ...genuine, [name]: changed(genuine[name], index) };
        assert.equal(await resultOf(files), 'invalid', `${name} at ${index}`);
      }
    }
  });

  test('no damage to the SOD makes the check throw or changes what it vouches for', async () => {
    const damage = fc.tuple(fc.nat(genuine.sod.length - 1), fc.integer({ min: 1, max: 255 }));
    const property = fc.asyncProperty(damage, async ([index, mask]) => {
      const files = { ...genuine, sod: changed(genuine.sod, index, mask) };
      const verdict = await authenticateChip(files, roots, NOW);
      if (verdict.result === 'valid') assert.deepEqual(verdict.holder, SPECIMEN_HOLDER);
    });
    await fc.assert(property, { seed: 7, numRuns: 150 });
  });

  test('a self-made root never gives a valid chip', async () => {
    const real = testAuthority('SE');
    const forger = testParty('SE', 'forger');
    const signedBy = (issuer) => resultOf(documentWith({ issuer }));
    assert.equal(await signedBy(forger), 'unknown_root');
    assert.equal(await signedBy({ ...forger, name: real.name }), 'unknown_root');
    assert.equal(await signedBy({ ...forger, name: real.name, keyId: real.keyId }), 'invalid');
  });

  test('a country whose root we lack is unknown, unless its data was changed too', async () => {
    assert.equal(await resultOf(genuine, []), 'unknown_root');
    assert.equal(await resultOf({ ...genuine, dg1: changed(genuine.dg1, 20) }, []), 'invalid');
  });

  test("one state's root can't vouch for another's documents", async () => {
    assert.equal(await resultOf(documentWith({ issuer: testAuthority('FR') })), 'unknown_root');
  });

  test("a master list's signer can't sign documents", async () => {
    assert.equal(await resultOf(documentWith({ purposes: [OID.masterListSigner] })), 'invalid');
  });

  test('an expired signer or an unknown kind of photo is neither valid nor forged', async () => {
    assert.equal(await resultOf(documentWith({ notAfter: '261231000000Z' })), 'uncheckable');
    assert.equal(await resultOf(documentWith({ portrait: new Uint8Array(9) })), 'uncheckable');
  });

  test('an SOD of indefinite length, with its content in chunks, is read', async () => {
    const open = (tag, ...parts) =>
      concatBytes(Uint8Array.of(tag, 0x80), ...parts, new Uint8Array(2));
    const contentInfo = Ber.parse(genuine.sod).at(0);
    const [version, digests, wrapper, ...rest] = contentInfo.get(0xa0).at(0).children;
    const content = wrapper.get(0xa0).at(0).bytes;
    const chunks = [content.subarray(0, 9), content.subarray(9)].map((chunk) =>
      tlv(TAG.octetString, chunk),
    );
    const signedData = open(
      TAG.sequence,
      version.raw,
      digests.raw,
      open(TAG.sequence, wrapper.at(0).raw, open(0xa0, open(0x24, ...chunks))),
      ...rest.map((element) => element.raw),
    );
    const sod = tlv(LDS.sod, open(TAG.sequence, contentInfo.at(0).raw, open(0xa0, signedData)));
    assert.equal(await resultOf({ ...genuine, sod }), 'valid');
  });
});

describe('reference chips', { skip: testdataMissing }, () => {
  const read = (name) => Uint8Array.from(readTestdata(`chip/${name}`));

  for (const [source, issuer] of Object.entries({ bsi: 'HJP PB CS', etsi: 'ETSI CS' })) {
    test(`the signature and hashes of ${source}'s SOD check`, async () => {
      const [dg1, dg2, sod] = ['DG1', 'DG2', 'EF_SOD'].map((name) => read(`${source}/${name}.bin`));
      const files = { dg1, dg2, sod };
      assert.equal(nameAttribute((await signerOf(files)).issuer, OID.commonName), issuer);
      assert.equal(readMrz(stripOf(dg1)).surname, 'MUSTERMANN');
      assert.equal(photoOf(dg2).format, 'jpeg2000');
      assert.deepEqual([...photoOf(dg2).bytes.subarray(-2)], [0xff, 0xd9]);

      assert.equal(await resultOf(files), 'unknown_root');
      assert.equal(await resultOf({ ...files, dg2: changed(dg2, 9000) }), 'invalid');
      assert.equal(await resultOf({ ...files, sod: changed(sod, sod.length - 1) }), 'invalid');
    });
  }

  test('photos in ISO 39794-5 are found', () => {
    for (const fields of ['MandFields', 'AllFields']) {
      const { format, bytes } = photoOf(read(`dg2-39794/ICAO_39794_5_AP_DG2_${fields}.dat`));
      assert.deepEqual([format, bytes.length], ['jpeg2000', 15_000]);
    }
  });
});
