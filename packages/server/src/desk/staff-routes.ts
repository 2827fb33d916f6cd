import { randomUUID } from 'node:crypto';

import { ApiError, DAY_MS, routes, toInstant } from '@identity-check/common';

import { checkNewPasskey, storePasskey } from '../auth/passkeys';
import { hashToken, newToken } from '../auth/tokens';
import { notFound } from '../http/errors';
import { OK, type Register } from '../http/register';
import type { Services } from '../services';
import { startShift, toMember } from './desks';

const INVITATION_LIFE_MS = 7 * DAY_MS;

export function staffRoutes(services: Services, on: Register): void {
  const { db, bus, limits, now } = services;

  on(routes.listStaff, async ({ caller }) => {
    const members = await db
      .selectFrom('members')
      .selectAll()
      .where('business_id', '=', caller.businessId)
      .orderBy('created_at')
      .execute();
    const invitations = await db
      .selectFrom('invitations')
      .selectAll()
      .where('business_id', '=', caller.businessId)
      .where('expires_at', '>', now())
      .orderBy('expires_at')
      .execute();
    return {
      members: members.map(toMember),
      invitations: invitations.map(({ id, label, expires_at }) => ({
        id,
        label,
        expiresAt: toInstant(expires_at),
      })),
    };
  });

  on(routes.invite, async ({ caller: { businessId }, body: { label } }) => {
    limits.spend('invitations', businessId);
    const [id, token, expires_at] = [randomUUID(), newToken(), now() + INVITATION_LIFE_MS];
    await db
      .insertInto('invitations')
      .values({ id, label, expires_at, business_id: businessId, token_hash: hashToken(token) })
      .execute();
    await bus.publish([businessId], { type: 'business' });
    return { id, label, token, expiresAt: toInstant(expires_at) };
  });

  on(routes.join, async ({ body }) => {
    const passkey = await checkNewPasskey(services, body.passkey, 'staff');
    // The member keeps the invitation's id, so that cancelling it too late still removes them.
    const member = await db.transaction().execute(async (trx) => {
      const invitation = await trx
        .deleteFrom('invitations')
        .where('token_hash', '=', hashToken(body.invitation))
        .where('expires_at', '>', now())
        .returning(['id', 'business_id', 'label'])
        .executeTakeFirstOrThrow(
          () => new ApiError('invitation_invalid', 'The invitation is used, cancelled or too old.'),
        );
      await trx
        .insertInto('members')
        .values({ ...invitation, role: 'staff', created_at: now() })
        .execute();
      await storePasskey(trx, passkey, { member_id: invitation.id });
      return invitation;
    });
    await bus.publish([member.business_id], { type: 'business' });
    return startShift(services, member.id);
  });

  on(routes.removeStaff, async ({ caller, params: { id } }) => {
    if (id === caller.memberId) throw new ApiError('forbidden', "The owner can't be removed.");
    const remove = (table: 'invitations' | 'members') =>
      db
        .deleteFrom(table)
        .where('id', '=', id)
        .where('business_id', '=', caller.businessId)
        .returning('id')
        .executeTakeFirst();
    if (!(await remove('invitations')) && !(await remove('members'))) notFound();
    await bus.publish([id], { type: 'recheck' });
    await bus.publish([caller.businessId], { type: 'business' });
    return OK;
  });
}
