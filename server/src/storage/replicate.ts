import pLimit from 'p-limit';
import { MINUTE } from '../clock.ts';
import type { Db } from '../database/tables.ts';
import { gather } from './gather.ts';
import { contentOf, type Location } from './location.ts';
import { objectKey, type StorageContext } from './objects.ts';
import { chunksOf, piecesIn } from './pieces.ts';
import type { TaskRow } from './schema.ts';

/** How long another process keeps off a task, and how soon a failure is tried again. */
const LEASE_MS = 2 * MINUTE;
const BATCH = 16;
const AT_ONCE = 2;

async function sizeOf(db: Db, id: string): Promise<number | undefined> {
  const object = await db
    .selectFrom('objects')
    .select('size')
    .where('id', '=', id)
    .executeTakeFirst();
  return object?.size;
}

/** Writes a copy and reads it back. */
export async function putCopy(db: Db, target: Location, id: string, bytes: Buffer): Promise<void> {
  const key = objectKey(id);
  await target.replace(key, contentOf(bytes));
  const written = await target.read(key, { offset: 0, length: bytes.length });
  // A purge may have removed the object while it was on its way here.
  if ((await sizeOf(db, id)) === undefined) return target.remove(key);
  if (!written?.equals(bytes)) throw new Error('a copy does not read back as it was written');
}

/** Returns whether the task is over. */
async function copy(
  { db, locations }: StorageContext,
  target: Location,
  id: string,
): Promise<boolean> {
  const size = await sizeOf(db, id);
  const chunks = (await piecesIn(db, id)).flatMap(chunksOf);
  if (size === undefined || chunks.length === 0) return true;
  // The target comes first: it may have the object already, or the only good copy of one chunk.
  const from = [target, ...locations.inOrder().filter((location) => location !== target)];
  const found = await gather(locations, id, { offset: 0, length: size }, chunks, { from });
  if (found.lost.size > 0 && found.unsure) return false;
  const held = ![...found.faulty, ...found.unread].includes(target);
  if (found.bytes && !held) await putCopy(db, target, id, found.bytes);
  return true;
}

function claim({ db, clock }: StorageContext, { name }: Location): Promise<TaskRow[]> {
  const now = clock.now();
  const due = db
    .selectFrom('location_tasks')
    .select('object_id')
    .where('location', '=', name)
    .where('due_at', '<=', now)
    .limit(BATCH);
  return db
    .updateTable('location_tasks')
    .set({ due_at: now + LEASE_MS })
    .where('location', '=', name)
    .where('object_id', 'in', due)
    .where((task) => task(task('due_at', '+', 0), '<=', now))
    .returningAll()
    .execute();
}

async function carryOut(context: StorageContext, location: Location, task: TaskRow): Promise<void> {
  if (task.action === 'remove') await location.remove(objectKey(task.object_id));
  else if (!(await copy(context, location, task.object_id))) return;
  await context.db
    .deleteFrom('location_tasks')
    .where('object_id', '=', task.object_id)
    .where('location', '=', task.location)
    .where('action', '=', task.action)
    .execute();
}

/** Works through one location's copies and removals, until none is due or the location fails. */
export async function catchUp(
  context: StorageContext,
  location: Location,
  signal: AbortSignal,
): Promise<void> {
  const { locations } = context;
  let failed = false;
  while (!signal.aborted && !failed) {
    if (locations.stateOf(location) !== 'ok') return;
    const tasks = await claim(context, location);
    if (tasks.length === 0) return;
    // Bytes go only once the commit that freed them cannot be undone.
    await context.durable();
    await pLimit(AT_ONCE).map(tasks, async (task) => {
      if (signal.aborted) return;
      await carryOut(context, location, task).catch((error) => {
        locations.failed(location, error);
        failed = true;
      });
    });
  }
}
