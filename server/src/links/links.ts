import {
  KeepsakeError,
  MAX_ACTIVE_LINKS,
  type InputOf,
  type OutputOf,
  type createLink,
  type listLinks,
} from '@keepsake/protocol';
import { digest } from '../account/secrets.ts';
import type { Context } from '../context.ts';
import type { Db } from '../database/tables.ts';
import { chargeRows } from '../limits/records.ts';
import { withAccount } from '../quota/quota.ts';
import { dropUnfinishedOf } from '../transfer/open-uploads.ts';
import { activeLinks } from './active.ts';

async function requireOwnAlbum(tx: Db, accountId: string, id: string): Promise<void> {
  const album = await tx
    .selectFrom('collections')
    .select(['owner_id', 'type', 'deleted'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (album?.owner_id !== accountId || album.deleted) throw new KeepsakeError('not_found');
  if (album.type !== 'album') throw new KeepsakeError('bad_request', { field: 'collectionId' });
}

export function addLink(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  accountId: string,
  link: InputOf<typeof createLink>,
): Promise<void> {
  return withAccount(db, accountId, async (tx) => {
    const { id, passwordProof } = link;
    await requireOwnAlbum(tx, accountId, link.collectionId);
    const stored = await tx.selectFrom('links').selectAll().where('id', '=', id).executeTakeFirst();
    if (stored?.owner_id === accountId && stored.proof_hash === digest(link.proof)) return;
    if (stored) throw new KeepsakeError('conflict');
    if ((await activeLinks(tx, clock.now(), 'owner_id', accountId)).length >= MAX_ACTIVE_LINKS) {
      throw new KeepsakeError('limit_reached', { limit: MAX_ACTIVE_LINKS });
    }
    await chargeRows(tx, accountId, 1);
    await tx
      .insertInto('links')
      .values({
        id,
        owner_id: accountId,
        collection_id: link.collectionId,
        proof_hash: digest(link.proof),
        password_hash: passwordProof && digest(passwordProof),
        expires_at: link.expiresAt,
        can_view: link.canView ? 1 : 0,
        disabled: 0,
      })
      .execute();
  });
}

export function endLink(db: Db, accountId: string, id: string): Promise<void> {
  return withAccount(db, accountId, async (tx) => {
    const ended = await tx
      .updateTable('links')
      .set({ disabled: 1 })
      .where('id', '=', id)
      .where('owner_id', '=', accountId)
      .returning('id')
      .executeTakeFirst();
    if (!ended) throw new KeepsakeError('not_found');
    await dropUnfinishedOf(tx, accountId, id);
  });
}

export async function readLinks(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  accountId: string,
): Promise<OutputOf<typeof listLinks>['links']> {
  const active = (await activeLinks(db, clock.now(), 'owner_id', accountId)).map(({ id }) => id);
  const counts = await db
    .selectFrom('deliveries')
    .select(({ fn }) => ['link_id', fn.countAll<number>().as('count')])
    .where('owner_id', '=', accountId)
    .groupBy('link_id')
    .execute();
  const waiting = new Map(counts.map(({ link_id, count }) => [link_id, count]));
  return [...new Set([...active, ...waiting.keys()])].map((id) => ({
    id,
    active: active.includes(id),
    waiting: waiting.get(id) ?? 0,
  }));
}
