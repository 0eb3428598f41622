import { GRACE_DAYS, type Entitlement, type PlanStatus } from '@keepsake/protocol';
import { DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import { findPlan } from '../plans/catalogue.ts';
import { entitlementOf } from '../plans/entitlement.ts';
import { grantPlan } from '../plans/grant.ts';
import { accountIdOf } from './accounts.ts';

export interface PlanOrder {
  /** One of the server's plans, or `free`. */
  planId: string;
  /** When it ends. Without this or a status, it does not. */
  until?: number;
  /** Takes effect now, by dating the plan's end accordingly. */
  status?: PlanStatus;
}

export async function setPlan(
  context: Pick<Context, 'db' | 'clock' | 'settings'>,
  email: string,
  { planId, until, status = 'active' }: PlanOrder,
): Promise<Entitlement> {
  const { db, clock, settings } = context;
  const accountId = await accountIdOf(db, email);
  const now = clock.now();
  const renewsAt = until ?? { active: null, grace: now, expired: now - GRACE_DAYS * DAY }[status];
  const isFree = planId.trim().toLowerCase() === 'free';
  const grant = isFree ? null : { storageBytes: findPlan(settings, planId).storageBytes, renewsAt };
  await db.transaction().execute((tx) => grantPlan(tx, now, accountId, grant));
  return entitlementOf(context, accountId);
}
