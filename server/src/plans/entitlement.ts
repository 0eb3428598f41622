import type { Entitlement } from '@keepsake/protocol';
import type { Context } from '../context.ts';
import { poolOf, type Pool } from '../quota/pool.ts';
import { readQuota } from '../quota/quota.ts';
import type { Settings } from '../settings.ts';
import { canPurchase, paidPlan } from './catalogue.ts';

export function entitlementIn(
  { payer, familyRole, isReadOnly }: Pool,
  settings: Settings,
): Entitlement {
  const freeBytes = payer.quota_bytes ?? settings.freeQuotaBytes;
  return {
    plan: payer.plan_bytes
      ? paidPlan(payer.plan_bytes)
      : { id: 'free', storageBytes: freeBytes, isPaid: false },
    status: isReadOnly ? 'expired' : (payer.plan_status ?? 'active'),
    renewsAt: payer.renews_at,
    familyRole,
    isReadOnly,
    canPurchase: canPurchase(settings),
  };
}

export async function entitlementOf(
  { db, settings }: Pick<Context, 'db' | 'settings'>,
  accountId: string,
): Promise<Entitlement> {
  return entitlementIn(await poolOf(db, await readQuota(db, accountId)), settings);
}
