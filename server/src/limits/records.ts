import { KeepsakeError, MAX_ACCOUNT_RECORD_BYTES } from '@keepsake/protocol';
import { sql } from 'kysely';
import { forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';

/** What a row takes beside its sealed text: ids, keys and indexes. */
const ROW_BYTES = 512;
/** Trashing adds a tombstone, and an account at its limit must still be able to delete. */
const HEADROOM = 1.25;

interface Sealed {
  record: string | null;
  tombstone?: string | null;
}

function textBytes(rows: Sealed[]): number {
  return rows.reduce(
    (sum, row) => sum + (row.record?.length ?? 0) + (row.tombstone?.length ?? 0),
    0,
  );
}

/** Inside `withAccount`, so that a refusal undoes the whole call. */
async function add(tx: Db, accountId: string, bytes: number, limit: number): Promise<void> {
  if (bytes === 0) return;
  const total = await tx
    .insertInto('record_totals')
    .values({ account_id: accountId, bytes })
    .onConflict((held) =>
      held
        .column('account_id')
        .doUpdateSet((row) => ({ bytes: row('record_totals.bytes', '+', bytes) })),
    )
    .returning('bytes')
    .executeTakeFirstOrThrow();
  if (bytes > 0 && total.bytes > limit)
    throw new KeepsakeError('limit_reached', { limit: MAX_ACCOUNT_RECORD_BYTES });
}

/** For new items and files. */
export function chargeRecords(tx: Db, accountId: string, rows: Sealed[]): Promise<void> {
  return add(tx, accountId, rows.length * ROW_BYTES + textBytes(rows), MAX_ACCOUNT_RECORD_BYTES);
}

/** For new album entries and links. Their rows outlive removal, so nothing gives this back. */
export function chargeRows(tx: Db, accountId: string, count: number): Promise<void> {
  return add(tx, accountId, count * ROW_BYTES, MAX_ACCOUNT_RECORD_BYTES);
}

async function storedBytes(
  tx: Db,
  itemIds: string[],
  column: 'record' | 'tombstone',
): Promise<number> {
  const sums = await forIds(itemIds, (batch) =>
    tx
      .selectFrom('items')
      .select(sql<number>`coalesce(sum(length(${sql.ref(column)})), 0)`.as('bytes'))
      .where('id', 'in', batch),
  );
  return sums.reduce((sum, { bytes }) => sum + bytes, 0);
}

/** Call it before these items replace the stored ones. */
export async function chargeRewrite(
  tx: Db,
  accountId: string,
  items: (Sealed & { id: string })[],
): Promise<void> {
  const ids = items.map(({ id }) => id);
  const before = (await storedBytes(tx, ids, 'record')) + (await storedBytes(tx, ids, 'tombstone'));
  await add(tx, accountId, textBytes(items) - before, MAX_ACCOUNT_RECORD_BYTES * HEADROOM);
}

/** Call it before these items are purged. Each leaves its row and its tombstone. */
export async function refundRecords(tx: Db, accountId: string, itemIds: string[]): Promise<void> {
  const files = await forIds(itemIds, (batch) =>
    tx
      .selectFrom('files')
      .select(sql<number>`length(record)`.as('bytes'))
      .where('item_id', 'in', batch),
  );
  const fileBytes = files.reduce((sum, { bytes }) => sum + ROW_BYTES + bytes, 0);
  await add(tx, accountId, -fileBytes - (await storedBytes(tx, itemIds, 'record')), Infinity);
}
