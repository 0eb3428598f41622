import { IS_HIDDEN } from '../backup/queue.ts';
import type { SignedInClient } from '../client.ts';
import type { View } from '../library/api.ts';
import type { Database } from '../ports/database.ts';
import { IN_LIST } from '../store/state.ts';
import type { Lock } from './lock.ts';
import { isInVault } from './vault-views.ts';
import { withoutNames } from './while-locked.ts';

type Guarded = Pick<
  SignedInClient,
  'library' | 'media' | 'exports' | 'comments' | 'backup' | 'verify'
>;

/**
 * Every other view leaves hidden items out by itself. These are the calls that can still reach one,
 * by its view or by its id, and each needs the vault to be open.
 */
export function guardVault<Client extends Guarded>(
  lock: Lock,
  db: Database,
  client: Client,
): Client {
  const { library, media, exports, comments, backup, verify } = client;

  async function anyHidden(ids: string[]): Promise<boolean> {
    const sql = `SELECT 1 FROM items WHERE id ${IN_LIST} AND +hidden = 1 LIMIT 1`;
    return (await db.all(sql, [JSON.stringify(ids)])).length > 0;
  }
  const guarded = <T>(isHidden: boolean, work: () => Promise<T>): Promise<T> =>
    isHidden ? lock.inVault(work) : work();
  const inView = <T>(view: View, work: () => Promise<T>): Promise<T> =>
    guarded(isInVault(view), work);
  const onItems = async <T>(ids: string[], work: () => Promise<T>): Promise<T> =>
    guarded(await anyHidden(ids), work);
  const picture = async <T>(id: string, work: () => Promise<T>): Promise<T> =>
    lock.reveal(await anyHidden([id]), work);

  /** Those of the ids whose names must not be told now. */
  async function nameless(table: 'items' | 'assets', ids: string[]): Promise<Set<string>> {
    if (lock.isVaultOpen) return new Set();
    const isHidden = table === 'items' ? '+hidden = 1' : IS_HIDDEN;
    const sql = `SELECT id FROM ${table} WHERE id ${IN_LIST} AND ${isHidden}`;
    const rows = await db.all<{ id: string }>(sql, [JSON.stringify(ids)]);
    return new Set(rows.map(({ id }) => id));
  }

  return {
    ...client,
    backup: {
      ...backup,
      status: async () => {
        const status = await backup.status();
        return lock.isLocked ? withoutNames(status) : status;
      },
      async problems(page) {
        const problems = await backup.problems(page);
        const hidden = await nameless(
          'assets',
          problems.map(({ assetId }) => assetId),
        );
        return problems.map((one) =>
          hidden.has(one.assetId) ? { ...one, name: '', path: '' } : one,
        );
      },
    } satisfies Guarded['backup'],
    verify: {
      ...verify,
      async run() {
        const { damaged, repaired, ...report } = await verify.run();
        const hidden = await nameless(
          'items',
          [...damaged, ...repaired].map(({ id }) => id),
        );
        const mask = (items: typeof damaged): typeof damaged =>
          items.map(({ id, name }) => ({ id, name: hidden.has(id) ? '' : name }));
        return { ...report, damaged: mask(damaged), repaired: mask(repaired) };
      },
    } satisfies Guarded['verify'],
    library: {
      ...library,
      days: (view) => inView(view, () => library.days(view)),
      tiles: (view, window) => inView(view, () => library.tiles(view, window)),
      ids: (view) => inView(view, () => library.ids(view)),
      items: async (ids) =>
        (await library.items(ids)).filter(({ hidden }) => !hidden || lock.isVaultOpen),
      setHidden: (ids, hidden) =>
        hidden ? library.setHidden(ids, true) : onItems(ids, () => library.setHidden(ids, false)),
      trash: (ids) => onItems(ids, () => library.trash(ids)),
      purge: (ids) => onItems(ids, () => library.purge(ids)),
    } satisfies Guarded['library'],
    media: {
      ...media,
      thumbnailUrl: (id) => picture(id, () => media.thumbnailUrl(id)),
      open: (request) => picture(request.itemId, () => media.open(request)),
      sampleBytes: (id) => picture(id, () => media.sampleBytes(id)),
    } satisfies Guarded['media'],
    comments: {
      ...comments,
      threads: (id) => onItems([id], () => comments.threads(id)),
      draft: (id) => onItems([id], () => comments.draft(id)),
      add: (id, albumId, text) => onItems([id], () => comments.add(id, albumId, text)),
    } satisfies Guarded['comments'],
    exports: {
      ...exports,
      async run(request) {
        const { what, hidden } = request;
        const wantsHidden = !!hidden && (what.kind !== 'items' || (await anyHidden(what.ids)));
        return guarded(wantsHidden, () => exports.run({ ...request, hidden: wantsHidden }));
      },
      setMirror: (mirror) => guarded(!!mirror?.hidden, () => exports.setMirror(mirror)),
    } satisfies Guarded['exports'],
  };
}
