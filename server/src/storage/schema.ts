import { sql } from 'kysely';
import { key, required } from '../database/columns.ts';
import type { Migrations } from '../database/migrate.ts';

export interface ObjectRow {
  id: string;
  owner_id: string;
  size: number;
  /**
   * The row comes before the bytes, as `writing`, so bytes without a row belong to nobody. A
   * `stale` object holds bytes that no piece uses, and waits to be rewritten or removed.
   */
  state: 'writing' | 'live' | 'stale';
  /** When upkeep should next look at an object that is not `live`. */
  due_at: number;
}

/** A run of one file's chunks, and where it lies in an object. */
export interface PieceRow {
  /** A stored file, or an open upload. */
  file_id: string;
  first: number;
  count: number;
  object_id: string;
  offset: number;
  length: number;
  /** Each chunk's CRC-32, as eight hex digits. It finds rot; devices find forgery. */
  checksums: string;
}

export interface TaskRow {
  location: string;
  object_id: string;
  action: 'copy' | 'remove';
  due_at: number;
}

export interface StorageTables {
  objects: ObjectRow;
  pieces: PieceRow;
  /** Every location that was ever set up, with the file system that it was last seen on. */
  locations: { name: string; volume: string };
  /** What each location still has to do. */
  location_tasks: TaskRow;
}

export const storageMigrations: Migrations = {
  '0005-storage': {
    async up(db) {
      await db.schema
        .createTable('objects')
        .addColumn('id', 'text', key)
        .addColumn('owner_id', 'text', required)
        .addColumn('size', 'integer', required)
        .addColumn('state', 'text', required)
        .addColumn('due_at', 'bigint', required)
        .execute();
      await db.schema
        .createTable('pieces')
        .addColumn('file_id', 'text', required)
        .addColumn('first', 'integer', required)
        .addColumn('count', 'integer', required)
        .addColumn('object_id', 'text', (column) => column.notNull().references('objects.id'))
        .addColumn('offset', 'integer', required)
        .addColumn('length', 'integer', required)
        .addColumn('checksums', 'text', required)
        .addPrimaryKeyConstraint('pieces_key', ['file_id', 'first'])
        .execute();
      await db.schema
        .createTable('locations')
        .addColumn('name', 'text', key)
        .addColumn('volume', 'text', required)
        .execute();
      await db.schema
        .createTable('location_tasks')
        .addColumn('location', 'text', required)
        .addColumn('object_id', 'text', required)
        .addColumn('action', 'text', required)
        .addColumn('due_at', 'bigint', required)
        .addPrimaryKeyConstraint('location_tasks_key', ['object_id', 'location'])
        .execute();

      for (const index of [
        sql`objects_due on objects (due_at) where state <> 'live'`,
        sql`objects_by_owner on objects (owner_id)`,
        sql`pieces_by_object on pieces (object_id)`,
        sql`location_tasks_due on location_tasks (location, due_at)`,
      ]) {
        await sql`create index ${index}`.execute(db);
      }
    },
  },
};
