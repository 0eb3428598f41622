import type { Database } from '../ports/database.ts';
import type { Finder } from './finder.ts';
import { SEARCHABLE } from './schema.ts';

const MAX_CHIPS = 8;
const THINGS = ['beach', 'mountain', 'flower', 'food', 'dog', 'cat', 'sunset', 'document'];

export async function commonPlaces(db: Database): Promise<string[]> {
  const rows = await db.all<{ name: string }>(
    `SELECT item_places.name FROM item_places JOIN items ON id = item_id
    WHERE position = 0 AND ${SEARCHABLE} GROUP BY 1 ORDER BY count(*) DESC, 1 LIMIT ?`,
    [MAX_CHIPS],
  );
  return rows.map(({ name }) => name);
}

export async function commonThings(finder: Finder): Promise<string[]> {
  const things: string[] = [];
  for (const thing of THINGS) {
    if ((await finder.showing(thing, null, MAX_CHIPS)).length > 0) things.push(thing);
  }
  return things;
}
