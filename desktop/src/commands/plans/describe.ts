import type { Entitlement } from '@keepsake/core';
import { formatSize } from '../../cli/sizes.ts';

/** Such as `200 GB, active until 2030-01-31`. */
export function describePlan({ plan, status, renewsAt, familyRole }: Entitlement): string {
  const name = plan.isPaid ? formatSize(plan.storageBytes) : 'Free';
  const day = renewsAt === null ? null : new Date(renewsAt).toISOString().slice(0, 10);
  const state = {
    active: day ? `active until ${day}` : 'active',
    grace: `ended on ${day}, in its grace period`,
    expired: 'expired',
  }[status];
  return `${name}${familyRole === 'member' ? " (the family's)" : ''}, ${state}`;
}
