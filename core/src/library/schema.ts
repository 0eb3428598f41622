import type { Schema } from '../store/migrate.ts';

/** This device's index of what the server holds. It has no key in the clear. */
export const librarySchema: Schema = {
  name: 'library',
  steps: [
    [
      `CREATE TABLE state (name TEXT PRIMARY KEY, value TEXT NOT NULL)`,
      `CREATE TABLE collections (
        id TEXT PRIMARY KEY,
        record TEXT NOT NULL,
        signature TEXT NOT NULL,
        roster TEXT,
        owner_key TEXT NOT NULL,
        -- Null for the account's own.
        owner_email TEXT,
        -- Every change up to synced_to is here, except those below backfill_before, if it is set.
        synced_to INTEGER NOT NULL DEFAULT 0,
        backfill_before INTEGER
      )`,
      // Other people's collections that this device has dropped, and at which revision.
      `CREATE TABLE ended_collections (
        id TEXT PRIMARY KEY,
        revision INTEGER NOT NULL,
        has_left INTEGER NOT NULL
      ) WITHOUT ROWID`,
      // The columns from type on are derived from the item's record and files.
      `CREATE TABLE items (
        id TEXT PRIMARY KEY,
        owned INTEGER NOT NULL,
        revision INTEGER NOT NULL,
        record TEXT NOT NULL,
        type TEXT NOT NULL,
        name TEXT NOT NULL,
        taken_local TEXT NOT NULL,
        duration REAL,
        shown_file_id TEXT NOT NULL,
        preview_id TEXT,
        blurhash TEXT,
        live_id TEXT,
        stem TEXT NOT NULL,
        -- 'gallery', 'hidden' or 'trash'
        place TEXT NOT NULL,
        favourite INTEGER NOT NULL,
        trashed_at INTEGER,
        hidden INTEGER NOT NULL,
        lat REAL,
        lng REAL,
        -- What file_ids should be in a shared collection's entry.
        shared_file_ids TEXT NOT NULL,
        partner_id TEXT
      )`,
      `CREATE INDEX located_by_time ON items (place, taken_local, lat, lng, owned) WHERE lat IS NOT NULL`,
      `CREATE INDEX items_by_partner ON items (partner_id) WHERE partner_id IS NOT NULL`,
      `CREATE INDEX received_items ON items (id) WHERE owned = 0`,
      `CREATE INDEX items_by_time ON items (place, taken_local, id, owned)`,
      // Counts the gallery's days without sorting.
      `CREATE INDEX items_by_day ON items (place, substr(taken_local, 1, 10), owned, favourite, taken_local)`,
      `CREATE INDEX favourites_by_time ON items (place, taken_local, id, owned) WHERE favourite = 1`,
      `CREATE INDEX items_by_live_id ON items (live_id) WHERE live_id IS NOT NULL`,
      `CREATE INDEX items_by_stem ON items (stem)`,
      `CREATE TABLE files (
        item_id TEXT NOT NULL,
        id TEXT NOT NULL,
        role TEXT NOT NULL,
        size INTEGER NOT NULL,
        content_hash TEXT NOT NULL,
        record TEXT NOT NULL,
        digest TEXT NOT NULL,
        collection_id TEXT NOT NULL,
        key_version INTEGER NOT NULL,
        wrap TEXT NOT NULL,
        UNIQUE (item_id, id)
      )`,
      `CREATE INDEX files_by_size ON files (size, content_hash) WHERE role NOT IN ('preview', 'sidecar')`,
      `CREATE INDEX files_by_id ON files (id)`,
      `CREATE TABLE damaged_files (id TEXT PRIMARY KEY, item_id TEXT NOT NULL)`,
      `CREATE INDEX damaged_files_by_item ON damaged_files (item_id)`,
      `CREATE TABLE entries (
        collection_id TEXT NOT NULL,
        item_id TEXT NOT NULL,
        -- The files that have a wrap in this collection, as a sorted JSON array.
        file_ids TEXT NOT NULL,
        -- For someone else's item: whose it is, and its files as this collection gives them.
        author_id TEXT,
        files TEXT,
        PRIMARY KEY (collection_id, item_id)
      ) WITHOUT ROWID`,
      `CREATE INDEX entries_by_item ON entries (item_id)`,
      `CREATE TABLE comments (
        item_id TEXT NOT NULL,
        collection_id TEXT NOT NULL,
        id TEXT NOT NULL,
        author_id TEXT NOT NULL,
        created_at INTEGER NOT NULL,
        text TEXT NOT NULL,
        PRIMARY KEY (item_id, collection_id, id)
      )`,
      // What the queued actions will do to items and entries, shown as if it were done.
      `CREATE TABLE item_patches (id TEXT PRIMARY KEY, patch TEXT NOT NULL) WITHOUT ROWID`,
      `CREATE TABLE entry_patches (
        collection_id TEXT NOT NULL,
        item_id TEXT NOT NULL,
        present INTEGER NOT NULL,
        PRIMARY KEY (collection_id, item_id)
      ) WITHOUT ROWID`,
      `CREATE VIEW album_items AS
        SELECT collection_id, item_id FROM entries WHERE NOT EXISTS (SELECT 1 FROM entry_patches AS patch
          WHERE patch.collection_id = entries.collection_id AND patch.item_id = entries.item_id)
        UNION ALL SELECT collection_id, item_id FROM entry_patches WHERE present = 1`,
      `CREATE TABLE asset_tokens (token TEXT PRIMARY KEY, item_id TEXT NOT NULL) WITHOUT ROWID`,
      `CREATE TABLE purged_items (id TEXT PRIMARY KEY, revision INTEGER NOT NULL) WITHOUT ROWID`,
      `CREATE TABLE purged_files (
        size INTEGER NOT NULL,
        content_hash TEXT NOT NULL,
        item_id TEXT NOT NULL,
        PRIMARY KEY (size, content_hash)
      ) WITHOUT ROWID`,
      // Items that a restored server no longer lists.
      `CREATE TABLE lost_items (id TEXT PRIMARY KEY) WITHOUT ROWID`,
      `CREATE TABLE unreadable_entries (
        collection_id TEXT NOT NULL,
        item_id TEXT NOT NULL,
        PRIMARY KEY (collection_id, item_id)
      ) WITHOUT ROWID`,
    ],
  ],
};
