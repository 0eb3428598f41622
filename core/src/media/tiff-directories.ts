import type { ByteSource } from '../ports/source.ts';
import { readUpTo, textAt, viewOf } from './bytes.ts';

/** Each tag's first number, and for data that does not fit in its entry, where that lies. */
export type Directory = Map<number, { value: number; count: number }>;

const MAX_DIRECTORIES = 24;
const MAX_ENTRIES = 512;
const ENTRY_BYTES = 12;
const SHORT = 3;
const SUB_DIRECTORIES = 0x14a;

/** Every picture that a TIFF describes. EXIF libraries stop at the first two, and skip the previews. */
export async function tiffDirectories(file: ByteSource): Promise<Directory[]> {
  const header = await readUpTo(file, 0, 8);
  if (header.length < 8 || !/^(II|MM)/.test(textAt(header, 0, 2))) return [];
  const little = header[0] === 0x49;
  const offsets = new Set([viewOf(header).getUint32(4, little)]);
  const directories: Directory[] = [];
  for (const offset of offsets) {
    if (directories.length === MAX_DIRECTORIES) break;
    const directory: Directory = new Map();
    directories.push(directory);
    const view = viewOf(await readUpTo(file, offset, 6 + MAX_ENTRIES * ENTRY_BYTES));
    const end = view.byteLength < 2 ? Infinity : 2 + view.getUint16(0, little) * ENTRY_BYTES;
    if (offset < 8 || end + 4 > view.byteLength) continue;
    for (let at = 2; at < end; at += ENTRY_BYTES) {
      const isShort = view.getUint16(at + 2, little) === SHORT;
      const value = isShort ? view.getUint16(at + 8, little) : view.getUint32(at + 8, little);
      directory.set(view.getUint16(at, little), { value, count: view.getUint32(at + 4, little) });
    }
    offsets.add(view.getUint32(end, little));
    const below = directory.get(SUB_DIRECTORIES);
    if (below?.count === 1) offsets.add(below.value);
    else if (below) {
      const list = viewOf(await readUpTo(file, below.value, 4 * Math.min(below.count, 8)));
      for (let at = 0; at + 4 <= list.byteLength; at += 4) offsets.add(list.getUint32(at, little));
    }
  }
  return directories;
}
