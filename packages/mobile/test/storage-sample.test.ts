import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fromBase64, openShare } from '@identity-check/common';

import { memoryBackings } from '../../../test-support/memory-backings';
import { documentsSlot } from '../src/provider/documents/documents';
import { createPictureStore } from '../src/provider/documents/pictures';
import { profileSlot } from '../src/provider/profile/profile';
import { sharesSlot } from '../src/provider/send/local-share';
import { createVault } from '../src/provider/storage/vault';
import sample from './samples/storage-1.json';

const decode = (entries: Record<string, string>) =>
  new Map(Object.entries(entries).map(([name, text]) => [name, fromBase64(text)]));

test('storage in format 1 opens: document, picture, profile and queued send', async () => {
  const { scope, deviceKey, deskKey, values, files } = sample;
  const disk = { key: fromBase64(deviceKey), values: decode(values), files: decode(files) };
  const vault = createVault(memoryBackings(disk));

  const [document] = await vault.cell(documentsSlot, scope).load();
  assert.equal(document?.number, 'L898902C3');
  const photo = await createPictureStore(vault.files, scope).load(document.photoRef ?? '');
  assert.deepEqual(photo, { base64: '/9j/2Q==', width: 1, height: 1 });

  const profile = await vault.cell(profileSlot, scope).load();
  assert.deepEqual([profile.address?.city, profile.children[0]?.givenNames], ['Zenith', 'LEO']);

  const [share] = await vault.cell(sharesSlot, scope).load();
  assert.ok(share?.upload);
  assert.equal(share.status, 'pending');
  const record = await openShare({ ...share, ...share.upload }, fromBase64(deskKey));
  assert.deepEqual(record, { givenNames: 'ANNA MARIA', surname: 'ERIKSSON', level: 'quick' });
});
