import { KeepsakeError, codeOf, putCollection, type SignedCollection } from '@keepsake/protocol';
import { openCollection, sealCollection, type Collection } from '../crypto/collection-record.ts';
import { libraryKeyOf, unwrapFileKey, type CollectionKey } from '../crypto/file-record.ts';
import type { AccountScope } from '../scope.ts';
import type { StoredFile } from './stored-item.ts';

type Scope = Pick<AccountScope, 'host' | 'keys' | 'api' | 'db'>;

/** The account's collections with their keys open. Only a genuine, newer record replaces one. */
export class Collections {
  private readonly scope: Scope;
  private readonly onChange: () => void;
  private readonly opened = new Map<string, Collection & { signed: SignedCollection }>();

  constructor(scope: Scope, onChange: () => void) {
    this.scope = scope;
    this.onChange = onChange;
  }

  async load(): Promise<void> {
    const { db, host, keys } = this.scope;
    const { sodium } = host.crypto;
    const rows = await db.all<SignedCollection & { owner_key: string }>(
      'SELECT record, signature, owner_key FROM collections',
    );
    for (const { owner_key, ...signed } of rows) {
      const collection = openCollection(sodium, keys, signed, sodium.fromBase64(owner_key));
      this.opened.set(collection.id, { ...collection, signed });
    }
  }

  get(id: string): Collection | null {
    const { signed: _signed, ...collection } = this.opened.get(id) ?? {};
    return this.opened.has(id) ? (collection as Collection) : null;
  }

  /** Deleted ones too. */
  all(): Collection[] {
    return [...this.opened.keys()].map((id) => this.get(id)!);
  }

  albums(): Collection[] {
    return this.all().filter(({ type, deleted }) => type === 'album' && !deleted);
  }

  /** The current key unless a version is named. Throws `damaged` for one that this device lacks. */
  key(collectionId: string, version?: number): CollectionKey {
    if (collectionId === this.scope.keys.libraryId) return libraryKeyOf(this.scope.keys);
    const keys = this.opened.get(collectionId)?.keys ?? [];
    const key = keys[(version ?? keys.length) - 1];
    if (!key) throw new KeepsakeError('damaged');
    return { collectionId, version: version ?? keys.length, key };
  }

  fileKey(file: StoredFile): Uint8Array {
    const under = this.key(file.collectionId, file.keyVersion);
    return unwrapFileKey(this.scope.host.crypto.sodium, file, file.wrap, under);
  }

  /** Takes in a record from the server. One that the account did not sign is ignored. */
  async accept(id: string, signed: SignedCollection): Promise<void> {
    const known = this.opened.get(id);
    if (known?.signed.signature === signed.signature) return;
    const { host, keys } = this.scope;
    let collection: Collection;
    try {
      collection = openCollection(host.crypto.sodium, keys, signed, keys.signing.publicKey);
    } catch (error) {
      if (codeOf(error) === 'damaged') return;
      throw error;
    }
    if (collection.id !== id || collection.revision <= (known?.revision ?? 0)) return;
    await this.remember(collection, signed);
  }

  /** Writes one of the account's own collections over the server's revision `replaces`. */
  async put(collection: Collection, replaces = collection.revision - 1): Promise<void> {
    const { api, host, keys } = this.scope;
    const signed = sealCollection(host.crypto.sodium, keys, collection);
    await api.call(putCollection, { ...signed, replaces });
    await this.remember(collection, signed);
  }

  private async remember(
    collection: Collection,
    { record, signature }: SignedCollection,
  ): Promise<void> {
    const { db, host, keys } = this.scope;
    const ownerKey = host.crypto.sodium.toBase64(keys.signing.publicKey);
    await db.write([
      {
        sql: `INSERT INTO collections (id, record, signature, owner_key) VALUES (?, ?, ?, ?)
          ON CONFLICT (id) DO UPDATE SET record = excluded.record, signature = excluded.signature`,
        rows: [[collection.id, record, signature, ownerKey]],
      },
      {
        sql: 'DELETE FROM entries WHERE collection_id = ?',
        rows: collection.deleted ? [[collection.id]] : [],
      },
    ]);
    this.opened.set(collection.id, { ...collection, signed: { record, signature } });
    this.onChange();
  }
}
