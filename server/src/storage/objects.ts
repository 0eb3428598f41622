import { randomBytes } from 'node:crypto';
import { KeepsakeError } from '@keepsake/protocol';
import { sql } from 'kysely';
import { HOUR } from '../clock.ts';
import type { Context } from '../context.ts';
import { batches, forIds, insertAll } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import type { Location } from './location.ts';
import type { Locations } from './locations.ts';
import type { TaskRow } from './schema.ts';

export type StorageContext = Pick<Context, 'db' | 'clock' | 'log'> & {
  locations: Locations;
  /** Resolves once every commit so far would survive a power cut. */
  durable(): Promise<void>;
};

/** An object that has not been committed after this long never will be. */
const WRITING_MS = HOUR;
const FAMILY_CHARS = 24;

/** Written and synced, but not yet committed. */
export interface Draft {
  id: string;
  size: number;
  holders: Location[];
}

/** Ids start with the time, so objects written together share a folder, and its sync. */
export function objectKey(id: string): string {
  return `objects/${id.slice(0, 5)}/${id}`;
}

export function objectIdOf(key: string): string | undefined {
  return /^objects\/[0-9a-f]{5}\/([0-9a-f]{32})$/.exec(key)?.[1];
}

/** What an object has in common with its rewrites, by which an older database can find them. */
export function familyOf(id: string): string {
  return id.slice(0, FAMILY_CHARS);
}

export async function beginObject(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  object: { ownerId: string; size: number; rewrites?: string },
): Promise<string> {
  const now = clock.now();
  const start = object.rewrites ? familyOf(object.rewrites) : now.toString(16).padStart(11, '0');
  const id = (start + randomBytes(16).toString('hex')).slice(0, 32);
  const { ownerId: owner_id, size } = object;
  await db
    .insertInto('objects')
    .values({ id, owner_id, size, state: 'writing', due_at: now + WRITING_MS })
    .execute();
  return id;
}

/** Fails if upkeep has given the object up meanwhile. `usedBytes` is what its pieces cover. */
export async function commitObject(
  tx: Db,
  locations: Locations,
  draft: Draft,
  usedBytes: number,
): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('objects')
    .set({ state: usedBytes === draft.size ? 'live' : 'stale', due_at: 0 })
    .where('id', '=', draft.id)
    .where('state', '=', 'writing')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new KeepsakeError('storage_unavailable');
  const lacking = locations.all.filter((location) => !draft.holders.includes(location));
  await insertAll(tx, 'location_tasks', tasksFor(lacking, [draft.id], 'copy'));
}

/** Gives up an object unless it was committed, which a failed caller cannot always know. */
export async function abandonObject(db: Db, id: string): Promise<void> {
  await db
    .updateTable('objects')
    .set({ state: 'stale', due_at: 0 })
    .where('id', '=', id)
    .where('state', '=', 'writing')
    .execute();
}

/** After a crash. Safe even if a write is under way: that one fails, and its device tries again. */
export async function abandonAllDrafts(db: Db): Promise<void> {
  await db
    .updateTable('objects')
    .set({ state: 'stale', due_at: 0 })
    .where(sql<boolean>`state <> 'live' and state = 'writing'`)
    .execute();
}

function tasksFor(locations: Location[], ids: string[], action: TaskRow['action']): TaskRow[] {
  return ids.flatMap((id) =>
    locations.map(({ name }) => ({ location: name, object_id: id, action, due_at: 0 })),
  );
}

export async function queueCopies(db: Db, locations: Location[], id: string): Promise<void> {
  if (locations.length === 0) return;
  await db
    .insertInto('location_tasks')
    .values(tasksFor(locations, [id], 'copy'))
    .onConflict((queued) => queued.doNothing())
    .execute();
}

/** Deletes the rows of objects without pieces, and has every location remove their bytes. */
export async function retireObjects(tx: Db, locations: Locations, ids: string[]): Promise<void> {
  await forIds(ids, (batch) => tx.deleteFrom('objects').where('id', 'in', batch));
  for (const batch of batches(tasksFor(locations.all, ids, 'remove'))) {
    await tx
      .insertInto('location_tasks')
      .values(batch)
      .onConflict((queued) =>
        queued.columns(['object_id', 'location']).doUpdateSet({ action: 'remove', due_at: 0 }),
      )
      .execute();
  }
}
