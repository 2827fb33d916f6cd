import assert from 'node:assert/strict';
import { createCipheriv } from 'node:crypto';
import { describe, test } from 'node:test';

import { readTestdata, testdataMissing } from '../../../test-support/testdata';
import { ChipError, readChip } from '../src/chip';
import { encodeAnswer, plainChannel } from '../src/chip/apdu';
import { runBac } from '../src/chip/bac';
import { FILE, readFile, SELECT_APPLICATION } from '../src/chip/files';
import { runPace } from '../src/chip/pace';
import { choosePace } from '../src/chip/pace-agreement';
import { secureChannel } from '../src/chip/secure-messaging';
import { mrzAccessKey, SPECIMEN_MRZ } from '../src/mrz';
import { PACE_PROTOCOLS, simulateChip, testDocument } from '../src/simulated-chip';
import { integer, objectId, sequence, TAG, tlv } from '../src/trust/ber';

const bytes = (text) => Uint8Array.from(Buffer.from(text, 'hex'));
const hex = (data) => Buffer.from(data).toString('hex').toUpperCase();
const drawing =
  (...values) =>
  () =>
    bytes(values.shift());
const failsWith = (failure) => (error) => error instanceof ChipError && error.failure === failure;

const portrait = (length) => Uint8Array.from({ length }, (_, index) => index % 251);
const files = testDocument({ mrz: SPECIMEN_MRZ, portrait: portrait(1500) });
const accessKey = mrzAccessKey(SPECIMEN_MRZ);
const FRENCH_CARD = { pace: { protocol: PACE_PROTOCOLS.aes256, curveId: 13 }, bac: false };

describe("ICAO's worked examples", { skip: testdataMissing }, () => {
  const examples = () => JSON.parse(readTestdata('icao-9303-examples.json').toString());

  function recorded(exchanges) {
    const left = [...exchanges];
    const channel = plainChannel(async (command) => {
      const next = left.shift();
      assert.equal(hex(command), next.command);
      return bytes(next.response);
    });
    return { channel, left };
  }

  async function replay(chip, exchanges) {
    for (const { command, response } of exchanges) {
      assert.equal(hex(await chip(bytes(command))), response);
    }
  }

  test('the reader reproduces BAC and secure messaging byte for byte', async () => {
    const { bac } = examples();
    const { channel, left } = recorded([...bac.apdus, ...bac.secureMessaging]);
    const session = await runBac(channel, bac.mrzInformation, drawing(bac.rndIfd, bac.kIfd));
    const secure = secureChannel(channel, session);
    const answers = [
      await secure({ ins: 0xa4, p1: 2, p2: 0x0c, data: bytes('011E') }),
      await secure({ ins: 0xb0, p1: 0, p2: 0, le: 4 }),
      await secure({ ins: 0xb0, p1: 0, p2: 4, le: 0x12 }),
    ];
    assert.deepEqual(
      answers.map((answer) => hex(encodeAnswer(answer))),
      bac.secureMessaging.map((step) => step.plainResponse),
    );
    assert.deepEqual(left, []);
  });

  test('the reader reproduces PACE with ECDH byte for byte', async () => {
    const { paceEcdhGm: pace } = examples();
    const { channel, left } = recorded(pace.apdus);
    const random = drawing(pace.terminalMapPrivate, pace.terminalPrivate);
    const offer = choosePace(bytes(pace.cardAccess));
    const session = await runPace(channel, offer, pace.mrzInformation, random);
    assert.deepEqual(left, []);

    // The example stops at the keys, so the first message under them is checked against OpenSSL's AES.
    const encrypt = (iv, data) =>
      createCipheriv('aes-128-cbc', bytes(pace.ksEnc), iv).setAutoPadding(false).update(data);
    const iv = encrypt(new Uint8Array(16), bytes('01'.padStart(32, '0')));
    const expected = hex(encrypt(iv, bytes('011E80'.padEnd(32, '0'))));
    assert.match(hex(session.seal({ data: bytes('011E') })), new RegExp(`^871101${expected}8E08`));
  });

  test('the simulated chip gives the same answers as the examples', async () => {
    const { bac, paceEcdhGm: pace } = examples();
    const random = drawing(bac.rndIc, bac.kIc);
    await replay(simulateChip({ files, accessKey: bac.mrzInformation, random }), bac.apdus);
    const chip = simulateChip({
      files,
      accessKey: pace.mrzInformation,
      pace: { protocol: PACE_PROTOCOLS.aes128, curveId: pace.parameterId },
      random: drawing(pace.nonce, pace.chipMapPrivate, pace.chipPrivate),
    });
    await replay(chip, pace.apdus);
  });
});

describe('reading a chip', () => {
  const chips = {
    'BAC only': {},
    'PACE only, as on the French card': FRENCH_CARD,
    'PACE on brainpoolP320r1': { ...FRENCH_CARD, pace: { ...FRENCH_CARD.pace, curveId: 14 } },
    'PACE with AES-192 on P-521': {
      pace: { protocol: PACE_PROTOCOLS.aes192, curveId: 18 },
      bac: false,
    },
    'PACE with 3DES': { pace: { protocol: PACE_PROTOCOLS.tripleDes, curveId: 12 }, bac: false },
    'BAC beside a PACE that we lack': { pace: { protocol: '0.4.0.127.0.7.2.2.4.1.2', curveId: 0 } },
  };
  for (const [name, options] of Object.entries(chips)) {
    test(name, async () => {
      const chip = simulateChip({ files, accessKey, ...options });
      assert.deepEqual(await readChip(chip, accessKey), files);
    });
  }

  test('a photo past the reach of a plain read comes whole, in short answers', async () => {
    const large = testDocument({ mrz: SPECIMEN_MRZ, portrait: portrait(70_000) });
    const chip = simulateChip({ files: large, accessKey, ...FRENCH_CARD });
    const progress = [];
    const radio = async (command) => {
      const answer = await chip(command);
      assert.ok(answer.length <= 258);
      return answer;
    };
    const read = await readChip(radio, accessKey, { onProgress: (done) => progress.push(done) });
    assert.deepEqual(read, large);
    assert.deepEqual(
      progress,
      progress.toSorted((one, other) => one - other),
    );
    assert.equal(progress.at(-1), 1);
  });

  test('a file past the limit is refused at its header', async () => {
    const huge = { ...files, dg2: bytes('7583FFFFFF00') };
    const chip = simulateChip({ files: huge, accessKey });
    await assert.rejects(readChip(chip, accessKey), failsWith('unreadable'));
  });

  test('the curve is named only to a chip that offers several', () => {
    const info = (id) => sequence(objectId(PACE_PROTOCOLS.aes128), integer(2), integer(id));
    assert.equal(choosePace(tlv(TAG.set, info(13))).selector, undefined);
    assert.equal(choosePace(tlv(TAG.set, info(9), info(16))).selector, 16);
  });

  test("another document's key is reported as such", async () => {
    for (const options of [{}, FRENCH_CARD]) {
      const chip = simulateChip({ files, accessKey, ...options });
      await assert.rejects(readChip(chip, 'L898902C<369080619406236'), failsWith('wrong_key'));
    }
  });

  test('a card moved at any command is reported as lost', async () => {
    for (let movedAt = 0; movedAt < 20; movedAt++) {
      const chip = simulateChip({ files, accessKey });
      let count = 0;
      const radio = (command) =>
        count++ < movedAt ? chip(command) : Promise.reject(new Error('Tag was lost'));
      await assert.rejects(readChip(radio, accessKey), failsWith('lost'));
    }
  });

  test('an answer that was altered or replayed is never taken as data', async () => {
    const meddlers = [
      (answer) => answer.with(10, answer[10] ^ 1),
      (_, previous) => previous,
      () => bytes('9000'),
    ];
    for (const meddle of meddlers) {
      const chip = simulateChip({ files, accessKey });
      const answers = [];
      const radio = async (command) => {
        answers.push(await chip(command));
        return answers.length === 12 ? meddle(answers[11], answers[10]) : answers.at(-1);
      };
      await assert.rejects(readChip(radio, accessKey), failsWith('lost'));
    }
  });

  test('a card that is no identity document is unreadable', async () => {
    await assert.rejects(
      readChip(async () => bytes('6A82'), accessKey),
      failsWith('unreadable'),
    );
  });

  test('the simulated chip gives no data without a session', async () => {
    const channel = plainChannel(simulateChip({ files, accessKey }));
    await channel(SELECT_APPLICATION);
    await assert.rejects(readFile(channel, FILE.dg1), /6982/);
  });
});
