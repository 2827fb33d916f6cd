import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { FRAME, holdPicture, WAVED } from '../../../../test-support/held-picture';
import { drawnPortrait } from '../../src/provider/face/drawn-portrait';
import { headTurn } from '../../src/provider/face/geometry';
import {
  askedPose,
  observeFrame,
  poseOf,
  startLiveness,
  type Liveness,
} from '../../src/provider/face/liveness';
import { decodePicture, encodePicture } from '../../src/provider/face/raster';
import type { Face, Point } from '../../src/provider/face/types';
import { realEngine } from './real-engine';
import { PEOPLE } from './real-photos';

const NOSE_X = { ahead: 0, left: 20, right: -20 };
const CHALLENGES = [0, 1, 2, 3, 4, 5];

function face(pose: keyof typeof NOSE_X, place = (point: Point) => point): Face {
  const at = (x: number, y: number) => place({ x, y });
  return {
    eyes: [at(-30, 0), at(30, 0)],
    nose: at(NOSE_X[pose], 40),
    mouth: [at(-24, 70), at(24, 70)],
  };
}
const scaled = (by: number) => (point: Point) => ({ x: point.x * by, y: point.y * by });

function show(state: Liveness, faces: Face[], frames = 2): Liveness {
  return frames === 0 ? state : show(observeFrame(state, faces, FRAME), faces, frames - 1);
}
const perform = (state: Liveness, count: number): Liveness =>
  state.poses.slice(0, count).reduce((now, pose) => show(now, [face(pose)]), state);

test('the six challenges differ, turn to both sides, and end looking ahead', () => {
  const all = CHALLENGES.map((random) => startLiveness(random).poses);
  assert.equal(new Set(all.map(String)).size, 6);
  for (const poses of all) {
    assert.ok(poses.includes('left') && poses.includes('right'));
    assert.equal(poses.at(-1), 'ahead');
  }
});

test("doing what is asked passes, and a recording of another challenge's turns does not", () => {
  for (const asked of CHALLENGES) {
    for (const recorded of CHALLENGES) {
      const { poses } = startLiveness(recorded);
      const end = poses.reduce((now, pose) => show(now, [face(pose)]), startLiveness(asked));
      assert.equal(askedPose(end) === null, asked === recorded);
    }
  }
});

test('one stray frame neither counts as a turn nor undoes progress', () => {
  const state = perform(startLiveness(0), 1);
  for (const faces of [[face('left')], [face('right')], []]) {
    assert.equal(show(show(state, faces, 1), [face('ahead')]).done, 1);
  }
});

test('the poses begin again, with the reason, when one face is not seen throughout', () => {
  const state = perform(startLiveness(0), 3);
  const elsewhere = face('ahead', ({ x, y }) => ({ x: x + 200, y }));
  for (const [hint, after] of [
    ['wrongWay', show(state, [face('right')])],
    ['noFace', show(state, [], 3)],
    ['noFace', show(state, [elsewhere], 1)],
    ['tooFar', show(state, [face('ahead', scaled(0.3))], 3)],
    ['notAlone', show(state, [face('ahead'), elsewhere], 3)],
  ] as const) {
    assert.deepEqual([after.done, after.hint], [0, hint]);
  }
});

test('someone passing far behind changes nothing', () => {
  assert.equal(show(startLiveness(0), [face('left', scaled(0.4)), face('ahead')]).done, 1);
});

test('no move, zoom, roll or slant of a flat face changes its measured turn', () => {
  const within = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const [stretch, skew] = [within(0.5, 3), within(-0.4, 0.4)];
  fc.assert(
    fc.property(stretch, skew, skew, stretch, within(-300, 300), (a, b, c, d, shift) => {
      const moved = face('left', ({ x, y }) => ({ x: a * x + b * y + shift, y: c * x + d * y }));
      assert.ok(Math.abs(headTurn(moved) - headTurn(face('left'))) < 1e-9);
    }),
    { seed: 7 },
  );
});

test('real models: a head turned by 25 degrees is seen to turn that way', async () => {
  for (const [yaw, pose] of [
    [0.44, 'left'],
    [0, 'ahead'],
    [-0.44, 'right'],
  ] as const) {
    const faces = await realEngine.findFaces(drawnPortrait('holder', yaw));
    assert.deepEqual(faces.map(poseOf), [pose]);
  }
});

test('real models: a print that is waved about never turns to both sides', async () => {
  for (const print of [decodePicture(drawnPortrait('holder')), PEOPLE[0]![0]!, PEOPLE[7]![0]!]) {
    const poses = [];
    for (const hold of WAVED) {
      const faces = await realEngine.findFaces(encodePicture(holdPicture(print, hold)));
      poses.push(...faces.map(poseOf));
    }
    assert.ok(poses.length > WAVED.length / 2, 'the face was seen');
    assert.ok(!(poses.includes('left') && poses.includes('right')));
  }
});
