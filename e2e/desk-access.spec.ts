import { expect } from '@playwright/test';

import { RECORD } from '../packages/server/test/support/actors';
import { Desk } from './support/desk';
import { expectAccessible, test } from './support/desk-test';

const SCREENS = {
  'a computer, light': { colorScheme: 'light' },
  'a small phone, dark': { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
} as const;

for (const [name, options] of Object.entries(SCREENS)) {
  test(`desk: axe finds no serious fault on ${name}`, async ({ newPage, demo, guest }) => {
    test.slow();
    const desk = await Desk.open(await newPage(options), demo.url);
    const { page } = desk;
    const inDialog = async (button: string) => {
      await desk.press(button);
      await expect(desk.dialog).toBeVisible();
      await expectAccessible(page);
      await desk.press('Close');
    };
    await desk.press('Show full screen');
    const link = await desk.link();
    await desk.press('Close');
    await guest.send(link, {
      ...RECORD,
      surname: 'WOLFESCHLEGELSTEINHAUSENBERGERDORFF',
      level: 'verified',
    });
    await expect(desk.rows).toHaveCount(1);
    await expectAccessible(page);
    await inDialog('Choose what to ask for');
    await inDialog("Scan a guest's code");
    await desk.openRecord('WOLFE');
    await expectAccessible(page);
    await inDialog('Police form');

    await desk.goTo('Posters');
    await desk.press('New poster');
    await desk.press('Create the poster');
    await desk.page.getByRole('img', { name: "Poster's QR code" }).waitFor();
    await desk.press('Close');
    await expectAccessible(page);
    await desk.goTo('Team');
    await page.getByLabel('First name or role').fill('Night shift');
    await inDialog('Invite');
    await expectAccessible(page);
    await desk.goTo('Settings');
    await expectAccessible(page);
    await page.goto('/console/#join=1&t=cut');
    await expect(page.getByRole('alert')).toContainText('incomplete');
    await expectAccessible(page);
  });
}

test('desk: a French browser gets French, and the choice of English is kept', async ({
  newPage,
}) => {
  const page = await newPage({ locale: 'fr-FR' });
  await page.goto('/console/');
  await page.getByRole('link', { name: /hôtel de démo/ }).click();
  await expect(page.getByText('Aucune fiche pour l’instant')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await page.getByRole('button', { name: 'English' }).click();
  await page.reload();
  await expect(page.getByText('No records yet')).toBeVisible();
});

test('desk: the demo page shows a live desk, whose record goes when the clock is moved on', async ({
  newPage,
  guest,
}) => {
  const page = await newPage();
  await page.goto('/');
  await expect(page.getByText('P<SWESPECIMEN<<INGRID<MAJA')).toBeVisible();
  const desk = page.frameLocator('.desk-frame');
  const link = await desk.getByRole('img', { name: 'Check-in QR code' }).getAttribute('data-text');
  expect(await page.evaluate(() => localStorage.getItem('demo.code.reception'))).toBe(link);
  await guest.send(link ?? '');
  await expect(desk.getByText('INGRID MAJA SPECIMEN')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Move the clock on' }).click();
  await expect(page.getByText('It is now')).toBeVisible();
  await expect(desk.getByText('No records yet')).toBeVisible();
});
