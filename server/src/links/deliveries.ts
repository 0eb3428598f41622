import type { Delivery, Usage } from '@keepsake/protocol';
import type { Context } from '../context.ts';
import { forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import { readUsage, withAccount } from '../quota/quota.ts';
import { dropUploads } from '../transfer/open-uploads.ts';

const PAGE = 200;

export async function countDeliveries(db: Db, accountId: string): Promise<number> {
  const { count } = await db
    .selectFrom('deliveries')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('owner_id', '=', accountId)
    .executeTakeFirstOrThrow();
  return count;
}

export function readDeliveries(db: Db, accountId: string, after = ''): Promise<Delivery[]> {
  return db
    .selectFrom('deliveries')
    .select(['id', 'link_id as linkId', 'size', 'note'])
    .where('owner_id', '=', accountId)
    .where('id', '>', after)
    .orderBy('id')
    .limit(PAGE)
    .execute();
}

export function settle(
  { db, settings }: Pick<Context, 'db' | 'settings'>,
  accountId: string,
  ids: string[],
): Promise<Usage> {
  return withAccount(db, accountId, async (tx) => {
    const settled = await forIds(ids, (batch) =>
      tx
        .deleteFrom('deliveries')
        .where('owner_id', '=', accountId)
        .where('id', 'in', batch)
        .returning('id'),
    );
    await dropUploads(
      tx,
      accountId,
      settled.map(({ id }) => id),
    );
    return readUsage(tx, settings, accountId);
  });
}
