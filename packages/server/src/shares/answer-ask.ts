import { ApiError } from '@identity-check/common';

import { befriendDesk } from '../alerts/unfamiliar-desk';
import { announceAsk, OPEN_STATES, termsOf } from '../asks/rows';
import { readBusiness } from '../directory/businesses';
import type { Services } from '../services';
import type { Outcome } from './answer-requests';
import { isTooLate, refusalOf, tooLate, type Upload } from './rules';

/** Stores the one share that an ask takes, from the traveller who was asked. */
export async function answerAsk({ db, bus, now }: Services, upload: Upload): Promise<Outcome> {
  const { user_id } = upload;
  const ask = await db
    .selectFrom('asks')
    .selectAll()
    .where('id', '=', upload.request_id)
    .where('user_id', '=', user_id)
    .executeTakeFirst();
  if (!ask) {
    return isTooLate(upload, now()) ? tooLate() : new ApiError('not_found', 'No such request.');
  }

  const terms = termsOf(ask);
  const business = ask.business_id ? await readBusiness(db, ask.business_id) : null;
  const demand = {
    businessId: ask.business_id ?? ask.id,
    business,
    fields: terms.fields,
    retentionDays: terms.retentionDays,
    createdAt: ask.created_at,
    expiresAt: ask.expires_at,
    withdrawn: ![...OPEN_STATES, 'answered'].includes(ask.state),
  };
  const refusal = refusalOf(upload, demand, now());
  if (refusal) return refusal;

  const row = { ...upload, business_name: terms.name, city: business?.city ?? null };
  const outcome = await db.transaction().execute(async (trx): Promise<Outcome> => {
    const thisAsk = trx.updateTable('asks').where('id', '=', ask.id);
    // A write first, so that a second answer waits here for this one.
    const open = await thisAsk
      .set({ state: 'seen' })
      .where('state', 'in', OPEN_STATES)
      .executeTakeFirstOrThrow();
    if (!open.numUpdatedRows) return new ApiError('conflict', 'The ask is already answered.');
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('shares')
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) return 'taken';
    await thisAsk.set({ state: 'answered', share_id: row.id }).execute();
    if (ask.desk_hash) await befriendDesk(trx, { user_id, desk_hash: ask.desk_hash });
    return row;
  });
  if (outcome === row) {
    await announceAsk(bus, ask);
    if (terms.via === 'pass') await bus.publish([user_id], { type: 'alert' });
  }
  return outcome;
}
