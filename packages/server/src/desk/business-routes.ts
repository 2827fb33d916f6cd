import { randomUUID } from 'node:crypto';

import { ApiError, routes } from '@identity-check/common';
import { sql } from 'kysely';

import { checkNewPasskey, checkSignIn, storePasskey } from '../auth/passkeys';
import { checkSiretFree } from '../directory/businesses';
import type { Register } from '../http/register';
import type { Services } from '../services';
import { readDesk, startShift } from './desks';

export function businessRoutes(services: Services, on: Register): void {
  const { db, bus, limits, now } = services;

  on(routes.enrol, async ({ caller, body }) => {
    limits.spend('enrolments', caller.address);
    // Before the challenge is spent, so that the same passkey can come back with another SIRET.
    await checkSiretFree(db, body.business.siret);
    const passkey = await checkNewPasskey(services, body.passkey, 'staff');
    const [business_id, member_id] = [randomUUID(), randomUUID()];
    await db.transaction().execute(async (trx) => {
      await trx
        .insertInto('businesses')
        .values({
          ...body.business,
          id: business_id,
          country_code: 'FR',
          public_key: body.key.publicKey,
          key_backup: body.key.backup,
          standing: 'unverified',
          created_at: now(),
        })
        .execute();
      await trx
        .insertInto('members')
        .values({ id: member_id, business_id, role: 'owner', label: '', created_at: now() })
        .execute();
      await storePasskey(trx, passkey, { member_id });
    });
    return startShift(services, member_id);
  });

  on(routes.deskLogin, async ({ body }) =>
    startShift(services, (await checkSignIn(services, body.passkey, 'staff')).holderId),
  );

  on(routes.getDesk, ({ caller }) => readDesk(db, caller.memberId));

  on(routes.updateBusiness, async ({ caller, body }) => {
    await checkSiretFree(db, body.siret, caller.businessId);
    const given = sql.join([body.name, body.street, body.postcode, body.city, body.siret]);
    const standing = sql<'unverified'>`case
      when standing = 'verified' and (name, street, postcode, city, siret) <> (${given})
      then 'unverified' else standing end`;
    await db
      .updateTable('businesses')
      .set({ ...body, standing })
      .where('id', '=', caller.businessId)
      .execute();
    await bus.publish([caller.businessId], { type: 'business' });
    return readDesk(db, caller.memberId);
  });

  on(routes.replaceKey, async ({ caller: { businessId, memberId }, body }) => {
    await db.transaction().execute(async (trx) => {
      const { numUpdatedRows } = await trx
        .updateTable('businesses')
        .set({ public_key: body.publicKey, key_backup: body.backup })
        .where('id', '=', businessId)
        .where('public_key', '=', body.replaces)
        .executeTakeFirstOrThrow();
      if (!numUpdatedRows) return;
      const isOurs = ['business_id', '=', businessId] as const;
      await trx
        .updateTable('requests')
        .set({ withdrawn: 1 })
        .where(...isOurs)
        .execute();
      await trx
        .deleteFrom('asks')
        .where(...isOurs)
        .where('share_id', 'is', null)
        .execute();
    });
    const desk = await readDesk(db, memberId);
    if (desk.business.publicKey !== body.publicKey || desk.keyBackup !== body.backup) {
      throw new ApiError('conflict', 'The key has been replaced since.');
    }
    await bus.publish([businessId], { type: 'business' });
    return desk;
  });
}
