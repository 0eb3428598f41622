import type { InsertObject } from 'kysely';
import type { Db, Tables } from './tables.ts';

/** Keeps a statement within the number of parameters that both databases take. */
const BATCH_ROWS = 1000;

/** Cuts rows into lists for one statement each. No rows give no list, since SQL has no empty one. */
export function batches<Row>(rows: Iterable<Row>): Row[][] {
  const all = [...rows];
  return Array.from({ length: Math.ceil(all.length / BATCH_ROWS) }, (_, index) =>
    all.slice(index * BATCH_ROWS, (index + 1) * BATCH_ROWS),
  );
}

/** Runs a query with an `in` list for each batch of distinct ids, and joins the results. */
export async function forIds<Row>(
  ids: Iterable<string>,
  query: (batch: string[]) => { execute(): Promise<Row[]> },
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const batch of batches(new Set(ids))) results.push(await query(batch).execute());
  return results.flat();
}

export function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Iterable<InsertObject<Tables, Table>>,
): Promise<void> {
  for (const batch of batches(rows)) await db.insertInto(table).values(batch).execute();
}
