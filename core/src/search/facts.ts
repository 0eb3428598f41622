import { describeItem } from '../library/describe.ts';
import type { Library } from '../library/library.ts';
import { placeAt } from '../places/places.ts';
import type { Database, SqlValue } from '../ports/database.ts';
import { wordsOf } from './words.ts';

const PAGE = 500;

/** Brings the words and place names of new and changed items up to date. This needs no model. */
export async function indexFacts(db: Database, { store }: Pick<Library, 'store'>): Promise<void> {
  const stale = await db.all<{ id: string; revision: number; shown_file_id: string }>(
    `SELECT id, items.revision, items.shown_file_id FROM items LEFT JOIN item_words ON item_id = id
    WHERE owned = 1 AND (item_words.revision IS NOT items.revision
      OR item_words.shown_file_id IS NOT items.shown_file_id)`,
  );
  for (let at = 0; at < stale.length; at += PAGE) {
    const page = new Map(stale.slice(at, at + PAGE).map((row) => [row.id, row]));
    const words: SqlValue[][] = [];
    const places: SqlValue[][] = [];
    for (const stored of await store.items([...page.keys()])) {
      const { id, name, caption, lat, lng } = describeItem(stored, []);
      const { revision, shown_file_id } = page.get(id)!;
      words.push([
        id,
        revision,
        shown_file_id,
        ` ${wordsOf(`${name} ${caption ?? ''}`).join(' ')}`,
      ]);
      const place = lat === null || lng === null ? null : await placeAt(lat, lng);
      place?.names.forEach((placeName, position) => places.push([id, position, placeName]));
    }
    await db.write([
      {
        sql: 'DELETE FROM item_places WHERE item_id = ?',
        rows: [...page.keys()].map((id) => [id]),
      },
      { sql: 'INSERT INTO item_places VALUES (?, ?, ?)', rows: places },
      { sql: 'INSERT OR REPLACE INTO item_words VALUES (?, ?, ?, ?)', rows: words },
    ]);
  }
}

/** Removes all that was learnt of items that are deleted for ever. True if there were any. */
export async function dropOrphans(db: Database): Promise<boolean> {
  const gone = await db.all<{ id: string }>(
    `SELECT item_id AS id FROM item_words UNION SELECT item_id FROM indexed_items EXCEPT SELECT id FROM items`,
  );
  if (gone.length === 0) return false;
  const tables = ['item_words', 'item_places', 'indexed_items', 'embeddings', 'faces'];
  const rows = gone.map(({ id }) => [id]);
  await db.write(tables.map((table) => ({ sql: `DELETE FROM ${table} WHERE item_id = ?`, rows })));
  return true;
}
