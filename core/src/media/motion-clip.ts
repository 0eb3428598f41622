import { find, textAt, viewOf } from './bytes.ts';
import type { MediaFacts } from './facts.ts';
import { isHeic } from './kinds.ts';

const MAX_MOTION_PHOTO_BYTES = 64 * 1024 * 1024;
const MAX_BOXES = 32;

export function couldHoldClip({ mime, camera }: MediaFacts, size: number): boolean {
  const isStill = mime === 'image/jpeg' || isHeic(mime);
  return isStill && size <= MAX_MOTION_PHOTO_BYTES && !camera?.startsWith('Apple');
}

/** Where the row of boxes at `start` ends, if it makes up a whole video. */
function videoEnd(bytes: Uint8Array, start: number): number | null {
  const view = viewOf(bytes);
  const types: string[] = [];
  let at = start;
  while (at + 8 <= bytes.length && types.length < MAX_BOXES) {
    const type = textAt(bytes, at + 4, 4);
    let size = view.getUint32(at) || bytes.length - at;
    if (size === 1 && at + 16 <= bytes.length) size = view.getUint32(at + 12);
    if (size < 8 || at + size > bytes.length || !/^[a-z]{4}$/.test(type)) break;
    types.push(type);
    at += size;
  }
  return types.includes('moov') && types.includes('mdat') ? at : null;
}

/** Google and Samsung append a whole MP4 to the still, and announce it in many different ways. */
export function motionClipIn(bytes: Uint8Array): Uint8Array | null {
  // A HEIC's own `ftyp` is at 4.
  for (let at = find(bytes, 'ftyp', 12); at >= 0; at = find(bytes, 'ftyp', at + 1)) {
    const end = videoEnd(bytes, at - 4);
    if (end !== null) return bytes.subarray(at - 4, end);
  }
  return null;
}
