import { join } from 'node:path';
import type { Log } from '../context.ts';
import { SettingError, type Settings } from '../settings.ts';
import type { Database } from './database.ts';
import { openPostgres } from './postgres.ts';
import { openSqlite } from './sqlite.ts';

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'keepsake.db');
}

export async function openDatabase(settings: Settings, log: Log): Promise<Database> {
  if (!settings.database) return openSqlite(sqlitePath(settings.dataDir));
  const database = await openPostgres(settings.database, log);
  try {
    await database.db.connection().execute(async () => undefined);
    return database;
  } catch (cause) {
    await database.close();
    throw new SettingError('database', `cannot be reached: ${(cause as Error).message}`, { cause });
  }
}
