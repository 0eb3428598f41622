import type { KeyValueStore } from '@keepsake/core/ports/device';
import type { Database } from 'better-sqlite3';
import { onDisk, openSqlite } from './sqlite.ts';

export interface KeyValueFile extends KeyValueStore {
  close(): void;
}

/** An owner-only file that several processes can share. A removed value is overwritten. */
export function openKeyValueFile(path: string): KeyValueFile {
  let opened: Database | undefined;

  function use<T>(work: (db: Database) => T): T {
    return onDisk(() => {
      if (!opened) {
        const db = openSqlite(path);
        db.pragma('secure_delete = ON');
        db.exec('CREATE TABLE IF NOT EXISTS entries (name TEXT PRIMARY KEY, value TEXT NOT NULL)');
        opened = db;
      }
      return work(opened);
    });
  }

  return {
    async get(name) {
      const sql = 'SELECT value FROM entries WHERE name = ?';
      return use((db) => db.prepare<[string], string>(sql).pluck().get(name)) ?? null;
    },
    async set(name, value) {
      use((db) => db.prepare('INSERT OR REPLACE INTO entries VALUES (?, ?)').run(name, value));
    },
    async remove(name) {
      use((db) => db.prepare('DELETE FROM entries WHERE name = ?').run(name));
    },
    close() {
      opened?.close();
      opened = undefined;
    },
  };
}
