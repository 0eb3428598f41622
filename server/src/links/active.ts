import { KeepsakeError } from '@keepsake/protocol';
import type { Db } from '../database/tables.ts';
import type { LinkRow } from './schema.ts';

/** The one rule for whether a link works: not disabled, not expired, and its album still there. */
export function activeLinks(
  db: Db,
  now: number,
  column: 'id' | 'owner_id',
  value: string,
): Promise<LinkRow[]> {
  return db
    .selectFrom('links')
    .innerJoin('collections', 'collections.id', 'links.collection_id')
    .selectAll('links')
    .where(`links.${column}`, '=', value)
    .where('disabled', '=', 0)
    .where('deleted', '=', 0)
    .where((link) => link('expires_at', 'is', null).or('expires_at', '>', now))
    .execute();
}

export async function requireActiveLink(db: Db, now: number, id: string): Promise<LinkRow> {
  const [link] = await activeLinks(db, now, 'id', id);
  if (!link) throw new KeepsakeError('link_inactive');
  return link;
}
