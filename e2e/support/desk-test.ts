import { fileURLToPath } from 'node:url';

import { AxeBuilder } from '@axe-core/playwright';
import {
  MY_QR_LIFE_MS,
  newSecret,
  readReceptionLink,
  routes,
  toInstant,
  writeMyQrLink,
  type IdentityRecord,
  type PendingAsk,
} from '@identity-check/common';
import { demoRoutes } from '@identity-check/common/demo';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { tsImport } from 'tsx/esm/api';

import type * as Demo from '../../packages/server/src/demo/start-demo';
import type { Server } from '../../packages/server/src/server';
import {
  apiFor,
  RECORD,
  seal,
  signUp,
  type Target,
} from '../../packages/server/test/support/actors';
import { targetOf } from '../../packages/server/test/support/asks';
import { Desk } from './desk';

export const WEB_ROOT =
  process.env.WEB_ROOT ?? fileURLToPath(new URL('../../dist', import.meta.url));

// The server imports JSON as a bundler allows, which Playwright's own loader does not.
let loading: Promise<typeof Demo> | undefined;
export const loadServer = (): Promise<typeof Demo> =>
  (loading ??= tsImport('../../packages/server/src/demo/start-demo.ts', import.meta.url) as Promise<
    typeof Demo
  >);

/** A traveller with no screens: the real account, envelope and routes, driven from the test. */
async function scriptedGuest(server: Server) {
  const traveller = await signUp(server);
  const { api } = traveller;
  const sendTo = async (target: Target, record: IdentityRecord) => {
    const body = await seal(target, server.services.now(), {}, record);
    await api(routes.sendShare, { body });
    return body;
  };
  return {
    ...traveller,
    send: (link: string, record = RECORD) => sendTo(readReceptionLink(link), record),
    answer: (ask: PendingAsk, record = RECORD) => sendTo(targetOf(ask), record),
    revoke: ({ id }: { id: string }) => api(routes.revokeShare, { params: { id } }),
    async myQr() {
      const token = (await api(routes.getTokens)).tokens[0]?.token ?? '';
      const expiresAt = toInstant(server.services.now() + MY_QR_LIFE_MS);
      return writeMyQrLink(server.url, { token, secret: newSecret(), expiresAt });
    },
    /** Waits for an ask, as a phone that is online does. */
    async nextAsk() {
      const asks = async () => (await api(routes.listAsks)).items;
      await expect.poll(asks).toHaveLength(1);
      return (await asks())[0] as PendingAsk;
    },
  };
}

interface Fixtures {
  /** A demo server of this test's own, so that its clock and its rows can be changed. */
  demo: Server;
  /** A page in a new browser profile. A script error or a CSP violation there fails the test. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** The seeded hotel's desk. */
  desk: Desk;
  guest: Awaited<ReturnType<typeof scriptedGuest>>;
  advanceClock: (ms: number) => Promise<unknown>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  async demo({}, provide) {
    const env = { PORT: '0', LOG_LEVEL: 'error' };
    const server = await (await loadServer()).startDemo({ env, webRoot: WEB_ROOT });
    await provide(server);
    await server.close();
  },
  async newPage({ browser, demo }, provide) {
    const pages: Page[] = [];
    const faults: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({
        baseURL: demo.url,
        locale: 'en-GB',
        timezoneId: 'Europe/Paris',
        viewport: { width: 1366, height: 768 },
        permissions: ['clipboard-read', 'clipboard-write'],
        ...options,
      });
      await context.addInitScript(() =>
        addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
          reportError(new Error(`CSP: ${violatedDirective} ${blockedURI}`)),
        ),
      );
      context.on('weberror', (fault) => faults.push(fault.error().message));
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(faults).toEqual([]);
  },
  desk: async ({ newPage, demo }, provide) => provide(await Desk.open(await newPage(), demo.url)),
  guest: async ({ demo }, provide) => provide(await scriptedGuest(demo)),
  advanceClock: ({ demo }, provide) =>
    provide((advanceMs) => apiFor(demo)(demoRoutes.advanceClock, { body: { advanceMs } })),
});

/** Fails on any serious or critical fault that axe finds, and on a page that scrolls sideways. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('iframe').analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
  const spills = await page.evaluate(() =>
    [...document.querySelectorAll('html, main, dialog, .card')]
      .filter((element) => element.scrollWidth > element.clientWidth + 1)
      .map((element) => element.className || element.tagName),
  );
  expect(spills).toEqual([]);
}

/** Prints the page to a PDF kept with the test's results, and gives its number of pages. */
export async function printedPages(page: Page, name: string): Promise<number> {
  const path = base.info().outputPath(`${name}.pdf`);
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length ?? 0;
}
