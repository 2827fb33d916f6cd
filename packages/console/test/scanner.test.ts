import assert from 'node:assert/strict';
import { test } from 'node:test';

import { writeMyQrLink, writePassBarcode } from '@identity-check/common';

import { createHandheldReader } from '../src/provider/scanner/handheld';

const secret = 'aqzwmAQZWM0123456789-_bcdefghijklnoprstuvxy';
const myQr = { token: secret.slice(0, 22), secret, expiresAt: '2027-01-07T10:05:00.000Z' };

const KEYS = [...'1234567890']
  .map((digit) => `Digit${digit}`)
  .concat('Minus', 'Equal', 'Semicolon', 'Period', 'Slash');
const US = '1234567890-=;./!@#$%^&*()_+:>?';
const AZERTY = `&é"'(-è_çà)=m:!1234567890°+M/§`;
const AZERTY_LETTERS: Record<string, string> = { a: 'q', q: 'a', z: 'w', w: 'z', m: ',' };

/** What a French computer makes of a scanner that presses the keys of a US keyboard. */
function onAzerty(character: string) {
  const at = US.indexOf(character);
  if (at >= 0)
    return {
      key: AZERTY.charAt(at),
      code: KEYS[at % KEYS.length] ?? '',
      shiftKey: at >= KEYS.length,
    };
  const shiftKey = character !== character.toLowerCase();
  const key = AZERTY_LETTERS[character] ?? character;
  return { key, code: `Key${character.toUpperCase()}`, shiftKey };
}

const asTyped = (key: string) => ({ key, code: '', shiftKey: false });

function scan(text: string, press: typeof asTyped, read = createHandheldReader(), timeStamp = 0) {
  for (const character of text) assert.equal(read({ ...press(character), timeStamp }), null);
  return read({ ...asTyped('Enter'), timeStamp });
}

void test('a handheld scanner is understood whether or not it matches the keyboard', () => {
  for (const press of [asTyped, onAzerty]) {
    assert.deepEqual(scan(writePassBarcode(secret), press), { via: 'pass', secret });
    assert.deepEqual(scan(writeMyQrLink('https://example.com', myQr), press), {
      via: 'my_qr',
      ...myQr,
    });
  }
});

void test('ordinary typing is no code, and does not spoil the next scan', () => {
  const read = createHandheldReader();
  assert.equal(scan('dupont', asTyped, read), null);
  read({ ...asTyped('x'), timeStamp: 0 });
  assert.equal(scan(writePassBarcode(secret), asTyped, read, 5000)?.via, 'pass');
});
