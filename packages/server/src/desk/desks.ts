import {
  ApiError,
  toInstant,
  type Desk,
  type DeskSession,
  type Member,
} from '@identity-check/common';

import { openSession } from '../auth/sessions';
import type { Db, MemberRow } from '../database/tables';
import { readBusiness, toBusiness } from '../directory/businesses';
import type { Services } from '../services';

export const toMember = ({ id, role, label, created_at }: MemberRow): Member => ({
  id,
  role,
  label,
  createdAt: toInstant(created_at),
});

/** Throws `unauthorized` if the member has just been removed. */
export async function readDesk(db: Db, memberId: string): Promise<Desk> {
  const member = await db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'The member is gone.'));
  const row = await readBusiness(db, member.business_id);
  return {
    member: toMember(member),
    business: { ...toBusiness(row), siret: row.siret, suspended: row.standing === 'suspended' },
    keyBackup: row.key_backup,
  };
}

export async function startShift({ db, now }: Services, memberId: string): Promise<DeskSession> {
  const desk = await readDesk(db, memberId);
  const { token, expiresAt } = await openSession(db, { member_id: memberId }, now());
  return { ...desk, token, expiresAt: toInstant(expiresAt) };
}
