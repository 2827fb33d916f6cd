import { expect, type Locator, type Page } from '@playwright/test';

import { OPTIONAL_FIELDS, readReceptionLink, type OptionalField } from '@identity-check/common';

import en from '../../packages/console/src/locales/shared/en.json' with { type: 'json' };

/** The reception console, in English, on a window at least 1,152 px wide. */
export class Desk {
  /** The inbox's rows that are in view. Each holds the matching code, the name and the level. */
  readonly rows: Locator;
  /** The open record. */
  readonly record: Locator;
  readonly dialog: Locator;
  readonly qr: Locator;

  constructor(readonly page: Page) {
    this.rows = page.getByRole('list', { name: 'Inbox' }).getByRole('button');
    this.record = page.getByRole('region', { name: 'Record', exact: true });
    this.dialog = page.getByRole('dialog');
    this.qr = page.getByRole('img', { name: 'Check-in QR code' }).first();
  }

  /** Signs in to a seeded business, the demo's verified hotel by default. */
  static async open(page: Page, origin: string, businessId?: string): Promise<Desk> {
    await page.goto(`${origin}/console/#demo${businessId ? `=${businessId}` : ''}`);
    const desk = new Desk(page);
    await desk.ready();
    return desk;
  }

  /** Waits for the Reception tab. */
  ready(): Promise<void> {
    return expect(this.page.getByRole('region', { name: 'Inbox' })).toBeVisible();
  }

  /** The link in the QR code on screen. */
  async link(): Promise<string> {
    return (await this.qr.getAttribute('data-text')) ?? '';
  }

  /** Chooses what the desk asks for, and gives the new link. */
  async ask(fields: OptionalField[], retentionDays = 2): Promise<string> {
    await this.press('Choose what to ask for');
    for (const field of OPTIONAL_FIELDS) {
      await this.dialog.getByLabel(en.fields[field]).setChecked(fields.includes(field));
    }
    await this.dialog.getByLabel('Days to keep each record').fill(String(retentionDays));
    await this.press('Save');
    await expect
      .poll(async () => readReceptionLink(await this.link()))
      .toMatchObject({ fields: OPTIONAL_FIELDS.filter((f) => fields.includes(f)), retentionDays });
    return this.link();
  }

  row(nameOrCode: string | RegExp): Locator {
    return this.rows.filter({ hasText: nameOrCode });
  }

  /** Opens a record, and gives what it shows by label: `{ Surname: 'SPECIMEN', … }`. */
  async openRecord(nameOrCode: string | RegExp): Promise<Record<string, string>> {
    await this.row(nameOrCode).click();
    return factsIn(this.record);
  }

  /** Gives the scanner a My QR link or a pass's barcode. `dialog` then shows the request's state. */
  async scan(text: string): Promise<void> {
    await this.press("Scan a guest's code");
    await this.dialog.getByLabel('Scanned or pasted code').fill(text);
    await this.press('Ask the guest');
  }

  press(name: string): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).last().click();
  }

  goTo(tab: 'Reception' | 'Posters' | 'Team' | 'Settings'): Promise<void> {
    return this.page.getByRole('navigation').getByRole('link', { name: tab }).click();
  }
}

/** The labelled values of the record in `scope`, once it shows. */
export async function factsIn(scope: Locator | Page): Promise<Record<string, string>> {
  const facts = scope.locator('.fact');
  await facts.first().waitFor();
  return Object.fromEntries(
    await facts.evaluateAll((all) =>
      all.map((fact) => ['dt', 'bdi'].map((tag) => fact.querySelector(tag)?.textContent)),
    ),
  ) as Record<string, string>;
}

/** Fills in the page that staff reach by scanning a My QR code, and sends the request. */
export async function askAsGuest(
  page: Page,
  link: string,
  name: string,
  fields: OptionalField[] = [],
): Promise<void> {
  await page.goto(link);
  await page.getByLabel('Name of your establishment').fill(name);
  for (const field of fields) await page.getByLabel(en.fields[field]).check();
  await page.getByLabel('This establishment is in France').check();
  await page.getByRole('button', { name: 'Ask the guest' }).click();
}
