import {
  FORMAT_VERSION,
  KeepsakeError,
  collectionRecord,
  type CollectionRecord,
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
  deleted: boolean;
}

function signedText(record: string): string {
  return context('collection', record);
}

export function sealCollection(
  sodium: Sodium,
  owner: AccountKeys,
  collection: Collection,
): SignedCollection {
  const { keys, details, members, ...plain } = collection;
  const { id, revision } = collection;
  const keyVersion = keys.length;
  const key = keys[keyVersion - 1]!;
  const record = JSON.stringify({
    ...plain,
    format: FORMAT_VERSION,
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
  return { record, signature: sodium.toBase64(signature) };
}

/** Reads a record without checking it, to learn whose signature it should carry. */
export function peekCollection(signed: SignedCollection): CollectionRecord {
  return orDamaged(() => collectionRecord.parse(JSON.parse(signed.record)));
}

function currentKey(sodium: Sodium, reader: AccountKeys, record: CollectionRecord): Uint8Array {
  if (record.ownerId === reader.accountId) {
    const wrapContext = context('collection-key', record.id, record.keyVersion);
    return open(sodium, record.ownerKey, wrapContext, reader.master);
  }
  const member = record.members.find(({ id }) => id === reader.accountId);
  const key = member && sodium.openSealed(sodium.fromBase64(member.key), reader.sealing);
  if (!key) throw new KeepsakeError('damaged');
  return key;
}

/** Throws `damaged` unless `ownerKey` signed the record and it holds a key for the reader. */
export function openCollection(
  sodium: Sodium,
  reader: AccountKeys,
  signed: SignedCollection,
  ownerKey: Uint8Array,
): Collection {
  const genuine = orDamaged(() =>
    sodium.verify(sodium.fromBase64(signed.signature), signedText(signed.record), ownerKey),
  );
  if (!genuine) throw new KeepsakeError('damaged');
  const record = peekCollection(signed);
  const { format: _format, ownerKey: _ownerKey, keyVersion, earlierKeys, ...plain } = record;
  if (earlierKeys.length !== keyVersion - 1) throw new KeepsakeError('damaged');

  const key = currentKey(sodium, reader, record);
  const keys = [key];
  for (let version = keyVersion - 1; version > 0; version--) {
    const wrapContext = context('earlier-key', record.id, version);
    keys.unshift(open(sodium, earlierKeys[version - 1]!, wrapContext, keys[0]!));
  }
  const detailsContext = context('collection-details', record.id, keyVersion, record.revision);
  const details = openJson(sodium, collectionDetails, record.details, detailsContext, key);
  return { ...plain, keys, details };
}
