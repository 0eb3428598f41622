import { textAt } from './bytes.ts';
import { isRaw, mimeByName } from './kinds.ts';

const SIGNATURES: [offset: number, text: string, mime: string][] = [
  [0, '\xff\xd8\xff', 'image/jpeg'],
  [0, '\x89PNG\r\n\x1a\n', 'image/png'],
  [0, 'GIF87a', 'image/gif'],
  [0, 'GIF89a', 'image/gif'],
  [8, 'WEBPVP8', 'image/webp'],
  [8, 'AVI LIST', 'video/x-msvideo'],
  [0, 'II*\0', 'image/tiff'],
  [0, 'MM\0*', 'image/tiff'],
  [0, 'IIRO\b\0', 'image/x-olympus-orf'],
  [0, 'IIU\0\x18\0', 'image/x-panasonic-rw2'],
  [0, 'FUJIFILMCCD-RAW', 'image/x-fujifilm-raf'],
  [0, '\0\0\0\fJXL ', 'image/jxl'],
  [0, '\0\0\0\fjP  ', 'image/jp2'],
  [0, '\xff\n', 'image/jxl'],
  [0, '8BPS\0', 'image/vnd.adobe.photoshop'],
  [0, 'FLV\x01', 'video/x-flv'],
  [0, '\0\0\x01\xba', 'video/mpeg'],
];

const BRANDS: [RegExp, string][] = [
  [/^avi[fs]/, 'image/avif'],
  [/^he[iv][cxms]/, 'image/heic'],
  [/^m[is]f1.*avi[fs]/s, 'image/avif'],
  [/^m[is]f1/, 'image/heif'],
  [/^crx /, 'image/x-canon-cr3'],
  [/^qt {2}/, 'video/quicktime'],
  [/^3g2/, 'video/3gpp2'],
  [/^3g/, 'video/3gpp'],
  [/^(iso|mp4|avc|dash|mmp4|M4V|MSNV|XAVC|f4v)/, 'video/mp4'],
];

/** Sound is stored in the same containers as video, so these names are believed. */
const SOUND_NAME = /\.(m4[abpr]|aac|aax|3ga|amr|mka|weba|opus|f4a)$/i;

function isTransportStream(head: Uint8Array, first: number, packetBytes: number): boolean {
  const packets = [0, 1, 2, 3, 4, 5].map((index) => first + index * packetBytes);
  // The sync byte is a `G`, so text could pass if the binary packet id were not checked as well.
  return packets.every((at) => head[at] === 0x47) && ((head[first + 1] ?? 0) & 0x1f) < 2;
}

function mimeByContent(head: Uint8Array): string | null {
  const start = textAt(head, 0, 48);
  const signed = SIGNATURES.find(([offset, text]) => start.startsWith(text, offset));
  if (signed) return signed[2];
  if (start.startsWith('ftyp', 4)) {
    return BRANDS.find(([brands]) => brands.test(start.slice(8)))?.[1] ?? null;
  }
  if (start.startsWith('\x1aE\xdf\xa3')) {
    return start.includes('webm') ? 'video/webm' : 'video/x-matroska';
  }
  return isTransportStream(head, 0, 188) || isTransportStream(head, 4, 192) ? 'video/m2ts' : null;
}

/** What a file is. Its content counts for more than its name, which apps often get wrong. */
export function mimeOf(name: string, head: Uint8Array): string | null {
  const claimed = mimeByName(name);
  const found = mimeByContent(head);
  if (!found || SOUND_NAME.test(name)) return claimed;
  // Most RAW files are TIFFs inside, and Canon's RAW video shares its brand with the stills.
  const isShared = found === 'image/tiff' || found === 'image/x-canon-cr3';
  return isShared && claimed && (isRaw(claimed) || claimed === 'video/x-raw') ? claimed : found;
}
