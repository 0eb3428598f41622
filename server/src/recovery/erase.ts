import { forIds } from '../database/batches.ts';
import { withAccount } from '../quota/quota.ts';
import { endTies } from '../sharing/end-ties.ts';
import { contentOf, type Location } from '../storage/location.ts';
import type { StorageContext } from '../storage/objects.ts';

const FOLDER = 'erased-accounts';

async function eraseRows({ db, clock }: StorageContext, id: string): Promise<void> {
  await withAccount(db, id, async (tx) => {
    await endTies(tx, clock.now(), id);
    const email = tx.selectFrom('accounts').select('email').where('id', '=', id);
    await tx.deleteFrom('family_invitations').where('email', 'in', email).execute();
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

async function exchangeMarkers(context: StorageContext, location: Location): Promise<void> {
  const { db } = context;
  const keys = (await Array.fromAsync(location.list(FOLDER))).flat();
  const marked = new Set(keys.map((key) => key.slice(FOLDER.length + 1)));
  const erased = await db.selectFrom('erased_accounts').select('id').execute();
  for (const { id } of erased) {
    if (!marked.delete(id)) await location.replace(`${FOLDER}/${id}`, contentOf(Buffer.from('\n')));
  }
  const returned = await forIds(marked, (batch) =>
    db.selectFrom('accounts').select('id').where('id', 'in', batch),
  );
  for (const { id } of returned) await eraseRows(context, id);
}

/**
 * Each location keeps the id of every erased account. This writes those that are lacking, and
 * erases again any account that an older database has brought back.
 */
export async function syncErasures(context: StorageContext): Promise<void> {
  const { locations } = context;
  for (const location of await locations.available()) {
    await exchangeMarkers(context, location).catch((error) => locations.failed(location, error));
  }
}

/** Deletes an account and all its records. Upkeep then removes its bytes from every location. */
export async function eraseAccount(context: StorageContext, accountId: string): Promise<void> {
  await eraseRows(context, accountId);
  await context.durable();
  await syncErasures(context);
}
