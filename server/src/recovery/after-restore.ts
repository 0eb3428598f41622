import { randomUUID } from 'node:crypto';
import { endAllSessions } from '../account/index.ts';
import { adoptRewrites } from '../storage/adopt.ts';
import type { StorageContext } from '../storage/objects.ts';
import { syncErasures } from './erase.ts';
import { writeState } from './state.ts';

/** Makes a database that came from a copy fit to serve. The new epoch tells devices to catch it up. */
export async function afterRestore(context: StorageContext): Promise<void> {
  await syncErasures(context);
  await adoptRewrites(context);
  await context.db.transaction().execute(async (tx) => {
    await endAllSessions(tx);
    await writeState(tx, 'epoch', randomUUID());
    await writeState(tx, 'restored_at', String(context.clock.now()));
    await writeState(tx, 'is_copy', null);
  });
  await context.durable();
  context.log.warn('started from a copy of the database: every device must log in again');
}
