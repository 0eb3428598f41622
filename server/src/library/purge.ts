import { setImmediate as yieldToRequests } from 'node:timers/promises';
import {
  MAX_BATCH,
  TRASH_DAYS,
  type InputOf,
  type OutputOf,
  type purgeItems,
} from '@keepsake/protocol';
import { DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import { forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import { refundRecords } from '../limits/records.ts';
import { charge, totalCharged, totalPreviews, withAccount } from '../quota/quota.ts';
import { dropPieces } from '../storage/pieces.ts';
import { dropRepairsOf } from '../transfer/open-uploads.ts';
import { libraryIdOf, ownItems } from './access.ts';
import { entriesOf, recordChanges } from './changes.ts';

async function erase(tx: Db, now: number, accountId: string, itemIds: string[]): Promise<void> {
  await refundRecords(tx, accountId, itemIds);
  const files = await forIds(itemIds, (batch) =>
    tx.deleteFrom('files').where('item_id', 'in', batch).returning(['id', 'kind', 'size']),
  );
  const fileIds = files.map(({ id }) => id);
  await dropPieces(tx, fileIds);
  await dropRepairsOf(tx, accountId, fileIds);
  await charge(tx, accountId, { used: -totalCharged(files), previews: -totalPreviews(files) });
  await forIds(itemIds, (batch) =>
    tx.updateTable('items').set({ record: null, trashed_at: null }).where('id', 'in', batch),
  );

  const libraryId = await libraryIdOf(tx, accountId);
  const present = (await entriesOf(tx, itemIds)).filter((entry) => !entry.removed);
  await recordChanges(tx, now, present, (collectionId) => collectionId !== libraryId);
  await forIds(itemIds, (batch) => tx.deleteFrom('comments').where('item_id', 'in', batch));
}

export function purge(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  accountId: string,
  asked: InputOf<typeof purgeItems>['items'],
): Promise<OutputOf<typeof purgeItems>> {
  return withAccount(db, accountId, async (tx) => {
    const items = await ownItems(
      tx,
      accountId,
      asked.map(({ id }) => id),
    );
    const conflicts: string[] = [];
    const missing: string[] = [];
    const doomed: string[] = [];
    for (const { id, revision } of asked) {
      const stored = items.get(id);
      if (!stored) missing.push(id);
      else if (stored.revision !== revision || stored.tombstone === null) conflicts.push(id);
      else if (stored.record !== null) doomed.push(id);
    }
    await erase(tx, clock.now(), accountId, doomed);
    return { conflicts, missing };
  });
}

/** An item that is restored meanwhile has a new revision, and so is spared. */
export async function purgeOldTrash(
  context: Pick<Context, 'db' | 'clock'>,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const expired = await context.db
      .selectFrom('items')
      .select(['id', 'owner_id', 'revision'])
      .where('trashed_at', '<=', context.clock.now() - TRASH_DAYS * DAY)
      .limit(MAX_BATCH)
      .execute();
    if (expired.length === 0) return;
    for (const [ownerId, items] of Map.groupBy(expired, (item) => item.owner_id)) {
      await purge(context, ownerId, items);
    }
    await yieldToRequests();
  }
}
