import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readTestdata, testdataMissing } from '../../../../test-support/testdata';
import { describeChipPhoto, describePicture } from '../../src/provider/face/describe-face';
import { drawnPortrait } from '../../src/provider/face/drawn-portrait';
import { likeness, PASS_SCORE } from '../../src/provider/face/embedding';
import { decodeChipPhoto, encodePicture } from '../../src/provider/face/raster';
import type { Picture } from '../../src/provider/documents/types';
import { realEngine } from './real-engine';
import { PEOPLE } from './real-photos';

// Red with a blue corner, 40 by 36 in four tiles; and a bare code stream of 8 by 8 grey.
const TILED_JP2 =
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAABPanAyaAAAABZpaGRyAAAAJAAAACgABAcHAAAAAAAPY29scgEAAAAAABAAAAAiY2RlZgAEAAAAAAABAAEAAAACAAIAAAADAAMAAQAAAAABXmpwMmP/T/9RADIAAAAAACgAAAAkAAAAAAAAAAAAAAAgAAAAIAAAAAAAAAAAAAQHAQEHAQEHAQEHAQH/UgAMAAAAAQAFBAQAAf9cABNAQEhIUEhIUEhIUEhIUEhIUP9kACUAAUNyZWF0ZWQgYnkgT3BlbkpQRUcgdmVyc2lvbiAyLjUuMP+QAAoAAAAAADUAAf+Tz7QIBE/PtAgIn8+0CAXJz7QEAICAgICAgICAgICAgICAgICAgICA/5AACgABAAAANQAB/5PPtAgET8+0CAifz7QIBcnPtAQAgICAgICAgICAgICAgICAgICAgID/kAAKAAIAAAA1AAH/k8+0CARPz7QICJ/PtAgFyc+0BACAgICAgICAgICAgICAgICAgICAgP+QAAoAAwAAADUAAf+Tz7QICZfPtAgHL8+0CAMzz7QEAICAgICAgICAgICAgICAgICAgICA/9k=';
const GREY_J2K =
  '/0//UQApAAAAAAAIAAAACAAAAAAAAAAAAAAACAAAAAgAAAAAAAAAAAABBwEB/1IADAAAAAEAAQQEAAH/XAAHQEBISFD/ZAAlAAFDcmVhdGVkIGJ5IE9wZW5KUEVHIHZlcnNpb24gMi41LjD/kAAKAAAAAAAaAAH/k8fUEBFQU6PYADCPgP/Z';

async function embeddingOf(picture: Picture) {
  const embedding = await describePicture(realEngine, picture);
  assert.ok(embedding, 'no face was found');
  return embedding;
}

test('the score is 1 for one picture, 0.80 at a distance of 0.6, and falls from there', () => {
  const at = (distance: number) => likeness(Float32Array.of(0, 0), Float32Array.of(0, distance));
  assert.equal(at(0), 1);
  assert.ok(at(0.599) > PASS_SCORE && at(0.601) < PASS_SCORE);
  assert.ok(at(0.9) < at(0.7) && at(5) >= 0);
});

test('real photos: pairs of one person pass, and nearly all pairs of two people fail', async (t) => {
  const photos: { person: number; embedding: Float32Array }[] = [];
  for (const [person, rasters] of PEOPLE.entries()) {
    for (const raster of rasters) {
      photos.push({ person, embedding: await embeddingOf(encodePicture(raster)) });
    }
  }
  const pairs = photos.flatMap((a, index) =>
    photos.slice(index + 1).map((b) => ({
      isSame: a.person === b.person,
      score: likeness(a.embedding, b.embedding),
    })),
  );
  const [same = [], different = []] = [true, false].map((wanted) =>
    pairs.filter(({ isSame }) => isSame === wanted).map(({ score }) => score),
  );
  const passing = (scores: number[]) => scores.filter((score) => score >= PASS_SCORE);
  t.diagnostic(`passed: same ${passing(same).join()}; different ${passing(different).join()}`);
  assert.deepEqual([passing(same).length, same.length, different.length], [4, 4, 51]);
  // The model does take two of these people for one. docs/face.md reports it.
  assert.ok(passing(different).length <= 1);
});

test("the demo's selfie matches its holder and not the other portrait", async () => {
  const selfie = await embeddingOf(drawnPortrait('holder', 0.08));
  assert.ok(likeness(selfie, await embeddingOf(drawnPortrait('holder'))) > 0.9);
  assert.ok(likeness(selfie, await embeddingOf(drawnPortrait('stranger'))) < 0.77);
});

test('JPEG 2000 photos are decoded when tiled, and when grey', () => {
  const tiled = decodeChipPhoto({ format: 'jpeg2000', bytes: Buffer.from(TILED_JP2, 'base64') });
  assert.deepEqual([tiled.width, tiled.height], [40, 36]);
  assert.deepEqual([...tiled.data.subarray(0, 4)], [200, 30, 40, 255]);
  assert.deepEqual([...tiled.data.subarray(-4)], [10, 60, 220, 255]);
  const grey = decodeChipPhoto({ format: 'jpeg2000', bytes: Buffer.from(GREY_J2K, 'base64') });
  assert.deepEqual([...grey.data.subarray(-4)], [77, 77, 77, 255]);
});

test("the reference chip's JPEG 2000 photo is described", { skip: testdataMissing }, async () => {
  const group = readTestdata('chip/bsi/DG2.bin');
  const bytes = Uint8Array.from(group.subarray(group.indexOf('0000000c6a502020', 0, 'hex')));
  const embedding = await describeChipPhoto(realEngine, { format: 'jpeg2000', bytes });
  assert.equal(embedding?.length, 128);
  assert.ok(likeness(embedding, await embeddingOf(encodePicture(PEOPLE[0]![0]!))) < PASS_SCORE);
});

test('a chip photo that is broken, or shows no face, gives no embedding', async () => {
  for (const format of ['jpeg', 'jpeg2000'] as const) {
    for (const bytes of [new Uint8Array(), Uint8Array.of(0xff, 0x4f, 1, 2), new Uint8Array(64)]) {
      assert.equal(await describeChipPhoto(realEngine, { format, bytes }), null);
    }
  }
  const bytes = Buffer.from(TILED_JP2, 'base64');
  assert.equal(await describeChipPhoto(realEngine, { format: 'jpeg2000', bytes }), null);
});
