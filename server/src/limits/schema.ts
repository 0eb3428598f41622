import { partOf, required } from '../database/columns.ts';
import type { Migrations } from '../database/migrate.ts';

export interface LimitTables {
  /** About how much of the database each account's items, album entries and links take. */
  record_totals: { account_id: string; bytes: number };
}

export const limitMigrations: Migrations = {
  '0040-record-totals': {
    up: (db) =>
      db.schema
        .createTable('record_totals')
        .addColumn('account_id', 'text', (column) => partOf('accounts.id')(column).primaryKey())
        .addColumn('bytes', 'bigint', required)
        .execute(),
  },
};
