import { KeepsakeError, type Plan } from '@keepsake/protocol';
import type { Settings } from '../settings.ts';

const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** A plan is named for its size, in the largest unit that gives a whole number. */
export function paidPlan(storageBytes: number): Plan {
  const power = UNITS.findLastIndex((_, power) => storageBytes % 1024 ** power === 0);
  return { id: `${storageBytes / 1024 ** power}${UNITS[power]}`, storageBytes, isPaid: true };
}

export function offeredPlans({ planBytes }: Pick<Settings, 'planBytes'>): Plan[] {
  return [...new Set(planBytes)].sort((a, b) => a - b).map(paidPlan);
}

/** Takes the id as people type it: `200gb` and `200 GB` are `200GB`. */
export function findPlan(settings: Pick<Settings, 'planBytes'>, typed: string): Plan {
  const plans = offeredPlans(settings);
  const found = plans.find(({ id }) => id === typed.replace(/\s/g, '').toUpperCase());
  if (found) return found;
  throw new KeepsakeError('unknown_plan', { plans: plans.map(({ id }) => id).join(', ') });
}

/** Without payment, a purchase is safe only where nobody but the operator can reach the server. */
export function canPurchase({ publicUrl }: Pick<Settings, 'publicUrl'>): boolean {
  return publicUrl === null;
}
