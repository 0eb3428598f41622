// Who may reach what is decided here alone. What a caller may not reach looks as if it did not
// exist. Rows are found by id and checked afterwards, so that no query walks an owner's index.
// A reader is an account's id, or what `linkReader` gives.
import { KeepsakeError } from '@keepsake/protocol';
import { byId, forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import type { CollectionRow, ItemRow } from './schema.ts';

export interface CollectionFacts extends Pick<
  CollectionRow,
  'id' | 'type' | 'key_version' | 'deleted'
> {
  /** The reader's. */
  role: 'owner' | 'collaborator' | 'viewer';
}

/** Clients choose the ids of links and of accounts, so a link must never be known by its id alone. */
export function linkReader(link: { id: string; collectionId: string }): string {
  return `link/${link.collectionId}/${link.id}`;
}

/** A hidden or trashed item is for its owner alone. */
export function isWithheld(item: Pick<ItemRow, 'hidden' | 'tombstone'>): boolean {
  return item.hidden === 1 || item.tombstone !== null;
}

export async function visibleCollections(db: Db, readerId: string): Promise<CollectionRow[]> {
  const collections = db.selectFrom('collections').selectAll('collections');
  const received = collections
    .innerJoin('members', 'members.collection_id', 'collections.id')
    .where('member_id', '=', readerId)
    .where('state', '=', 'active');
  return [
    ...(await collections.where('owner_id', '=', readerId).execute()),
    ...(await received.execute()),
  ];
}

/** Holds the collection's row, so that neither its key nor its members change before the commit. */
export async function lockCollection(tx: Db, id: string): Promise<void> {
  await tx
    .updateTable('collections')
    .set((row) => ({ revision: row.ref('revision') }))
    .where('id', '=', id)
    .execute();
}

export async function collectionToRead(
  db: Db,
  readerId: string,
  id: string,
): Promise<CollectionFacts> {
  const found = await db
    .selectFrom('collections')
    .leftJoin('members', (join) =>
      join
        .onRef('collection_id', '=', 'id')
        .on('member_id', '=', readerId)
        .on('state', '=', 'active'),
    )
    .select(['id', 'owner_id', 'type', 'key_version', 'deleted', 'role'])
    .where('id', '=', id)
    .executeTakeFirst();
  const role = found?.owner_id === readerId ? 'owner' : found?.role;
  if (!found || !role) throw new KeepsakeError('not_found');
  return { ...found, role };
}

/** The library's entries follow from uploads and purges, and cannot be set. */
export async function collectionToFill(
  tx: Db,
  accountId: string,
  id: string,
): Promise<CollectionFacts> {
  await lockCollection(tx, id);
  const collection = await collectionToRead(tx, accountId, id);
  if (collection.deleted) throw new KeepsakeError('not_found');
  if (collection.type === 'library') throw new KeepsakeError('bad_request');
  return collection;
}

/** For a collection that the reader can read. */
export async function requireVisibleEntry(
  db: Db,
  readerId: string,
  collectionId: string,
  itemId: string,
): Promise<void> {
  const item = await db
    .selectFrom('entries')
    .innerJoin('items', 'items.id', 'entries.item_id')
    .select(['owner_id', 'hidden', 'tombstone'])
    .where('item_id', '=', itemId)
    .where('collection_id', '=', collectionId)
    .where('removed', '=', 0)
    .where('record', 'is not', null)
    .executeTakeFirst();
  if (!item || (item.owner_id !== readerId && isWithheld(item)))
    throw new KeepsakeError('not_found');
}

export async function libraryIdOf(db: Db, accountId: string): Promise<string | undefined> {
  const library = await db
    .selectFrom('collections')
    .select('id')
    .where('owner_id', '=', accountId)
    .where('type', '=', 'library')
    .executeTakeFirst();
  return library?.id;
}

/** Purged items are included. */
export async function ownItems(
  db: Db,
  accountId: string,
  ids: string[],
): Promise<Map<string, ItemRow>> {
  const items = await forIds(ids, (batch) =>
    db.selectFrom('items').selectAll().where('id', 'in', batch),
  );
  return byId(items.filter((item) => item.owner_id === accountId));
}

/** Those of the files that have a wrap in a collection of the reader's, and are not withheld. */
async function sharedFileIds(db: Db, readerId: string, ids: string[]): Promise<Set<string>> {
  const wraps = await forIds(ids, (batch) =>
    db
      .selectFrom('wraps')
      .innerJoin('items', 'items.id', 'wraps.item_id')
      .innerJoin('collections', 'collections.id', 'wraps.collection_id')
      .leftJoin('members', (join) =>
        join
          .onRef('members.collection_id', '=', 'wraps.collection_id')
          .on('member_id', '=', readerId),
      )
      .select(['file_id', 'hidden', 'tombstone', 'collections.owner_id', 'state'])
      .where('file_id', 'in', batch),
  );
  const reached = wraps.filter((wrap) => wrap.owner_id === readerId || wrap.state === 'active');
  return new Set(reached.filter((wrap) => !isWithheld(wrap)).map((wrap) => wrap.file_id));
}

export async function readableFiles(
  db: Db,
  readerId: string,
  ids: string[],
): Promise<Map<string, { size: number }>> {
  const files = await forIds(ids, (batch) =>
    db.selectFrom('files').select(['id', 'owner_id', 'size']).where('id', 'in', batch),
  );
  const others = files.filter((file) => file.owner_id !== readerId).map(({ id }) => id);
  const shared = await sharedFileIds(db, readerId, others);
  return byId(files.filter((file) => file.owner_id === readerId || shared.has(file.id)));
}
