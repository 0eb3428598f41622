import type { Schema } from '../store/migrate.ts';

export const previewsSchema: Schema = {
  name: 'previews',
  steps: [
    [
      `CREATE INDEX items_without_preview ON items (taken_local, id)
        WHERE preview_id IS NULL AND owned = 1`,
      // Files that this device's decoders refused, so that they are not fetched again and again.
      `CREATE TABLE undecodable_files (id TEXT PRIMARY KEY, decoders TEXT NOT NULL) WITHOUT ROWID`,
      // Kept apart from the bytes, so that marking a thumbnail as used does not rewrite it.
      `CREATE TABLE thumbnail_uses (id TEXT PRIMARY KEY, size INTEGER NOT NULL, used_at INTEGER NOT NULL)`,
      `CREATE TABLE thumbnails (id TEXT PRIMARY KEY, sealed BLOB NOT NULL)`,
    ],
  ],
};
