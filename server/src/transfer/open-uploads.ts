import {
  ABANDONED_UPLOAD_DAYS,
  KeepsakeError,
  chunkCount,
  type OutputOf,
  type Run,
  type Usage,
  type uploadProgress,
} from '@keepsake/protocol';
import type { DeleteQueryBuilder, DeleteResult } from 'kysely';
import { DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import { forIds } from '../database/batches.ts';
import type { Db, Tables } from '../database/tables.ts';
import { charge, readUsage, withAccount } from '../quota/quota.ts';
import { dropPieces } from '../storage/pieces.ts';
import type { UploadRow } from './schema.ts';

async function release(tx: Db, accountId: string, dropped: UploadRow[]): Promise<void> {
  await dropPieces(
    tx,
    dropped.map(({ id }) => id),
  );
  await charge(tx, accountId, { reserved: -dropped.reduce((sum, { held }) => sum + held, 0) });
}

async function dropWhere(
  tx: Db,
  accountId: string,
  column: 'id' | 'repairs',
  ids: string[],
): Promise<void> {
  const dropped = await forIds(ids, (batch) =>
    tx
      .deleteFrom('uploads')
      .where('owner_id', '=', accountId)
      .where(column, 'in', batch)
      .returningAll(),
  );
  await release(tx, accountId, dropped);
}

export function dropRepairsOf(tx: Db, accountId: string, fileIds: string[]): Promise<void> {
  return dropWhere(tx, accountId, 'repairs', fileIds);
}

export function dropUploads(tx: Db, accountId: string, ids: string[]): Promise<void> {
  return dropWhere(tx, accountId, 'id', ids);
}

/** A guest's finished upload waits for the owner, however long that takes. */
function deleteUnfinished(
  tx: Db,
  accountId: string,
): DeleteQueryBuilder<Tables, 'uploads', DeleteResult> {
  const delivered = tx.selectFrom('deliveries').select('id').where('owner_id', '=', accountId);
  return tx
    .deleteFrom('uploads')
    .where('owner_id', '=', accountId)
    .where('id', 'not in', delivered);
}

export async function dropUnfinishedOf(tx: Db, accountId: string, linkId: string): Promise<void> {
  const unfinished = deleteUnfinished(tx, accountId).where('link_id', '=', linkId);
  await release(tx, accountId, await unfinished.returningAll().execute());
}

export function cancel(
  { db, settings }: Pick<Context, 'db' | 'settings'>,
  accountId: string,
  ids: string[],
): Promise<Usage> {
  return withAccount(db, accountId, async (tx) => {
    await dropUploads(tx, accountId, ids);
    return readUsage(tx, settings, accountId);
  });
}

export async function dropAbandonedUploads({
  db,
  clock,
}: Pick<Context, 'db' | 'clock'>): Promise<void> {
  const cutoff = clock.now() - ABANDONED_UPLOAD_DAYS * DAY;
  const owners = await db
    .selectFrom('uploads')
    .select('owner_id')
    .distinct()
    .where('touched_at', '<=', cutoff)
    .execute();
  for (const { owner_id: ownerId } of owners) {
    await withAccount(db, ownerId, async (tx) => {
      const dropped = await deleteUnfinished(tx, ownerId)
        .where('touched_at', '<=', cutoff)
        .returningAll()
        .execute();
      await release(tx, ownerId, dropped);
    });
  }
}

function joined(runs: Run[]): Run[] {
  const result: Run[] = [];
  for (const { first, count } of runs) {
    const last = result.at(-1);
    if (last && last.first + last.count === first) last.count += count;
    else result.push({ first, count });
  }
  return result;
}

export async function readProgress(
  db: Db,
  accountId: string,
  id: string,
): Promise<OutputOf<typeof uploadProgress>> {
  const upload = await db
    .selectFrom('uploads')
    .select('owner_id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (upload?.owner_id === accountId) {
    const pieces = await db
      .selectFrom('pieces')
      .select(['first', 'count'])
      .where('file_id', '=', id)
      .orderBy('first')
      .execute();
    return { state: 'open', received: joined(pieces) };
  }
  const file = await db
    .selectFrom('files')
    .select(['owner_id', 'size'])
    .where((row) => row('id', '=', id).or('repair_id', '=', id))
    .executeTakeFirst();
  if (file?.owner_id !== accountId) throw new KeepsakeError('not_found');
  return { state: 'stored', received: [{ first: 0, count: chunkCount(file.size) }] };
}
