import { readFileSync } from 'node:fs';

import { routes, sealedShareSchema, type SealedShare } from '@identity-check/common';
import { SPECIMEN_MRZ } from '@identity-check/common/mrz';
import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';

import { holdUpToCamera } from './desk-codes';
import { withPasskeys } from './desk-owner';

export const LOCALES = new URL('../../packages/mobile/src/locales/', import.meta.url);

interface Catalogue {
  [key: string]: string | Catalogue | undefined;
}

/** The app in one language. Its controls are named by their keys in that language's catalogue. */
export class Phone {
  /** The badge on Share Detail. */
  readonly status: Locator;
  private readonly catalogue: Catalogue;

  private constructor(
    readonly page: Page,
    language: string,
  ) {
    this.status = page.getByTestId('share-status').filter({ visible: true });
    this.catalogue = JSON.parse(
      readFileSync(new URL(`${language}.json`, LOCALES), 'utf8'),
    ) as Catalogue;
  }

  /** A fresh install with Chromium's virtual authenticator, on a blank page. */
  static async create(
    newPage: (options?: BrowserContextOptions) => Promise<Page>,
    { language = 'en', width = 375, worksOffline = false } = {},
  ): Promise<Phone> {
    const page = await newPage({
      locale: language,
      viewport: { width, height: 720 },
      // The service worker downloads the whole app, which only an offline test needs.
      serviceWorkers: worksOffline ? 'allow' : 'block',
      permissions: ['camera'],
    });
    return new Phone(await withPasskeys(page), language);
  }

  /** The text of a key. Throws if the catalogue lacks it. */
  t(key: string): string {
    const text = key
      .split('.')
      .reduce<Catalogue[string]>(
        (at, part) => (at as Catalogue | undefined)?.[part],
        this.catalogue,
      );
    if (typeof text !== 'string') throw new Error(`The catalogue has no ${key}.`);
    return text;
  }

  button(key: string): Locator {
    return this.page.getByRole('button', { name: this.t(key), exact: true });
  }

  /** A sheet's button comes before its screen's. */
  press(key: string): Promise<void> {
    return this.button(key).last().click();
  }

  heading(key: string): Locator {
    return this.page.getByRole('heading', { name: this.t(key), exact: true });
  }

  text(key: string): Locator {
    return this.page.getByText(this.t(key), { exact: true }).filter({ visible: true });
  }

  field(key: string): Locator {
    return this.page.getByRole('textbox', { name: this.t(key), exact: true });
  }

  /** From Welcome to Document Setup. */
  async signUp(url = '/app/'): Promise<void> {
    await this.page.goto(url);
    await this.press('welcome.signUp');
    await expect(this.heading('setup.title')).toBeVisible();
  }

  async typeDocument(): Promise<void> {
    await this.press('setup.type');
    await this.field('setup.lines').fill(SPECIMEN_MRZ);
    await this.press('common.continue');
  }

  /** From the review of a document to Profile. */
  async takeSelfie(): Promise<void> {
    await expect(this.heading('setup.review')).toBeVisible();
    await this.press('common.continue');
    await this.press('face.standIn');
    await expect(this.heading('profile.title')).toBeVisible();
  }

  /** Signs up, registers the specimen passport and leaves the profile empty. */
  async setUp(url?: string): Promise<void> {
    await this.signUp(url);
    await this.typeDocument();
    await this.takeSelfie();
    await this.press('common.save');
  }

  /** From Home, films a QR code of `text`. */
  async scan(text: string): Promise<void> {
    await holdUpToCamera(this.page, text);
    await this.page.evaluate(() => {
      const camera = { kind: 'videoinput' } as MediaDeviceInfo;
      navigator.mediaDevices.enumerateDevices = () => Promise.resolve([camera]);
    });
    await this.press('home.scan');
  }

  /** Consents, and gives the envelope that was uploaded. */
  async send(): Promise<SealedShare> {
    const [upload] = await Promise.all([
      this.page.waitForRequest(
        (request) => request.method() === 'POST' && request.url().endsWith(routes.sendShare.path),
      ),
      this.press('consent.send'),
    ]);
    return sealedShareSchema.parse(upload.postDataJSON());
  }

  expectStatus(status: 'pending' | 'delivered' | 'read' | 'revoked' | 'expired'): Promise<void> {
    return expect(this.status).toHaveText(this.t(`shares.status.${status}`));
  }
}
