import { ApiError, type Business } from '@identity-check/common';

import type { BusinessRow, Db } from '../database/tables';
import { notFound } from '../http/errors';

export const toBusiness = (row: BusinessRow): Business => ({
  id: row.id,
  name: row.name,
  category: row.category,
  street: row.street,
  postcode: row.postcode,
  city: row.city,
  countryCode: row.country_code,
  publicKey: row.public_key,
  verified: row.standing === 'verified',
});

/** Throws `not_found`. */
export const readBusiness = async (db: Db, id: string): Promise<BusinessRow> =>
  (await db.selectFrom('businesses').selectAll().where('id', '=', id).executeTakeFirst()) ??
  notFound();

/** Why this business may be sent nothing, if so. */
export function directoryRefusal(
  business: Pick<BusinessRow, 'country_code' | 'standing'>,
): ApiError | null {
  if (business.country_code !== 'FR') {
    return new ApiError('not_in_france', 'Only businesses in France.');
  }
  return business.standing === 'verified'
    ? null
    : new ApiError('not_verified', 'The business is not verified.');
}

/** Throws `siret_taken`. Only a verified business holds a SIRET, so a squatter blocks nobody. */
export async function checkSiretFree(db: Db, siret: string, ownId?: string): Promise<void> {
  const holder = await db
    .selectFrom('businesses')
    .select('id')
    .where('siret', '=', siret)
    .where('standing', '=', 'verified')
    .executeTakeFirst();
  if (holder && holder.id !== ownId) {
    throw new ApiError('siret_taken', `The verified business ${holder.id} has this SIRET.`);
  }
}

/** The operator's decision. Throws `not_found` or `siret_taken`. */
export async function setStanding(
  db: Db,
  id: string,
  standing: 'verified' | 'suspended',
): Promise<BusinessRow> {
  const business = await readBusiness(db, id);
  if (standing === 'verified') await checkSiretFree(db, business.siret, id);
  await db.updateTable('businesses').set({ standing }).where('id', '=', id).execute();
  return { ...business, standing };
}
