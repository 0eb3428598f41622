import { KeepsakeError } from '@keepsake/protocol';
import type { Database } from '../ports/database.ts';

/** A feature's tables. Each step is a list of statements; a released step never changes. */
export interface Schema {
  name: string;
  steps: string[][];
}

/** Brings a feature's tables up to date. Refuses tables that a later release has changed. */
export async function migrate(db: Database, { name, steps }: Schema): Promise<void> {
  await db.write([
    {
      sql: 'CREATE TABLE IF NOT EXISTS schemas (name TEXT PRIMARY KEY, steps INTEGER)',
      rows: [[]],
    },
  ]);
  const [row] = await db.all<{ steps: number }>('SELECT steps FROM schemas WHERE name = ?', [name]);
  const done = row?.steps ?? 0;
  if (done > steps.length) throw new KeepsakeError('newer_format');
  if (done === steps.length) return;
  await db.write([
    ...steps.slice(done).flatMap((step) => step.map((sql) => ({ sql, rows: [[]] }))),
    { sql: 'INSERT OR REPLACE INTO schemas VALUES (?, ?)', rows: [[name, steps.length]] },
  ]);
}
