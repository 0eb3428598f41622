import { TRASH_DAYS } from '@keepsake/protocol';

export { TRASH_DAYS };

const DAY_MS = 24 * 60 * 60 * 1000;

/** A day that has begun counts as one. Another device's clock may put `trashedAt` in the future. */
export function daysLeft(trashedAt: number, now: number): number {
  const left = Math.ceil((trashedAt - now) / DAY_MS) + TRASH_DAYS;
  return Math.min(TRASH_DAYS, Math.max(0, left));
}
