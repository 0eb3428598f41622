import type { Database } from '../ports/database.ts';
import { readState } from '../store/state.ts';
import type { LibraryApi } from './api.ts';
import { describeItem } from './describe.ts';
import type { Library } from './library.ts';
import { viewDays, viewIds, viewTiles } from './views.ts';

export function libraryClient(db: Database, library: Library): LibraryApi {
  return {
    sync: library.sync,
    async summary() {
      const [counts] = await db.all<{ items: number; unreadableRecords: number }>(
        `SELECT (SELECT count(*) FROM items WHERE place IN ('gallery', 'hidden') AND owned = 1) AS items,
          (SELECT count(*) FROM unreadable_entries) AS unreadableRecords`,
      );
      return { ...library.usage, ...counts!, syncedAt: await readState<number>(db, 'syncedAt') };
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
    trash: (ids) => library.items.trash(ids),
    restore: (ids) => library.items.restore(ids),
    purge: (ids) => library.items.purge(ids),
    emptyTrash: async () => library.items.purge(await viewIds(db, { name: 'trash' })),
  };
}
