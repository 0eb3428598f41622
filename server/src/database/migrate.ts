import { Migrator, type Migration } from 'kysely/migration';
import type { Db } from './tables.ts';

/** One feature's migrations. Those of all features run in the order of their names. */
export type Migrations = Record<string, Migration>;

export async function migrate(db: Db, features: Migrations[]): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => Object.assign({}, ...features) },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
