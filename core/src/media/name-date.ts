import { localOf } from './wall-clock.ts';

export interface NameDate {
  local: string;
  /** False for a name that gives only the day. */
  hasTime: boolean;
  /** Pixel phones name their files in UTC. */
  isUtc: boolean;
}

// Longer runs of digits and hex are ids, however much a part of them looks like a date.
const DAY = /(?:^|\D)((?:19|20)\d\d)([-_. ]?)(0[1-9]|1[0-2])\2(0[1-9]|[12]\d|3[01])/g;
const TIME = /^(?:[-_T ]| at | [a-zà]{1,4} )?(\d\d|\d(?=[.:]))([-_.:h]?)(\d\d)[-_.:m]?(\d\d)(\d*)/i;
const HALF_DAY = /^\s*([ap])\.?m\b/i;
const ID = /[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}|[0-9a-f]{20,}/gi;

function timeAtStart(text: string): string[] | null {
  const match = TIME.exec(text);
  if (!match || match[5]!.length > 3) return null;
  const half = HALF_DAY.exec(text.slice(match[0].length))?.[1]?.toLowerCase();
  const hour = half ? (Number(match[1]) % 12) + (half === 'p' ? 12 : 0) : Number(match[1]);
  return [String(hour).padStart(2, '0'), match[3]!, match[4]!];
}

/** The date that cameras, messengers and screenshot tools put in a name, year first. */
export function dateInName(name: string): NameDate | null {
  const text = name.replace(ID, '');
  for (const match of text.matchAll(DAY)) {
    const day = [match[1], match[3], match[4]];
    const rest = text.slice(match.index + match[0].length);
    const time = timeAtStart(rest);
    const exact = time && localOf([...day, ...time]);
    if (exact) return { local: exact, hasTime: true, isUtc: name.startsWith('PXL_') };
    // Noon stays on the same day in nearly every zone, which matters for an export's file time.
    const noon = /^\d/.test(rest) ? null : localOf([...day, '12']);
    if (noon) return { local: noon, hasTime: false, isUtc: false };
  }
  return null;
}
