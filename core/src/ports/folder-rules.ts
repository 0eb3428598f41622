import { STATE_DIRECTORY } from '../export/port.ts';
import { isRaw, kindByName, mimeByName } from '../media/kinds.ts';

const LITTER_FILES = new Set([
  '.ds_store',
  '.localized',
  '.directory',
  '.nomedia',
  '.picasa.ini',
  '.bridgesort',
  'desktop.ini',
  'ehthumbs.db',
  'icon\r',
  'picasa.ini',
  'thumbs.db',
]);

const LITTER_PATTERNS = [
  // macOS keeps a file's attributes in such a twin on other systems' disks.
  /^\._/,
  // Android's bin, and its files that are still being written.
  /^\.(trashed|pending)-\d+-/,
  // Unfinished downloads and copies, which get their real name when they are whole.
  /\.(crdownload|crswap|download|part|partial)$/,
  /^\.syncthing\..*\.tmp$/,
];

/** rsync writes `.IMG_1.jpg.Ab12Cd`, and then renames it. */
const RSYNC_COPY = /^\.(.+)\.[a-z\d]{6}$/;

const LITTER_FOLDERS = new Set([
  STATE_DIRECTORY,
  '#recycle',
  '$recycle.bin',
  '.@__thumb',
  '.appledouble',
  '.documentrevisions-v100',
  '.fseventsd',
  '.git',
  '.spotlight-v100',
  '.stfolder',
  '.temporaryitems',
  '.thumbnails',
  '.trash',
  '.trashes',
  '@eadir',
  '__macosx',
  'lost+found',
  'system volume information',
]);

/** True for a file that a system left behind, which is neither backed up nor listed as skipped. */
export function isLitterFile(name: string): boolean {
  const lower = name.toLowerCase();
  if (LITTER_FILES.has(lower) || LITTER_PATTERNS.some((pattern) => pattern.test(lower)))
    return true;
  const copied = RSYNC_COPY.exec(lower)?.[1];
  return copied !== undefined && kindByName(copied) !== null && kindByName(lower) === null;
}

/** True for bins, thumbnail caches and other folders that belong to a system. */
export function isLitterFolder(name: string): boolean {
  const lower = name.toLowerCase();
  return LITTER_FOLDERS.has(lower) || /^\.trash-\d+$/.test(lower);
}

export interface FileGroup<File> {
  file: File;
  /** In the order of their names. */
  sidecars: File[];
}

function folded(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

function stemOf(name: string): string {
  return name.slice(0, name.lastIndexOf('.'));
}

function byName(a: { name: string }, b: { name: string }): number {
  return a.name < b.name ? -1 : a.name > b.name ? 1 : 0;
}

/** Lower is better. An XMP file describes the RAW of a pair, and an AAE file the other half. */
function rankAsOwner(name: string, sidecar: string): number {
  if (kindByName(name) === 'video') return 2;
  return isRaw(mimeByName(name)!) === folded(sidecar).endsWith('.xmp') ? 0 : 1;
}

/**
 * Gives each sidecar of one directory to the photo or video that it describes: `IMG_1.jpg.xmp` or
 * `IMG_1.xmp` to `IMG_1.jpg`. Every other file, a lone sidecar included, is a group of its own.
 */
export function groupSidecars<File extends { name: string }>(files: File[]): FileGroup<File>[] {
  const sidecars = new Set(files.filter(({ name }) => kindByName(name) === 'sidecar').sort(byName));
  const groups = files
    .filter((file) => !sidecars.has(file))
    .map((file): FileGroup<File> => ({ file, sidecars: [] }));
  if (sidecars.size === 0) return groups;

  const owners = new Map<string, FileGroup<File>[]>();
  for (const group of groups.filter(({ file }) => kindByName(file.name))) {
    const name = folded(group.file.name);
    for (const key of [name, stemOf(name)]) owners.set(key, [...(owners.get(key) ?? []), group]);
  }

  for (const sidecar of sidecars) {
    const stem = stemOf(folded(sidecar.name));
    // iOS saves the adjustments that `IMG_0001` was taken with as `IMG_O0001.AAE`.
    const candidates = owners.get(stem) ?? owners.get(stem.replace(/^img_o(?=\d)/, 'img_')) ?? [];
    const rank = ({ file }: FileGroup<File>): number => rankAsOwner(file.name, sidecar.name);
    const [owner] = [...candidates].sort((a, b) => rank(a) - rank(b) || byName(a.file, b.file));
    if (owner) owner.sidecars.push(sidecar);
    else groups.push({ file: sidecar, sidecars: [] });
  }
  return groups;
}
