import dayjs from 'dayjs';
import type { DaySpan } from './api.ts';

const DAY = 'YYYY-MM-DD';

/** Today's month and day, so many years ago, with a day to either side. */
export function anniversary(today: string, yearsAgo: number): DaySpan {
  // At noon, which no change to or from summer time moves to another day.
  const now = dayjs(`${today}T12:00`);
  const then = now.subtract(yearsAgo, 'year');
  // In a year without 29 February, that day lies between the 28th and 1 March.
  const before = then.date() === now.date() ? then.subtract(1, 'day') : then;
  return { from: before.format(DAY), to: then.add(1, 'day').format(DAY) };
}
