import type { ActionQueue } from '../actions/queue.ts';
import type { AccountScope } from '../scope.ts';
import { IN_LIST, readState } from '../store/state.ts';
import type { LibraryApi, LibrarySummary } from './api.ts';
import { describeItem } from './describe.ts';
import type { Library } from './library.ts';
import { viewDays, viewIds, viewTiles } from './views.ts';

export function libraryClient(
  { db, host }: AccountScope,
  library: Library,
  actions: ActionQueue,
): LibraryApi {
  return {
    async sync() {
      await actions.flush();
      await library.sync();
    },
    async summary() {
      const [counts] = await db.all<
        Pick<LibrarySummary, 'items' | 'hiddenItems' | 'unreadableRecords'>
      >(
        `SELECT (SELECT count(*) FROM items WHERE place = 'gallery' AND owned = 1) AS items,
          (SELECT count(*) FROM items WHERE place = 'hidden' AND owned = 1) AS hiddenItems,
          (SELECT count(*) FROM unreadable_entries) AS unreadableRecords`,
      );
      const syncedAt = await readState<number>(db, 'syncedAt');
      return { ...library.usage, ...counts!, syncedAt, queuedActions: actions.length };
    },
    days: (view) => viewDays(db, view),
    tiles: (view, window) => viewTiles(db, view, window),
    ids: (view) => viewIds(db, view),
    async items(ids) {
      const [items, albums] = await Promise.all([
        library.store.items(ids),
        library.albums.ofItems(ids),
      ]);
      return items.map((item) =>
        describeItem(item, albums.get(item.id)?.map(({ name }) => name) ?? []),
      );
    },
    async own(ids) {
      const sql = `SELECT id FROM items WHERE id ${IN_LIST} AND +owned = 1`;
      return (await db.all<{ id: string }>(sql, [JSON.stringify(ids)])).map(({ id }) => id);
    },
    setHidden: (ids, hidden) => actions.submit('changeItems', { ids, patch: { hidden } }),
    setFavourite: (ids, favourite) => actions.submit('changeItems', { ids, patch: { favourite } }),
    trash: (ids) => actions.submit('changeItems', { ids, patch: { trashedAt: host.clock.now() } }),
    restore: (ids) => actions.submit('changeItems', { ids, patch: { trashedAt: null } }),
    purge: (ids) => actions.submit('purgeItems', { ids }),
    emptyTrash: async () =>
      actions.submit('purgeItems', { ids: await viewIds(db, { name: 'trash' }) }),
  };
}
