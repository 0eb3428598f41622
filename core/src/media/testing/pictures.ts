import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';
import { sourceOf } from '../bytes.ts';
import type { MediaHints } from '../facts.ts';
import { readFacts } from '../read-facts.ts';

export const NOW = Date.parse('2026-06-01T12:00:00Z');

export function factsOf(name: string, bytes: Uint8Array, modifiedAt = NOW, hints?: MediaHints) {
  return readFacts({ ...sourceOf(bytes), name, modifiedAt }, hints, NOW);
}

/** Four quarters: red, green above blue, white. No turn or mirror leaves it the same. */
export function quarters(width = 120, height = 80) {
  const pixels = Buffer.alloc(width * height * 3);
  const colours = [
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
    [255, 255, 255],
  ];
  for (let at = 0; at < width * height; at++) {
    const quarter = (at % width < width / 2 ? 0 : 1) + (at / width < height / 2 ? 0 : 2);
    pixels.set(colours[quarter]!, at * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export const UPRIGHT = 'red green blue white';

/** The colours of a picture's quarters as stored, whatever its tags say. */
export async function quartersIn(picture: Uint8Array | ReturnType<typeof sharp>) {
  const image = picture instanceof Uint8Array ? sharp(picture) : picture;
  const rgb = await image.resize(2, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const names: Record<string, string> = {
    '100': 'red',
    '010': 'green',
    '001': 'blue',
    '111': 'white',
  };
  return [0, 3, 6, 9]
    .map((at) => names[[...rgb.subarray(at, at + 3)].map((v) => +(v > 127)).join('')])
    .join(' ');
}

/** `quarters` as a camera held in that EXIF orientation would store it. */
export async function storedAs(orientation: number) {
  const turned = await quarters()
    .rotate([0, 0, 180, 180, 270, 270, 90, 90][orientation - 1])
    .png()
    .toBuffer();
  return sharp(turned).flop([2, 4].includes(orientation)).flip([5, 7].includes(orientation));
}

export function jpegWith(exif: Record<string, Record<string, string>>) {
  return quarters().withExif(exif).jpeg().toBuffer();
}

/** A one-frame MP4 whose header holds this creation time. Null writes QuickTime's zero. */
export async function mp4With(createdAt: string | null, raw: Record<string, string> = {}) {
  const output = new Output({
    format: new Mp4OutputFormat({ metadataFormat: 'mdta' }),
    target: new BufferTarget(),
  });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source);
  output.setMetadataTags({ raw });
  await output.start();
  const decoderConfig = { codec: 'vp8', codedWidth: 64, codedHeight: 48 };
  await source.add(new EncodedPacket(new Uint8Array(32), 'key', 0, 3), { decoderConfig });
  await output.finalize();
  const bytes = Buffer.from(output.target.buffer!);
  const seconds = createdAt ? (Date.parse(createdAt) - Date.UTC(1904, 0, 1)) / 1000 : 0;
  for (const box of ['mvhd', 'tkhd', 'mdhd']) bytes.writeUInt32BE(seconds, bytes.indexOf(box) + 8);
  return bytes;
}

type Entry = [tag: number, value: number | string];

/** A little-endian TIFF: `content` from offset 8, then one directory for each list, chained. */
export function tiffWith(directories: Entry[][], content: Uint8Array = new Uint8Array(0)) {
  const bytes = Buffer.alloc(8 + content.length + 512 * directories.length);
  bytes.write('II*\0');
  bytes.set(content, 8);
  let link = 4;
  directories.forEach((entries, index) => {
    const start = 8 + content.length + 512 * index;
    bytes.writeUInt32LE(start, link);
    bytes.writeUInt16LE(entries.length, start);
    entries.forEach(([tag, value], place) => {
      const at = start + 2 + place * 12;
      const textAt = start + 256 + place * 32;
      const isText = typeof value === 'string';
      bytes.writeUInt16LE(tag, at);
      bytes.writeUInt16LE(isText ? 2 : 4, at + 2);
      bytes.writeUInt32LE(isText ? bytes.write(value, textAt) + 1 : 1, at + 4);
      bytes.writeUInt32LE(isText ? textAt : value, at + 8);
    });
    link = start + 2 + entries.length * 12;
  });
  return bytes;
}
