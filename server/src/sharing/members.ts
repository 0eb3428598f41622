import { KeepsakeError, type CollectionRecord, type Roster } from '@keepsake/protocol';
import { emailOf } from '../account/email-of.ts';
import { confirmedAmong } from '../addresses/confirmed.ts';
import { forIds, insertAll } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import { linkReader } from '../library/access.ts';
import type { Settings } from '../settings.ts';
import type { MemberRow } from './schema.ts';

async function checkPartner(tx: Db, record: CollectionRecord, roster: Roster): Promise<void> {
  const people = [...record.members, ...roster.invited];
  if (people.length > 1 || people.some(({ role }) => role !== 'viewer'))
    throw new KeepsakeError('bad_request');
  const other = await tx
    .selectFrom('collections')
    .select('id')
    .where('owner_id', '=', record.ownerId)
    .where('type', '=', 'partner')
    .where('deleted', '=', 0)
    .where('id', '!=', record.id)
    .executeTakeFirst();
  if (other) throw new KeepsakeError('partner_taken');
}

/** A member who cannot receive does not fail the write, which may also revoke someone else. */
async function memberRows(
  tx: Db,
  settings: Pick<Settings, 'smtp'>,
  { id: collection_id, type, members }: CollectionRecord,
  before: Pick<MemberRow, 'member_id' | 'state'>[],
): Promise<MemberRow[]> {
  const ids = members.map(({ id }) => id);
  const accounts = await forIds(ids, (batch) =>
    tx.selectFrom('accounts').select('id').where('id', 'in', batch),
  );
  const confirmed = await confirmedAmong(tx, settings, ids);
  return members.map(({ id, role, link }) => {
    if (link) {
      const member_id = linkReader({ id, collectionId: collection_id });
      return { collection_id, member_id, role: 'viewer', state: 'active' };
    }
    const canReceive = confirmed.has(id) && accounts.some((account) => account.id === id);
    const opening = type === 'partner' ? 'offered' : 'active';
    const state = before.find((row) => row.member_id === id)?.state;
    return { collection_id, member_id: id, role, state: state ?? (canReceive ? opening : 'left') };
  });
}

/** Makes the tables say what the owner has signed. Gives the addresses that are newly invited. */
export async function writeMembers(
  tx: Db,
  settings: Pick<Settings, 'smtp'>,
  record: CollectionRecord,
  roster: Roster,
): Promise<string[]> {
  const { id, ownerId, deleted } = record;
  const before = await tx
    .deleteFrom('members')
    .where('collection_id', '=', id)
    .returning(['member_id', 'state'])
    .execute();
  const invitedBefore = await tx
    .deleteFrom('invitees')
    .where('collection_id', '=', id)
    .returning('email')
    .execute();
  if (deleted) return [];

  const ids = record.members.map((member) => member.id);
  if (new Set([ownerId, ...ids]).size <= ids.length) throw new KeepsakeError('bad_request');
  if (record.type === 'partner') await checkPartner(tx, record, roster);
  const invited = [...new Set(roster.invited.map(({ email }) => email))];
  if (invited.includes(await emailOf(tx, ownerId))) throw new KeepsakeError('own_address');

  await insertAll(tx, 'members', await memberRows(tx, settings, record, before));
  await insertAll(
    tx,
    'invitees',
    invited.map((email) => ({ collection_id: id, email })),
  );
  return invited.filter((email) => !invitedBefore.some((row) => row.email === email));
}
