import { forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import { withAccount } from '../quota/quota.ts';
import { contentOf, type Location } from '../storage/location.ts';
import type { StorageContext } from '../storage/objects.ts';

const FOLDER = 'erased-accounts';

async function eraseRows(db: Db, id: string): Promise<void> {
  await withAccount(db, id, async (tx) => {
    const objects = tx.selectFrom('objects').select('id').where('owner_id', '=', id);
    await tx.deleteFrom('pieces').where('object_id', 'in', objects).execute();
    await tx
      .updateTable('objects')
      .set({ state: 'stale', due_at: 0 })
      .where('owner_id', '=', id)
      .execute();
    await tx.deleteFrom('accounts').where('id', '=', id).execute();
    await tx
      .insertInto('erased_accounts')
      .values({ id })
      .onConflict((known) => known.doNothing())
      .execute();
  });
}

async function exchangeMarkers(db: Db, location: Location): Promise<void> {
  const keys = (await Array.fromAsync(location.list(FOLDER))).flat();
  const marked = new Set(keys.map((key) => key.slice(FOLDER.length + 1)));
  const erased = await db.selectFrom('erased_accounts').select('id').execute();
  for (const { id } of erased) {
    if (!marked.delete(id)) await location.replace(`${FOLDER}/${id}`, contentOf(Buffer.from('\n')));
  }
  const returned = await forIds(marked, (batch) =>
    db.selectFrom('accounts').select('id').where('id', 'in', batch),
  );
  for (const { id } of returned) await eraseRows(db, id);
}

/**
 * Each location keeps the id of every erased account. This writes those that are lacking, and
 * erases again any account that an older database has brought back.
 */
export async function syncErasures({ db, locations }: StorageContext): Promise<void> {
  for (const location of await locations.available()) {
    await exchangeMarkers(db, location).catch((error) => locations.failed(location, error));
  }
}

/** Deletes an account and all its records. Upkeep then removes its bytes from every location. */
export async function eraseAccount(context: StorageContext, accountId: string): Promise<void> {
  await eraseRows(context.db, accountId);
  await context.durable();
  await syncErasures(context);
}
