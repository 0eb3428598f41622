import type { DaySpan } from './api.ts';

const AWAY_KM = 80;
const EARTH_RADIUS_KM = 6371;
/** Home is judged from this many located days to either side, since people move house. */
const HOME_WINDOW = 90;
const LONGEST_TRIP_DAYS = 45;
const LONGEST_OCCASION_DAYS = 3;
/** A trip goes on across this many days that say nothing of where they were spent. */
const SILENT_DAYS = 2;
const FEWEST_ITEMS = 8;
const BUSY_ITEMS = 15;
const BUSY_TIMES_USUAL = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

export interface Point {
  lat: number;
  lng: number;
}

export interface DayFacts {
  day: string;
  count: number;
  /** Where one of its items was taken. */
  at: Point | null;
}

export interface Story extends DaySpan {
  kind: 'trip' | 'occasion';
}

function kilometres(a: Point, b: Point): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  const chord =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The days spent far from home, which is the half-degree square seen on most of the days around. */
function awayDays(days: DayFacts[]): Set<string> {
  const located = days.flatMap(({ day, at }) =>
    at ? [{ day, at, square: `${Math.round(at.lat * 2)} ${Math.round(at.lng * 2)}` }] : [],
  );
  const seen = new Map<string, { days: number; at: Point }>();
  function count(index: number, by: 1 | -1): void {
    if (!located[index]) return;
    const { square, at } = located[index];
    const total = (seen.get(square)?.days ?? 0) + by;
    if (total === 0) seen.delete(square);
    else seen.set(square, { days: total, at });
  }

  for (let index = 0; index < HOME_WINDOW; index++) count(index, 1);
  const away = located.filter(({ at }, index) => {
    count(index + HOME_WINDOW, 1);
    count(index - HOME_WINDOW - 1, -1);
    const home = [...seen.values()].reduce((a, b) => (b.days > a.days ? b : a));
    return kilometres(at, home.at) > AWAY_KM;
  });
  return new Set(away.map(({ day }) => day));
}

/** Finds trips and occasions among days that come oldest first, and gives them in that order. */
export function findStories(days: DayFacts[]): Story[] {
  const away = awayDays(days);
  const usual = days.map(({ count }) => count).sort((a, b) => a - b)[(days.length - 1) >> 1] ?? 0;
  const busy = Math.max(BUSY_ITEMS, usual * BUSY_TIMES_USUAL);
  const runs: (Story & { count: number })[] = [];
  let open: (typeof runs)[number] | null = null;

  for (const { day, count, at } of days) {
    const gap: number = open ? daysBetween(open.to, day) : Infinity;
    const isTravelling: boolean = open?.kind === 'trip' && gap <= SILENT_DAYS + 1;
    const kind = away.has(day) ? 'trip' : count >= busy ? 'occasion' : null;
    if (isTravelling && !at && kind === null) continue;
    if (open && (isTravelling ? kind === 'trip' || !at : kind === open.kind && gap === 1)) {
      open.to = day;
      open.count += count;
    } else {
      open = kind && { kind, from: day, to: day, count };
      if (open) runs.push(open);
    }
  }

  return runs
    .filter(({ kind, from, to, count }) => {
      const longest = kind === 'trip' ? LONGEST_TRIP_DAYS : LONGEST_OCCASION_DAYS;
      return count >= FEWEST_ITEMS && daysBetween(from, to) < longest;
    })
    .map(({ kind, from, to }) => ({ kind, from, to }));
}
