import type { Item, LibraryApi } from '@keepsake/core';
import { isRaw, kindByName, mimeByName } from '@keepsake/core/media/kinds';
import { keyOf, splitName, type Candidate } from './entries.ts';

const PAGE = 500;
/** iCloud gives times to the minute. */
const NEAR_MS = 60_000;
const QUARTER_HOUR_MS = 15 * 60_000;
const WIDEST_ZONE_MS = 14 * 3_600_000;

function takenTogether({ takenLocal, utcOffset }: Item, takenAt: number): boolean {
  const apart = Math.abs(Date.parse(takenLocal + (utcOffset ?? 'Z')) - takenAt);
  if (utcOffset) return apart < NEAR_MS;
  // Without an offset, the two clocks differ by some whole zone.
  const pastZone = (apart + NEAR_MS) % QUARTER_HOUR_MS;
  return apart <= WIDEST_ZONE_MS && pastZone < 2 * NEAR_MS;
}

/** "Storage saver" recompresses a photo, and may turn it into a JPEG, but keeps its stem and time. */
export async function likelyCopies(
  library: Pick<LibraryApi, 'ids' | 'items'>,
  candidates: Candidate[],
): Promise<Set<Candidate>> {
  const copies = new Set<Candidate>();
  const ids = await library.ids({ name: 'gallery' });
  const stemOf = (name: string): string => keyOf(splitName(name).stem);
  const dated = ids.length > 0 ? candidates.filter(({ hints }) => hints?.takenAt) : [];
  const byStem = Map.groupBy(dated, ({ members: [first] }) =>
    stemOf(first!.name ?? first!.entry.name),
  );
  const stored = new Set<Candidate>();

  for (let at = 0; at < ids.length && dated.length > 0; at += PAGE) {
    for (const item of await library.items(ids.slice(at, at + PAGE))) {
      for (const candidate of byStem.get(stemOf(item.name)) ?? []) {
        const { name, size } = candidate.members[0]!.entry;
        const files = item.files.filter((file) => kindByName(file.name) === kindByName(name));
        if (files.some(({ sizeBytes }) => sizeBytes === size)) stored.add(candidate);
        else if (
          files.length > 0 &&
          !isRawName(name) &&
          takenTogether(item, candidate.hints!.takenAt!)
        ) {
          copies.add(candidate);
        }
      }
    }
  }
  return copies.difference(stored);
}

/** Nothing recompresses to RAW, so a RAW file beside its JPEG is never a copy. */
function isRawName(name: string): boolean {
  return isRaw(mimeByName(name) ?? '');
}
