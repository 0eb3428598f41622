// Whose storage an account draws on. Locks are taken in one order: an account's quota row, then its
// family's row, and never another account's quota row after that.
import type { Entitlement } from '@keepsake/protocol';
import type { Db } from '../database/tables.ts';
import type { FamilyRow } from '../family/schema.ts';
import type { Settings } from '../settings.ts';
import type { QuotaRow } from './schema.ts';

export interface Pool extends Pick<Entitlement, 'familyRole' | 'isReadOnly'> {
  /** The account whose plan sets the limit. */
  payer: QuotaRow;
  /** Those whose bytes count against it. */
  sharers: QuotaRow[];
}

export function hasLivePlan({ plan_status }: QuotaRow): boolean {
  return plan_status === 'active' || plan_status === 'grace';
}

export function limitOf(
  { payer, isReadOnly }: Pool,
  { freeQuotaBytes }: Pick<Settings, 'freeQuotaBytes'>,
): number {
  if (isReadOnly) return 0;
  return payer.quota_bytes ?? Math.max(freeQuotaBytes, hasLivePlan(payer) ? payer.plan_bytes! : 0);
}

export async function familyOf(db: Db, { family_id }: QuotaRow): Promise<FamilyRow | undefined> {
  if (!family_id) return undefined;
  return db.selectFrom('families').selectAll().where('id', '=', family_id).executeTakeFirst();
}

/** Locks the family until the commit. Whatever adds to its bytes or its people holds this lock. */
export async function holdFamily(tx: Db, id: string | null): Promise<FamilyRow | undefined> {
  if (!id) return undefined;
  return tx
    .updateTable('families')
    .set((row) => ({ admin_id: row.ref('admin_id') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

/** Costs no query for an account outside a family. */
export async function poolOf(db: Db, own: QuotaRow): Promise<Pool> {
  const alone: Pool = { payer: own, sharers: [own], familyRole: null, isReadOnly: false };
  if (!own.family_id) return alone;
  const sharers = await db
    .selectFrom('quotas')
    .innerJoin('families', 'families.id', 'quotas.family_id')
    .selectAll('quotas')
    .select('admin_id')
    .where('family_id', '=', own.family_id)
    .execute();
  const admin = sharers.find((row) => row.account_id === row.admin_id);
  if (!admin) return alone;
  const familyRole = admin.account_id === own.account_id ? 'admin' : 'member';
  if (hasLivePlan(admin)) return { payer: admin, sharers, familyRole, isReadOnly: false };
  // The family's plan has expired, so each is left with their own.
  if (familyRole === 'admin' || hasLivePlan(own)) return { ...alone, familyRole };
  return { ...alone, payer: admin, familyRole, isReadOnly: true };
}
