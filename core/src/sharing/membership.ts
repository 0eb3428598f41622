// Changes to who is in a collection. Each gives the collection for its owner to sign next.
import { KeepsakeError, MAX_MEMBERS, type Contact, type Roster } from '@keepsake/protocol';
import { KEY_BYTES } from '../crypto/account-keys.ts';
import type { Collection, Member } from '../crypto/collection-record.ts';
import { randomId } from '../crypto/ids.ts';
import type { ItemRecord } from '../crypto/item-record.ts';
import type { Sodium } from '../crypto/port.ts';

export function invitedTo(collection: Collection): Roster['invited'] {
  return collection.roster?.invited ?? [];
}

/** Whether anyone but this account can read it, or soon may. */
export function isShared(collection: Collection, accountId: string): boolean {
  const { ownerId, members } = collection;
  return ownerId !== accountId || members.length > 0 || invitedTo(collection).length > 0;
}

export function roleIn(collection: Collection, accountId: string): 'owner' | Member['role'] {
  if (collection.ownerId === accountId) return 'owner';
  return collection.members.find(({ id }) => id === accountId)?.role ?? 'viewer';
}

export function memberAt({ members, roster }: Collection, email: string): Member | undefined {
  return members.find(({ id }) => roster?.addresses[id] === email);
}

/** Keeps the keys and addresses of those who could add, so that their items and comments still verify. */
function withMembers(collection: Collection, members: Member[]): Collection {
  const { formerAuthors = [], roster } = collection;
  const mayAdd = (id: string): boolean =>
    members.some((member) => member.id === id && member.role === 'collaborator');
  const former = [
    ...formerAuthors,
    ...collection.members.filter(({ role }) => role === 'collaborator'),
  ]
    .filter(({ id }) => !mayAdd(id))
    .map(({ id, signingKey }) => ({ id, signingKey }));
  const addresses = Object.entries(roster?.addresses ?? {}).filter(([id]) =>
    [...members, ...former].some((person) => person.id === id),
  );
  return {
    ...collection,
    members,
    formerAuthors: former,
    roster: roster && { ...roster, addresses: Object.fromEntries(addresses) },
  };
}

/** Invites an address, or changes the role of one that is already there. */
export function withPerson(
  sodium: Sodium,
  collection: Collection,
  email: string,
  role: Member['role'],
): Collection {
  const known = memberAt(collection, email);
  if (known) {
    const members = collection.members.map((member) =>
      member === known ? { ...member, role } : member,
    );
    return withMembers(collection, members);
  }
  const invited = [
    ...invitedTo(collection).filter((other) => other.email !== email),
    { email, role },
  ];
  if (collection.members.length + invited.length > MAX_MEMBERS)
    throw new KeepsakeError('limit_reached', { limit: MAX_MEMBERS });
  const roster = collection.roster ?? { salt: randomId(sodium), addresses: {} };
  return { ...collection, roster: { ...roster, invited } };
}

/** Turns an invitation that the owner has signed into a membership. Anyone else is ignored. */
export function withInviteeAdmitted(
  collection: Collection,
  { email, ...keys }: Contact,
): Collection {
  const { roster, members, ownerId } = collection;
  const invitation = roster?.invited.find((invitee) => invitee.email === email);
  const isKnown = keys.id === ownerId || members.some(({ id }) => id === keys.id);
  if (!roster || !invitation || isKnown) return collection;
  const addresses = { ...roster.addresses, [keys.id]: email };
  const invited = roster.invited.filter((invitee) => invitee !== invitation);
  return withMembers({ ...collection, roster: { ...roster, addresses, invited } }, [
    ...members,
    { ...keys, role: invitation.role },
  ]);
}

/** Drops members or links, and rotates the key so that theirs opens nothing new. */
export function withoutMembers(sodium: Sodium, collection: Collection, ids: string[]): Collection {
  const members = collection.members.filter(({ id }) => !ids.includes(id));
  if (members.length === collection.members.length) return collection;
  return {
    ...withMembers(collection, members),
    keys: [...collection.keys, sodium.random(KEY_BYTES)],
  };
}

/** Revokes a member, or withdraws an invitation. */
export function withoutPerson(sodium: Sodium, collection: Collection, email: string): Collection {
  const member = memberAt(collection, email);
  if (member) return withoutMembers(sodium, collection, [member.id]);
  const { roster } = collection;
  const invited = invitedTo(collection).filter((invitee) => invitee.email !== email);
  return { ...collection, roster: roster && { ...roster, invited } };
}

/** Marks a new backup for the partner. What starts out hidden never goes there. */
export function forPartner(record: ItemRecord, roll: Collection | null): ItemRecord {
  return roll && !record.hidden ? { ...record, partner: roll.id } : record;
}

export function ended(collection: Collection): Collection {
  const nobody = { members: [], formerAuthors: undefined, roster: undefined };
  return { ...collection, ...nobody, details: { name: '' }, deleted: true };
}
