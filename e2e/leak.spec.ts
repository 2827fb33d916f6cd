import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { OPTIONAL_FIELDS } from '@identity-check/common';
import { SPECIMEN_HOLDER } from '@identity-check/common/mrz';
import { expect, type Page } from '@playwright/test';

import { Desk } from './support/desk';
import { loadServer, test as base, WEB_ROOT } from './support/desk-test';
import { openAsHotel } from './support/hotel';
import { Phone } from './support/phone';

const ADDRESS = { addressLine: '71 Markedvägen', postcode: '75011', city: 'Markedville' };
const CHILD = { givenNames: 'Markedchild', surname: 'Markedheir', birthDate: '2016-11-27' };
const EMAIL = 'markedmail@example.com';
const { givenNames, surname, birthDate, number, expiry } = SPECIMEN_HOLDER;
/** Values that go to the hotel. Short ones keep their JSON quotes, so that chance can't match them. */
const SENT = [
  ...[givenNames, surname, birthDate, ADDRESS.addressLine, ADDRESS.city, ...Object.values(CHILD)],
  ...['"SWE"', '"sex":"F"', `"${ADDRESS.postcode}"`],
];

const test = base.extend<{ log: string[]; dataDir: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  log: ({}, provide) => provide([]),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  dataDir: ({}, provide, info) => provide(info.outputPath('data')),
  async demo({ log, dataDir }, provide) {
    await mkdir(dataDir, { recursive: true });
    const { startDemo } = await loadServer();
    const server = await startDemo({
      env: { PORT: '0', LOG_LEVEL: 'info', DATA_DIR: dataDir },
      webRoot: WEB_ROOT,
      logStream: { write: (line) => void log.push(line) },
    });
    await provide(server);
    await server.close();
  },
});

/** A value as text, in a URL, as hex, and as base64 at each of the three alignments. */
function spellings(value: Buffer): Buffer[] {
  const base64 = [0, 1, 2].flatMap((skip) => {
    const whole = value.subarray(skip, value.length - ((value.length - skip) % 3));
    return whole.length < 6 ? [] : [whole.toString('base64'), whole.toString('base64url')];
  });
  const texts = [encodeURIComponent(value.toString()), value.toString('hex'), ...base64];
  return [value, ...texts.map((text) => Buffer.from(text))];
}

/** Those of `values` that `place` holds, in any spelling. */
const found = (place: Buffer | string, values: (Buffer | string)[]) =>
  values.filter((value) =>
    spellings(Buffer.from(value)).some((bytes) => Buffer.from(place).includes(bytes)),
  );

/** Collects all that a page sends: addresses, headers, bodies and socket frames. */
function recordTraffic(page: Page, traffic: Buffer[]) {
  page.context().on('request', (request) => {
    traffic.push(Buffer.from(request.url() + JSON.stringify(request.headers())));
    traffic.push(request.postDataBuffer() ?? Buffer.alloc(0));
  });
  page.on('websocket', (socket) => {
    traffic.push(Buffer.from(socket.url()));
    socket.on('framesent', ({ payload }) => traffic.push(Buffer.from(payload)));
  });
}

/** Collects a stretch of each JPEG that the app encrypts for its own storage. */
async function recordPictures(page: Page) {
  const stretches: Buffer[] = [];
  await page.exposeFunction('notePicture', (base64: string) => {
    const jpeg = Buffer.from(base64, 'base64');
    stretches.push(jpeg.subarray(jpeg.length / 2, jpeg.length / 2 + 48));
  });
  await page.addInitScript(() => {
    if (!isSecureContext) return;
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle);
    crypto.subtle.encrypt = (algorithm, key, data) => {
      const base64 = /"base64":"([^"]+)"/.exec(new TextDecoder().decode(data))?.[1];
      if (base64) (Reflect.get(window, 'notePicture') as (text: string) => void)(base64);
      return encrypt(algorithm, key, data);
    };
  });
  return stretches;
}

async function fillProfile(phone: Phone) {
  for (const [key, value] of Object.entries({ ...ADDRESS, email: EMAIL })) {
    await phone.field(`profile.${key}`).fill(value);
  }
  await phone.page.getByRole('button', { name: phone.t('profile.country') }).click();
  await phone.field('common.search').fill('France');
  await phone.page.getByRole('radio', { name: 'France', exact: true }).click();
  await phone.press('profile.addChild');
  for (const [key, value] of Object.entries(CHILD)) await phone.field(`fields.${key}`).fill(value);
  await phone.press('common.save');
}

test('leak: no value reaches the server, and no number, photo or selfie reaches the hotel', async ({
  newPage,
  demo,
  log,
  dataDir,
}) => {
  const traffic: Buffer[] = [];
  const [phone, deskPage] = [await Phone.create(newPage), await newPage()];
  for (const page of [phone.page, deskPage]) recordTraffic(page, traffic);
  const pictures = await recordPictures(phone.page);
  const desk = await Desk.open(deskPage, demo.url);

  await phone.signUp();
  await phone.press('setup.scan');
  await phone.press('setup.specimen');
  await phone.takeSelfie();
  await fillProfile(phone);
  await phone.scan(await desk.ask([...OPTIONAL_FIELDS]));
  await expect(phone.text('consent.verified')).toBeVisible();
  for (const toggle of await phone.page.getByRole('switch').all()) await toggle.check();
  const share = await phone.send();
  await desk.openRecord(surname);
  await phone.expectStatus('read');
  await demo.settled();

  expect(pictures, 'the photo and the selfie').toHaveLength(2);
  const neverSent = [number, expiry, EMAIL, ...pictures];
  const record = JSON.stringify(await openAsHotel(share));
  expect(found(record, SENT)).toEqual(SENT);
  expect(found(record + (await deskPage.content()), neverSent)).toEqual([]);

  const files = (await readdir(dataDir)).map((name) => readFile(join(dataDir, name)));
  const places = {
    requests: Buffer.concat(traffic),
    database: Buffer.concat(await Promise.all(files)),
    log: Buffer.from(log.join('')),
  };
  for (const [name, place] of Object.entries(places)) {
    expect(found(place, [...SENT, ...neverSent]), name).toEqual([]);
  }

  // The search can fail: each place holds this very send, and a planted leak is found.
  expect(found(places.requests, [share.ciphertext])).toHaveLength(1);
  expect(found(places.database, [share.id])).toHaveLength(1);
  expect(found(places.log, ['/shares'])).toHaveLength(1);
  const planted = Buffer.concat(neverSent.map((value) => Buffer.from(value))).toString('base64');
  await phone.page.evaluate(
    (body) => fetch('/health', { method: 'POST', body }).then(() => undefined),
    planted,
  );
  await expect.poll(() => found(Buffer.concat(traffic), neverSent)).toEqual(neverSent);
});
