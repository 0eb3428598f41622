import type { Migrations } from '../database/migrate.ts';

export interface JobTables {
  /** A running job pushes `due_at` ahead of itself, which keeps other processes off it. */
  jobs: { name: string; due_at: number };
}

export const jobMigrations: Migrations = {
  '0002-jobs': {
    up: (db) =>
      db.schema
        .createTable('jobs')
        .addColumn('name', 'text', (column) => column.primaryKey())
        .addColumn('due_at', 'bigint', (column) => column.notNull())
        .execute(),
  },
};
