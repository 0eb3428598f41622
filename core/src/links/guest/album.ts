import {
  KeepsakeError,
  MAX_BATCH,
  MAX_PREVIEW_BYTES,
  codeOf,
  listLinkAlbum,
  readLinkFiles,
  type Entry,
  type ListedFile,
  type SignedCollection,
} from '@keepsake/protocol';
import { openCollection, type Collection } from '../../crypto/collection-record.ts';
import { openFile, unwrapFileKey } from '../../crypto/file-record.ts';
import type { ItemType } from '../../library/api.ts';
import { partsOf, type StoredFile } from '../../library/stored-item.ts';
import { SealedReader } from '../../transfer/sealed-reader.ts';
import type { LinkAddress } from '../address.ts';
import { memberKeys } from '../keys.ts';
import type { Visit } from './visit.ts';

type Present = Extract<Entry, { state: 'present' }>;
type OpenedFile = StoredFile & { key: Uint8Array };

export interface AlbumItem {
  id: string;
  type: ItemType;
  name: string;
  takenLocal: string;
  /** The photo or video, and a live photo's clip. */
  originals: OpenedFile[];
  preview: OpenedFile | null;
}

/** The album as a link that may view sees it. The link itself says whose signature to expect. */
export class GuestAlbum {
  private readonly visit: Visit;
  private readonly view: NonNullable<LinkAddress['view']>;
  private readonly reader: SealedReader<OpenedFile>;

  constructor(visit: Visit) {
    if (!visit.link.view) throw new KeepsakeError('forbidden');
    this.visit = visit;
    this.view = visit.link.view;
    this.reader = new SealedReader(visit, { route: readLinkFiles, keyOf: ({ key }) => key });
  }

  /** Newest first. An item that does not authenticate is left out. */
  async read(): Promise<{ name: string; items: AlbumItem[] }> {
    const items = new Map<string, AlbumItem | null>();
    for (let since = 0; ;) {
      const page = await this.visit.api.call(listLinkAlbum, { since, limit: MAX_BATCH });
      const album = this.open(page.collection);
      for (const entry of page.entries) {
        items.set(entry.itemId, entry.state === 'present' ? this.itemOf(album, entry) : null);
      }
      const reached = page.entries.at(-1)?.changedAt ?? since;
      if (!page.more || reached <= since) {
        const shown = [...items.values()].filter((item) => item !== null);
        shown.sort((a, b) => b.takenLocal.localeCompare(a.takenLocal));
        return { name: album.details.name, items: shown };
      }
      since = reached;
    }
  }

  /** A JPEG, or null while the item has no preview. */
  async thumbnail({ preview }: AlbumItem): Promise<Uint8Array | null> {
    const fits = preview && preview.record.size <= MAX_PREVIEW_BYTES;
    return fits ? this.reader.source(preview).read(0, preview.record.size) : null;
  }

  /** The last piece comes only once the whole file has proved exact. */
  stream(file: OpenedFile): AsyncIterable<Uint8Array> {
    return this.reader.stream(file);
  }

  private open(signed: SignedCollection): Collection {
    const { sodium } = this.visit.host.crypto;
    const reader = { accountId: this.visit.link.id, ...memberKeys(sodium, this.view.seed) };
    return openCollection(sodium, reader, signed, this.view.ownerKey);
  }

  private itemOf(album: Collection, entry: Present): AlbumItem | null {
    const files = entry.files.flatMap((listed) => {
      try {
        return [this.fileOf(album, entry, listed)];
      } catch (error) {
        if (codeOf(error) !== 'damaged') throw error;
        return [];
      }
    });
    const parts = partsOf(files);
    if (!parts) return null;
    const { type, shown, motion, preview } = parts;
    return {
      id: entry.itemId,
      type,
      name: shown.record.name,
      takenLocal: parts.main.record.facts.taken.local,
      originals: files.filter(({ id }) => id === shown.id || id === motion?.id),
      preview: files.find(({ id }) => id === preview?.id) ?? null,
    };
  }

  private fileOf(album: Collection, { itemId, ownerId }: Present, listed: ListedFile): OpenedFile {
    const { sodium } = this.visit.host.crypto;
    const { wrap, keyVersion } = listed;
    const albumKey = album.keys[keyVersion - 1];
    const authorKey = this.authorKey(album, ownerId);
    if (!albumKey || !authorKey) throw new KeepsakeError('damaged');
    const under = { collectionId: album.id, version: keyVersion, key: albumKey };
    const file = openFile(sodium, itemId, listed, under, authorKey);
    const key = unwrapFileKey(sodium, file, wrap, under);
    return { ...file, collectionId: album.id, keyVersion, wrap, key };
  }

  /** Every holder of the link has the album's key, so only a signature says who added a file. */
  private authorKey(album: Collection, authorId: string): Uint8Array | undefined {
    if (authorId === album.ownerId) return this.view.ownerKey;
    const collaborators = album.members.filter(({ role }) => role === 'collaborator');
    const author = [...collaborators, ...(album.formerAuthors ?? [])].find(
      ({ id }) => id === authorId,
    );
    return author && this.visit.host.crypto.sodium.fromBase64(author.signingKey);
  }
}
