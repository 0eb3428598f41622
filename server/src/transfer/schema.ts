import type { UploadStart } from '@keepsake/protocol';
import { key, partOf, required } from '../database/columns.ts';
import type { Migrations } from '../database/migrate.ts';

export interface UploadRow {
  id: string;
  owner_id: string;
  kind: UploadStart['kind'];
  size: number;
  repairs: string | null;
  /** How many of its chunks have arrived. */
  received: number;
  touched_at: number;
  /** The collect link through which a guest sends it. */
  link_id: string | null;
  /** The quota that it holds: all of its size from the start, or for a guest what has arrived. */
  held: number;
}

export interface TransferTables {
  /** Open uploads only. One that is created and completed by one request never gets a row. */
  uploads: UploadRow;
}

export const transferMigrations: Migrations = {
  '0006-uploads': {
    async up(db) {
      await db.schema
        .createTable('uploads')
        .addColumn('id', 'text', key)
        .addColumn('owner_id', 'text', partOf('accounts.id'))
        .addColumn('kind', 'text', required)
        .addColumn('size', 'bigint', required)
        .addColumn('repairs', 'text')
        .addColumn('received', 'integer', required)
        .addColumn('touched_at', 'bigint', required)
        .addColumn('link_id', 'text')
        .addColumn('held', 'bigint', required)
        .execute();
      await db.schema.createIndex('uploads_by_owner').on('uploads').column('owner_id').execute();
    },
  },
};
