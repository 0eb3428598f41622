import type { Database, SqlValue } from '../ports/database.ts';
import { IN_LIST } from '../store/state.ts';
import type { ExportSelection } from './api.ts';

export const HIDDEN_DIRECTORY = 'Hidden';

/** The items that go in one directory, oldest first. */
export interface Month {
  directory: string;
  ids: string[];
}

export interface Selected {
  months: Month[];
  count: number;
  bytes: number;
  hiddenLeftOut: number;
}

interface MonthRow {
  place: 'gallery' | 'hidden';
  month: string;
  ids: string;
  bytes: number;
}

function condition(what: ExportSelection): [string, SqlValue[]] {
  switch (what.kind) {
    case 'everything':
      return ['owned = 1', []];
    case 'album':
      return ['id IN (SELECT item_id FROM entries WHERE collection_id = ?)', [what.albumId]];
    case 'items':
      return [`id ${IN_LIST}`, [JSON.stringify(what.ids)]];
  }
}

/** One snapshot of ids alone, so that a library which changes meanwhile can make none be missed. */
export async function select(
  db: Database,
  what: ExportSelection,
  withHidden: boolean,
): Promise<Selected> {
  const [where, values] = condition(what);
  const rows = await db.all<MonthRow>(
    `SELECT place, substr(taken_local, 1, 7) AS month,
      json_group_array(id ORDER BY taken_local, id) AS ids,
      total((SELECT sum(size) FROM files WHERE item_id = items.id AND role <> 'preview')) AS bytes
    FROM items WHERE ${where} AND place <> 'trash' GROUP BY 1, 2 ORDER BY 1, 2`,
    values,
  );
  const selected: Selected = { months: [], count: 0, bytes: 0, hiddenLeftOut: 0 };
  for (const { place, month, bytes, ...row } of rows) {
    const ids = JSON.parse(row.ids) as string[];
    if (place === 'hidden' && !withHidden) {
      selected.hiddenLeftOut += ids.length;
      continue;
    }
    // A record's schema lets only digits into the month.
    const directory = `${place === 'hidden' ? `${HIDDEN_DIRECTORY}/` : ''}${month.replace('-', '/')}`;
    selected.months.push({ directory, ids });
    selected.count += ids.length;
    selected.bytes += bytes;
  }
  return selected;
}

export async function countUnreadable(db: Database, what: ExportSelection): Promise<number> {
  if (what.kind === 'items') return 0;
  const [row] = await db.all<{ count: number }>(
    `SELECT count(DISTINCT item_id) AS count FROM unreadable_entries
    ${what.kind === 'album' ? 'WHERE collection_id = ?' : ''}`,
    what.kind === 'album' ? [what.albumId] : [],
  );
  return row!.count;
}
