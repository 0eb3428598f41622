import type {
  Entry,
  InputOf,
  ListedFile,
  OutputOf,
  listChanges,
  syncState,
} from '@keepsake/protocol';
import type { Context } from '../context.ts';
import { forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import { readUsage } from '../quota/quota.ts';
import { readState } from '../recovery/state.ts';
import { collectionToRead, visibleCollections, type CollectionFacts } from './access.ts';

export async function readSyncState(
  { db, settings }: Pick<Context, 'db' | 'settings'>,
  accountId: string,
): Promise<OutputOf<typeof syncState>> {
  const collections = await visibleCollections(db, accountId);
  return {
    epoch: (await readState(db, 'epoch'))!,
    usage: await readUsage(db, settings, accountId),
    collections: collections.map(({ id, record, signature, changed_at, entry_count }) => ({
      id,
      record,
      signature,
      changedAt: changed_at,
      entryCount: entry_count,
    })),
  };
}

async function filesOf(
  db: Db,
  collection: CollectionFacts,
  itemIds: string[],
): Promise<Map<string, ListedFile[]>> {
  const rows = await forIds<Omit<ListedFile, 'keyVersion'> & { item_id: string; version?: number }>(
    itemIds,
    (batch) =>
      collection.type === 'library'
        ? db
            .selectFrom('files')
            .select(['id', 'item_id', 'record', 'signature', 'wrap'])
            .where('item_id', 'in', batch)
        : db
            .selectFrom('wraps')
            .innerJoin('files', 'files.id', 'wraps.file_id')
            .select(['id', 'wraps.item_id', 'record', 'signature', 'wraps.wrap'])
            .select('key_version as version')
            .where('collection_id', '=', collection.id)
            .where('wraps.item_id', 'in', batch),
  );
  const files = new Map(itemIds.map((id): [string, ListedFile[]] => [id, []]));
  for (const { item_id, version = collection.key_version, id, record, signature, wrap } of rows) {
    files.get(item_id)!.push({ id, record, signature, wrap, keyVersion: version });
  }
  return files;
}

async function readPage(
  tx: Db,
  collection: CollectionFacts,
  { since, before, limit }: InputOf<typeof listChanges>,
): Promise<OutputOf<typeof listChanges>> {
  const found = await tx
    .selectFrom('entries')
    .innerJoin('items', 'items.id', 'entries.item_id')
    .select(['item_id', 'changed_at', 'removed', 'owner_id', 'revision', 'record', 'tombstone'])
    .where('collection_id', '=', collection.id)
    .where('changed_at', '>', since)
    .where('changed_at', '<', before ?? Number.MAX_SAFE_INTEGER)
    .orderBy('changed_at', before === undefined ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  const rows = found.slice(0, limit);
  const files = await filesOf(
    tx,
    collection,
    rows.map((row) => row.item_id),
  );

  const entries = rows.map((row): Entry => {
    const { item_id: itemId, changed_at: changedAt, revision, record } = row;
    if (row.removed) return { itemId, changedAt, state: 'removed' };
    if (record === null) {
      return { itemId, changedAt, state: 'purged', revision, tombstone: row.tombstone! };
    }
    const item = collection.type === 'library' ? { revision, record } : undefined;
    const ownerId = row.owner_id;
    return { itemId, changedAt, state: 'present', ownerId, files: files.get(itemId)!, item };
  });
  return { entries, more: found.length > limit };
}

export function readChanges(
  db: Db,
  accountId: string,
  query: InputOf<typeof listChanges>,
): Promise<OutputOf<typeof listChanges>> {
  // One view of the database, so that a purge cannot leave a listed item without its files.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) =>
      readPage(tx, await collectionToRead(tx, accountId, query.collectionId), query),
    );
}
