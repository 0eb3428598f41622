import type { ExportedComment } from '../comments/store.ts';
import type { Item } from '../library/api.ts';
import { describeItem } from '../library/describe.ts';
import type { StoredItem } from '../library/stored-item.ts';
import type { NamedFile } from './names.ts';

export const MANIFEST_STEM = 'keepsake-manifest';
export const MANIFEST_FORMAT = 'keepsake-export';
/** Stands between two entries, so that each has a line of its own. */
export const ENTRY_SEPARATOR = ',\n';

export interface ManifestFile {
  /** From the export's root. Null if the file could not be exported. */
  path: string | null;
  /** Its real name, which `path` may have had to change. */
  name: string;
  role: string;
  sizeBytes: number;
  contentHash: string;
  modifiedAt: number;
}

type Described = 'id' | 'type' | 'name' | 'takenLocal' | 'utcOffset' | 'lat' | 'lng' | 'camera';

export interface ManifestItem extends Pick<
  Item,
  Described | 'caption' | 'favourite' | 'hidden' | 'albums'
> {
  /** Where the file lay, below the folder that was backed up. */
  folder: string | null;
  comments: ExportedComment[];
  files: ManifestFile[];
}

export interface Manifest {
  format: typeof MANIFEST_FORMAT;
  version: 1;
  items: ManifestItem[];
}

/** What the library knows of an item beyond its own records. */
export type Surroundings = Pick<ManifestItem, 'albums' | 'comments'>;

export function manifestEntry(
  item: StoredItem,
  { albums, comments }: Surroundings,
  files: (NamedFile & { path: string | null })[],
): string {
  const about = describeItem(item, albums);
  const entry: ManifestItem = {
    id: about.id,
    type: about.type,
    name: about.name,
    takenLocal: about.takenLocal,
    utcOffset: about.utcOffset,
    lat: about.lat,
    lng: about.lng,
    camera: about.camera,
    caption: about.caption,
    favourite: about.favourite,
    hidden: about.hidden,
    albums,
    folder: item.record.folder ?? null,
    comments,
    files: files.map(({ path, role, file: { record } }) => ({
      path,
      name: record.name,
      role,
      sizeBytes: record.size,
      contentHash: record.contentHash,
      modifiedAt: record.modifiedAt,
    })),
  };
  return JSON.stringify(entry);
}

/** The manifest's bytes, from groups of entries that are already joined by the separator. */
export async function* manifestPieces(
  groups: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  let separator = '';
  yield encoder.encode(`{"format":"${MANIFEST_FORMAT}","version":1,"items":[\n`);
  for await (const group of groups) {
    if (group.length === 0) continue;
    if (separator) yield encoder.encode(separator);
    yield group;
    separator = ENTRY_SEPARATOR;
  }
  yield encoder.encode('\n]}\n');
}
