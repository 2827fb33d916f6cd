import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SPECIMEN_HOLDER, writeMrz } from '@identity-check/common/mrz';
import { expect, type Page } from '@playwright/test';
import { require as tsRequire } from 'tsx/cjs/api';

import type * as PageVideo from './page-video';
import { installTurningHead } from './selfie-cameras';
import { expectAccessible, test as base } from './support/desk-test';
import { withPasskeys } from './support/desk-owner';

// Not the demo's specimen, so that only the camera can have given these values.
const MRZ = writeMrz({
  ...SPECIMEN_HOLDER,
  surname: 'QUIXLEY',
  givenNames: 'OSWIN BO',
  number: 'KB5081726',
  birthDate: '1949-05-02',
});
const PHONE = { viewport: { width: 375, height: 720 } };
const MODELS_WAIT = { timeout: 90_000 };

// It imports the phone app's code, which Playwright's own loader takes for CommonJS.
const { writePageVideo }: typeof PageVideo = tsRequire('./page-video.ts', import.meta.url);

const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'passport-'));
      const video = join(folder, 'page.y4m');
      writePageVideo(video, MRZ);
      const args = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ];
      await provide({ ...launchOptions, args });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function signUp(page: Page) {
  await withPasskeys(page);
  await page.goto('/app/');
  await press(page, 'Create an account');
  await expect(heading(page, 'Register a document')).toBeVisible();
}

/** The turning head stands in for every camera. This gives the back one to Chromium's feed again. */
const restoreBackCamera = (page: Page) =>
  page.evaluate(() => {
    const { mediaDevices } = navigator;
    const head = mediaDevices.getUserMedia;
    mediaDevices.getUserMedia = (wanted) => {
      const isFront = (wanted?.video as MediaTrackConstraints).facingMode === 'user';
      return (isFront ? head : MediaDevices.prototype.getUserMedia).call(mediaDevices, wanted);
    };
  });

/** After a reload, Home shows only what was stored. */
async function expectStoredAsQuick(page: Page) {
  await page.reload();
  await expect(page.getByText('OSWIN BO QUIXLEY')).toBeVisible();
  await expect(page.getByText('Quick', { exact: true })).toBeVisible();
}

test('acceptance 2: a scanned passport and a live selfie give a Quick document', async ({
  newPage,
}) => {
  test.slow();
  const page = await newPage({ ...PHONE, permissions: ['camera'] });
  await installTurningHead(page, 'asked');
  await signUp(page);
  await restoreBackCamera(page);
  await expectAccessible(page);

  await press(page, 'Scan with the camera');
  await expect(page.getByLabel('Surname')).toHaveValue('QUIXLEY', MODELS_WAIT);
  await expect(page.getByLabel('Given names')).toHaveValue('OSWIN BO');
  await expect(page.getByText('KB5081726')).toBeVisible();
  await expect(page.getByText(/2 May 1949|May 2, 1949/)).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Continue');
  await expect(heading(page, 'Profile')).toBeVisible(MODELS_WAIT);
  await expectStoredAsQuick(page);
});

test('with the camera denied, typed lines give a Quick document with no selfie', async ({
  newPage,
}) => {
  const page = await newPage({ ...PHONE, permissions: [] });
  await signUp(page);
  await press(page, 'Scan with the camera');
  await expect(page.getByText('The camera is blocked')).toBeVisible();

  await press(page, 'Type the lines instead');
  await page.getByLabel('Machine-readable lines').fill(MRZ.replace('KB50', 'KB5O'));
  await press(page, 'Continue');
  await expect(page.getByText('Document number: the check digit does not match')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Machine-readable lines').fill(MRZ.toLowerCase().replaceAll('<<', '« '));
  await press(page, 'Continue');
  await expect(heading(page, 'Check your details')).toBeVisible();
  await press(page, 'Continue');
  await press(page, 'Continue without a selfie');
  await expect(heading(page, 'Profile')).toBeVisible();
  await expectStoredAsQuick(page);
});
