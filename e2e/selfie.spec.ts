import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { installTurningHead, WAVED_PRINT_MS, writeWavedPrint } from './selfie-cameras';
import { expectAccessible, test as base } from './support/desk-test';
import { withPasskeys } from './support/desk-owner';

const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'selfie-'));
      const video = join(folder, 'print.y4m');
      writeWavedPrint(video);
      const camera = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ];
      await provide({ ...launchOptions, args: [...(launchOptions.args ?? []), ...camera] });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});
test.setTimeout(180_000);

const PHONE: BrowserContextOptions = {
  viewport: { width: 320, height: 640 },
  permissions: ['camera'],
};
/** Long enough for the models to load and run on a busy machine. */
const SLOW = { timeout: 120_000 };

const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();
const nextStep = (page: Page) => page.getByRole('heading', { name: 'Profile', exact: true });

async function openSelfieStep(page: Page): Promise<void> {
  await withPasskeys(page);
  await page.goto('/app/');
  await press(page, 'Create an account');
  await press(page, 'Scan with the camera');
  await press(page, 'Use the specimen passport');
  await expect(page.getByRole('heading', { name: 'Check your details' })).toBeVisible();
  await press(page, 'Continue');
}

test('selfie: a still picture fails, however it is moved and slanted', async ({ newPage }) => {
  const page = await newPage(PHONE);
  await page.clock.install();
  await openSelfieStep(page);
  // It is seen as a face, so what stops it is the turn.
  await expect(page.getByText(/Turn your head/)).toBeVisible(SLOW);
  await expectAccessible(page);
  await page.waitForTimeout(WAVED_PRINT_MS);
  await expect(async () => {
    await page.clock.fastForward(20_000);
    await expect(page.getByText(/We did not see your head turn/)).toBeVisible({ timeout: 1000 });
  }).toPass(SLOW);
  await expect(nextStep(page)).toBeHidden();
  await press(page, 'Try again');
  await expect(page.getByLabel('Selfie camera')).toBeVisible();
});

test('selfie: a head that turns as asked passes, on models from our origin', async ({
  newPage,
  demo,
}) => {
  const page = await newPage(PHONE);
  const urls: string[] = [];
  page.context().on('request', (request) => urls.push(request.url()));
  await installTurningHead(page, 'asked');
  await openSelfieStep(page);
  await expect(nextStep(page)).toBeVisible(SLOW);
  const models = urls.flatMap((url) => /face-(\w+)-.*\.onnx$/.exec(url)?.[1] ?? []);
  expect(models.sort()).toEqual(['detector', 'mesh']);
  expect(urls.filter((url) => url.startsWith('http') && !url.startsWith(demo.url))).toEqual([]);
});

test('selfie: a head that turns the other way is told so, and does not pass', async ({
  newPage,
}) => {
  const page = await newPage(PHONE);
  await installTurningHead(page, 'opposite');
  await openSelfieStep(page);
  await expect(page.getByText('That was the other side. Start again.')).toBeVisible(SLOW);
  await expect(nextStep(page)).toBeHidden();
});

test('selfie: a failed download is reported, and the retry works', async ({ newPage }) => {
  const page = await newPage(PHONE);
  await installTurningHead(page, 'asked');
  await page.context().route('**/ort-*.wasm', (route) => route.abort());
  await openSelfieStep(page);
  await expect(page.getByText('The face check could not run.')).toBeVisible(SLOW);
  await page.context().unrouteAll();
  await press(page, 'Try again');
  await expect(nextStep(page)).toBeVisible(SLOW);
});
