import type { ByteSource } from '../ports/source.ts';
import { find, readUpTo, textAt, viewOf } from './bytes.ts';
import { stillTags } from './still-tags.ts';
import { tiffDirectories, type Directory } from './tiff-directories.ts';

interface Span {
  start: number;
  length: number;
}

const MIB = 1024 * 1024;
const MAX_JPEG_BYTES = 32 * MIB;
const SEARCH_BYTES = 2 * MIB;
/** For a JPEG whose length is not stated. A decoder stops at its end. */
const UNSTATED_BYTES = 8 * MIB;
const MAX_FOUND = 12;
const HEADER_BYTES = 256 * 1024;
const JPEG_START = '\xff\xd8\xff';

const TAG = { photometric: 0x106, strip: 0x111, stripBytes: 0x117, jpeg: 0x201, jpegBytes: 0x202 };
const PANASONIC_JPEG = 0x2e;
/** Sensor data, which may be stored as JPEG too. */
const SENSOR_PHOTOMETRICS = [32803, 34892];

function statedSpans(directory: Directory): Span[] {
  const value = (tag: number): number => directory.get(tag)?.value ?? 0;
  if (SENSOR_PHOTOMETRICS.includes(value(TAG.photometric))) return [];
  const isOneStrip = directory.get(TAG.strip)?.count === 1;
  return [
    { start: value(TAG.jpeg), length: value(TAG.jpegBytes) },
    { start: value(TAG.strip), length: isOneStrip ? value(TAG.stripBytes) : 0 },
    { start: value(PANASONIC_JPEG), length: directory.get(PANASONIC_JPEG)?.count ?? 0 },
  ];
}

/** CR3, RAF and the makers who hide the preview in their own notes all keep it near the start. */
function foundSpans(file: ByteSource, start: Uint8Array): Span[] {
  const spans: Span[] = [];
  let at = find(start, JPEG_START);
  for (; at >= 0 && spans.length < MAX_FOUND; at = find(start, JPEG_START, at + 1)) {
    spans.push({ start: at, length: Math.min(UNSTATED_BYTES, file.size - at) });
  }
  return spans;
}

/** The short side of an ordinary JPEG. 0 for anything else, such as lossless sensor data. */
function shortSideOf(jpeg: Uint8Array): number {
  if (textAt(jpeg, 0, 3) !== JPEG_START) return 0;
  const view = viewOf(jpeg);
  for (let at = 2; at + 9 <= jpeg.length && jpeg[at] === 0xff; at += 2 + view.getUint16(at + 2)) {
    const marker = jpeg[at + 1]!;
    if (marker < 0xc0 || marker === 0xc3 || marker === 0xda) return 0;
    if (marker <= 0xc2) return Math.min(view.getUint16(at + 5), view.getUint16(at + 7));
  }
  return 0;
}

async function measured(file: ByteSource, spans: Span[]): Promise<(Span & { side: number })[]> {
  const pictures = [];
  for (const { start, length } of spans) {
    if (start === 0 || length === 0 || length > MAX_JPEG_BYTES || start + length > file.size)
      continue;
    const side = shortSideOf(await file.read(start, Math.min(length, HEADER_BYTES)));
    if (side > 0) pictures.push({ start, length, side });
  }
  return pictures;
}

/** Puts an EXIF block first that holds the orientation alone, so that every decoder turns it alike. */
function turned(jpeg: Uint8Array, orientation: number): Uint8Array {
  const directory = `\0\x01\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0\0\0\0\0`;
  const start = `\xff\xd8\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\b${directory}`;
  const hasExif = textAt(jpeg, 2, 2) === '\xff\xe1' && textAt(jpeg, 6, 4) === 'Exif';
  const rest = jpeg.subarray(hasExif ? 4 + viewOf(jpeg).getUint16(4) : 2);
  const bytes = new Uint8Array(start.length + rest.length);
  bytes.set([...start].map((character) => character.charCodeAt(0)));
  bytes.set(rest, start.length);
  return bytes;
}

/**
 * The JPEG that the camera rendered inside a RAW file: the smallest whose short side reaches
 * `wanted`, or else the largest. Null if there is none.
 */
export async function rawPreview(
  file: ByteSource,
  mime: string,
  wanted: number,
): Promise<Uint8Array | null> {
  const start = await readUpTo(file, 0, SEARCH_BYTES);
  const pictures = await measured(file, (await tiffDirectories(file)).flatMap(statedSpans));
  // A DNG states all of its previews, so any other JPEG in it is a tile of sensor data.
  if (mime !== 'image/x-adobe-dng' && !pictures.some(({ side }) => side >= wanted)) {
    const isNew = (span: Span): boolean => pictures.every(({ start }) => start !== span.start);
    pictures.push(...(await measured(file, foundSpans(file, start).filter(isNew))));
  }
  pictures.sort((a, b) => a.side - b.side);
  const best = pictures.find(({ side }) => side >= wanted) ?? pictures.at(-1);
  if (!best) return null;
  const jpeg = await file.read(best.start, best.length);
  const tags = await stillTags(file, start, mime).catch(() => null);
  return tags?.orientation ? turned(jpeg, tags.orientation) : jpeg;
}
