import { adoptRewrite, unknownObjects } from './adopt.ts';
import type { Location } from './location.ts';
import { objectKey, type StorageContext } from './objects.ts';

/** What an interrupted `replace` leaves in a folder. Removing a live one only costs a retry. */
const DRAFT = /^objects\/[0-9a-f]{5}\/[0-9a-f]{32}\.\w+\.part$/;

async function sweep(
  context: StorageContext,
  location: Location,
  signal: AbortSignal,
): Promise<number> {
  let removed = 0;
  for await (const keys of location.list('objects')) {
    if (signal.aborted) break;
    const doomed = keys.filter((key) => DRAFT.test(key));
    for (const id of await unknownObjects(context.db, keys)) {
      if (!(await adoptRewrite(context, location, id))) doomed.push(objectKey(id));
    }
    await context.durable();
    for (const key of doomed) await location.remove(key);
    removed += doomed.length;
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
