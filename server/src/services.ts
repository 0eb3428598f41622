import { mkdir } from 'node:fs/promises';
import { pino, type DestinationStream } from 'pino';
import { systemClock, type Clock } from './clock.ts';
import type { Context } from './context.ts';
import type { Database } from './database/database.ts';
import { migrate } from './database/migrate.ts';
import { openDatabase } from './database/open.ts';
import { migrations } from './database/tables.ts';
import { SettingError, type Settings } from './settings.ts';
import { Locations, locationsOf } from './storage/locations.ts';
import type { StorageContext } from './storage/objects.ts';
import { Upkeep } from './storage/upkeep.ts';

/** Parts that a test or an embedding program supplies itself. */
export interface Overrides {
  clock?: Clock;
  database?: Database;
  logTo?: DestinationStream;
}

/** All that the server and the admin commands stand on. */
export interface Services extends Context, StorageContext {
  database: Database;
  upkeep: Upkeep;
  close(): Promise<void>;
}

export async function openServices(
  settings: Settings,
  { clock = systemClock, logTo = process.stderr, ...overrides }: Overrides = {},
): Promise<Services> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 }).catch((cause: Error) => {
    throw new SettingError('dataDir', `cannot be created: ${cause.message}`, { cause });
  });
  const log = pino({ level: settings.logLevel }, logTo);
  const database = overrides.database ?? (await openDatabase(settings, log));
  try {
    await migrate(database.db, migrations);
    const context = { db: database.db, clock, log, settings };
    const locations = new Locations(context, locationsOf(settings));
    await locations.open();
    const storage = { ...context, locations, durable: database.durable };
    const upkeep = new Upkeep(storage);
    const close = async (): Promise<void> => {
      await upkeep.stop();
      await database.close();
    };
    return { ...storage, database, upkeep, close };
  } catch (error) {
    await database.close();
    throw error;
  }
}
