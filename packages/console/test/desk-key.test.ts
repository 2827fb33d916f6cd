import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ApiError, fromBase64, importAesKey, type Api, type Desk } from '@identity-check/common';
import fc from 'fast-check';

import {
  directoryKey,
  holdKeys,
  loadDeskKey,
  recoverKey,
  replaceKey,
} from '../src/provider/key/desk-key';
import { newPrivateKey } from '../src/provider/key/keyring';
import { groupsOf, newRecoveryCode, readRecoveryCode } from '../src/provider/key/recovery-code';
import { createVault, type VaultEntry } from '../src/provider/key/vault';
import sample from './samples/desk-key.json';

const id = 'business';

function browser(entries: VaultEntry[] = []) {
  const disk = { entries, failsToRead: false, losesWrites: false };
  const vault = createVault({
    read: () =>
      disk.failsToRead ? Promise.reject(new Error('I/O')) : Promise.resolve(disk.entries),
    prepend(_, entry) {
      if (!disk.losesWrites) disk.entries = [entry, ...disk.entries];
      return Promise.resolve();
    },
  });
  return { disk, vault };
}

const deskWith = (keyBackup: string) => ({ business: { id }, keyBackup }) as Desk;

async function enrolled() {
  const [key, code] = [await newPrivateKey(), newRecoveryCode()];
  const { disk, vault } = browser();
  await holdKeys(vault, id, [key]);
  return { disk, vault, key, code, listed: await directoryKey([key], code) };
}

/** A server whose reply never comes. It gives what it was sent. */
async function interruptedReplacement(vault: ReturnType<typeof browser>['vault'], code: string) {
  let sent = { publicKey: '', backup: '' };
  const api = ((_: unknown, input: { body: typeof sent }) => {
    sent = input.body;
    return Promise.reject(new ApiError('unreachable'));
  }) as Api;
  await assert.rejects(replaceKey(vault, api, id, code), { code: 'unreachable' });
  return sent;
}

void test('the stored sample opens, from the browser and from the backup', async () => {
  const wrappingKey = await importAesKey(fromBase64(sample.entry.wrappingKey));
  const stored = browser([{ version: 1, wrappingKey, sealed: sample.entry.sealed }]).vault;
  const recovered = browser().vault;
  await recoverKey(recovered, deskWith(sample.backup), sample.recoveryCode);
  for (const vault of [stored, recovered]) {
    assert.deepEqual(await loadDeskKey(vault, { id, publicKey: '' }), sample.opens);
  }
});

void test('a key is stored only under a key that cannot be exported', async () => {
  const { disk, key } = await enrolled();
  assert.equal(disk.entries[0]?.wrappingKey.extractable, false);
  assert.ok(!JSON.stringify(disk.entries).includes(key));
});

void test('a failed read is not "no key", and replaces nothing', async () => {
  const { disk, vault, key, listed } = await enrolled();
  const before = disk.entries;
  disk.failsToRead = true;
  await assert.rejects(loadDeskKey(vault, { id, ...listed }), { code: 'key_unreadable' });
  await assert.rejects(replaceKey(vault, assert.fail, id, 'X'), { code: 'key_unreadable' });
  assert.equal(disk.entries, before);
  disk.failsToRead = false;
  assert.deepEqual((await loadDeskKey(vault, { id, ...listed }))?.keys, [key]);
});

void test('recovery over a damaged entry keeps that entry', async () => {
  const { disk, vault, key, code, listed } = await enrolled();
  const damaged = { ...(disk.entries[0] as VaultEntry), sealed: 'AAAA' };
  disk.entries = [damaged];
  await assert.rejects(recoverKey(vault, deskWith(listed.backup), code.slice(1)), {
    code: 'recovery_length',
  });
  await assert.rejects(recoverKey(vault, deskWith(listed.backup), newRecoveryCode()), {
    code: 'recovery_wrong',
  });
  await recoverKey(vault, deskWith(listed.backup), code);
  assert.deepEqual((await vault.read(id))?.keys, [key]);
  assert.equal(disk.entries[1], damaged);
});

void test('a write that is silently lost is reported, and no replacement is sent', async () => {
  const empty = browser();
  empty.disk.losesWrites = true;
  await assert.rejects(holdKeys(empty.vault, id, [await newPrivateKey()]), {
    code: 'key_not_stored',
  });
  const { disk, vault } = await enrolled();
  disk.losesWrites = true;
  await assert.rejects(replaceKey(vault, assert.fail, id, 'X'), { code: 'key_not_stored' });
});

void test('an interrupted replacement loses no key, whether or not it reached the server', async () => {
  const { vault, key, listed } = await enrolled();
  const code = newRecoveryCode();
  const first = await interruptedReplacement(vault, code);
  await interruptedReplacement(vault, code);
  assert.deepEqual((await loadDeskKey(vault, { id, ...listed }))?.keys, [key]);

  const after = await loadDeskKey(vault, { id, ...first });
  assert.equal(after?.publicKey, first.publicKey);
  assert.equal(after.keys[1], key);
  const second = browser().vault;
  await recoverKey(second, deskWith(first.backup), code);
  assert.deepEqual(await loadDeskKey(second, { id, ...first }), after);
});

void test('a directory rolled back to a replaced key does not bring it back into use', async () => {
  const { vault, code, listed } = await enrolled();
  const next = await interruptedReplacement(vault, newRecoveryCode());
  await loadDeskKey(vault, { id, ...next });
  await recoverKey(vault, deskWith(listed.backup), code);
  assert.equal((await loadDeskKey(vault, { id, ...listed }))?.publicKey, next.publicKey);
});

void test('a recovery code is read however it is typed', () => {
  const code = fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{28}$/);
  const separator = fc.constantFrom('', ' ', '-', ' – ', '\n', '\u00a0');
  fc.assert(
    fc.property(code, separator, (written, between) => {
      const typed = groupsOf(written)
        .join(between)
        .toLowerCase()
        .replace(/0/g, 'o')
        .replace(/1/g, 'l');
      assert.equal(readRecoveryCode(` ${typed} `), written);
    }),
    { seed: 1 },
  );
});
