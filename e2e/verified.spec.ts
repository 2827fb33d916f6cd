import { expect, type Locator, type Page } from '@playwright/test';

import { expectAccessible, test as base } from './support/desk-test';

/** Each read goes through the simulated chip at about a real one's pace. */
const PATIENT = { timeout: 60_000 };

const test = base.extend<{ phone: Page }>({
  /** A new traveller, at Document Setup. */
  async phone({ newPage }, provide) {
    const page = await newPage({ viewport: { width: 375, height: 720 } });
    await page.goto('/app/');
    await press(page, 'Create an account');
    await expect(heading(page, 'Register a document')).toBeVisible();
    await provide(page);
  },
});
test.slow();

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const text = (page: Page, words: string | RegExp): Locator =>
  page.getByText(words).filter({ visible: true });

async function readChip(page: Page, chip: string) {
  await page.getByRole('radio', { name: /^Verified/ }).click();
  await press(page, 'Scan with the camera');
  await press(page, 'Use the specimen passport');
  await press(page, 'Continue');
  await page.getByRole('radio', { name: chip }).click();
  await press(page, 'Read the chip');
}

async function giveSelfie(page: Page) {
  await page.getByRole('button', { name: 'Use a stand-in selfie' }).click(PATIENT);
}

/** Setup ends on the profile, which lies over Home. */
async function goHome(page: Page) {
  await expect(heading(page, 'Profile')).toBeVisible(PATIENT);
  await press(page, 'Back');
}

async function carryOnWithQuick(page: Page) {
  await press(page, 'Use Quick instead');
  await press(page, 'Continue');
  await giveSelfie(page);
  await goHome(page);
  await expect(text(page, /^Quick$/)).toBeVisible();
  await expect(text(page, /^Verified$/)).toBeHidden();
}

test('acceptance 3: a card removed mid-read offers a retry, and nothing is saved as verified', async ({
  phone,
}) => {
  await readChip(phone, 'Moved during the read');
  await expect(text(phone, 'Contact with the chip was lost')).toBeVisible(PATIENT);
  await expect(phone.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Use Quick instead' })).toBeVisible();
  await expectAccessible(phone);

  await phone.reload();
  await expect(heading(phone, 'Register a document')).toBeVisible();
});

test('verified: a genuine chip and its holder pass on a retry, and the desk shows the level', async ({
  phone,
  desk,
}) => {
  await readChip(phone, 'Moved during the read');
  await expect(text(phone, 'Contact with the chip was lost')).toBeVisible(PATIENT);
  await phone.getByRole('radio', { name: 'Genuine' }).click();
  await press(phone, 'Try again');
  await giveSelfie(phone);
  await goHome(phone);
  await expect(text(phone, /^Verified$/)).toBeVisible();

  await phone.goto(await desk.link());
  await press(phone, 'Send');
  await desk.row('SPECIMEN').click();
  await expect(desk.record).toContainText('Verified: chip and face checked');
});

test('verified: an altered chip marks the document invalid, and it cannot send', async ({
  phone,
  desk,
}) => {
  await readChip(phone, 'Altered data');
  await expect(text(phone, 'The chip failed its security check')).toBeVisible(PATIENT);
  await press(phone, 'Continue');
  await goHome(phone);
  await expect(text(phone, /^Verified$/)).toBeHidden();

  await phone.goto(await desk.link());
  await expect(text(phone, 'Nothing was sent')).toBeVisible();
  await expect(text(phone, 'chip failed its security check').last()).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Send', exact: true })).toBeHidden();
  await expect(desk.rows).toHaveCount(0);
});

test('verified: a country whose root we lack is no forgery, and gets Quick', async ({ phone }) => {
  await readChip(phone, 'Unknown country');
  await expect(text(phone, 'does not mean that your document is fake')).toBeVisible(PATIENT);
  await carryOnWithQuick(phone);
});

test('verified: three wrong faces lock the check, through a restart and a changed clock', async ({
  phone,
}) => {
  const lock = text(phone, /Too many attempts\. Try again in (60|5\d) minutes/);
  await readChip(phone, 'Someone else’s face');
  for (const left of [2, 1]) {
    await giveSelfie(phone);
    await expect(text(phone, `Attempts left: ${left}.`)).toBeVisible(PATIENT);
    await press(phone, 'Try again');
  }
  await giveSelfie(phone);
  await expect(lock).toBeVisible(PATIENT);

  await phone.addInitScript(() => {
    const now = Date.now.bind(Date);
    Date.now = () => now() + 2 * 60 * 60 * 1000;
  });
  await phone.reload();
  await readChip(phone, 'Genuine');
  await expect(lock).toBeVisible(PATIENT);
  await carryOnWithQuick(phone);
});
