import assert from 'node:assert/strict';

import { DAY_MS, generateKeyPair, toBase64 } from '@identity-check/common';

import type { ShareRow } from '../packages/server/src/database/tables';
import type { Server } from '../packages/server/src/server';
import { openDesk, signUp } from '../packages/server/test/support/actors';
import { inboxOf } from './audit';
import { createPhone, scanCode } from './phone';

const ALTERATIONS: Record<string, (row: ShareRow, another: ShareRow) => Partial<ShareRow>> = {
  'a moved envelope': (_, { ciphertext, wrapped_key }) => ({ ciphertext, wrapped_key }),
  'a moved ciphertext': (_, { ciphertext }) => ({ ciphertext }),
  'a later deleteAt': (row) => ({ delete_at: row.delete_at + DAY_MS }),
  'an earlier sentAt': (row) => ({ sent_at: row.sent_at - 1 }),
  'other fields': () => ({ fields: 'givenNames,surname' }),
};

/** Changes rows of the server's database: the desk must refuse, or the phone upload nothing. */
export async function alteredRows(server: Server): Promise<string> {
  const { db } = server.services;
  const desk = await openDesk(server);
  const request = await scanCode(desk);
  const phone = createPhone((await signUp(server)).api);
  const rowOf = (id: string) => db.selectFrom('shares').selectAll().where('id', '=', id);
  const send = async () => {
    const id = await phone.send(request);
    await phone.drained();
    return id;
  };

  const intact = await rowOf(await send()).executeTakeFirstOrThrow();
  for (const [name, alter] of Object.entries(ALTERATIONS)) {
    const row = await rowOf(await send()).executeTakeFirstOrThrow();
    await db.updateTable('shares').set(alter(row, intact)).where('id', '=', row.id).execute();
    const inbox = inboxOf(desk);
    await inbox.refresh();
    const recordOf = ({ id }: ShareRow) =>
      inbox.get().entries.find((entry) => entry.id === id)?.record;
    assert.equal(recordOf(row), null, `The desk did not list ${name} as refused.`);
    assert.equal(recordOf(intact)?.surname, phone.consented.get(intact.id));
  }

  const swapped = { public_key: toBase64((await generateKeyPair()).publicKey) };
  await db.updateTable('businesses').set(swapped).where('id', '=', desk.business.id).execute();
  const id = await send();
  assert.equal(phone.shares().find((share) => share.id === id)?.problem, 'key_differs');
  assert.deepEqual(await rowOf(id).execute(), []);
  return `${Object.keys(ALTERATIONS).length + 1} altered rows refused`;
}
