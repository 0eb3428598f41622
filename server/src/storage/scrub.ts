import { readState, writeState } from '../recovery/state.ts';
import { gather } from './gather.ts';
import type { Location } from './location.ts';
import type { StorageContext } from './objects.ts';
import { chunksOf, piecesIn } from './pieces.ts';
import { putCopy } from './replicate.ts';

const PAGE = 200;

export interface ScrubReport {
  /** Objects. */
  checked: number;
  /** Copies written anew. */
  repaired: number;
  /** Files with a chunk that no location at hand has intact. */
  lost: number;
  /** Locations that could not be checked, or not repaired. */
  unavailable: string[];
}

interface Tally {
  checked: number;
  repaired: number;
  lostFiles: Set<string>;
  unavailable: Set<string>;
}

async function scrubObject(
  { db, locations, log }: StorageContext,
  { id, size }: { id: string; size: number },
  from: Location[],
  tally: Tally,
): Promise<void> {
  const chunks = (await piecesIn(db, id)).flatMap(chunksOf);
  if (chunks.length === 0) return;
  const span = { offset: 0, length: size };
  const { bytes, lost, faulty, unread } = await gather(locations, id, span, chunks, {
    from,
    everyCopy: true,
  });
  tally.checked++;

  // A copy that cannot be read is written over only when the others make up the whole.
  const targets = lost.size === 0 ? [...faulty, ...unread] : faulty;
  for (const target of targets) {
    if (!bytes) break;
    await putCopy(db, target, id, bytes).then(
      () => tally.repaired++,
      (error) => {
        locations.failed(target, error);
        tally.unavailable.add(target.name);
      },
    );
  }
  if (lost.size === 0) return;
  // Asked again, since a purge or a rewrite may be why the bytes were gone.
  const offsets = new Set([...lost].map((chunk) => chunk.offset));
  for (const piece of await piecesIn(db, id)) {
    if (!chunksOf(piece).some((chunk) => offsets.has(chunk.offset))) continue;
    tally.lostFiles.add(piece.file_id);
    log.error({ file: piece.file_id, object: id }, 'a file has no intact copy');
  }
}

/**
 * Reads every copy of every object, and repairs the bad ones from the good. With `resume`, it goes
 * on where a stopped server left off.
 */
export async function scrub(
  context: StorageContext,
  { signal, resume = false }: { signal?: AbortSignal; resume?: boolean } = {},
): Promise<ScrubReport> {
  const { db, locations, clock } = context;
  const tally: Tally = { checked: 0, repaired: 0, lostFiles: new Set(), unavailable: new Set() };
  let cursor: string | null = (resume && (await readState(db, 'scrub_cursor'))) || '';

  while (cursor !== null && !signal?.aborted) {
    const from = await locations.available();
    for (const location of locations.all) {
      if (!from.includes(location)) tally.unavailable.add(location.name);
    }
    const page: { id: string; size: number }[] = await db
      .selectFrom('objects')
      .select(['id', 'size'])
      .where('id', '>', cursor)
      .orderBy('id')
      .limit(PAGE)
      .execute();
    if (page.length === 0) cursor = null;
    for (const object of page) {
      if (signal?.aborted) break;
      await scrubObject(context, object, from, tally);
      cursor = object.id;
    }
    if (resume) await writeState(db, 'scrub_cursor', cursor);
  }

  const { checked, repaired, lostFiles, unavailable } = tally;
  const report = { checked, repaired, lost: lostFiles.size, unavailable: [...unavailable] };
  if (cursor === null) {
    await writeState(db, 'last_scrub', JSON.stringify({ at: clock.now(), ...report }));
    context.log.info(report, 'scrubbed');
  }
  return report;
}
