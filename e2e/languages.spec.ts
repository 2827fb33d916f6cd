import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';

import { test } from './support/desk-test';
import { seededLink } from './support/hotel';
import { LOCALES, Phone } from './support/phone';

const LANGUAGES = readdirSync(LOCALES).flatMap((file) => /^(.+)\.json$/.exec(file)?.[1] ?? []);
const RIGHT_TO_LEFT = ['ar', 'he'];
const CASES = [
  ...LANGUAGES.map((language) => ({ language, percent: 100 })),
  ...['de', 'fi', 'ar'].map((language) => ({ language, percent: 200 })),
];

/** The texts on show that pass the window's sides or are wider than their box. */
const overflowingTexts = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.textContent);
  });

for (const { language, percent } of CASES) {
  test(`a check-in in ${language} fits 320 px with text at ${percent}%`, async ({ newPage, demo }, {
    project,
  }) => {
    const phone = await Phone.create(newPage, { language, width: 320 });
    const { page } = phone;
    const expectFit = (screen: string) =>
      expect.soft
        .poll(() => overflowingTexts(page), { message: screen, timeout: 5000 })
        .toEqual([]);

    await page.goto('/app/');
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), `${percent}%`);
    await expect(phone.button('welcome.signUp')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', language);
    await expect(page.locator('html')).toHaveAttribute(
      'dir',
      RIGHT_TO_LEFT.includes(language) ? 'rtl' : 'ltr',
    );
    await expectFit('Welcome');

    await phone.press('welcome.signUp');
    await expect(phone.heading('setup.title')).toBeVisible();
    await expectFit('Document Setup');
    await phone.typeDocument();
    await phone.takeSelfie();
    await expectFit('Profile');
    await phone.press('common.back');
    await expect(phone.button('home.scan')).toBeVisible();
    await expectFit('Home');

    await phone.scan(await seededLink(demo, 'verified'));
    await expect(phone.text('consent.verified')).toBeVisible();
    await page.screenshot({ path: join(project.outputDir, `consent-${language}-${percent}.png`) });
    await expectFit('Consent');
    await phone.send();
    await phone.expectStatus('delivered');
    await expectFit('Share Detail');
  });
}
