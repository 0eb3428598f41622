// Other people choose the ids of their items and files, and a server can pass on any of them. So
// nothing that arrives may take an id that is the account's own, or another author's.
import { itemWrites } from '../library/item-rows.ts';
import { partsOf, type StoredFile, type StoredItem } from '../library/stored-item.ts';
import type { Database, Write } from '../ports/database.ts';
import { IN_LIST } from '../store/state.ts';
import { fileIdList } from './shared-files.ts';

/** Someone else's item, with exactly the files that one collection gives of it. */
export interface Arrival {
  itemId: string;
  authorId: string;
  files: StoredFile[];
}

async function column(db: Database, sql: string, ...lists: string[][]): Promise<string[]> {
  const values = lists.map((list) => JSON.stringify(list));
  return (await db.all<{ id: string }>(sql, values)).map(({ id }) => id);
}

/** Received items that hold an id which has turned out to be the account's own. */
export async function displacedBy(db: Database, own: StoredItem[]): Promise<string[]> {
  if (own.length === 0) return [];
  return column(
    db,
    `SELECT id FROM items WHERE EXISTS (SELECT 1 FROM items WHERE owned = 0) AND +owned = 0 AND id IN (
      SELECT value FROM json_each(?) UNION SELECT item_id FROM files WHERE id ${IN_LIST})`,
    own.map(({ id }) => id),
    own.flatMap(({ files }) => files.map(({ id }) => id)),
  );
}

async function receivedElsewhere(
  db: Database,
  collectionId: string,
  itemIds: string[],
): Promise<Map<string, Arrival>> {
  const rows = await db.all<Omit<Arrival, 'files'> & { files: string }>(
    `SELECT item_id AS itemId, author_id AS authorId, files FROM entries
      WHERE item_id ${IN_LIST} AND +collection_id != ? AND author_id IS NOT NULL`,
    [JSON.stringify(itemIds), collectionId],
  );
  return new Map(
    rows.map((row) => [row.itemId, { ...row, files: JSON.parse(row.files) as StoredFile[] }]),
  );
}

/** Gives a check that passes once for each file id, and only for the item that already has it. */
async function fileClaims(db: Database, items: Arrival[]): Promise<(item: Arrival) => boolean> {
  const rows = await db.all<{ id: string; item_id: string }>(
    `SELECT id, item_id FROM files WHERE id ${IN_LIST}`,
    [JSON.stringify(items.flatMap(({ files }) => files.map(({ id }) => id)))],
  );
  const holders = new Map(rows.map((row) => [row.id, row.item_id]));
  return ({ itemId, files }) => {
    if (files.some(({ id }) => (holders.get(id) ?? itemId) !== itemId)) return false;
    for (const { id } of files) holders.set(id, itemId);
    return true;
  };
}

/** A received item is always rebuilt from one entry, so it lasts exactly as long as any entry does. */
export async function entryChanges(
  db: Database,
  collectionId: string,
  arrivals: Arrival[],
  removedIds: string[],
): Promise<{ writes: Write[]; withdrawn: string[] }> {
  const named = [...new Set([...arrivals.map(({ itemId }) => itemId), ...removedIds])];
  if (named.length === 0) return { writes: [], withdrawn: [] };
  const own = new Set(
    await column(
      db,
      `SELECT id FROM items WHERE id ${IN_LIST} AND +owned = 1
        UNION SELECT id FROM purged_items WHERE id ${IN_LIST}`,
      named,
      named,
    ),
  );
  const others = named.filter((id) => !own.has(id));
  const elsewhere = await receivedElsewhere(db, collectionId, others);
  const claim = await fileClaims(db, [...arrivals, ...elsewhere.values()]);

  const accepted = arrivals.filter((arrival) => {
    const { itemId, authorId, files } = arrival;
    const isTaken = own.has(itemId) || (elsewhere.get(itemId)?.authorId ?? authorId) !== authorId;
    return !isTaken && partsOf(files) !== null && claim(arrival);
  });
  const latest = new Map(
    [...[...elsewhere.values()].filter(claim), ...accepted].map((item) => [
      item.itemId,
      item.files,
    ]),
  );
  const items = [...latest].map(([id, files]) => ({
    id,
    owned: false,
    revision: 0,
    record: {},
    files,
  }));
  const files = items.flatMap((item) => item.files);
  const kept = new Set(files.map(({ id }) => id));
  const before = await column(db, `SELECT id FROM files WHERE item_id ${IN_LIST}`, others);

  const leaving = [...removedIds, ...others].map((id) => [collectionId, id]);
  const writes: Write[] = [
    { sql: 'DELETE FROM entries WHERE collection_id = ? AND item_id = ?', rows: leaving },
    { sql: 'DELETE FROM comments WHERE collection_id = ? AND item_id = ?', rows: leaving },
    { sql: 'DELETE FROM items WHERE id = ?', rows: others.map((id) => [id]) },
    { sql: 'DELETE FROM files WHERE item_id = ?', rows: others.map((id) => [id]) },
    {
      sql: 'INSERT OR REPLACE INTO entries VALUES (?, ?, ?, ?, ?)',
      rows: accepted.map(({ itemId, authorId, files }) => [
        collectionId,
        itemId,
        fileIdList(files),
        authorId,
        JSON.stringify(files),
      ]),
    },
    ...itemWrites(items, files, []),
  ];
  return { writes, withdrawn: before.filter((id) => !kept.has(id)) };
}
