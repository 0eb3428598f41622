import { CHUNK_BYTES, chunkCount, splitRun, type Run } from '@keepsake/protocol';

/** Cuts a range of a file out of the chunks that cover it, which it asks for all at once. */
export async function readRange(
  offset: number,
  length: number,
  runChunks: number,
  plainBytes: (run: Run) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const first = Math.floor(offset / CHUNK_BYTES);
  const runs = splitRun({ first, count: chunkCount(offset + length) - first }, runChunks);
  const range = new Uint8Array(length);
  await Promise.all(
    runs.map(async (run) => {
      const bytes = await plainBytes(run);
      const start = run.first * CHUNK_BYTES - offset;
      range.set(bytes.subarray(Math.max(0, -start), length - start), Math.max(0, start));
    }),
  );
  return range;
}
