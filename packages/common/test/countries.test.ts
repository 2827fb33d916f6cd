import assert from 'node:assert/strict';
import { test } from 'node:test';

import { alpha2Of, alpha3Of, COUNTRY_CODES, isIcaoCode, isSpecialCode } from '../src/countries';

test('the 249 ISO countries and Kosovo each have a name and a code that leads back', () => {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  assert.equal(new Set(COUNTRY_CODES).size, 250);
  for (const code of COUNTRY_CODES) {
    assert.ok(names.of(code), code);
    assert.equal(alpha2Of(alpha3Of(code) ?? ''), code);
  }
});

test("ICAO's own codes are known", () => {
  assert.deepEqual(['D', 'DEU', 'RKS', 'EUE', 'UNO'].map(alpha2Of), ['DE', 'DE', 'XK', 'EU', 'UN']);
  assert.equal(alpha3Of('DE'), 'DEU');
  assert.ok(['XXA', 'GBN', 'UTO'].every(isSpecialCode));
  assert.ok(['FRA', 'XXB', 'XCC'].every(isIcaoCode));
});

test('anything else is not a code', () => {
  for (const code of ['', 'ZZZ', 'fra', 'constructor', 'EU']) {
    assert.equal(alpha2Of(code), undefined);
    assert.equal(alpha3Of(code), undefined);
    assert.equal(isIcaoCode(code), false);
  }
});
