import type { Location, Span } from './location.ts';
import type { Locations } from './locations.ts';
import { objectKey } from './objects.ts';
import { isIntact, type Chunk } from './pieces.ts';

export interface Gathered {
  /** The span, with every chunk that any copy had intact. Null if no location had the object. */
  bytes: Buffer | null;
  /** The chunks that no copy had intact. */
  lost: Set<Chunk>;
  /** Locations whose copy is absent, short or rotted. */
  faulty: Location[];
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
  const unsure = from.length < locations.all.length;
  const found: Gathered = { bytes: null, lost: new Set(chunks), faulty: [], unsure };

  for (const location of from) {
    const copy = await location.read(objectKey(objectId), span).catch((error) => {
      locations.failed(location, error);
      found.unsure = true;
    });
    if (copy === null) found.faulty.push(location);
    if (!copy) continue;

    const intact = chunks.filter((chunk) => isIntact(chunk, bytesOf(chunk, copy, span)));
    const whole = copy.length === span.length;
    if (!whole || intact.length < chunks.length) found.faulty.push(location);
    const first = found.bytes === null;
    found.bytes ??= whole ? copy : Buffer.concat([copy], span.length);
    for (const chunk of intact) {
      const wanted = found.lost.delete(chunk);
      if (wanted && !first) bytesOf(chunk, copy, span).copy(bytesOf(chunk, found.bytes, span));
    }
    if (found.lost.size === 0 && !everyCopy) break;
  }
  return found;
}
