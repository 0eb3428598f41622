import type { ByteSource } from '../ports/source.ts';
import { readUpTo, watchReads } from './bytes.ts';
import { captureTimeOf } from './capture-time.ts';
import type { MediaFacts, MediaHints } from './facts.ts';
import { kindOfMime } from './kinds.ts';
import { mimeOf } from './sniff.ts';
import { stillTags } from './still-tags.ts';
import type { Tags } from './tags.ts';

/** EXIF cannot pass 64 KiB in a JPEG, and the picture's size comes soon after it. */
export const HEAD_BYTES = 96 * 1024;
/** The index of a video that runs for hours fits in this. */
export const MAX_TAG_BYTES = 48 * 1024 * 1024;
const MAX_NAME_CHARS = 100;
const MAX_CAPTION_CHARS = 2000;
const COMPANY_SUFFIX = /[ ,]+(corp|co\b|company|inc\b|ltd|imaging|optical|electr|camera).*/i;

function cleaned(text: string | undefined, most: number): string | undefined {
  const printable = text?.slice(0, most).replace(/[^\P{Cc}\n]|\p{Cs}/gu, '');
  return printable?.trim() || undefined;
}

function positive(value: number | undefined): number | undefined {
  return value !== undefined && Number.isFinite(value) && value > 0 ? value : undefined;
}

function placeOf({ lat, lng }: MediaHints | Tags): { lat: number; lng: number } | undefined {
  if (lat === undefined || lng === undefined) return;
  // A receiver without a fix writes zeros.
  const isReal = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isReal ? { lat, lng } : undefined;
}

/** Many models repeat the maker, as in `NIKON CORPORATION` and `NIKON D5000`. */
function cameraOf(tags: Tags): string | undefined {
  const make = cleaned(tags.make, MAX_NAME_CHARS);
  const model = cleaned(tags.model, MAX_NAME_CHARS);
  if (!make || !model) return make ?? model;
  const brand = make.replace(COMPANY_SUFFIX, '');
  return model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

async function tagsOf(file: ByteSource, head: Uint8Array, mime: string): Promise<Tags> {
  const source = watchReads(file, MAX_TAG_BYTES);
  let tags: Tags = {};
  // Outside the catch: a record is permanent, so a parser that did not load is worth another try.
  const read =
    kindOfMime(mime) === 'image' ? stillTags : (await import('./video-tags.ts')).videoTags;
  try {
    tags = await read(source, head, mime);
  } catch {
    // A file whose tags make no sense is backed up all the same, dated by the next source.
  }
  source.throwIfFailed();
  return tags;
}

/**
 * Null only for a file that is no photo or video, by its ending or its content. It throws what
 * `file.read` throws, and nothing else.
 */
export async function readFacts(
  file: ByteSource & { name: string; modifiedAt: number },
  hints: MediaHints = {},
  now = Date.now(),
): Promise<MediaFacts | null> {
  const head = await readUpTo(file, 0, HEAD_BYTES);
  const mime = mimeOf(file.name, head) ?? (hints.kind && `${hints.kind}/x-unknown`);
  if (!mime) return null;
  const tags = await tagsOf(file, head, mime);
  const place = placeOf(tags) ?? placeOf(hints);
  const { name, modifiedAt } = file;
  const { takenAt: recordedAt, taken: recorded } = hints;
  const isTurned = (tags.orientation ?? 1) >= 5 && tags.orientation! <= 8;
  return {
    kind: kindOfMime(mime),
    mime,
    taken: await captureTimeOf({ tags, name, modifiedAt, recordedAt, recorded, place, now }),
    ...place,
    camera: cameraOf(tags),
    width: positive(isTurned ? tags.height : tags.width),
    height: positive(isTurned ? tags.width : tags.height),
    durationSeconds: positive(tags.durationSeconds),
    liveId: cleaned(tags.liveId, MAX_NAME_CHARS)?.toUpperCase(),
    caption: cleaned(tags.caption, MAX_CAPTION_CHARS),
  };
}
