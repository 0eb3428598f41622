import type { Collection } from '../crypto/collection-record.ts';
import type { Library } from '../library/library.ts';
import { viewCount } from '../library/views.ts';
import type { Database } from '../ports/database.ts';
import type { Participant, SharingOverview } from './api.ts';
import { invitedTo } from './membership.ts';

export function peopleOf({ collections, contacts }: Library, album: Collection): Participant[] {
  const person = (
    email: string | null,
    role: Participant['role'],
    state: Participant['state'],
  ): Participant => ({
    email,
    role,
    state,
    hasSafetyCode: email !== null && contacts.pinned(email) !== undefined,
  });
  const addressOf = (id: string): string | null =>
    id === collections.self.id ? null : (album.roster?.addresses[id] ?? id);
  return [
    person(collections.ownerEmail(album.id), 'owner', 'active'),
    ...album.members
      .filter(({ link }) => !link)
      .map(({ id, role }) => person(addressOf(id), role, 'active')),
    ...invitedTo(album).map(({ email, role }) =>
      person(email, role, contacts.changed.has(email) ? 'keys_changed' : 'invited'),
    ),
  ];
}

async function partnerOf(db: Database, library: Library): Promise<SharingOverview['partner']> {
  const roll = library.collections.ownPartner();
  const partner = roll && peopleOf(library, roll)[1];
  if (!roll || !partner?.email) return null;
  const isOffer = library.sharing.offered.some(({ collectionId }) => collectionId === roll.id);
  const { email, state } = partner;
  const count = await viewCount(db, { name: 'album', albumId: roll.id });
  return { email, count, status: isOffer || state === 'invited' ? 'pending' : state };
}

export async function overviewOf(db: Database, library: Library): Promise<SharingOverview> {
  const { collections, contacts, sharing } = library;
  const received = collections.received().find(({ type }) => type === 'partner');
  return {
    addressConfirmed: sharing.addressConfirmed,
    heldBack: sharing.heldBack,
    invitations: sharing.invitations.map(({ collectionId: id, ...rest }) => ({ id, ...rest })),
    changedKeys: [...contacts.changed.keys()],
    partner: await partnerOf(db, library),
    fromPartner: received
      ? { albumId: received.id, email: collections.ownerEmail(received.id)! }
      : null,
  };
}
