import { readFile } from 'node:fs/promises';

import { routes, travellerSessionSchema, type TravellerSession } from '@identity-check/common';
import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';

import { withPasskeys } from './desk-owner';

/** The app, in English, for the journeys that start from Home or Settings. */
export class ExtrasPhone {
  private constructor(
    readonly page: Page,
    readonly session: TravellerSession,
  ) {}

  /** Signs up with Chromium's virtual authenticator, and registers a document as `register` does. */
  static async start(
    newPage: (options?: BrowserContextOptions) => Promise<Page>,
    mrz?: string,
  ): Promise<ExtrasPhone> {
    const page = await newPage({ viewport: { width: 375, height: 720 }, deviceScaleFactor: 2 });
    await withPasskeys(page);
    await page.goto('/app/');
    const reply = page.waitForResponse(`**${routes.register.path}`);
    await page.getByRole('button', { name: 'Create an account' }).click();
    const phone = new ExtrasPhone(page, travellerSessionSchema.parse(await (await reply).json()));
    await phone.register(mrz);
    await expect(phone.heading('Profile')).toBeVisible();
    await phone.press('Back');
    return phone;
  }

  /** Goes through Document Setup: by typing `mrz`, or else with the specimen and its picture. */
  async register(mrz?: string): Promise<void> {
    if (mrz) {
      await this.press('Type the lines instead');
      await this.page.getByLabel('Machine-readable lines').fill(mrz);
      await this.press('Continue');
    } else {
      await this.press('Scan with the camera');
      await this.press('Use the specimen passport');
    }
    await expect(this.heading('Check your details')).toBeVisible();
    await this.press('Continue');
    await this.press('Use a stand-in selfie');
  }

  /** Presses the button whose name starts so. A sheet's comes before its screen's. */
  press(name: string | RegExp): Promise<void> {
    const start = typeof name === 'string' ? new RegExp(`^${name}`) : name;
    return this.page.getByRole('button', { name: start }).last().click();
  }

  /** Presses a button of the open sheet, and waits for the sheet to close. */
  async answer(name: string): Promise<void> {
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('button', { name, exact: true }).click();
    await expect(sheet).toBeHidden();
  }

  heading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  tab(name: 'Home' | 'Settings'): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  async openSetting(row: string): Promise<void> {
    await this.tab('Settings');
    await this.press(row);
  }

  /** On the paywall. */
  async buyPlus(): Promise<void> {
    await this.press(/for a month/);
    await this.answer('Confirm the purchase');
  }

  /** The file that a button downloads. */
  async download(button: string): Promise<Buffer> {
    const download = this.page.waitForEvent('download');
    await this.press(button);
    return readFile(await (await download).path());
  }
}
