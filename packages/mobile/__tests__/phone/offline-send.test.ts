import '../support/hermes';

import { buildRecord, readReceptionLink } from '@identity-check/common';
import { readMrz, SPECIMEN_HOLDER, SPECIMEN_MRZ } from '@identity-check/common/mrz';

import { openAccount } from '../../src/provider/account/account';
import { sessionCell, signUp } from '../../src/provider/account/session';
import { clock } from '../../src/provider/clock/clock';
import { createDocumentShelf, documentsSlot } from '../../src/provider/documents/documents';
import { startLanguages } from '../../src/provider/language/i18n';
import { profileSlot } from '../../src/provider/profile/profile';
import { holderOf, sealConsent } from '../../src/provider/send/consent';
import { sharesSlot } from '../../src/provider/send/local-share';
import { nativeModules } from '../support/fakes/native-modules';
import { network } from '../support/fakes/network';
import { startOutside } from '../support/outside';

const PHOTO = { base64: btoa('the photo page'), width: 1, height: 1 };
const outside = startOutside();

afterAll(outside.stop);

test("a record sealed offline on the phone's crypto arrives later, and opens with the desk's key", async () => {
  const { port, link } = await outside.call('details');
  network.port = port;
  nativeModules.NativePasskeys.create.mockImplementation(async (json: string) =>
    JSON.stringify(await outside.call('createPasskey', JSON.parse(json))),
  );
  await startLanguages('en');
  await signUp();
  const account = await openAccount((await sessionCell.load())!);
  const statuses = async () => (await account.cell(sharesSlot).load()).map(({ status }) => status);

  await createDocumentShelf(account.cell(documentsSlot), account.pictures).add(
    {
      ...readMrz(SPECIMEN_MRZ),
      expiry: '2999-01-01',
      level: 'quick',
      chipAuthResult: 'none',
      faceScore: null,
      photo: PHOTO,
      selfie: PHOTO,
    },
    { replacePrimary: true, today: '2027-01-06' },
  );
  const [document] = await account.cell(documentsSlot).load();
  const holder = holderOf(document!, await account.cell(profileSlot).load());

  network.port = null;
  const request = { ...readReceptionLink(link), trust: 'unchecked' } as const;
  const record = buildRecord(holder, request.fields, { fields: ['birthDate'], childIds: [] });
  await account.queue.add(await sealConsent(request, record, [], clock.now()));
  await account.queue.flush();
  expect(await statuses()).toEqual(['pending']);

  network.port = port;
  await account.queue.flush();
  await account.queue.stop();
  expect(await statuses()).toEqual(['delivered']);

  const { givenNames, surname, birthDate, number } = SPECIMEN_HOLDER;
  expect(await outside.call('openInbox')).toEqual([
    { givenNames, surname, birthDate, level: 'quick' },
  ]);
  const sent = network.sent.join('\n');
  expect(sent).toContain('wrappedKey');
  for (const secret of [surname, birthDate, number, PHOTO.base64]) {
    expect(sent).not.toContain(secret);
  }
});
