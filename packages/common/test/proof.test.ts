import assert from 'node:assert/strict';
import { createHash, generateKeyPairSync, sign } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  buildClaims,
  CLAIMS,
  createProof,
  PROOF_LIFE_MS,
  verifyProof,
  type Claims,
} from '../src/proof';

const NOW = Date.parse('2027-01-07T10:00:00.000Z');
const SITE = { rpId: 'check.example', now: NOW };
const HOLDER = {
  givenNames: 'INGRID MAJA',
  surname: 'SPECIMEN',
  birthDate: '1988-04-23',
  nationality: 'SWE',
  address: {
    addressLine: 'Åsögatan 1 & 2 #3',
    postcode: '116 24',
    city: 'Stockholm',
    country: 'SE',
  },
};

const hash = (data: string | Buffer) => createHash('sha256').update(data).digest();

/** An authenticator on Node's own ECDSA, which shares no code with the verifier. */
function passkey({ rpId = SITE.rpId, flags = 0x05, type = 'webauthn.get' } = {}) {
  const pair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    origin: `https://${rpId}`,
    publicKey: pair.publicKey
      .export({ type: 'spki', format: 'der' })
      .subarray(-65)
      .toString('base64url'),
    async sign(bytes: Uint8Array) {
      const challenge = Buffer.from(bytes).toString('base64url');
      const client = Buffer.from(
        JSON.stringify({ type, challenge, origin: 'android:apk-key-hash:x' }),
      );
      const data = Buffer.concat([hash(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
      const response = {
        clientDataJSON: client.toString('base64url'),
        authenticatorData: data.toString('base64url'),
        signature: sign('sha256', Buffer.concat([data, hash(client)]), pair.privateKey).toString(
          'base64url',
        ),
      };
      return { id: 'id', response };
    },
  };
}

function withPart(link: string, name: string, change: (bytes: Buffer) => Buffer) {
  const url = new URL(link);
  const parts = new URLSearchParams(url.hash.slice(1));
  parts.set(name, change(Buffer.from(parts.get(name) ?? '', 'base64url')).toString('base64url'));
  url.hash = parts.toString();
  return url.href;
}

const refusal = (reason: string) => ({ valid: false, reason });

test('a proof verifies, and carries everything in its fragment', async () => {
  const claims = buildClaims(HOLDER, CLAIMS, '2027-01-07');
  // Half of all ECDSA signatures have a high S.
  for (let round = 0; round < 12; round++) {
    const { proof, link } = await createProof(claims, NOW, passkey());
    assert.deepEqual(await verifyProof(link, SITE), { valid: true, proof });
    assert.deepEqual(proof.claims, claims);
    assert.equal(link.split('#')[0], 'https://check.example/p/');
  }
});

test('only chosen claims are made, and the age is a boolean', () => {
  assert.deepEqual(buildClaims(HOLDER, ['adult'], '2027-01-07'), { adult: true });
  assert.deepEqual(
    buildClaims({ ...HOLDER, address: null }, ['address', 'nationality'], '2027-01-07'),
    { nationality: 'SWE' },
  );
});

for (const [birthDate, today, adult] of [
  ['2009-01-07', '2027-01-06', false],
  ['2009-01-07', '2027-01-07', true],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
  ['2009-01', '2027-01-30', false],
  ['2009-01', '2027-01-31', true],
  ['2009', '2027-12-30', false],
  [null, '2027-01-07', false],
] as const) {
  test(`born ${birthDate}, the age claim on ${today} is ${adult}`, () => {
    assert.deepEqual(buildClaims({ ...HOLDER, birthDate }, ['adult'], today), { adult });
  });
}

test('nothing is signed with no claim, or with one that is not allowed', async () => {
  await assert.rejects(createProof({}, NOW, passkey()));
  await assert.rejects(createProof({ adult: true, number: 'XA0472913' } as Claims, NOW, passkey()));
});

test('a changed claim is refused', async () => {
  const { link } = await createProof({ adult: false }, NOW, passkey());
  const forged = withPart(link, 'm', (bytes) =>
    Buffer.from(bytes.toString().replace('false', 'true')),
  );
  assert.deepEqual(await verifyProof(forged, SITE), refusal('altered'));
});

test('any flipped bit of any part is refused', async () => {
  const { link } = await createProof({ adult: false }, NOW, passkey());
  const flips = [fc.constantFrom('m', 'a', 'c', 's', 'k'), fc.nat(), fc.nat(7)] as const;
  const property = fc.asyncProperty(...flips, async (name, at, bit) => {
    const flip = (bytes: Buffer) =>
      Buffer.from(
        bytes.map((byte, index) => (index === at % bytes.length ? byte ^ (1 << bit) : byte)),
      );
    assert.deepEqual(await verifyProof(withPart(link, name, flip), SITE), refusal('altered'));
  });
  await fc.assert(property, { seed: 8, numRuns: 100 });
});

test('a proof lasts ten minutes, and is not valid long before its time', async () => {
  const { link } = await createProof({ adult: true }, NOW, passkey());
  const at = (now: number) => verifyProof(link, { ...SITE, now });
  assert.equal((await at(NOW + PROOF_LIFE_MS - 1)).valid, true);
  assert.deepEqual(await at(NOW + PROOF_LIFE_MS), refusal('expired'));
  assert.deepEqual(await at(NOW - PROOF_LIFE_MS), refusal('expired'));
});

for (const [what, options, reason] of [
  ['for another site', { rpId: 'other.example' }, 'other_site'],
  ['with no user verification', { flags: 0x01 }, 'unconfirmed'],
  ['as a registration', { type: 'webauthn.create' }, 'altered'],
] as const) {
  test(`a proof signed ${what} is refused`, async () => {
    const { link } = await createProof({ adult: true }, NOW, passkey(options));
    assert.deepEqual(await verifyProof(link, SITE), refusal(reason));
  });
}

test('what is not a proof is named so', async () => {
  for (const text of [
    '',
    '#',
    '#guest=1&t=a',
    '#proof=1&m=abc',
    `#proof=1&m=${'a'.repeat(5000)}`,
  ]) {
    assert.deepEqual(await verifyProof(text, SITE), refusal('not_a_proof'));
  }
});

test('the longest claims still fit a QR code', async () => {
  const long = (length: number) => '東'.repeat(length);
  const claims = {
    name: { givenNames: long(80), surname: long(80) },
    adult: true,
    nationality: 'JPN',
    address: { addressLine: long(160), postcode: long(16), city: long(80), country: 'JP' },
  };
  const { link } = await createProof(claims, NOW, passkey());
  assert.ok(link.length <= 2953, `${link.length} characters`);
  assert.equal((await verifyProof(link, SITE)).valid, true);
});
