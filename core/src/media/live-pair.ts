import { stemOf } from '../library/stored-item.ts';
import type { CaptureTime, MediaFacts } from './facts.ts';

export interface NamedMedia {
  name: string;
  facts: MediaFacts;
}

/** Apple's clips last about 3 s, and longer when shots in quick succession are merged. */
const MAX_CLIP_SECONDS = 10;
/** The clip starts before the shutter, and Android stamps a video with its end. */
const MAX_APART_MS = 5000;
const QUARTER_HOUR_MS = 15 * 60_000;
const WIDEST_ZONE_GAP_MS = 26 * 3_600_000;

const STILL_MIMES = new Set(['image/jpeg', 'image/heic', 'image/heif']);
const CLIP_MIMES = new Set(['video/quicktime', 'video/mp4']);

/** False for a file that `isLivePair` would pair with nothing, which spares the search. */
export function couldBeLiveHalf(facts: MediaFacts): boolean {
  if (facts.liveId !== undefined) return true;
  // Copying a folder gives all of its files one time, and a date in the name is only the name again.
  if (facts.taken.source !== 'tag' && facts.taken.source !== 'library') return false;
  if (facts.kind === 'image') return STILL_MIMES.has(facts.mime);
  return CLIP_MIMES.has(facts.mime) && (facts.durationSeconds ?? Infinity) <= MAX_CLIP_SECONDS;
}

function takenTogether(still: CaptureTime, clip: CaptureTime): boolean {
  if (still.offset && clip.offset) {
    const apart = Date.parse(still.local + still.offset) - Date.parse(clip.local + clip.offset);
    if (Math.abs(apart) <= MAX_APART_MS) return true;
  }
  const onTheWall = Math.abs(Date.parse(`${still.local}Z`) - Date.parse(`${clip.local}Z`));
  if (onTheWall <= MAX_APART_MS) return true;
  // With no zone on the still and a guessed one on the clip, the clocks differ by some whole zone.
  if (still.offset || !clip.zoneGuessed || onTheWall > WIDEST_ZONE_GAP_MS) return false;
  const pastZone = onTheWall % QUARTER_HOUR_MS;
  return Math.min(pastZone, QUARTER_HOUR_MS - pastZone) <= MAX_APART_MS;
}

/** Whether these are the two halves of one live photo, in either order. */
export function isLivePair(a: NamedMedia, b: NamedMedia): boolean {
  if (a.facts.kind === b.facts.kind) return false;
  if (a.facts.liveId !== undefined && b.facts.liveId !== undefined) {
    return a.facts.liveId === b.facts.liveId;
  }
  const [still, clip] = a.facts.kind === 'image' ? [a, b] : [b, a];
  return (
    stemOf(still.name) === stemOf(clip.name) &&
    [still, clip].every(({ facts }) => couldBeLiveHalf({ ...facts, liveId: undefined })) &&
    takenTogether(still.facts.taken, clip.facts.taken)
  );
}
