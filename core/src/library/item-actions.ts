import type { ActionQueue } from '../actions/queue.ts';
import type { Library } from './library.ts';
import { patched, type ItemPatch } from './patch.ts';

/** Enough to recognise a repeat, even if other devices have acted on the item since. */
const MARKS_KEPT = 4;
const MARK_CHARS = 8;

declare module '../actions/api.ts' {
  interface ActionKinds {
    changeItems: { ids: string[]; patch: Omit<ItemPatch, 'purging'> };
    purgeItems: { ids: string[] };
  }
}

/** Hiding, favourites and the trash, as queued actions. */
export function handleItemActions(actions: ActionQueue, library: Library): void {
  actions.handle(
    {
      async changeItems({ ids, patch }, actionId) {
        // If the reply is lost, the repeat must not undo what another device has done meanwhile.
        const mark = actionId.slice(0, MARK_CHARS);
        await library.items.update(ids, (record) => {
          const marks = record.lastActions ?? [];
          if (marks.includes(mark)) return record;
          return { ...patched(record, patch), lastActions: [...marks, mark].slice(-MARKS_KEPT) };
        });
        await library.wraps.catchUp();
      },
      purgeItems: ({ ids }) => library.items.purge(ids),
    },
    () => {
      const patches = new Map<string, ItemPatch>();
      for (const action of actions.pending('changeItems', 'purgeItems')) {
        const patch =
          action.kind === 'changeItems' ? action.data.patch : { purging: true as const };
        for (const id of action.data.ids) patches.set(id, { ...patches.get(id), ...patch });
      }
      return library.store.setPatches(patches);
    },
  );
}
