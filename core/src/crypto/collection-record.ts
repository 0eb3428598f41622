import {
  FORMAT_VERSION,
  KeepsakeError,
  collectionRecord,
  roster as rosterSchema,
  type CollectionRecord,
  type Roster,
  type SignedCollection,
} from '@keepsake/protocol';
import { z } from 'zod';
import type { AccountKeys } from './account-keys.ts';
import { open, openJson, orDamaged, seal, sealJson } from './box.ts';
import { context } from './context.ts';
import type { Sodium } from './port.ts';

export const collectionDetails = z.looseObject({ name: z.string() });
export type CollectionDetails = z.output<typeof collectionDetails>;

export interface Member {
  id: string;
  role: 'viewer' | 'collaborator';
  sealingKey: string;
  signingKey: string;
  /** A link that may view, and no account. */
  link?: boolean;
}

/** A collection with its secrets open. `keys[n]` is key version `n + 1`; the last is current. */
export interface Collection {
  id: string;
  ownerId: string;
  type: CollectionRecord['type'];
  revision: number;
  keys: Uint8Array[];
  details: CollectionDetails;
  members: Member[];
  formerAuthors?: CollectionRecord['formerAuthors'];
  /** Absent until it is first shared with a person, and for a reader that is a link. */
  roster?: Roster;
  deleted: boolean;
}

function signedText(record: string): string {
  return context('collection', record);
}

function hashRoster(sodium: Sodium, roster: string): string {
  return sodium.toBase64(sodium.hash(context('roster', roster)));
}

export function sealCollection(
  sodium: Sodium,
  owner: AccountKeys,
  collection: Collection,
): SignedCollection {
  const { keys, details, members, roster: people, ...plain } = collection;
  const roster = people && JSON.stringify(people);
  const { id, revision } = collection;
  const keyVersion = keys.length;
  const key = keys[keyVersion - 1]!;
  const record = JSON.stringify({
    ...plain,
    format: FORMAT_VERSION,
    rosterHash: roster && hashRoster(sodium, roster),
    keyVersion,
    ownerKey: seal(sodium, key, context('collection-key', id, keyVersion), owner.master),
    earlierKeys: keys
      .slice(0, -1)
      .map((earlier, n) => seal(sodium, earlier, context('earlier-key', id, n + 1), keys[n + 1]!)),
    details: sealJson(
      sodium,
      details,
      context('collection-details', id, keyVersion, revision),
      key,
    ),
    members: members.map((member) => ({
      ...member,
      key: sodium.toBase64(sodium.sealTo(key, sodium.fromBase64(member.sealingKey))),
    })),
  } satisfies CollectionRecord);
  const signature = sodium.sign(signedText(record), owner.signing.privateKey);
  return { record, signature: sodium.toBase64(signature), ...(roster && { roster }) };
}

/** Reads a record without checking it, to learn whose signature it should carry. */
export function peekCollection(signed: SignedCollection): CollectionRecord {
  return orDamaged(() => collectionRecord.parse(JSON.parse(signed.record)));
}

/** An account, or a link, which has no master key. */
export type Reader = Pick<AccountKeys, 'accountId' | 'sealing'> & { master?: Uint8Array };

function currentKey(sodium: Sodium, reader: Reader, record: CollectionRecord): Uint8Array {
  if (record.ownerId === reader.accountId && reader.master) {
    const wrapContext = context('collection-key', record.id, record.keyVersion);
    return open(sodium, record.ownerKey, wrapContext, reader.master);
  }
  const member = record.members.find(({ id }) => id === reader.accountId);
  const key =
    member && orDamaged(() => sodium.openSealed(sodium.fromBase64(member.key), reader.sealing));
  if (!key) throw new KeepsakeError('damaged');
  return key;
}

/** Throws `damaged` unless `ownerKey` signed the record and it holds a key for the reader. */
export function openCollection(
  sodium: Sodium,
  reader: Reader,
  signed: SignedCollection,
  ownerKey: Uint8Array,
): Collection {
  const genuine = orDamaged(() =>
    sodium.verify(sodium.fromBase64(signed.signature), signedText(signed.record), ownerKey),
  );
  if (!genuine) throw new KeepsakeError('damaged');
  const record = peekCollection(signed);
  const {
    format: _format,
    ownerKey: _ownerKey,
    keyVersion,
    earlierKeys,
    rosterHash,
    ...plain
  } = record;
  if (earlierKeys.length !== keyVersion - 1) throw new KeepsakeError('damaged');

  const key = currentKey(sodium, reader, record);
  const keys = [key];
  for (let version = keyVersion - 1; version > 0; version--) {
    const wrapContext = context('earlier-key', record.id, version);
    keys.unshift(open(sodium, earlierKeys[version - 1]!, wrapContext, keys[0]!));
  }
  const detailsContext = context('collection-details', record.id, keyVersion, record.revision);
  const details = openJson(sodium, collectionDetails, record.details, detailsContext, key);
  const isLink = record.members.some(({ id, link }) => link && id === reader.accountId);
  if (!rosterHash || isLink) return { ...plain, keys, details, roster: undefined };
  const { roster = '' } = signed;
  if (hashRoster(sodium, roster) !== rosterHash) throw new KeepsakeError('damaged');
  return {
    ...plain,
    keys,
    details,
    roster: orDamaged(() => rosterSchema.parse(JSON.parse(roster))),
  };
}
