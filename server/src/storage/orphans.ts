import { forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import type { Location } from './location.ts';
import { objectIdOf, objectKey, type StorageContext } from './objects.ts';

/** What an interrupted `replace` leaves in a folder. Removing a live one only costs a retry. */
const DRAFT = /^objects\/[0-9a-f]{5}\/[0-9a-f]{32}\.\w+\.part$/;

/** Of these keys, the objects that the database does not know. */
export async function unknownObjects(db: Db, keys: string[]): Promise<string[]> {
  const ids = keys.map(objectIdOf).filter((id) => id !== undefined);
  const known = await forIds(ids, (batch) =>
    db.selectFrom('objects').select('id').where('id', 'in', batch),
  );
  return [...new Set(ids).difference(new Set(known.map(({ id }) => id)))];
}

async function sweep(
  context: StorageContext,
  location: Location,
  signal: AbortSignal,
): Promise<number> {
  let removed = 0;
  for await (const keys of location.list('objects')) {
    if (signal.aborted) break;
    const orphans = (await unknownObjects(context.db, keys)).map(objectKey);
    await context.durable();
    for (const key of [...orphans, ...keys.filter((key) => DRAFT.test(key))]) {
      await location.remove(key);
      removed++;
    }
  }
  return removed;
}

/** Removes objects that have no row. Files that we did not name are left alone. */
export async function removeOrphans(context: StorageContext, signal: AbortSignal): Promise<void> {
  for (const location of await context.locations.available()) {
    const removed = await sweep(context, location, signal).catch((error) =>
      context.locations.failed(location, error),
    );
    if (removed) context.log.info({ location: location.name, removed }, 'removed orphans');
  }
}
