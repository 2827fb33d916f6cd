import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import {
  readMrz,
  recountFillers,
  SPECIMEN_HOLDER,
  SPECIMEN_MRZ,
  startMrzScan,
  writeMrz,
  type MrzReading,
} from '../src/mrz';

const passport = (changes: Partial<MrzReading>) => writeMrz({ ...SPECIMEN_HOLDER, ...changes });
const times = (count: number, text: string) => Array<string>(count).fill(text);

/** The state after each frame, with a reading given as its text. */
function film(frames: string[]) {
  const scan = startMrzScan();
  return frames.map(scan).map((state) => ('text' in state ? state.text : state.status));
}
const outcome = (frames: string[]) => film(frames).at(-1);

describe('frames must agree', () => {
  test('one frame is never enough', () => {
    assert.deepEqual(film(['PASSPORT', SPECIMEN_MRZ, SPECIMEN_MRZ]), [
      'searching',
      'reading',
      SPECIMEN_MRZ,
    ]);
  });

  test('a misread name is outvoted', () => {
    const frames = [SPECIMEN_MRZ.replace('MAJA', 'MALA'), ...times(3, SPECIMEN_MRZ)];
    assert.deepEqual(film(frames), [...times(3, 'reading'), SPECIMEN_MRZ]);
  });

  test('glare may hide another part of each frame', () => {
    const frames = ['INGRID', '880423', '360914'].map((part) =>
      SPECIMEN_MRZ.replace(part, '??????'),
    );
    assert.equal(outcome(frames), SPECIMEN_MRZ);
  });

  test('the name from one passport is not joined to the number of the next', () => {
    const first = SPECIMEN_MRZ.replace('XA04729131', '??????????');
    const next = passport({ number: 'YB5550001', birthDate: '1979-11-05', expiry: '2033-01-30' });
    const nameless = next.replace('SPECIMEN<<INGRID<MAJA', '?'.repeat(21));
    assert.equal(outcome([...times(3, first), ...times(3, nameless)]), 'reading');
  });
});

describe('repair', () => {
  const formats = {
    td1: passport({ kind: 'id_card', issuingCountry: 'DEU', nationality: 'DEU' }),
    'td1 with a long number': passport({ kind: 'id_card', number: '590123456701' }),
    td2: writeMrz(SPECIMEN_HOLDER, { format: 'td2' }),
    td3: SPECIMEN_MRZ,
    french: passport({
      kind: 'id_card',
      issuingCountry: 'FRA',
      number: '150675100123',
      expiry: null,
    }),
  };
  for (const [format, mrz] of Object.entries(formats)) {
    test(`${format} among other text, with O for 0 and fillers miscounted`, () => {
      const seen = mrz
        .replace(/(?<=\d)0(?=\d)/g, 'O')
        .replace(/<<<$/m, '')
        .replace('<<', '« ');
      assert.equal(outcome(times(4, `Surname / Nom\n23 APR 1988\n${seen}\n3`)), mrz);
    });
  }

  test('look-alikes are settled by position', () => {
    const seen = SPECIMEN_MRZ.replace('SPECIMEN', '5PEC1MEN')
      .replace('880423', 'B8O4Z3')
      .replace('MAJA<<<<<', 'MAJA<<K<C');
    assert.equal(outcome(times(2, seen)), SPECIMEN_MRZ);
  });

  test('a look-alike in the number is settled by its check digit, after one more frame', () => {
    const mrz = passport({ number: 'AO1234567' });
    assert.deepEqual(film(times(3, mrz.replace('AO', 'A0'))), ['reading', 'reading', mrz]);
  });

  test('a number that fits in two ways is not guessed', () => {
    const seen = passport({ number: '001234567' }).replace('001234567', 'OO1234567');
    assert.equal(outcome(times(6, seen)), 'reading');
  });

  test('an unknown country is taken for a misreading', () => {
    assert.equal(outcome(times(6, SPECIMEN_MRZ.replace('SWE88', 'SWF88'))), 'reading');
  });

  test('a visa is refused', () => {
    assert.equal(outcome(times(2, `V${SPECIMEN_MRZ.slice(1)}`)), 'refused');
  });

  test('a wrong digit that every frame repeats is never made to fit', () => {
    const typos = [
      fc.stringMatching(/^\d{9}$/),
      fc.integer({ min: 45, max: 72 }),
      fc.integer({ min: 0, max: 9 }),
    ] as const;
    fc.assert(
      fc.property(...typos, (number, at, digit) => {
        const mrz = passport({ number });
        fc.pre(/\d/.test(mrz[at]!) && mrz[at] !== String(digit));
        assert.equal(outcome(times(4, mrz.slice(0, at) + digit + mrz.slice(at + 1))), 'reading');
      }),
      { seed: 9303, numRuns: 200 },
    );
  });
});

test('typed lines may have too few or too many fillers at their end, and no other slip', () => {
  for (const fillers of ['<', '<'.repeat(30)]) {
    const typed = SPECIMEN_MRZ.replace(/<+\n/, `${fillers}\n`);
    assert.deepEqual(readMrz(recountFillers(typed)), SPECIMEN_HOLDER);
  }
  assert.throws(() => readMrz(recountFillers(SPECIMEN_MRZ.replace('<08', '08'))), {
    field: 'lines',
  });
});
