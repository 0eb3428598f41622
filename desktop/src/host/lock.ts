import { setTimeout as sleep } from 'node:timers/promises';
import { errnoOf } from './errno.ts';
import { openSqlite } from './sqlite.ts';

const RETRY_MS = 20;

/**
 * Takes a lock between processes, and returns the function that frees it, or null if it is taken.
 * SQLite's is the system's own file lock, so it ends the moment that its holder is killed.
 */
export function tryLock(path: string): (() => void) | null {
  const db = openSqlite(path, 0);
  try {
    db.pragma('journal_mode = MEMORY');
    db.exec('BEGIN IMMEDIATE');
    return () => void db.close();
  } catch (error) {
    db.close();
    if (errnoOf(error) === 'SQLITE_BUSY') return null;
    throw error;
  }
}

export async function withLock<T>(path: string, work: () => Promise<T>): Promise<T> {
  let unlock;
  while (!(unlock = tryLock(path))) await sleep(RETRY_MS);
  try {
    return await work();
  } finally {
    unlock();
  }
}
