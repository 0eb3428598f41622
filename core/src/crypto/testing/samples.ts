import { CHUNK_BYTES, chunkCount } from '@keepsake/protocol';
import type { RunJob, Sodium } from '../port.ts';

/** Byte `n` is `(start + n) mod 251`. The period is prime, so no two chunks are alike. */
export function pattern(length: number, start: number = 0): Uint8Array {
  const bytes = new Uint8Array(length);
  for (let n = 0; n < length; n++) bytes[n] = (start + n) % 251;
  return bytes;
}

/** The same library with its randomness replaced, so that what it seals can be compared. */
export function predictable(sodium: Sodium): Sodium {
  let calls = 0;
  return Object.assign(Object.create(sodium) as Sodium, {
    random: (length: number) => pattern(length, ++calls),
  });
}

export const ACCOUNT_ID = 'a1'.repeat(16);
export const MEMBER_ID = 'a2'.repeat(16);
export const ALBUM_ID = 'c1'.repeat(16);
export const ITEM_ID = 'e1'.repeat(16);
export const FILE_ID = 'f1'.repeat(16);
export const MASTER_KEY = pattern(32, 100);
export const MEMBER_MASTER_KEY = pattern(32, 150);
export const FILE_KEY = pattern(32, 200);
/** One full chunk and the start of a second. */
export const FILE_SIZE = CHUNK_BYTES + 1000;

/** A job for the whole of a file. */
export function wholeFile(bytes: Uint8Array, fileSize: number = FILE_SIZE): RunJob {
  return { fileId: FILE_ID, fileSize, key: FILE_KEY, first: 0, count: chunkCount(fileSize), bytes };
}
