import type { Db } from '../database/tables.ts';

/** The admin included. */
export function peopleOf(
  db: Db,
  familyId: string,
): Promise<{ id: string; email: string; usedBytes: number }[]> {
  return db
    .selectFrom('quotas')
    .innerJoin('accounts', 'accounts.id', 'quotas.account_id')
    .select(['id', 'email', 'used_bytes as usedBytes'])
    .where('family_id', '=', familyId)
    .orderBy('email')
    .execute();
}

export function invitedBy(db: Db, familyId: string): Promise<{ id: string; email: string }[]> {
  return db
    .selectFrom('family_invitations')
    .select(['id', 'email'])
    .where('family_id', '=', familyId)
    .orderBy('created_at')
    .orderBy('email')
    .execute();
}
