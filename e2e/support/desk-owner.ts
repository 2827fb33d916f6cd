import { expect, type Page } from '@playwright/test';

import { Desk } from './desk';

/** Gives a page Chromium's virtual authenticator, which makes real passkeys. */
export async function withPasskeys(page: Page): Promise<Page> {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('WebAuthn.enable');
  await cdp.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return page;
}

export async function fillBusiness(
  desk: Desk,
  changes: Record<string, string> = {},
): Promise<void> {
  const values = {
    'Business name': 'Camping des Cigales',
    'Street address': '4 chemin des Pins',
    Postcode: '13 210',
    Town: 'Saint-Rémy-de-Provence',
    SIRET: '123 456 789 00007',
    ...changes,
  };
  await desk.page.getByLabel('Type of business').selectOption('campsite');
  for (const [label, value] of Object.entries(values))
    await desk.page.getByLabel(label).fill(value);
}

/** Writes down the recovery code on show, retypes it, and confirms. */
export async function keepRecoveryCode(desk: Desk, confirm: string): Promise<string> {
  const code = await desk.page.getByLabel('Your recovery code').innerText();
  await desk.press('I have written it down');
  await desk.page.getByLabel('Recovery code').fill(code.toLowerCase());
  await desk.press(confirm);
  return code;
}

/** Enrols a campsite through the screens, and has it verified. */
export async function enrol(page: Page): Promise<{ desk: Desk; code: string }> {
  const desk = new Desk(await withPasskeys(page));
  await page.goto('/console/#/enrol');
  await fillBusiness(desk);
  await desk.press('Continue');
  const code = await keepRecoveryCode(desk, 'Create my passkey');
  await desk.press('Verify now (demo)');
  await expect(desk.qr).toBeVisible();
  return { desk, code };
}

export async function unlock(desk: Desk, code: string): Promise<void> {
  await desk.page.getByLabel('Recovery code').fill(code);
  await desk.press('Unlock');
}

/** Invites a colleague, who joins on `page` and unlocks it with `code`. */
export async function addColleague(owner: Desk, page: Page, code: string): Promise<Desk> {
  await owner.goTo('Team');
  await owner.page.getByLabel('First name or role').fill('Night shift');
  await owner.press('Invite');
  const link = await owner.dialog.getByRole('textbox').inputValue();
  await owner.press('Close');
  const colleague = new Desk(await withPasskeys(page));
  await page.goto(link);
  await colleague.press('Create my passkey');
  await unlock(colleague, code);
  await colleague.ready();
  return colleague;
}
