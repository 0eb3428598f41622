import type { DayCount, LibraryApi, Tile, TileWindow, View } from '@keepsake/core';

/** Tiles read on each side, so that paging quickly never waits for the next read. */
const REACH = 20;
const SEARCH_PAGE = 500;

export interface Spot {
  itemId: string;
  index: number;
}

/** A stretch of a view. */
export interface Stretch {
  start: number;
  tiles: Tile[];
  total: number;
  /** The item that was looked for, and where it is. If it has gone, where its successor is. */
  around: Spot;
}

type Library = Pick<LibraryApi, 'days' | 'tiles' | 'items'>;

const tilesIn = (days: DayCount[]): number => days.reduce((sum, { count }) => sum + count, 0);

function windowAt(days: DayCount[], start: number, limit: number): TileWindow | null {
  let offset = start;
  for (const { day, count } of days) {
    if (offset < count) return { day, offset, limit };
    offset -= count;
  }
  return null;
}

async function indexByDay(
  library: Library,
  view: View,
  days: DayCount[],
  id: string,
): Promise<number | null> {
  const [item] = await library.items([id]);
  const at = days.findIndex(({ day }) => item?.takenLocal.startsWith(day));
  const { day = '', count = 0 } = days[at] ?? {};
  for (let offset = 0; offset < count; offset += SEARCH_PAGE) {
    const tiles = await library.tiles(view, { day, offset, limit: SEARCH_PAGE });
    const found = tiles.findIndex((tile) => tile.id === id);
    if (found >= 0) return tilesIn(days.slice(0, at)) + offset + found;
  }
  return null;
}

/** Follows an item as a backup or another device adds and removes others around it. */
export async function findPlace(
  library: Library,
  view: View,
  { itemId, index }: Spot,
): Promise<Stretch> {
  const days = await library.days(view);
  const total = tilesIn(days);

  async function readAround(wanted: number): Promise<Stretch> {
    const middle = Math.max(0, Math.min(total - 1, wanted));
    const start = Math.max(0, middle - REACH);
    const window = windowAt(days, start, 2 * REACH + 1);
    const tiles = window ? await library.tiles(view, window) : [];
    return { start, tiles, total, around: { itemId, index: middle } };
  }

  const guess = await readAround(index);
  const near = guess.tiles.findIndex(({ id }) => id === itemId);
  const found = near >= 0 ? guess.start + near : await indexByDay(library, view, days, itemId);
  return found === null || found === guess.around.index ? guess : readAround(found);
}
