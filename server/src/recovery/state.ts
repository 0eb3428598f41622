import { DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Db } from '../database/tables.ts';
import type { StateName } from './schema.ts';

/** How long devices get to tell a restored server what it lacks, before it deletes on its own. */
export const RESTORE_GRACE_DAYS = 14;

export async function readState(db: Db, name: StateName): Promise<string | undefined> {
  const row = await db
    .selectFrom('server_state')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function writeState(db: Db, name: StateName, value: string | null): Promise<void> {
  if (value === null) {
    await db.deleteFrom('server_state').where('name', '=', name).execute();
    return;
  }
  await db
    .insertInto('server_state')
    .values({ name, value })
    .onConflict((known) => known.column('name').doUpdateSet({ value }))
    .execute();
}

export async function isCleanUpSuspended({
  db,
  clock,
}: Pick<Context, 'db' | 'clock'>): Promise<boolean> {
  const restoredAt = await readState(db, 'restored_at');
  return restoredAt !== undefined && clock.now() < Number(restoredAt) + RESTORE_GRACE_DAYS * DAY;
}
