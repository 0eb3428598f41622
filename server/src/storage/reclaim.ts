import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { MINUTE } from '../clock.ts';
import { insertAll } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import { withAccount } from '../quota/quota.ts';
import { bytesOf, gather } from './gather.ts';
import { contentOf, type Location } from './location.ts';
import type { Locations } from './locations.ts';
import {
  abandonObject,
  beginObject,
  commitObject,
  objectKey,
  retireObjects,
  type Draft,
  type StorageContext,
} from './objects.ts';
import { chunksOf, piecesIn } from './pieces.ts';
import type { ObjectRow } from './schema.ts';

/** How long another process keeps off an object, and how soon a failure is tried again. */
const LEASE_MS = 5 * MINUTE;
const BATCH = 50;

/**
 * Moves an object's pieces into its rewrite, and retires it. `offsets` maps each piece's old offset
 * to its new one. Pieces that were dropped meanwhile leave the rewrite stale in its turn.
 */
export async function switchToRewrite(
  tx: Db,
  locations: Locations,
  oldId: string,
  draft: Draft,
  offsets: Map<number, number>,
): Promise<void> {
  const pieces = await tx
    .deleteFrom('pieces')
    .where('object_id', '=', oldId)
    .returningAll()
    .execute();
  const moved = pieces.map((piece) => ({
    ...piece,
    object_id: draft.id,
    offset: offsets.get(piece.offset)!,
  }));
  const usedBytes = moved.reduce((sum, piece) => sum + piece.length, 0);
  await commitObject(tx, locations, draft, usedBytes);
  await insertAll(tx, 'pieces', moved);
  await retireObjects(tx, locations, [oldId]);
}

/** Writes to all at once, so that the bytes never have fewer copies than before. */
async function writeEverywhere(
  locations: Locations,
  id: string,
  parts: Buffer[],
): Promise<Location[]> {
  const holders: Location[] = [];
  await Promise.all(
    locations.inOrder().map((location) =>
      location.create(objectKey(id), contentOf(...parts)).then(
        () => holders.push(location),
        (error) => locations.failed(location, error),
      ),
    ),
  );
  return holders;
}

async function rewrite(context: StorageContext, object: ObjectRow): Promise<void> {
  const { db, locations } = context;
  const pieces = await piecesIn(db, object.id);
  if (pieces.length === 0) return;
  const span = { offset: 0, length: object.size };
  const { bytes, lost, unsure } = await gather(
    locations,
    object.id,
    span,
    pieces.flatMap(chunksOf),
  );
  // A copy that is away for now may be the only good one. Rot that is everywhere moves along.
  if (!bytes || (lost.size > 0 && unsure)) return;

  const offsets = new Map<number, number>();
  let size = 0;
  for (const piece of pieces) {
    offsets.set(piece.offset, size);
    size += piece.length;
  }
  const id = await beginObject(context, { ownerId: object.owner_id, size, rewrites: object.id });
  try {
    const parts = pieces.map((piece) => bytesOf(piece, bytes, span));
    const holders = await writeEverywhere(locations, id, parts);
    if (holders.length === 0) return;
    await withAccount(db, object.owner_id, (tx) =>
      switchToRewrite(tx, locations, object.id, { id, size, holders }, offsets),
    );
  } finally {
    await abandonObject(db, id);
  }
}

/** Claims objects that are due. One that was still being written can no longer be committed. */
function claim({ db, clock }: StorageContext): Promise<ObjectRow[]> {
  const now = clock.now();
  const isDue = sql<boolean>`state <> 'live' and due_at <= ${now}`;
  return db
    .updateTable('objects')
    .set({ state: 'stale', due_at: now + LEASE_MS })
    .where('id', 'in', db.selectFrom('objects').select('id').where(isDue).limit(BATCH))
    .where(isDue)
    .returningAll()
    .execute();
}

/** Retires the objects that nothing uses, and rewrites those that are used in part. */
export async function reclaim(context: StorageContext, signal: AbortSignal): Promise<void> {
  const { db, locations } = context;
  while (!signal.aborted) {
    const objects = await claim(context);
    if (objects.length === 0) return;
    const ids = objects.map(({ id }) => id);
    const inUse = await db
      .selectFrom('pieces')
      .select('object_id')
      .distinct()
      .where('object_id', 'in', ids)
      .execute();
    const shared = new Set(inUse.map((piece) => piece.object_id));
    const unused = ids.filter((id) => !shared.has(id));
    await db.transaction().execute((tx) => retireObjects(tx, locations, unused));
    for (const object of objects) {
      if (shared.has(object.id) && !signal.aborted) await rewrite(context, object);
    }
    await yieldToRequests();
  }
}
