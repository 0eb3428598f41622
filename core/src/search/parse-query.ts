import { trimFillers, wordsOf } from './words.ts';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const YEAR = /^(19|20)\d\d$/;
const DAY = /^(0?[1-9]|[12]\d|3[01])(st|nd|rd|th)?$/;
const MONTH_NUMBER = /^(0?[1-9]|1[0-2])$/;

/** Something in the library that a query can name. */
export interface Known<T> {
  name: string;
  value: T;
}

export interface ParsedQuery<T> {
  /** A GLOB pattern for capture times. */
  taken: string | null;
  /** For each name in the query, everything that has that name. */
  named: T[][];
  /** What is left, to be found in pictures, file names and captions. */
  words: string[];
}

function monthOf(word: string): number {
  const isShort = word.length === 3 || word === 'sept';
  return MONTHS.findIndex((month) => month === word || (isShort && month.startsWith(word))) + 1;
}

/** Takes "2021", "june", "12 june 2021", "june 12th" or "2021-06-12" out of `words`. */
function takeDate(words: (string | null)[]): string | null {
  const take = (index: number, pattern: RegExp): number | null => {
    const word = words[index];
    if (!word || !pattern.test(word)) return null;
    words[index] = null;
    return parseInt(word, 10);
  };
  const yearAt = words.findIndex((word) => word && YEAR.test(word));
  const monthAt = words.findIndex((word) => word && monthOf(word) > 0);
  const year = take(yearAt, YEAR);
  let [month, day]: (number | null)[] = [null, null];
  if (monthAt >= 0) {
    month = monthOf(words[monthAt]!);
    words[monthAt] = null;
    day = take(monthAt - 1, DAY) ?? take(monthAt + 1, DAY);
  } else if (year) {
    month = take(yearAt + 1, MONTH_NUMBER);
    day = month && take(yearAt + 2, DAY);
  }
  const digits = (value?: number | null): string => (value ? String(value).padStart(2, '0') : '??');
  return year || month ? `${year ?? '????'}-${digits(month)}-${digits(day)}*` : null;
}

/** Names go first, the longest before others, so that "May" can be a person and "New York" one place. */
export function parseQuery<T>(text: string, known: Known<T>[]): ParsedQuery<T> {
  const byName = new Map<string, T[]>();
  for (const { name, value } of known) {
    const key = wordsOf(name).join(' ');
    byName.set(key, [...(byName.get(key) ?? []), value]);
  }
  const typed = wordsOf(text);
  const left: (string | null)[] = [...typed];
  const named: T[][] = [];
  for (let length = typed.length; length > 0; length--) {
    for (let start = 0; start + length <= typed.length; start++) {
      const phrase = typed.slice(start, start + length);
      const values = byName.get(phrase.join(' '));
      if (!values || left.slice(start, start + length).includes(null)) continue;
      if (trimFillers(phrase).length === 0 && length < typed.length) continue;
      named.push(values);
      left.fill(null, start, start + length);
    }
  }
  const taken = takeDate(left);
  return { taken, named, words: trimFillers(left.filter((word) => word !== null)) };
}
