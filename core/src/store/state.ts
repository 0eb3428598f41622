import type { Database, Write } from '../ports/database.ts';

/** Reads one named JSON value of the account's database. */
export async function readState<T>(db: Database, name: string): Promise<T | null> {
  const [row] = await db.all<{ value: string }>('SELECT value FROM state WHERE name = ?', [name]);
  return row ? (JSON.parse(row.value) as T) : null;
}

export function stateWrite(name: string, value: unknown): Write {
  return {
    sql: 'INSERT OR REPLACE INTO state VALUES (?, ?)',
    rows: [[name, JSON.stringify(value)]],
  };
}

/** Matches a column against a list of any length, passed as one JSON value. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
