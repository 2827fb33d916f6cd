import { setTimeout } from 'node:timers/promises';

import { ApiError, type SealedShare } from '@identity-check/common';

import { flagManySends } from '../alerts/many-sends';
import { digestOf } from '../auth/tokens';
import { batched } from '../batched';
import type { ShareRow } from '../database/tables';
import { sendReceipts } from '../mail/receipts';
import type { Services } from '../services';
import { answerAsk } from './answer-ask';
import { createRequestAnswerer } from './answer-requests';
import { announceShare, statusOf, type ShareNews } from './rows';
import type { Upload } from './rules';

/** Lets the next batch of follow-ups grow: nobody is waiting for them. */
const FOLLOW_UP_PAUSE_MS = 100;

function toUpload(userId: string, share: SealedShare): Upload {
  const { businessId, requestId, fieldsSent, sentAt, deleteAt, wrappedKey, ciphertext } = share;
  const header = [businessId, requestId, [...fieldsSent].sort(), sentAt, deleteAt];
  return {
    id: share.id,
    user_id: userId,
    business_id: businessId,
    request_id: requestId,
    fields: fieldsSent.join(','),
    sent_at: Date.parse(sentAt),
    delete_at: Date.parse(deleteAt),
    status: 'delivered',
    handled: 0,
    digest: digestOf([...header, wrappedKey, ciphertext]),
    revoked_at: null,
    wrapped_key: wrappedKey,
    ciphertext,
  };
}

/**
 * Gives the function that stores a share durably and says its status, or throws its refusal. A
 * share that is already stored is answered from its row, whatever has become of its request.
 */
export function createSender(
  services: Services,
): (userId: string, share: SealedShare) => Promise<ShareNews> {
  const { db, bus, now, inBackground } = services;
  const answerRequest = createRequestAnswerer(services);
  const followUp = batched(async (shares: ShareRow[]) => {
    await Promise.all([flagManySends(services, shares), sendReceipts(services, shares)]);
    await setTimeout(FOLLOW_UP_PAUSE_MS);
  }, 500);

  async function replay(upload: Upload, refusal: ApiError | 'taken'): Promise<ShareNews> {
    const rows = await db.selectFrom('shares').selectAll().where('id', '=', upload.id).execute();
    const own = rows.find((row) => row.user_id === upload.user_id);
    if (own?.digest === upload.digest) return { ...own, status: statusOf(own, now()) };
    if (own?.digest === null) throw new ApiError('share_revoked', 'Revoked before it arrived.');
    if (refusal !== 'taken' && !rows.some((row) => row.digest)) throw refusal;
    throw new ApiError('conflict', 'Another share has this id.');
  }

  return async (userId, share) => {
    const upload = toUpload(userId, share);
    const outcome = (await answerRequest(upload)) ?? (await answerAsk(services, upload));
    const isNew = outcome !== 'taken' && !(outcome instanceof ApiError);
    if (isNew) inBackground(followUp(outcome));
    const stored = isNew ? outcome : await replay(upload, outcome);
    // A replay is announced too: the first attempt may have died between its commit and its push.
    await announceShare(bus, stored);
    return stored;
  };
}
