import { key, partOf, required, type Flag } from '../database/columns.ts';
import type { Migrations } from '../database/migrate.ts';

export interface LinkRow {
  id: string;
  owner_id: string;
  collection_id: string;
  proof_hash: string;
  password_hash: string | null;
  expires_at: number | null;
  can_view: Flag;
  disabled: Flag;
}

export interface DeliveryRow {
  /** That of its upload. */
  id: string;
  link_id: string;
  owner_id: string;
  size: number;
  /** The file's key and name, sealed to the link's public key. */
  note: string;
}

export interface LinkTables {
  links: LinkRow;
  /** A row outlives its upload until the owner has also filed the item in the album. */
  deliveries: DeliveryRow;
}

export const linkMigrations: Migrations = {
  '0030-links': {
    async up(db) {
      await db.schema
        .createTable('links')
        .addColumn('id', 'text', key)
        .addColumn('owner_id', 'text', partOf('accounts.id'))
        .addColumn('collection_id', 'text', partOf('collections.id'))
        .addColumn('proof_hash', 'text', required)
        .addColumn('password_hash', 'text')
        .addColumn('expires_at', 'bigint')
        .addColumn('can_view', 'integer', required)
        .addColumn('disabled', 'integer', required)
        .execute();
      await db.schema
        .createTable('deliveries')
        .addColumn('id', 'text', key)
        .addColumn('link_id', 'text', partOf('links.id'))
        .addColumn('owner_id', 'text', required)
        .addColumn('size', 'bigint', required)
        .addColumn('note', 'text', required)
        .execute();
      await db.schema.createIndex('links_by_owner').on('links').column('owner_id').execute();
      await db.schema
        .createIndex('deliveries_by_owner')
        .on('deliveries')
        .columns(['owner_id', 'id'])
        .execute();
    },
  },
};
