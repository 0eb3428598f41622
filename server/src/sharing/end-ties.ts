import type { Db } from '../database/tables.ts';
import { recordChanges } from '../library/changes.ts';

/**
 * Call it before an account's rows go. Other people's devices then drop its items and comments, and
 * the owners of what it had received rotate their keys.
 */
export async function endTies(tx: Db, now: number, accountId: string): Promise<void> {
  await tx
    .updateTable('members')
    .set({ state: 'left' })
    .where('member_id', '=', accountId)
    .execute();
  const entries = tx
    .selectFrom('entries')
    .innerJoin('collections', 'collections.id', 'entries.collection_id')
    .select(['entries.collection_id', 'entries.item_id'])
    .where('collections.owner_id', '!=', accountId)
    .where('removed', '=', 0);
  const commented = await entries
    .innerJoin('comments', (join) =>
      join
        .onRef('comments.collection_id', '=', 'entries.collection_id')
        .onRef('comments.item_id', '=', 'entries.item_id'),
    )
    .where('author_id', '=', accountId)
    .execute();
  const contributed = await entries
    .innerJoin('items', 'items.id', 'entries.item_id')
    .where('items.owner_id', '=', accountId)
    .execute();
  await recordChanges(tx, now, commented);
  await recordChanges(tx, now, contributed, () => true);
}
