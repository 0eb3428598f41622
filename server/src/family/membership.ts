import { KeepsakeError } from '@keepsake/protocol';
import { emailOf } from '../account/email-of.ts';
import type { Context } from '../context.ts';
import type { Db } from '../database/tables.ts';
import { familyOf, hasLivePlan, holdFamily } from '../quota/pool.ts';
import { readQuota, readUsage, updateQuota, withAccount } from '../quota/quota.ts';
import { peopleOf } from './people.ts';
import type { FamilyRow } from './schema.ts';

/** In the order of their ids, as two admins may accept each other's invitations at once. */
async function holdFamilies(tx: Db, ids: (string | null)[]): Promise<Map<string, FamilyRow>> {
  const held = new Map<string, FamilyRow>();
  for (const id of ids.toSorted()) {
    const family = await holdFamily(tx, id);
    if (family) held.set(family.id, family);
  }
  return held;
}

/** A family that nobody has joined gives way to the one that its admin joins. */
async function giveUp(tx: Db, family: FamilyRow): Promise<void> {
  if ((await peopleOf(tx, family.id)).length > 1) throw new KeepsakeError('already_in_family');
  await tx.deleteFrom('families').where('id', '=', family.id).execute();
}

export function join(
  { db, settings }: Pick<Context, 'db' | 'settings'>,
  accountId: string,
  invitationId: string,
): Promise<void> {
  return withAccount(db, accountId, async (tx, quota) => {
    const invitation = await tx
      .selectFrom('family_invitations')
      .select('family_id')
      .where('id', '=', invitationId)
      .where('email', '=', await emailOf(tx, accountId))
      .executeTakeFirst();
    if (!invitation) throw new KeepsakeError('invitation_gone');
    const held = await holdFamilies(tx, [invitation.family_id, quota.family_id]);
    const family = held.get(invitation.family_id);
    const spent = await tx
      .deleteFrom('family_invitations')
      .where('id', '=', invitationId)
      .returning('id')
      .executeTakeFirst();
    if (!family || !spent) throw new KeepsakeError('invitation_gone');

    const present = quota.family_id && held.get(quota.family_id);
    if (present) await giveUp(tx, present);
    if (!hasLivePlan(await readQuota(tx, family.admin_id)))
      throw new KeepsakeError('family_lapsed');
    await updateQuota(tx, accountId, { family_id: family.id });

    // Otherwise one person's joining would stop everyone's backup.
    const { usedBytes, reservedBytes, quotaBytes } = await readUsage(tx, settings, accountId);
    const bringsFiles = quota.used_bytes + quota.reserved_bytes > 0;
    if (bringsFiles && usedBytes + reservedBytes > quotaBytes) {
      throw new KeepsakeError('family_storage_full');
    }
  });
}

/** Either side may. One that is already gone is no error, so that the call can be repeated. */
export async function dropInvitation(db: Db, accountId: string, id: string): Promise<void> {
  const email = await emailOf(db, accountId);
  const ownFamily = db.selectFrom('families').select('id').where('admin_id', '=', accountId);
  await db
    .deleteFrom('family_invitations')
    .where('id', '=', id)
    .where((row) => row('email', '=', email).or('family_id', 'in', ownFamily))
    .execute();
}

export async function removeMember(db: Db, adminId: string, email: string): Promise<void> {
  const removed = await db
    .updateTable('quotas')
    .set({ family_id: null })
    .where('account_id', 'in', db.selectFrom('accounts').select('id').where('email', '=', email))
    .where('account_id', '<>', adminId)
    .where(
      'family_id',
      'in',
      db.selectFrom('families').select('id').where('admin_id', '=', adminId),
    )
    .returning('account_id')
    .executeTakeFirst();
  if (!removed) throw new KeepsakeError('not_found');
}

export function leave(db: Db, accountId: string): Promise<void> {
  return withAccount(db, accountId, async (tx, quota) => {
    if ((await familyOf(tx, quota))?.admin_id === accountId) throw new KeepsakeError('forbidden');
    await updateQuota(tx, accountId, { family_id: null });
  });
}
