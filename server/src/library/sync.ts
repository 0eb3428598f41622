import type {
  Entry,
  InputOf,
  ListedComment,
  ListedFile,
  OutputOf,
  listChanges,
  syncState,
} from '@keepsake/protocol';
import type { Context } from '../context.ts';
import { forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import { countDeliveries } from '../links/deliveries.ts';
import { readUsage } from '../quota/quota.ts';
import { readState } from '../recovery/state.ts';
import { readSharingState } from '../sharing/state.ts';
import {
  collectionToRead,
  isWithheld,
  visibleCollections,
  type CollectionFacts,
} from './access.ts';

export async function readSyncState(
  { db, settings }: Pick<Context, 'db' | 'settings'>,
  accountId: string,
): Promise<OutputOf<typeof syncState>> {
  const collections = await visibleCollections(db, accountId);
  return {
    epoch: (await readState(db, 'epoch'))!,
    usage: await readUsage(db, settings, accountId),
    collections: collections.map(({ id, record, signature, roster, changed_at, entry_count }) => ({
      id,
      record,
      signature,
      roster: roster ?? undefined,
      changedAt: changed_at,
      entryCount: entry_count,
    })),
    sharing: await readSharingState({ db, settings }, accountId, collections),
    linkUploads: await countDeliveries(db, accountId),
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

async function commentsOn(
  db: Db,
  collectionId: string,
  itemIds: string[],
): Promise<Map<string, ListedComment[]>> {
  const rows = await forIds(itemIds, (batch) =>
    db
      .selectFrom('comments')
      .select(['id', 'item_id', 'author_id as authorId', 'key_version as keyVersion'])
      .select(['record', 'signature'])
      .where('collection_id', '=', collectionId)
      .where('item_id', 'in', batch),
  );
  return Map.groupBy(rows, (row) => row.item_id);
}

async function readPage(
  tx: Db,
  readerId: string,
  collection: CollectionFacts,
  { since, before, limit }: InputOf<typeof listChanges>,
): Promise<OutputOf<typeof listChanges>> {
  const found = await tx
    .selectFrom('entries')
    .leftJoin('items', 'items.id', 'entries.item_id')
    .select(['item_id', 'changed_at', 'removed', 'owner_id', 'revision', 'record', 'tombstone'])
    .select('hidden')
    .where('collection_id', '=', collection.id)
    .where('changed_at', '>', since)
    .where('changed_at', '<', before ?? Number.MAX_SAFE_INTEGER)
    .orderBy('changed_at', before === undefined ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  const rows = found.slice(0, limit);
  const shown = rows
    .filter(({ removed, owner_id }) => !removed && owner_id !== null)
    .filter((row) => row.owner_id === readerId || !isWithheld({ ...row, hidden: row.hidden! }))
    .map((row) => row.item_id);
  const files = await filesOf(tx, collection, shown);
  const comments = await commentsOn(tx, collection.id, shown);

  const entries = rows.map((row): Entry => {
    const { item_id: itemId, changed_at: changedAt, record } = row;
    const revision = row.revision!;
    if (!files.has(itemId)) return { itemId, changedAt, state: 'removed' };
    if (record === null) {
      return { itemId, changedAt, state: 'purged', revision, tombstone: row.tombstone! };
    }
    return {
      itemId,
      changedAt,
      state: 'present',
      ownerId: row.owner_id!,
      files: files.get(itemId)!,
      item: collection.type === 'library' ? { revision, record } : undefined,
      comments: comments.get(itemId),
    };
  });
  return { entries, more: found.length > limit };
}

export function readChanges(
  db: Db,
  readerId: string,
  query: InputOf<typeof listChanges>,
): Promise<OutputOf<typeof listChanges>> {
  // One view of the database, so that a purge cannot leave a listed item without its files.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) =>
      readPage(tx, readerId, await collectionToRead(tx, readerId, query.collectionId), query),
    );
}
