import type { CollectionRecord } from '@keepsake/protocol';
import { sql } from 'kysely';
import { key, partOf, required, type Flag } from '../database/columns.ts';
import type { Migrations } from '../database/migrate.ts';

export interface CollectionRow {
  id: string;
  owner_id: string;
  type: CollectionRecord['type'];
  revision: number;
  key_version: number;
  deleted: Flag;
  record: string;
  signature: string;
  roster: string | null;
  /** The last timestamp given to one of its entries. */
  changed_at: number;
  entry_count: number;
}

export interface ItemRow {
  id: string;
  owner_id: string;
  revision: number;
  /** Null once the item is purged. */
  record: string | null;
  hidden: Flag;
  tombstone: string | null;
  /** Set while the item waits in the trash. */
  trashed_at: number | null;
}

export interface FileRow {
  id: string;
  item_id: string;
  owner_id: string;
  kind: 'content' | 'preview';
  size: number;
  hash: string;
  record: string;
  signature: string;
  /** The wrap for the owner's library, which every file has. */
  wrap: string;
  /** The upload that last repaired it. */
  repair_id: string | null;
}

export interface LibraryTables {
  collections: CollectionRow;
  items: ItemRow;
  files: FileRow;
  entries: { collection_id: string; item_id: string; changed_at: number; removed: Flag };
  /** For collections other than the library. */
  wraps: {
    collection_id: string;
    item_id: string;
    file_id: string;
    wrap: string;
    key_version: number;
  };
}

export const libraryMigrations: Migrations = {
  '0004-library': {
    async up(db) {
      await db.schema
        .createTable('collections')
        .addColumn('id', 'text', key)
        .addColumn('owner_id', 'text', partOf('accounts.id'))
        .addColumn('type', 'text', required)
        .addColumn('revision', 'integer', required)
        .addColumn('key_version', 'integer', required)
        .addColumn('deleted', 'integer', required)
        .addColumn('changed_at', 'bigint', required)
        .addColumn('entry_count', 'bigint', required)
        .addColumn('signature', 'text', required)
        .addColumn('record', 'text', required)
        .addColumn('roster', 'text')
        .execute();
      await db.schema
        .createTable('items')
        .addColumn('id', 'text', key)
        .addColumn('owner_id', 'text', partOf('accounts.id'))
        .addColumn('revision', 'integer', required)
        .addColumn('hidden', 'integer', required)
        .addColumn('trashed_at', 'bigint')
        .addColumn('record', 'text')
        .addColumn('tombstone', 'text')
        .execute();
      await db.schema
        .createTable('files')
        .addColumn('id', 'text', key)
        .addColumn('item_id', 'text', partOf('items.id'))
        .addColumn('owner_id', 'text', required)
        .addColumn('kind', 'text', required)
        .addColumn('size', 'bigint', required)
        .addColumn('hash', 'text', required)
        .addColumn('repair_id', 'text')
        .addColumn('wrap', 'text', required)
        .addColumn('signature', 'text', required)
        .addColumn('record', 'text', required)
        .addUniqueConstraint('files_by_hash', ['owner_id', 'hash'])
        .execute();
      await db.schema
        .createTable('entries')
        .addColumn('collection_id', 'text', partOf('collections.id'))
        // It outlives an erased account's item, to tell the other members' devices of the removal.
        .addColumn('item_id', 'text', required)
        .addColumn('changed_at', 'bigint', required)
        .addColumn('removed', 'integer', required)
        .addPrimaryKeyConstraint('entries_key', ['item_id', 'collection_id'])
        .addUniqueConstraint('entries_by_change', ['collection_id', 'changed_at'])
        .execute();
      await db.schema
        .createTable('wraps')
        .addColumn('collection_id', 'text', partOf('collections.id'))
        .addColumn('item_id', 'text', required)
        .addColumn('file_id', 'text', partOf('files.id'))
        .addColumn('wrap', 'text', required)
        .addColumn('key_version', 'integer', required)
        .addPrimaryKeyConstraint('wraps_key', ['collection_id', 'item_id', 'file_id'])
        .execute();

      for (const index of [
        sql`collections_by_owner on collections (owner_id, type)`,
        sql`items_by_owner on items (owner_id)`,
        sql`items_in_trash on items (trashed_at) where trashed_at is not null`,
        sql`files_by_item on files (item_id)`,
        sql`files_by_repair on files (repair_id) where repair_id is not null`,
        sql`wraps_by_file on wraps (file_id)`,
      ]) {
        await sql`create index ${index}`.execute(db);
      }
    },
  },
};
