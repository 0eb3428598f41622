import { partOf, required } from '../database/columns.ts';
import type { Migrations } from '../database/migrate.ts';

export interface QuotaRow {
  account_id: string;
  /** Null follows the server's free quota. */
  quota_bytes: number | null;
  used_bytes: number;
  reserved_bytes: number;
  /** Stored previews, which cost no quota. */
  preview_bytes: number;
}

export interface QuotaTables {
  quotas: QuotaRow;
}

export const quotaMigrations: Migrations = {
  '0003-quotas': {
    up: (db) =>
      db.schema
        .createTable('quotas')
        .addColumn('account_id', 'text', (column) => partOf('accounts.id')(column).primaryKey())
        .addColumn('quota_bytes', 'bigint')
        .addColumn('used_bytes', 'bigint', required)
        .addColumn('reserved_bytes', 'bigint', required)
        .addColumn('preview_bytes', 'bigint', required)
        .execute(),
  },
};
