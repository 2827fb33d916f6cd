import type { ApiError } from '@identity-check/common';

import { batched } from '../batched';
import type { Bulk } from '../database/database';
import type { ShareRow } from '../database/tables';
import type { Services } from '../services';
import { refusalOf, type Upload } from './rules';

/** The stored row, a refusal, or `taken` if a share or a tombstone already has the id. */
export type Outcome = ShareRow | ApiError | 'taken';

/** Gives back the rows that were stored. */
async function store(bulk: Bulk, rows: ShareRow[]) {
  // One row an id, in one order on every instance, so that two batches can't deadlock.
  const distinct = [...new Map(rows.map((row) => [row.id, row])).values()];
  distinct.sort((a, b) => (a.id < b.id ? -1 : 1));
  const ids = new Set((await bulk.insertShares(distinct)).map(({ id }) => id));
  return new Set(distinct.filter(({ id }) => ids.has(id)));
}

/**
 * Gives the function that checks and stores an upload, or gives null if it names no reception
 * request. Uploads that arrive together share one lookup and one commit.
 */
export function createRequestAnswerer({
  db,
  bulk,
  now,
}: Services): (upload: Upload) => Promise<Outcome | null> {
  const requests = db
    .selectFrom('requests')
    .innerJoin('businesses', 'businesses.id', 'requests.business_id')
    .select(['requests.id', 'requests.created_at', 'expires_at', 'withdrawn'])
    .select([
      'fields',
      'retention_days',
      'business_id',
      'name',
      'city',
      'country_code',
      'standing',
    ]);
  const lookUp = batched(bulk.lookUp(requests, 'requests.id'));
  const insert = batched((rows: ShareRow[]) => store(bulk, rows));

  return async (upload) => {
    const request = (await lookUp(upload.request_id)).find(({ id }) => id === upload.request_id);
    if (!request) return null;
    const demand = {
      businessId: request.business_id,
      business: request,
      fields: request.fields.split(',').filter(Boolean),
      retentionDays: request.retention_days,
      createdAt: request.created_at,
      expiresAt: request.expires_at,
      withdrawn: request.withdrawn === 1,
    };
    const refusal = refusalOf(upload, demand, now());
    if (refusal) return refusal;
    const row = { business_name: request.name, city: request.city, ...upload };
    return (await insert(row)).has(row) ? row : 'taken';
  };
}
