import type { FamilyOverview } from '@keepsake/protocol';
import { emailOf } from '../account/email-of.ts';
import type { Db } from '../database/tables.ts';
import { familyOf } from '../quota/pool.ts';
import { readQuota } from '../quota/quota.ts';
import { invitedBy, peopleOf } from './people.ts';

export async function ownFamily(db: Db, accountId: string): Promise<FamilyOverview['family']> {
  const family = await familyOf(db, await readQuota(db, accountId));
  if (!family) return null;
  const people = await peopleOf(db, family.id);
  const admin = people.find(({ id }) => id === family.admin_id);
  if (!admin) return null;
  const adminEmail = admin.email;
  if (admin.id !== accountId) {
    const members = people.filter(({ id }) => id === accountId);
    return { role: 'member', adminEmail, members, invited: [] };
  }
  const members = [admin, ...people.filter((one) => one !== admin)];
  return { role: 'admin', adminEmail, members, invited: await invitedBy(db, family.id) };
}

export async function invitationsTo(
  db: Db,
  accountId: string,
): Promise<FamilyOverview['invitations']> {
  return db
    .selectFrom('family_invitations')
    .innerJoin('families', 'families.id', 'family_id')
    .innerJoin('accounts', 'accounts.id', 'admin_id')
    .select(['family_invitations.id', 'accounts.email as adminEmail'])
    .where('family_invitations.email', '=', await emailOf(db, accountId))
    .orderBy('family_invitations.created_at')
    .execute();
}
