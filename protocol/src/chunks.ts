import { CHUNK_BYTES, SEAL_OVERHEAD } from './limits.ts';

/** `count` consecutive chunks of one file, starting at index `first`. */
export interface Run {
  first: number;
  count: number;
}

export function chunkCount(plainBytes: number): number {
  return Math.ceil(plainBytes / CHUNK_BYTES);
}

/** How many plain bytes of a file of `fileBytes` the run covers. */
export function plainLength(fileBytes: number, run: Run): number {
  return Math.min(fileBytes, (run.first + run.count) * CHUNK_BYTES) - run.first * CHUNK_BYTES;
}

export function sealedLength(fileBytes: number, run: Run): number {
  return plainLength(fileBytes, run) + run.count * SEAL_OVERHEAD;
}

/** Cuts a run into consecutive runs of at most `most` chunks. */
export function splitRun(run: Run, most: number): Run[] {
  const end = run.first + run.count;
  return Array.from({ length: Math.ceil(run.count / most) }, (_, index) => {
    const first = run.first + index * most;
    return { first, count: Math.min(most, end - first) };
  });
}
