import { GRACE_DAYS, type PlanStatus } from '@keepsake/protocol';
import { DAY, HOUR } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Db } from '../database/tables.ts';
import type { Job } from '../jobs/job.ts';
import { familyOf } from '../quota/pool.ts';
import { holdAccount, updateQuota } from '../quota/quota.ts';

export interface Grant {
  storageBytes: number;
  /** Null for a plan without an end. */
  renewsAt: number | null;
}

function statusAt(now: number, renewsAt: number | null): PlanStatus {
  if (renewsAt === null || now < renewsAt) return 'active';
  return now < renewsAt + GRACE_DAYS * DAY ? 'grace' : 'expired';
}

/** Null returns the account to the free plan. A family member who gets a plan leaves the family. */
export async function grantPlan(
  tx: Db,
  now: number,
  accountId: string,
  grant: Grant | null,
): Promise<void> {
  const quota = await holdAccount(tx, accountId);
  if (!grant) {
    return updateQuota(tx, accountId, { plan_bytes: null, plan_status: null, renews_at: null });
  }
  const status = statusAt(now, grant.renewsAt);
  const isLive = status !== 'expired';
  const isMember = (await familyOf(tx, quota))?.admin_id !== accountId;
  // A smaller quota that the operator once set would otherwise cancel the upgrade.
  const isOutgrown = (quota.quota_bytes ?? 0) < grant.storageBytes;
  await updateQuota(tx, accountId, {
    plan_bytes: grant.storageBytes,
    plan_status: status,
    renews_at: grant.renewsAt,
    ...(isLive && isMember && { family_id: null }),
    ...(isLive && isOutgrown && { quota_bytes: null }),
  });
}

async function agePlans({ db, clock }: Pick<Context, 'db' | 'clock'>): Promise<void> {
  const now = clock.now();
  for (const [from, to, endedBy] of [
    ['active', 'grace', now],
    ['grace', 'expired', now - GRACE_DAYS * DAY],
  ] as const) {
    await db
      .updateTable('quotas')
      .set({ plan_status: to })
      .where('plan_status', '=', from)
      .where('renews_at', '<=', endedBy)
      .execute();
  }
}

export function planJobs(context: Pick<Context, 'db' | 'clock'>): Job[] {
  return [{ name: 'plans', everyMs: HOUR, run: () => agePlans(context) }];
}
