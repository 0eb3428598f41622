import {
  KeepsakeError,
  type InputOf,
  type putEntries,
  type removeEntries,
} from '@keepsake/protocol';
import type { Context } from '../context.ts';
import { byId, forIds, insertAll } from '../database/batches.ts';
import type { Db, Tables } from '../database/tables.ts';
import { chargeRows } from '../limits/records.ts';
import { withAccount } from '../quota/quota.ts';
import { collectionToFill, ownItems } from './access.ts';
import { entriesOf, recordChange, type EntryKey } from './changes.ts';

async function entriesIn(tx: Db, collectionId: string, itemIds: string[]): Promise<EntryKey[]> {
  return (await entriesOf(tx, itemIds)).filter((entry) => entry.collection_id === collectionId);
}

async function dropWraps(tx: Db, collectionId: string, itemIds: string[]): Promise<void> {
  await forIds(itemIds, (batch) =>
    tx.deleteFrom('wraps').where('collection_id', '=', collectionId).where('item_id', 'in', batch),
  );
}

/** Returns the ids of the items and files that were left out. */
export function addToCollection(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  accountId: string,
  { collectionId, keyVersion, refresh, entries }: InputOf<typeof putEntries>,
): Promise<string[]> {
  return withAccount(db, accountId, async (tx) => {
    const collection = await collectionToFill(tx, accountId, collectionId);
    if (collection.role === 'viewer' && !refresh) throw new KeepsakeError('forbidden');
    if (collection.key_version !== keyVersion) throw new KeepsakeError('stale_key');
    const asked = new Map(entries.map(({ itemId, wraps }) => [itemId, wraps]));
    const items = await ownItems(tx, accountId, [...asked.keys()]);
    const files = byId(
      await forIds(items.keys(), (batch) =>
        tx.selectFrom('files').select(['id', 'item_id']).where('item_id', 'in', batch),
      ),
    );

    const known = await entriesIn(tx, collectionId, [...items.keys()]);
    const removed = new Map(known.map((entry) => [entry.item_id, entry.removed]));

    const missing = new Set<string>();
    const rows = new Map<string, Tables['wraps']>();
    const under = { collection_id: collectionId, key_version: keyVersion };
    for (const [itemId, wraps] of asked) {
      if (!items.get(itemId)?.record || (refresh && removed.get(itemId) !== 0)) {
        missing.add(itemId);
        continue;
      }
      for (const { fileId, wrap } of wraps) {
        if (files.get(fileId)?.item_id !== itemId) missing.add(fileId);
        else rows.set(fileId, { ...under, item_id: itemId, file_id: fileId, wrap });
      }
    }

    const itemIds = [...new Set([...rows.values()].map((row) => row.item_id))];
    const added = itemIds.filter((id) => !removed.has(id)).length;
    await chargeRows(tx, accountId, added);
    await dropWraps(tx, collectionId, itemIds);
    await insertAll(tx, 'wraps', rows.values());
    await recordChange(tx, clock.now(), { collectionId, itemIds, added, removed: false });
    return [...missing];
  });
}

export function removeFromCollection(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  accountId: string,
  { collectionId, itemIds: asked }: InputOf<typeof removeEntries>,
): Promise<void> {
  return withAccount(db, accountId, async (tx) => {
    const { role } = await collectionToFill(tx, accountId, collectionId);
    const entries = await entriesIn(tx, collectionId, asked);
    const itemIds = entries.filter((entry) => !entry.removed).map((entry) => entry.item_id);
    if (role !== 'owner' && (await ownItems(tx, accountId, itemIds)).size < itemIds.length)
      throw new KeepsakeError('forbidden');
    await dropWraps(tx, collectionId, itemIds);
    await forIds(itemIds, (batch) =>
      tx
        .deleteFrom('comments')
        .where('collection_id', '=', collectionId)
        .where('item_id', 'in', batch),
    );
    await recordChange(tx, clock.now(), { collectionId, itemIds, removed: true });
  });
}
