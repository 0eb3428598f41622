import { KeepsakeError } from '@keepsake/core';
import type { Database, Databases, SqlValue, Write } from '@keepsake/core/ports/database';
import { Mutex } from 'async-mutex';
import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { isDiskFull } from './storage';

/** A folder for each account, so that removing it takes the write-ahead log too. */
function folderOf(accountId: string): Directory {
  // Ids are case-sensitive, and a simulator's disk is not.
  const name = accountId.replace(/[^a-z0-9-]/g, (letter) => `_${letter.charCodeAt(0)}_`);
  return new Directory(Paths.document, 'accounts', name);
}

async function transact(db: SQLiteDatabase, writes: Write[]): Promise<void> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    for (const { sql, rows } of writes) {
      if (rows.length === 0) continue;
      const statement = await db.prepareAsync(sql);
      try {
        for (const values of rows) await statement.executeAsync(values);
      } finally {
        // After a failed step it only repeats that step's error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    }
    await db.execAsync('COMMIT');
  } catch (cause) {
    // On a full disk SQLite has already rolled back.
    if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
    throw isDiskFull(cause) ? new KeepsakeError('disk_full', {}, { cause }) : cause;
  }
}

async function open(accountId: string): Promise<Database> {
  const folder = folderOf(accountId);
  folder.create({ intermediates: true, idempotent: true });
  const path = decodeURIComponent(new URL(folder.uri).pathname);
  const db = await openDatabaseAsync('library.db', { useNewConnection: true }, path);
  await db.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON',
  );
  // The library's own transactions let any other call on the connection join them.
  const turn = new Mutex();
  return {
    all: <Row>(sql: string, values: SqlValue[] = []) =>
      turn.runExclusive(() => db.getAllAsync<Row>(sql, values)),
    write: (writes) => turn.runExclusive(() => transact(db, writes)),
    close: () => turn.runExclusive(() => db.closeAsync()),
  };
}

export const databases: Databases = {
  open,
  async remove(accountId) {
    const folder = folderOf(accountId);
    if (folder.exists) folder.delete();
  },
};
