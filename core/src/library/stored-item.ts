import type { FileIdentity, FileRecord } from '../crypto/file-record.ts';
import type { ItemRecord } from '../crypto/item-record.ts';
import type { MediaFacts } from '../media/facts.ts';
import type { ItemType } from './api.ts';

/** A file that the server holds, with a wrap through which this device can open it. */
export interface StoredFile extends FileIdentity {
  record: FileRecord;
  collectionId: string;
  keyVersion: number;
  wrap: string;
}

export interface StoredItem {
  id: string;
  owned: boolean;
  revision: number;
  /** With the effect of any action that still waits to be sent. */
  record: ItemRecord;
  /** What the server has, where that differs. */
  confirmedRecord?: ItemRecord;
  /** Never without a photo or video. */
  files: StoredFile[];
}

export type MediaFile = StoredFile & { record: { facts: MediaFacts } };

/** What each of an item's files is to it. */
export interface ItemParts {
  type: ItemType;
  /** Names and dates the item: the original, or for others the edit that was shared. */
  main: MediaFile;
  motion: StoredFile | null;
  /** The newest edit, or else `main`. */
  shown: MediaFile;
  /** Of `shown`. */
  preview: StoredFile | null;
}

function isMedia(file: StoredFile): file is MediaFile {
  return file.record.facts !== undefined;
}

/**
 * A file's record is fixed, so a video that was stored before its still says `original`. It becomes
 * the motion half here, once the item has a still. Null if there is no photo or video at all.
 */
export function partsOf(files: StoredFile[]): ItemParts | null {
  const media = files
    .filter(isMedia)
    .sort((a, b) => a.record.modifiedAt - b.record.modifiedAt || (a.id < b.id ? -1 : 1));
  const edit = media.filter(({ record }) => record.role === 'edit').at(-1);
  const originals = media.filter(({ record }) => ['original', 'motion'].includes(record.role));
  const still = originals.find(({ record }) => record.facts.kind === 'image');
  const video = originals.find(({ record }) => record.facts.kind === 'video');
  const main = still ?? video ?? edit;
  if (!main) return null;
  const motion = (still && video) ?? null;
  const shown = edit ?? main;
  const previews = files.filter(({ record }) => record.preview?.of === shown.id);
  const replaced = previews.map(({ record }) => record.preview?.replaces);
  return {
    type: motion ? 'live' : main.record.facts.kind,
    main,
    motion,
    shown,
    preview: previews.find(({ id }) => !replaced.includes(id)) ?? null,
  };
}

export function roleOf(file: StoredFile, parts: ItemParts): string {
  return file.id === parts.motion?.id ? 'motion' : file.record.role;
}

export type Place = 'gallery' | 'hidden' | 'trash';

/** The one rule for where an item appears. Whatever is not in the gallery is in no other view. */
export function placeOf(record: ItemRecord): Place {
  if (record.trashedAt !== undefined) return 'trash';
  return record.hidden ? 'hidden' : 'gallery';
}

/** A name without its ending, folded so that `IMG_1.HEIC` and `img_1.mov` agree. */
export function stemOf(name: string): string {
  return name
    .replace(/\.[^.]*$/, '')
    .normalize('NFC')
    .toLowerCase();
}
