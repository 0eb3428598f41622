import { forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import { withAccount } from '../quota/quota.ts';
import { bytesOf, gather } from './gather.ts';
import type { Location } from './location.ts';
import {
  familyOf,
  objectIdOf,
  objectKey,
  queueCopies,
  retireObjects,
  type StorageContext,
} from './objects.ts';
import { chunksOf, isIntact, piecesIn } from './pieces.ts';
import type { ObjectRow, PieceRow } from './schema.ts';

/** Of these keys, the objects that the database does not know. */
export async function unknownObjects(db: Db, keys: string[]): Promise<string[]> {
  const ids = keys.map(objectIdOf).filter((id) => id !== undefined);
  const known = await forIds(ids, (batch) =>
    db.selectFrom('objects').select('id').where('id', 'in', batch),
  );
  return [...new Set(ids).difference(new Set(known.map(({ id }) => id)))];
}

/** A rewrite holds some of the pieces, in their old order and with no gaps. */
function locate(pieces: PieceRow[], rewrite: Buffer): Map<PieceRow, number> {
  const whole = { offset: 0, length: rewrite.length };
  const offsets = new Map<PieceRow, number>();
  let offset = 0;
  for (const piece of pieces) {
    const chunks = chunksOf({ ...piece, offset });
    if (!chunks.some((chunk) => isIntact(chunk, bytesOf(chunk, rewrite, whole)))) continue;
    offsets.set(piece, offset);
    offset += piece.length;
  }
  return offsets;
}

async function adoptInto(
  { db, locations }: StorageContext,
  old: ObjectRow,
  id: string,
  rewrite: Buffer,
): Promise<boolean> {
  return withAccount(db, old.owner_id, async (tx) => {
    const pieces = await piecesIn(tx, old.id);
    const offsets = locate(pieces, rewrite);
    if (offsets.size === 0) return false;
    const size = rewrite.length;
    const usedBytes = [...offsets.keys()].reduce((sum, piece) => sum + piece.length, 0);
    const state = usedBytes === size ? 'live' : 'stale';
    await tx
      .insertInto('objects')
      .values({ ...old, id, size, state, due_at: 0 })
      .execute();
    for (const [{ file_id, first }, offset] of offsets) {
      await tx
        .updateTable('pieces')
        .set({ object_id: id, offset })
        .where('file_id', '=', file_id)
        .where('first', '=', first)
        .execute();
    }
    await tx.deleteFrom('location_tasks').where('object_id', '=', id).execute();
    await queueCopies(tx, locations.all, id);
    if (offsets.size === pieces.length) await retireObjects(tx, locations, [old.id]);
    return true;
  });
}

/**
 * A database restored from a copy points at objects that a purge has since rewritten. Given an
 * object that it does not know, this moves over the files that survive there. True if it did.
 */
export async function adoptRewrite(
  context: StorageContext,
  location: Location,
  id: string,
): Promise<boolean> {
  const family = familyOf(id);
  const relatives = await context.db
    .selectFrom('objects')
    .selectAll()
    .where('id', '>=', family.padEnd(id.length, '0'))
    .where('id', '<=', family.padEnd(id.length, 'f'))
    .execute();
  for (const old of relatives) {
    const { bytes } = await gather(context.locations, old.id, { offset: 0, length: 1 }, []);
    if (bytes) continue;
    const rewrite = await location.read(objectKey(id), { offset: 0, length: old.size });
    if (rewrite && (await adoptInto(context, old, id, rewrite))) return true;
  }
  return false;
}

export async function adoptRewrites(context: StorageContext): Promise<void> {
  for (const location of await context.locations.available()) {
    for await (const keys of location.list('objects')) {
      for (const id of await unknownObjects(context.db, keys)) {
        await adoptRewrite(context, location, id);
      }
    }
  }
}
