// Who may reach what is decided here alone. What a caller may not reach looks as if it did not
// exist. Rows are found by id and checked afterwards, so that no query walks an owner's index.
import { KeepsakeError } from '@keepsake/protocol';
import { byId, forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import type { CollectionRow, ItemRow } from './schema.ts';

export type CollectionFacts = Pick<CollectionRow, 'id' | 'type' | 'key_version' | 'deleted'>;

export function visibleCollections(db: Db, accountId: string): Promise<CollectionRow[]> {
  return db.selectFrom('collections').selectAll().where('owner_id', '=', accountId).execute();
}

export async function collectionToRead(
  db: Db,
  accountId: string,
  id: string,
): Promise<CollectionFacts> {
  const collection = await db
    .selectFrom('collections')
    .select(['id', 'owner_id', 'type', 'key_version', 'deleted'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (collection?.owner_id !== accountId) throw new KeepsakeError('not_found');
  return collection;
}

/** The library's entries follow from uploads and purges, and cannot be set. */
export async function collectionToFill(
  db: Db,
  accountId: string,
  id: string,
): Promise<CollectionFacts> {
  const collection = await collectionToRead(db, accountId, id);
  if (collection.deleted) throw new KeepsakeError('not_found');
  if (collection.type === 'library') throw new KeepsakeError('bad_request');
  return collection;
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

export async function readableFiles(
  db: Db,
  accountId: string,
  ids: string[],
): Promise<Map<string, { size: number }>> {
  const files = await forIds(ids, (batch) =>
    db.selectFrom('files').select(['id', 'owner_id', 'size']).where('id', 'in', batch),
  );
  return byId(files.filter((file) => file.owner_id === accountId));
}
