import {
  ApiError,
  ASK_LIFE_MS,
  CLOCK_TOLERANCE_MS,
  DAY_MS,
  MAX_QUEUE_WAIT_MS,
  type AskTerms,
} from '@identity-check/common';

import { flagUnfamiliarDesk } from '../alerts/unfamiliar-desk';
import { digestOf, hashToken } from '../auth/tokens';
import type { AskRow, Db } from '../database/tables';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import { announceAsk } from './rows';

/** How long a request or an ask is kept past its expiry: a queued send may still answer it. */
export const KEPT_PAST_EXPIRY_MS = MAX_QUEUE_WAIT_MS + DAY_MS;

interface NewAsk {
  terms: AskTerms;
  mac: string;
  token: string;
  codeExpiresAt?: string;
  /** From a guest. */
  credential?: string;
  /** From a signed-in desk. */
  deskId?: string;
}

const codeExpired = () => new ApiError('code_expired', 'The code has expired.');
const idTaken = () => new ApiError('conflict', 'This id or credential is taken.');

/** Spends a My QR token, and gives its account. */
async function spendToken(db: Db, token: string, now: number) {
  const isIt = ['token_hash', '=', hashToken(token)] as const;
  const spent = await db
    .updateTable('qr_tokens')
    .set({ used: 1 })
    .where(...isIt)
    .where('used', '=', 0)
    .returning(['user_id', 'expires_at'])
    .executeTakeFirst();
  if (spent && spent.expires_at <= now) throw codeExpired();
  if (spent) return spent.user_id;
  const known = await db
    .selectFrom('qr_tokens')
    .select('used')
    .where(...isIt)
    .executeTakeFirst();
  if (known) throw new ApiError('code_used', 'The code has been used.');
  return notFound();
}

async function holderOfPass(db: Db, token: string) {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('pass_hash', '=', hashToken(token))
    .executeTakeFirst();
  return user?.id ?? notFound();
}

async function store(services: Services, ask: NewAsk, digest: string): Promise<AskRow> {
  const { db, bus } = services;
  const { terms, token, deskId, credential } = ask;
  const now = services.now();
  const expiresAt = Date.parse(terms.expiresAt);
  if (expiresAt > now + ASK_LIFE_MS + CLOCK_TOLERANCE_MS) {
    throw new ApiError('clock_ahead', 'expiresAt is too far ahead.');
  }
  // A guest's share has the ask's id as its businessId, so that id must be nobody else's.
  const namesakes = await db
    .selectFrom('businesses')
    .select('id')
    .where('id', '=', terms.id)
    .unionAll(db.selectFrom('requests').select('id').where('id', '=', terms.id))
    .execute();
  if (namesakes.length > 0) throw idTaken();
  const passHolder = terms.via === 'pass' ? await holderOfPass(db, token) : null;

  const { row, flagged } = await db.transaction().execute(async (trx) => {
    const user_id = passHolder ?? (await spendToken(trx, token, now));
    if (Math.min(expiresAt, Date.parse(ask.codeExpiresAt ?? terms.expiresAt)) <= now) {
      throw codeExpired();
    }
    const desk_hash = deskId ? digestOf([user_id, terms.businessId, deskId]) : null;
    const row = await trx
      .insertInto('asks')
      .values({
        id: terms.id,
        user_id,
        business_id: terms.businessId,
        desk_hash,
        digest,
        terms: JSON.stringify(terms),
        mac: ask.mac,
        state: 'waiting',
        created_at: now,
        expires_at: expiresAt,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(idTaken);
    if (credential) {
      await trx
        .insertInto('sessions')
        .values({
          token_hash: hashToken(credential),
          ask_id: row.id,
          expires_at: expiresAt + KEPT_PAST_EXPIRY_MS,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning('ask_id')
        .executeTakeFirstOrThrow(idTaken);
    }
    const flagged =
      passHolder &&
      desk_hash &&
      (await flagUnfamiliarDesk(trx, { user_id, desk_hash }, terms.name, now));
    return { row, flagged };
  });
  if (flagged) await bus.publish([row.user_id], { type: 'alert' });
  return row;
}

/** Stores an ask and tells its traveller. A refusal spends nothing, and a retry succeeds again. */
export async function makeAsk(services: Services, ask: NewAsk): Promise<AskRow> {
  const digest = digestOf([ask.terms, ask.mac, ask.token, ask.credential, ask.deskId]);
  const row = await store(services, ask, digest).catch(async (refusal: Error) => {
    const earlier = await services.db
      .selectFrom('asks')
      .selectAll()
      .where('id', '=', ask.terms.id)
      .where('digest', '=', digest)
      .executeTakeFirst();
    if (!earlier) throw refusal;
    return earlier;
  });
  await announceAsk(services.bus, row);
  return row;
}
