import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import { toBase64, type Api } from '@identity-check/common';

import { createInbox, type Inbox } from '../packages/console/src/provider/inbox/inbox';
import { createReader } from '../packages/console/src/provider/record/opened-share';
import type { Desk } from '../packages/server/test/support/actors';
import type { Phone } from './phone';

/** The console's own inbox, with this desk's key. */
export const inboxOf = (desk: Desk, api: Api = desk.api): Inbox =>
  createInbox({
    api,
    now: Date.now,
    breathe: () => setImmediate(),
    open: createReader(desk.business.id, [toBase64(desk.privateKey)]),
  });

/** Compares what a desk can read with what was consented to on `phones`, and not `revoked`. */
export async function audit(
  inbox: Inbox,
  phones: Phone[],
  revoked: ReadonlySet<string> = new Set(),
): Promise<{ sends: number; lost: number; doubled: number; readable: string[] }> {
  await inbox.refresh();
  const { entries, failed } = inbox.get();
  assert.ok(!failed, 'The inbox could not be listed.');
  const shown = new Map(entries.map(({ id, record }) => [id, record?.surname]));
  const onPhones = new Map(
    phones.flatMap((phone) => phone.shares()).map((share) => [share.id, share.status]),
  );
  const consented = phones.flatMap((phone) => [...phone.consented]);
  const isLost = ([id, surname]: [string, string]) =>
    revoked.has(id)
      ? onPhones.get(id) !== 'revoked'
      : onPhones.get(id) !== 'delivered' || shown.get(id) !== surname;
  return {
    sends: consented.length,
    lost: consented.filter(isLost).length,
    doubled: entries.length - new Set(shown.values()).size,
    readable: [...revoked].filter((id) => shown.has(id)),
  };
}
