import type { Database, SqlValue } from '../ports/database.ts';
import { IN_LIST } from '../store/state.ts';
import type { DayCount, Tile, TileWindow, View } from './api.ts';

interface Selection {
  /** A FROM clause with its WHERE, to which conditions can be added. */
  from: string;
  values: SqlValue[];
}

/** Past this, walking the library in order of time beats sorting the album for each window. */
const LARGE_ALBUM = 3000;

/** Whether all of a view is read, or only a few of its items. */
type Extent = 'whole' | 'window';

async function selectAlbum(db: Database, albumId: string, extent: Extent): Promise<Selection> {
  const [beyond] = await db.all(
    'SELECT 1 FROM album_items WHERE collection_id = ? LIMIT 1 OFFSET ?',
    [albumId, LARGE_ALBUM],
  );
  const members = 'IN (SELECT item_id FROM album_items WHERE collection_id = ?)';
  // For a whole walk, gathering the album's ids first is twice as fast as asking at each item.
  const isMember =
    extent === 'whole'
      ? `+id ${members}`
      : 'EXISTS (SELECT 1 FROM album_items WHERE collection_id = ? AND item_id = items.id)';
  const from = beyond
    ? `items WHERE ${isMember} AND place = 'gallery'`
    : `items WHERE id ${members} AND +place = 'gallery'`;
  return { from, values: [albumId] };
}

async function select(db: Database, view: View, extent: Extent = 'whole'): Promise<Selection> {
  switch (view.name) {
    case 'album':
      return selectAlbum(db, view.albumId, extent);
    case 'items':
      return {
        from: `items WHERE id ${IN_LIST} AND +place = 'gallery'`,
        values: [JSON.stringify(view.ids)],
      };
    case 'favourites':
      return { from: `items WHERE place = 'gallery' AND owned = 1 AND favourite = 1`, values: [] };
    case 'trash':
    case 'hiddenTrash':
      // An item without a date here is waiting to be deleted for ever.
      return {
        from: `items WHERE place = 'trash' AND owned = 1 AND hidden = ? AND trashed_at IS NOT NULL`,
        values: [Number(view.name === 'hiddenTrash')],
      };
    default:
      return { from: 'items WHERE place = ? AND owned = 1', values: [view.name] };
  }
}

export async function viewCount(db: Database, view: View): Promise<number> {
  const { from, values } = await select(db, view);
  return (await db.all<{ count: number }>(`SELECT count(*) AS count FROM ${from}`, values))[0]!
    .count;
}

export async function viewDays(db: Database, view: View): Promise<DayCount[]> {
  const { from, values } = await select(db, view);
  const perDay = (source: string): string =>
    `SELECT substr(taken_local, 1, 10) AS day, count(*) AS count FROM ${source} GROUP BY 1`;
  const waiting = view.name === 'gallery' ? `UNION ALL ${perDay('waiting_assets')}` : '';
  return db.all<DayCount>(
    `SELECT day, sum(count) AS count FROM (${perDay(from)} ${waiting}) GROUP BY day ORDER BY day DESC`,
    values,
  );
}

type TileRow = Omit<Tile, 'favourite' | 'waiting'> & { favourite: number; waiting: number };

export async function viewTiles(db: Database, view: View, window: TileWindow): Promise<Tile[]> {
  const { from, values } = await select(db, view, 'window');
  const dayEnd = `${window.day}U`;
  const waiting = `UNION ALL SELECT id, kind, name, taken_local, NULL, NULL, NULL, 0, NULL, 1, local_uri
    FROM waiting_assets WHERE taken_local < ?`;
  const withWaiting = view.name === 'gallery';
  const rows = await db.all<TileRow>(
    `SELECT id, type, name, taken_local AS takenLocal, duration AS durationSeconds,
      preview_id AS previewId, blurhash, favourite, trashed_at AS trashedAt, 0 AS waiting, NULL AS localUri
    FROM ${from} AND taken_local < ? ${withWaiting ? waiting : ''}
    ORDER BY takenLocal DESC, id DESC LIMIT ? OFFSET ?`,
    [...values, dayEnd, ...(withWaiting ? [dayEnd] : []), window.limit, window.offset],
  );
  return rows.map((row) => ({
    ...row,
    favourite: row.favourite === 1,
    waiting: row.waiting === 1,
  }));
}

export async function viewIds(db: Database, view: View): Promise<string[]> {
  const { from, values } = await select(db, view);
  const sql = `SELECT id FROM ${from} ORDER BY taken_local DESC, id DESC`;
  return (await db.all<{ id: string }>(sql, values)).map(({ id }) => id);
}
