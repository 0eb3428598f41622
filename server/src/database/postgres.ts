import { Kysely, PostgresDialect } from 'kysely';
import type { Log } from '../context.ts';
import type { Database } from './database.ts';
import type { Tables } from './tables.ts';

export async function openPostgres(url: string, log: Log): Promise<Database> {
  const { Pool, TypeOverrides, types } = await import('pg');
  // Sizes, times and their sums all fit a double, and SQLite gives them as numbers too.
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  numbers.setTypeParser(types.builtins.NUMERIC, Number);

  const pool = new Pool({ connectionString: url, types: numbers, connectionTimeoutMillis: 30_000 });
  const lost = (error: Error): void => log.warn({ err: error }, 'lost a database connection');
  pool.on('connect', (client) => client.on('error', lost));
  // The pool repeats an idle client's error, and would end the process if nobody listened.
  pool.on('error', () => undefined);

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return { db, durable: async () => undefined, close: () => db.destroy() };
}
