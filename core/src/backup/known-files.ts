import type { LibraryStore } from '../library/store.ts';
import { partsOf, stemOf, type StoredItem } from '../library/stored-item.ts';
import { isLivePair, type NamedMedia } from '../media/live-pair.ts';
import type { Database } from '../ports/database.ts';

/** Finds what the library already holds. Other people's photos never count: they are not a backup. */
export class KnownFiles {
  private readonly db: Database;
  private readonly store: LibraryStore;

  constructor(db: Database, store: LibraryStore) {
    this.db = db;
    this.store = store;
  }

  /** Whether hashing a file of this size could find a duplicate. */
  async hasSize(size: number): Promise<boolean> {
    const [row] = await this.db.all(
      `SELECT 1 FROM files WHERE size = ?1 AND role NOT IN ('preview', 'sidecar')
        UNION ALL SELECT 1 FROM purged_files WHERE size = ?1 LIMIT 1`,
      [size],
    );
    return row !== undefined;
  }

  /** The item with this content. One that is stored comes before one that was purged. */
  async itemIdOf(size: number, contentHash: string): Promise<string | null> {
    // Given bare values, SQLite plans this anew for each file, at ten times the cost of running it.
    const rows = await this.db.all<{ item_id: string; rank: number }>(
      `SELECT item_id, item_id IN (SELECT id FROM lost_items) AS rank FROM files JOIN items ON items.id = item_id
        WHERE size = ?1 + 0 AND content_hash = ?2 || '' AND role NOT IN ('preview', 'sidecar') AND +owned = 1
      UNION ALL SELECT item_id, 2 FROM purged_files WHERE size = ?1 + 0 AND content_hash = ?2 || ''`,
      [size, contentHash],
    );
    // Sorted here, since SQLite would build a table for it each time, though there is rarely a row.
    return rows.sort((a, b) => a.rank - b.rank)[0]?.item_id ?? null;
  }

  async itemIdOfToken(token: string): Promise<string | null> {
    const sql = 'SELECT item_id FROM asset_tokens WHERE token = ?';
    return (await this.db.all<{ item_id: string }>(sql, [token]))[0]?.item_id ?? null;
  }

  /**
   * The lone still or video that is this file's other half. One in the trash would take it along.
   * Both must come through the same link or through none: names and times can be guessed, so a guest
   * could otherwise draw the owner's photo into the link's album.
   */
  async otherHalf(media: NamedMedia, linkId?: string): Promise<StoredItem | null> {
    const rows = await this.db.all<{ id: string }>(
      `SELECT id FROM items WHERE (live_id = ? OR stem = ?) AND type = ? AND +owned = 1 AND +place != 'trash'
        AND id NOT IN (SELECT id FROM lost_items)`,
      [
        media.facts.liveId ?? null,
        stemOf(media.name),
        media.facts.kind === 'image' ? 'video' : 'image',
      ],
    );
    if (rows.length === 0) return null;
    const items = await this.store.items(rows.map(({ id }) => id));
    return (
      items.find(
        (item) =>
          item.record.linkId === linkId && isLivePair(media, partsOf(item.files)!.main.record),
      ) ?? null
    );
  }
}
