import { KeepsakeError } from '@keepsake/protocol';
import pLimit from 'p-limit';
import { bytesOf, gather } from './gather.ts';
import type { Span } from './location.ts';
import { queueCopies, type StorageContext } from './objects.ts';
import type { Chunk } from './pieces.ts';

const SPANS_AT_ONCE = 8;
/** Reading through a gap this small is cheaper than another call. */
const MAX_GAP_BYTES = 16 * 1024;

interface Stretch extends Span {
  objectId: string;
  chunks: Chunk[];
}

/** Joins chunks that lie together, as files that were sent together do. */
function stretchesOf(chunks: Chunk[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const [objectId, group] of Map.groupBy(chunks, (chunk) => chunk.objectId)) {
    let last: Stretch | undefined;
    for (const chunk of group.sort((a, b) => a.offset - b.offset)) {
      if (!last || chunk.offset > last.offset + last.length + MAX_GAP_BYTES) {
        last = { objectId, offset: chunk.offset, length: 0, chunks: [] };
        stretches.push(last);
      }
      last.length = chunk.offset + chunk.length - last.offset;
      last.chunks.push(chunk);
    }
  }
  return stretches;
}

/** Gives the chunks that are intact in some location. A bad copy of one is queued for repair. */
export async function readChunks(
  { db, locations }: Pick<StorageContext, 'db' | 'locations'>,
  chunks: Chunk[],
): Promise<Map<Chunk, Buffer>> {
  const intact = new Map<Chunk, Buffer>();
  await pLimit(SPANS_AT_ONCE).map(stretchesOf(chunks), async (stretch) => {
    const { objectId } = stretch;
    const { bytes, lost, faulty, unsure } = await gather(
      locations,
      objectId,
      stretch,
      stretch.chunks,
    );
    // A disk that is away must not pass for damage, or devices would send their libraries again.
    if (!bytes && unsure) throw new KeepsakeError('storage_unavailable');
    if (!bytes) return;
    for (const chunk of stretch.chunks) {
      if (!lost.has(chunk)) intact.set(chunk, bytesOf(chunk, bytes, stretch));
    }
    if (lost.size === 0) await queueCopies(db, faulty, objectId);
  });
  return intact;
}
