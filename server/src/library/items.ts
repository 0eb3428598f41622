import type { InputOf, ItemState, OutputOf, updateItems } from '@keepsake/protocol';
import type { Context } from '../context.ts';
import { chargeRewrite } from '../limits/records.ts';
import { withAccount } from '../quota/quota.ts';
import { isWithheld, libraryIdOf, ownItems } from './access.ts';
import { entriesOf, recordChange, recordChanges } from './changes.ts';
import type { ItemRow } from './schema.ts';

/** `trashedAt` counts only if the state is in the trash. */
export function itemRow(id: string, ownerId: string, state: ItemState, trashedAt: number): ItemRow {
  return {
    id,
    owner_id: ownerId,
    revision: state.revision,
    record: state.record,
    hidden: state.hidden ? 1 : 0,
    tombstone: state.tombstone,
    trashed_at: state.tombstone === null ? null : trashedAt,
  };
}

export function writeItems(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  accountId: string,
  writes: InputOf<typeof updateItems>['items'],
): Promise<OutputOf<typeof updateItems>> {
  return withAccount(db, accountId, async (tx) => {
    const now = clock.now();
    const items = await ownItems(
      tx,
      accountId,
      writes.map(({ id }) => id),
    );
    const conflicts: string[] = [];
    const missing: string[] = [];
    const changed = new Map<string, ItemRow>();

    for (const { id, replaces, ...state } of writes) {
      const stored = changed.get(id) ?? items.get(id);
      if (!stored?.record) missing.push(id);
      else if (stored.revision === state.revision && stored.record === state.record) continue;
      else if (stored.revision !== replaces || state.revision <= replaces) conflicts.push(id);
      else changed.set(id, itemRow(id, accountId, state, stored.trashed_at ?? now));
    }

    if (changed.size > 0) {
      await chargeRewrite(tx, accountId, [...changed.values()]);
      await tx
        .insertInto('items')
        .values([...changed.values()])
        .onConflict((stored) =>
          stored.column('id').doUpdateSet(({ ref }) => ({
            revision: ref('excluded.revision'),
            record: ref('excluded.record'),
            hidden: ref('excluded.hidden'),
            tombstone: ref('excluded.tombstone'),
            trashed_at: ref('excluded.trashed_at'),
          })),
        )
        .execute();
      const collectionId = (await libraryIdOf(tx, accountId))!;
      await recordChange(tx, now, { collectionId, itemIds: changed.keys() });

      // For other people, an entry goes and comes back with these flags.
      const flipped = [...changed.values()]
        .filter((item) => isWithheld(item) !== isWithheld(items.get(item.id)!))
        .map(({ id }) => id);
      const inAlbums = (await entriesOf(tx, flipped)).filter(
        (entry) => !entry.removed && entry.collection_id !== collectionId,
      );
      await recordChanges(tx, now, inAlbums);
    }
    return { conflicts, missing };
  });
}
