import { randomUUID } from 'node:crypto';

import {
  ApiError,
  MAX_REQUEST_LIFE_MS,
  MINUTE_MS,
  optionalFieldsOf,
  routes,
  toInstant,
  type StoredRequest,
} from '@identity-check/common';

import { readPage } from '../database/paging';
import type { RequestRow } from '../database/tables';
import { notFound } from '../http/errors';
import { OK, type Call, type Register } from '../http/register';
import type { Services } from '../services';

const toRequest = (row: RequestRow): StoredRequest => ({
  id: row.id,
  kind: row.kind,
  fields: optionalFieldsOf(row.fields.split(',')),
  retentionDays: row.retention_days,
  createdAt: toInstant(row.created_at),
  expiresAt: toInstant(row.expires_at),
});

/** Throws `invalid` if it would last longer than a request may. */
export async function openRequest(
  { db, bus, now }: Services,
  businessId: string,
  wanted: Call<typeof routes.createRequest>['body'],
): Promise<StoredRequest> {
  const lifeMs = wanted.lifeMinutes * MINUTE_MS;
  if (lifeMs > MAX_REQUEST_LIFE_MS) {
    throw new ApiError('invalid', `lifeMinutes: at most ${MAX_REQUEST_LIFE_MS / MINUTE_MS}`);
  }
  const time = now();
  const row: RequestRow = {
    id: randomUUID(),
    business_id: businessId,
    kind: wanted.kind,
    fields: optionalFieldsOf(wanted.fields).join(','),
    retention_days: wanted.retentionDays,
    withdrawn: 0,
    created_at: time,
    expires_at: time + lifeMs,
  };
  await db.insertInto('requests').values(row).execute();
  if (row.kind === 'poster') await bus.publish([businessId], { type: 'business' });
  return toRequest(row);
}

export function requestRoutes(services: Services, on: Register): void {
  const { db, bus, now } = services;

  on(routes.createRequest, ({ caller, body }) => openRequest(services, caller.businessId, body));

  on(routes.listPosters, ({ caller, query }) => {
    const posters = db
      .selectFrom('requests')
      .selectAll()
      .where('business_id', '=', caller.businessId)
      .where('kind', '=', 'poster')
      .where('withdrawn', '=', 0)
      .where('expires_at', '>', now());
    return readPage(posters, 'created_at', query, toRequest);
  });

  on(routes.withdrawRequest, async ({ caller, params }) => {
    const { numUpdatedRows } = await db
      .updateTable('requests')
      .set({ withdrawn: 1 })
      .where('id', '=', params.id)
      .where('business_id', '=', caller.businessId)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) notFound();
    await bus.publish([caller.businessId], { type: 'business' });
    return OK;
  });
}
