import type { Usage } from '@keepsake/protocol';

export type ItemType = 'image' | 'video' | 'live';

/** A set of items, always newest first by wall-clock capture time. */
export type View =
  | { name: 'gallery' }
  | { name: 'favourites' }
  | { name: 'album'; albumId: string }
  /** These items, as far as they are in the gallery. For search results and the like. */
  | { name: 'items'; ids: string[] }
  | { name: 'hidden' }
  /** Leaves out hidden items, which have a trash of their own inside the vault. */
  | { name: 'trash' }
  | { name: 'hiddenTrash' };

export interface DayCount {
  /** `YYYY-MM-DD`. */
  day: string;
  count: number;
}

/** What a grid needs of one square. */
export interface Tile {
  /** An item's id, or an asset's while `waiting`. */
  id: string;
  type: ItemType;
  name: string;
  takenLocal: string;
  durationSeconds: number | null;
  previewId: string | null;
  blurhash: string | null;
  favourite: boolean;
  trashedAt: number | null;
  /** On this device and not yet backed up. Only the gallery has such tiles. */
  waiting: boolean;
  localUri: string | null;
}

/** `limit` tiles, starting `offset` tiles into `day` and running on into earlier days. */
export interface TileWindow {
  day: string;
  offset: number;
  limit: number;
}

export interface ItemFile {
  id: string;
  name: string;
  /** `original`, `motion`, `edit`, `sidecar`, or a role from a later release. */
  role: string;
  sizeBytes: number;
  mime: string | null;
}

export interface Item {
  id: string;
  type: ItemType;
  name: string;
  /** All of its files, previews aside. */
  sizeBytes: number;
  takenLocal: string;
  utcOffset: string | null;
  lat: number | null;
  lng: number | null;
  camera: string | null;
  width: number | null;
  height: number | null;
  durationSeconds: number | null;
  caption: string | null;
  favourite: boolean;
  hidden: boolean;
  trashedAt: number | null;
  /** False for someone else's item in a shared album. */
  owned: boolean;
  /** Album names. */
  albums: string[];
  hasPreview: boolean;
  previewId: string | null;
  blurhash: string | null;
  /** The file to show: the current edit, or else the original. */
  shownFileId: string;
  files: ItemFile[];
}

export interface LibrarySummary extends Usage {
  /** Neither hidden nor in the trash. */
  items: number;
  /** So that an export can say what it leaves out. */
  hiddenItems: number;
  /** Null until this device has synced once. */
  syncedAt: number | null;
  /** Records that the server gave and that did not authenticate. */
  unreadableRecords: number;
  /** Changes made here that the server has yet to hear of. */
  queuedActions: number;
}

export interface LibraryApi {
  /** Sends queued actions, then fetches what has changed on the server. */
  sync(): Promise<void>;
  summary(): Promise<LibrarySummary>;
  days(view: View): Promise<DayCount[]>;
  tiles(view: View, window: TileWindow): Promise<Tile[]>;
  /** Every stored item in the view. */
  ids(view: View): Promise<string[]>;
  /** In the order asked, leaving out ids that name nothing, and hidden items while the vault is shut. */
  items(ids: string[]): Promise<Item[]>;
  /** Those of the items that are the account's own. */
  own(ids: string[]): Promise<string[]>;
  /** These changes show at once. An app sends them when it can; a command does so or throws. */
  setHidden(ids: string[], hidden: boolean): Promise<void>;
  setFavourite(ids: string[], favourite: boolean): Promise<void>;
  trash(ids: string[]): Promise<void>;
  restore(ids: string[]): Promise<void>;
  /** Deletes trashed items for ever. */
  purge(ids: string[]): Promise<void>;
  emptyTrash(): Promise<void>;
}
