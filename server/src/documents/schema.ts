import { partOf, required } from '../database/columns.ts';
import type { Migrations } from '../database/migrate.ts';

export interface DocumentTables {
  documents: { account_id: string; id: string; revision: number; record: string };
}

export const documentMigrations: Migrations = {
  '0020-documents': {
    up: (db) =>
      db.schema
        .createTable('documents')
        .addColumn('account_id', 'text', partOf('accounts.id'))
        .addColumn('id', 'text', required)
        .addColumn('revision', 'integer', required)
        .addColumn('record', 'text', required)
        .addPrimaryKeyConstraint('documents_key', ['account_id', 'id'])
        .execute(),
  },
};
