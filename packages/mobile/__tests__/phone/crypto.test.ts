import '../support/hermes';

import { createHash, createHmac, hkdfSync } from 'node:crypto';

import QuickCrypto from 'react-native-quick-crypto';

import {
  decrypt,
  deriveBytes,
  encrypt,
  importAesKey,
  randomBytes,
  sha256,
  signMac,
  toUtf8,
  verifyMac,
} from '@identity-check/common';

const key = new Uint8Array(32).fill(7);
// A view into a larger buffer, which the library has to cut before it reaches C++.
const message = toUtf8('..a message..').subarray(2, -2);

test("the phone's crypto.subtle is quick-crypto's", () => {
  expect(crypto.subtle).toBe(QuickCrypto.subtle);
  expect(randomBytes(32)).not.toEqual(randomBytes(32));
});

test("SHA-256, HMAC and HKDF agree with Node's", async () => {
  const mac = Uint8Array.from(createHmac('sha256', key).update(message).digest());
  expect([...(await sha256(message))]).toEqual([...createHash('sha256').update(message).digest()]);
  expect(await signMac(key, message)).toEqual(mac);
  expect(await verifyMac(key, mac, message)).toBe(true);
  expect(await verifyMac(key, mac, toUtf8('another'))).toBe(false);
  expect(await deriveBytes(key, 'label')).toEqual(
    new Uint8Array(hkdfSync('sha256', key, '', 'label', 32)),
  );
});

test('AES-GCM opens only with the same additional data', async () => {
  const aes = await importAesKey(key);
  const sealed = await encrypt(aes, message, toUtf8('name'));
  expect([...(await decrypt(aes, sealed, toUtf8('name')))]).toEqual([...message]);
  await expect(decrypt(aes, sealed, toUtf8('other'))).rejects.toThrow();
});
