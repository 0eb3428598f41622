import type { SharingState } from '@keepsake/protocol';
import { emailOf } from '../account/email-of.ts';
import { confirmedAmong, isAddressConfirmed } from '../addresses/confirmed.ts';
import type { Context } from '../context.ts';
import { forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import type { CollectionRow } from '../library/schema.ts';

type Reading = Pick<Context, 'db' | 'settings'>;

async function invitationsTo(db: Db, accountId: string): Promise<SharingState['invitations']> {
  const collections = db
    .selectFrom('collections')
    .innerJoin('accounts', 'accounts.id', 'collections.owner_id')
    .select(['collections.id as collectionId', 'type', 'accounts.email as from']);
  const unsealed = await collections
    .innerJoin('invitees', 'invitees.collection_id', 'collections.id')
    .where('invitees.email', '=', await emailOf(db, accountId))
    .execute();
  const offers = await collections
    .innerJoin('members', 'members.collection_id', 'collections.id')
    .where('member_id', '=', accountId)
    .where('state', '=', 'offered')
    .execute();
  return [...offers, ...unsealed].map((row, index) => ({
    ...row,
    type: row.type === 'partner' ? 'partner' : 'album',
    canAccept: index < offers.length,
  }));
}

/** There is no call that looks an address up: keys are given only for those whom one has invited. */
async function contactsOf(
  { db, settings }: Reading,
  accountId: string,
  ownerIds: string[],
): Promise<SharingState['contacts']> {
  const accounts = db
    .selectFrom('accounts')
    .select([
      'accounts.id',
      'accounts.email',
      'sealing_key as sealingKey',
      'signing_key as signingKey',
    ]);
  const invitees = await accounts
    .innerJoin('invitees', 'invitees.email', 'accounts.email')
    .innerJoin('collections', 'collections.id', 'invitees.collection_id')
    .where('owner_id', '=', accountId)
    .distinct()
    .execute();
  const confirmed = await confirmedAmong(
    db,
    settings,
    invitees.map(({ id }) => id),
  );
  const owners = await forIds(
    ownerIds.filter((id) => id !== accountId && !confirmed.has(id)),
    (batch) => accounts.where('id', 'in', batch),
  );
  return [...owners, ...invitees.filter(({ id }) => confirmed.has(id))];
}

export async function readSharingState(
  context: Reading,
  accountId: string,
  visible: Pick<CollectionRow, 'owner_id'>[],
): Promise<SharingState> {
  const { db, settings } = context;
  const addressConfirmed = await isAddressConfirmed(db, settings, accountId);
  const invitations = await invitationsTo(db, accountId);
  const inactive = await db
    .selectFrom('collections')
    .innerJoin('members', 'members.collection_id', 'collections.id')
    .select(['collection_id as collectionId', 'member_id as memberId', 'state'])
    .where('owner_id', '=', accountId)
    .where('state', '!=', 'active')
    .execute();
  const ownerIds = visible.map((collection) => collection.owner_id);
  return {
    addressConfirmed,
    heldBack: addressConfirmed ? 0 : invitations.length,
    invitations: addressConfirmed ? invitations : [],
    contacts: await contactsOf(context, accountId, ownerIds),
    offered: inactive.filter(({ state }) => state === 'offered'),
    left: inactive.filter(({ state }) => state === 'left'),
  };
}
