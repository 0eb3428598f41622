import {
  KeepsakeError,
  MAX_COLLECTIONS,
  collectionRecord,
  type CollectionRecord,
  type InputOf,
  type putCollection,
} from '@keepsake/protocol';
import type { Db } from '../database/tables.ts';
import { parseInput } from '../http/errors.ts';
import { withAccount } from '../quota/quota.ts';
import { libraryIdOf } from './access.ts';

function readRecord(text: string, accountId: string): CollectionRecord {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (cause) {
    throw new KeepsakeError('bad_request', { field: 'record' }, { cause });
  }
  const record = parseInput(collectionRecord, json);
  if (record.ownerId !== accountId) throw new KeepsakeError('forbidden');
  const untouched = !record.deleted && record.members.length === 0 && record.keyVersion === 1;
  if (record.type === 'library' && !untouched) throw new KeepsakeError('bad_request');
  return record;
}

async function checkRoom(tx: Db, { ownerId, type }: CollectionRecord): Promise<void> {
  if (type === 'library' && (await libraryIdOf(tx, ownerId))) throw new KeepsakeError('conflict');
  const { count } = await tx
    .selectFrom('collections')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('owner_id', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_COLLECTIONS)
    throw new KeepsakeError('limit_reached', { limit: MAX_COLLECTIONS });
}

export async function writeCollection(
  db: Db,
  accountId: string,
  { replaces, ...signed }: InputOf<typeof putCollection>,
): Promise<void> {
  const record = readRecord(signed.record, accountId);
  const { id, type, revision } = record;
  const deleted = record.deleted ? (1 as const) : (0 as const);
  const state = { ...signed, revision, deleted, key_version: record.keyVersion };

  await withAccount(db, accountId, async (tx) => {
    const stored = await tx
      .selectFrom('collections')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!stored) {
      if (replaces !== 0) throw new KeepsakeError('conflict');
      await checkRoom(tx, record);
      await tx
        .insertInto('collections')
        .values({ id, type, owner_id: accountId, changed_at: 0, entry_count: 0, ...state })
        .execute();
      return;
    }

    if (stored.owner_id !== accountId) throw new KeepsakeError('conflict');
    if (stored.record === signed.record) return;
    if (stored.revision !== replaces || revision <= replaces) throw new KeepsakeError('conflict');
    if (stored.type !== type || record.keyVersion < stored.key_version) {
      throw new KeepsakeError('bad_request');
    }
    await tx.updateTable('collections').set(state).where('id', '=', id).execute();
    if (deleted) {
      await tx.deleteFrom('wraps').where('collection_id', '=', id).execute();
      await tx.deleteFrom('entries').where('collection_id', '=', id).execute();
    }
  });
}
