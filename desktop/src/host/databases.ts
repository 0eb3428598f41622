import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database, Databases, SqlValue, Write } from '@keepsake/core/ports/database';
import type { Statement } from 'better-sqlite3';
import { onDisk, openSqlite } from './sqlite.ts';

const MOST_STATEMENTS = 500;
const CACHE_KIB = 16 * 1024;
/** A checkpoint syncs, and so stops this thread for as long as a disk that is busy with photos takes. */
const CHECKPOINT_PAGES = 16_000;

type Bound = SqlValue[] | Record<number, SqlValue>;

interface Prepared {
  statement: Statement<[Bound], Record<string, unknown>>;
  bind(values: SqlValue[]): Bound;
}

/** better-sqlite3 takes `?1` for a name, where SQLite itself takes it for a position. */
function byNumber(values: SqlValue[]): Bound {
  const bound: Record<number, SqlValue> = {};
  values.forEach((value, index) => (bound[index + 1] = value));
  return bound;
}

/** A `Buffer`'s `slice` does not copy, so the engine is given plain arrays. */
function withPlainBlobs(rows: Record<string, unknown>[]): unknown[] {
  for (const row of rows) {
    for (const column in row) {
      const value = row[column];
      if (Buffer.isBuffer(value)) {
        row[column] = new Uint8Array(value.buffer, value.byteOffset, value.length);
      }
    }
  }
  return rows;
}

function openDatabase(path: string): Database {
  const db = openSqlite(path);
  // A power cut may undo the last commits but cannot corrupt. The server's copy is what counts.
  onDisk(() => db.pragma('journal_mode = WAL'));
  db.pragma('synchronous = NORMAL');
  db.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  db.pragma('temp_store = MEMORY');
  db.pragma(`cache_size = -${CACHE_KIB}`);

  const statements = new Map<string, Prepared>();
  function prepared(sql: string): Prepared {
    if (!statements.has(sql)) {
      if (statements.size >= MOST_STATEMENTS) statements.clear();
      statements.set(sql, {
        statement: db.prepare<[Bound], Record<string, unknown>>(sql),
        bind: /\?\d/.test(sql) ? byNumber : (values) => values,
      });
    }
    return statements.get(sql)!;
  }

  const transaction = db.transaction((writes: Write[]) => {
    for (const { sql, rows } of writes) {
      if (rows.length === 0) continue;
      const { statement, bind } = prepared(sql);
      for (const row of rows) statement.run(bind(row));
    }
  });

  return {
    async all<Row>(sql: string, values: SqlValue[] = []) {
      const { statement, bind } = prepared(sql);
      return withPlainBlobs(onDisk(() => statement.all(bind(values)))) as Row[];
    },
    // A deferred transaction would fail, not wait, when another process wrote first.
    write: async (writes) => onDisk(() => transaction.immediate(writes)),
    close: async () => void db.close(),
  };
}

export function createDatabases(folder: string): Databases {
  const pathOf = (accountId: string): string => join(folder, `${encodeURIComponent(accountId)}.db`);
  return {
    open: async (accountId) => openDatabase(pathOf(accountId)),
    async remove(accountId) {
      for (const ending of ['-wal', '-shm', '']) {
        await rm(pathOf(accountId) + ending, { force: true });
      }
    },
  };
}
