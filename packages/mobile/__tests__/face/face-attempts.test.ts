import { HOUR_MS, MINUTE_MS } from '@identity-check/common';

import { createFaceAttempts, faceAttemptsSlot } from '../../src/provider/face/face-attempts';
import { backings } from '../../src/provider/storage/backings';
import { createVault } from '../../src/provider/storage/vault';

let uptimeMs = 0;
/** The app, started afresh on what is on disk. */
const launch = () =>
  createFaceAttempts(createVault(backings).cell(faceAttemptsSlot), () => uptimeMs);
const scoring = (score: number) => async () => score;

async function failThrice() {
  for (let count = 0; count < 3; count++) await launch().attempt(scoring(0.5));
}

beforeEach(async () => {
  uptimeMs = 5 * HOUR_MS;
  await createVault(backings).erase();
});
afterEach(() => jest.restoreAllMocks());

test('0.80 passes and anything less fails', async () => {
  expect(await launch().attempt(scoring(0.7999))).toEqual({ stage: 'mismatch', attemptsLeft: 2 });
  expect(await launch().attempt(scoring(NaN))).toEqual({ stage: 'mismatch', attemptsLeft: 1 });
  expect(await launch().attempt(scoring(0.8))).toEqual({ stage: 'passed', score: 0.8 });
  expect(await launch().attempt(scoring(0))).toEqual({ stage: 'mismatch', attemptsLeft: 2 });
});

test('three failures lock for an hour, in which nothing is compared', async () => {
  await failThrice();
  uptimeMs += HOUR_MS - 1;
  const compare = jest.fn(scoring(1));
  expect(await launch().attempt(compare)).toEqual({ stage: 'locked', lockMs: 1 });
  expect(compare).not.toHaveBeenCalled();
  uptimeMs += 1;
  expect(await launch().attempt(scoring(0))).toEqual({ stage: 'mismatch', attemptsLeft: 2 });
});

test('setting the clock changes nothing', async () => {
  await failThrice();
  const now = Date.now();
  for (const offset of [48 * HOUR_MS, -48 * HOUR_MS]) {
    jest.spyOn(Date, 'now').mockReturnValue(now + offset);
    expect(await launch().lockLeftMs()).toBe(HOUR_MS);
  }
});

test('after a restart of the phone, the time since it started counts, once', async () => {
  await failThrice();
  uptimeMs = 10 * MINUTE_MS;
  expect(await launch().lockLeftMs()).toBe(50 * MINUTE_MS);
  expect(await launch().lockLeftMs()).toBe(50 * MINUTE_MS);
});

test('a comparison that never ends still costs its attempt', async () => {
  await new Promise<void>((started) => {
    void launch().attempt(() => new Promise(() => started()));
  });
  expect(await launch().attempt(scoring(0))).toEqual({ stage: 'mismatch', attemptsLeft: 1 });
});
