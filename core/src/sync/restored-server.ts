import { purgeItems, updateItems, type Entry } from '@keepsake/protocol';
import { peekCollection } from '../crypto/collection-record.ts';
import { sealItem, type ItemRevision } from '../crypto/item-record.ts';
import { inBatches } from '../flow/batches.ts';
import type { Library } from '../library/library.ts';
import type { StoredItem } from '../library/stored-item.ts';
import type { Database } from '../ports/database.ts';
import type { AccountScope } from '../scope.ts';
import { stateWrite } from '../store/state.ts';
import { changePages } from './changes.ts';
import type { ServerState } from './sync.ts';

type ApplyPage = (collectionId: string, page: Entry[]) => Promise<void>;

/** What the server still lists of an item. Null once it is purged. */
type Listing = { revision: number; fileIds: string[] } | null;

/** How many library entries the server must have, if it has lost nothing. */
export async function knownEntryCount(db: Database): Promise<number> {
  const [row] = await db.all<{ entries: number }>(
    `SELECT (SELECT count(*) FROM items WHERE owned = 1)
      + (SELECT count(*) FROM purged_items) - (SELECT count(*) FROM lost_items) AS entries`,
  );
  return row!.entries;
}

async function listAll(
  { api }: AccountScope,
  collectionId: string,
  apply: ApplyPage,
): Promise<Map<string, Listing>> {
  const listed = new Map<string, Listing>();
  for await (const page of changePages(api, { collectionId, since: 0 })) {
    await apply(collectionId, page);
    for (const entry of page) {
      const listing = entry.state === 'present' && {
        revision: entry.item?.revision ?? 0,
        fileIds: entry.files.map(({ id }) => id),
      };
      listed.set(entry.itemId, listing || null);
    }
  }
  return listed;
}

/** Marks what is gone as damaged, so that backup sends it again, and rewrites stale records. */
async function resendItems(
  scope: AccountScope,
  library: Library,
  page: StoredItem[],
  listed: Map<string, Listing>,
): Promise<void> {
  const lacking = page.flatMap((item) =>
    item.files.filter(({ id }) => !listed.get(item.id)?.fileIds.includes(id)),
  );
  const previews = lacking.filter(({ record }) => record.role === 'preview');
  const content = lacking.filter(({ record }) => record.role !== 'preview');
  await scope.db.write([
    {
      sql: 'INSERT OR IGNORE INTO lost_items VALUES (?)',
      rows: page.filter(({ id }) => !listed.has(id)).map(({ id }) => [id]),
    },
    {
      sql: 'INSERT OR IGNORE INTO damaged_files VALUES (?, ?)',
      rows: content.map(({ id, itemId }) => [id, itemId]),
    },
    {
      sql: 'DELETE FROM files WHERE item_id = ? AND id = ?',
      rows: previews.map(({ id, itemId }) => [itemId, id]),
    },
    {
      sql: 'UPDATE items SET preview_id = NULL WHERE id = ?',
      rows: previews.map(({ itemId }) => [itemId]),
    },
  ]);
  const stale = page.filter(
    ({ id, revision }) => revision > (listed.get(id)?.revision ?? Infinity),
  );
  await inBatches(stale, async (batch) => {
    const items = batch.map((item) => ({
      id: item.id,
      replaces: listed.get(item.id)!.revision,
      ...library.items.seal(item),
    }));
    await scope.api.call(updateItems, { items });
  });
}

/** Deletes again what the user had deleted for ever. */
async function repeatPurges(
  { api, db, host, keys }: AccountScope,
  listed: Map<string, Listing>,
): Promise<void> {
  const purged = await db.all<ItemRevision & { files: string | null }>(
    `SELECT id, revision, files FROM purged_items LEFT JOIN (
      SELECT item_id, json_group_array(json_object('size', size, 'contentHash', content_hash)) AS files
      FROM purged_files GROUP BY item_id) ON item_id = id`,
  );
  const unlisted = purged.filter(({ id }) => !listed.has(id));
  await db.write([
    { sql: 'INSERT OR IGNORE INTO lost_items VALUES (?)', rows: unlisted.map(({ id }) => [id]) },
  ]);
  await inBatches(
    purged.filter(({ id }) => listed.get(id)),
    async (batch) => {
      const items = batch.map(({ id, revision, files }) => {
        const replaces = listed.get(id)!.revision;
        const next = { id, revision: Math.max(revision, replaces + 1) };
        const record = { trashedAt: host.clock.now() };
        return {
          id,
          replaces,
          ...sealItem(host.crypto.sodium, keys, next, record, JSON.parse(files ?? '[]')),
        };
      });
      await api.call(updateItems, { items });
      await api.call(purgeItems, { items: items.map(({ id, revision }) => ({ id, revision })) });
    },
  );
}

/**
 * The server has gone back to an older copy. This device keeps all that it knows, and sends again
 * the records, albums and deletions that the server lacks. If it is cut short, it starts over.
 */
export async function resendWhatServerLacks(
  scope: AccountScope,
  library: Library,
  state: ServerState,
  apply: ApplyPage,
): Promise<void> {
  const { db, keys } = scope;
  await db.write([stateWrite('epoch', 'restoring')]);
  const known = await db.all<{ id: string }>('SELECT id FROM items WHERE owned = 1');
  const listed = await listAll(scope, keys.libraryId, apply);
  await inBatches(known, async (batch) => {
    await resendItems(scope, library, await library.store.items(batch.map(({ id }) => id)), listed);
  });
  await repeatPurges(scope, listed);

  const onServer = new Map(state.collections.map((signed) => [signed.id, signed]));
  for (const collection of library.collections.all()) {
    if (collection.ownerId !== keys.accountId || collection.type === 'library') continue;
    const signed = onServer.get(collection.id);
    const serverRevision = signed ? peekCollection(signed).revision : 0;
    if (collection.revision > serverRevision)
      await library.collections.put(collection, serverRevision);
    if (collection.deleted) continue;
    const members = await library.albums.itemIds(collection.id);
    const entries = await listAll(scope, collection.id, apply);
    await library.albums.add(
      collection.id,
      members.filter((id) => !entries.has(id)),
    );
  }
  await db.write([
    { sql: 'UPDATE collections SET synced_to = 0, backfill_before = NULL', rows: [[]] },
    stateWrite('epoch', state.epoch),
  ]);
}
