import type { Location, Span } from './location.ts';
import type { Locations } from './locations.ts';
import { objectKey } from './objects.ts';
import { isIntact, type Chunk } from './pieces.ts';

export interface Gathered {
  /** The span, with every chunk that any copy had intact. Null if no location had the object. */
  bytes: Buffer | null;
  /** The chunks that no copy had intact. */
  lost: Set<Chunk>;
  /** Locations whose copy is absent, short, or worse than `bytes`. */
  faulty: Location[];
  /** Locations that failed to answer. */
  unread: Location[];
  /** Whether a location that might hold a better copy could not be asked. */
  unsure: boolean;
}

export interface GatherOptions {
  /** Default: every usable location, the best first. */
  from?: Location[];
  /** Goes on after every chunk is found, to check the other copies too. */
  everyCopy?: boolean;
}

export function bytesOf(chunk: Span, spanBytes: Buffer, span: Span): Buffer {
  const start = chunk.offset - span.offset;
  return spanBytes.subarray(start, start + chunk.length);
}

/** Reads a span of one object, taking each chunk from the first copy in which it is intact. */
export async function gather(
  locations: Locations,
  objectId: string,
  span: Span,
  chunks: Chunk[],
  { from = locations.inOrder(), everyCopy = false }: GatherOptions = {},
): Promise<Gathered> {
  const lost = new Set(chunks);
  const unread: Location[] = [];
  /** How many intact chunks each copy has, or -1 if it is absent or short. */
  const scores = new Map<Location, number>();
  let bytes: Buffer | null = null;

  for (const location of from) {
    const copy = await location.read(objectKey(objectId), span).catch((error) => {
      locations.failed(location, error);
      unread.push(location);
    });
    if (copy === null) scores.set(location, -1);
    if (!copy) continue;

    const intact = chunks.filter((chunk) => isIntact(chunk, bytesOf(chunk, copy, span)));
    const whole = copy.length === span.length;
    scores.set(location, whole ? intact.length : -1);
    bytes ??= whole ? copy : Buffer.concat([copy], span.length);
    for (const chunk of intact) {
      const wanted = lost.delete(chunk);
      if (wanted && bytes !== copy) bytesOf(chunk, copy, span).copy(bytesOf(chunk, bytes, span));
    }
    if (lost.size === 0 && !everyCopy) break;
  }

  const faulty = [...scores.keys()].filter((one) => scores.get(one)! < chunks.length - lost.size);
  const unsure = unread.length > 0 || from.length < locations.all.length;
  return { bytes, lost, faulty, unread, unsure };
}
