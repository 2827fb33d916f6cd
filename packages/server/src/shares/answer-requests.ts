import type { ApiError } from '@identity-check/common';

import type { ShareRow } from '../database/tables';
import type { Services } from '../services';
import { insertShares } from './insert';
import { refusalOf, type Upload } from './rules';

/** The stored row, a refusal, or `taken` if a share or a tombstone already has the id. */
export type Outcome = ShareRow | ApiError | 'taken';

/** Checks and stores many uploads in two statements. One that names no request has no outcome. */
export async function answerRequests(
  { db, now }: Services,
  uploads: Upload[],
): Promise<Map<Upload, Outcome>> {
  const found = await db
    .selectFrom('requests')
    .innerJoin('businesses', 'businesses.id', 'requests.business_id')
    .selectAll('requests')
    .select(['name', 'city', 'country_code', 'standing'])
    .where('requests.id', 'in', [...new Set(uploads.map((upload) => upload.request_id))])
    .execute();
  const requests = new Map(found.map((request) => [request.id, request]));

  const outcomes = new Map<Upload, Outcome>();
  const accepted = new Map<ShareRow, Upload>();
  for (const upload of uploads) {
    const request = requests.get(upload.request_id);
    if (!request) continue;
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
    if (refusal) outcomes.set(upload, refusal);
    else accepted.set({ ...upload, business_name: request.name, city: request.city }, upload);
  }

  const stored = new Set(await insertShares(db, [...accepted.keys()]));
  for (const [row, upload] of accepted) outcomes.set(upload, stored.has(row) ? row : 'taken');
  return outcomes;
}
