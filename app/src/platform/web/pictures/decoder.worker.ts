import { find } from '@keepsake/core/media/bytes';
import { isHeic } from '@keepsake/core/media/kinds';
import { heicPixels, upright } from '@keepsake/core/previews/heic';
import {
  BLURHASH,
  CONVERTED,
  MAX_PIXELS,
  THUMBNAIL,
  fit,
  type Rendition,
  type Size,
} from '@keepsake/core/previews/limits';
import type { Thumbnail } from '@keepsake/core/previews/port';
import { encode } from 'blurhash';
import { expose } from '../rpc';

type Picture = ImageBitmap | OffscreenCanvas;
type Read = (offset: number, length: number) => Promise<Uint8Array>;

/** The name of an iPhone's colour profile, in the UTF-16 that the profile uses. */
const DISPLAY_P3 = [...'Display P3'].join('\0');
const PROFILE_WITHIN_BYTES = 64 * 1024;
/** Enough for a thumbnail, even after rounding down to an eighth. */
const REDUCED_SIDE = 1400;
const TIFF_TAG = { width: 256, height: 257, compression: 259, orientation: 274 };
/** None, the two kinds of fax, LZW, JPEG, Deflate and PackBits. */
const TIFF_COMPRESSIONS = [1, 3, 4, 5, 7, 8, 32773];

async function heicPicture(bytes: Uint8Array): Promise<Picture> {
  const { default: library } = await import('heic-decode');
  const pixels = await heicPixels(library, bytes);
  if (!pixels) throw new RangeError('Too many pixels');
  // libheif leaves the numbers in the file's own colours, which would look dull as sRGB.
  const isWide = find(bytes.subarray(0, PROFILE_WITHIN_BYTES), DISPLAY_P3) >= 0;
  const colorSpace = isWide ? 'display-p3' : 'srgb';
  return createImageBitmap(new ImageData(pixels.data, pixels.width, pixels.height, { colorSpace }));
}

async function tiffPicture(bytes: Uint8Array): Promise<Picture> {
  const { default: tiff } = await import('utif2');
  const { buffer } = new Uint8Array(bytes);
  const page = tiff.decode(buffer)[0]!;
  const tag = (id: number): number | undefined => (page[`t${id}`] as number[] | undefined)?.[0];
  if (!(tag(TIFF_TAG.width)! * tag(TIFF_TAG.height)! <= MAX_PIXELS))
    throw new RangeError('Too many pixels');
  // It leaves a picture black, rather than fail, when it does not know the compression.
  if (!TIFF_COMPRESSIONS.includes(tag(TIFF_TAG.compression) ?? 1))
    throw new Error('Unknown compression');
  tiff.decodeImage(buffer, page);
  const stored = {
    width: page.width,
    height: page.height,
    data: new Uint8ClampedArray(tiff.toRGBA8(page)),
  };
  const { data, width, height } = upright(stored, tag(TIFF_TAG.orientation) ?? 1);
  return createImageBitmap(new ImageData(data, width, height));
}

/** The browser's own decoder goes first: Safari's reads HEIC, and much faster than WebAssembly. */
async function stillPicture(bytes: Uint8Array, mime: string): Promise<Picture> {
  try {
    return await createImageBitmap(new Blob([bytes as BlobPart]), {
      imageOrientation: 'from-image',
    });
  } catch (error) {
    if (mime === 'image/tiff') return tiffPicture(bytes);
    if (!isHeic(mime)) throw error;
    return heicPicture(bytes);
  }
}

/**
 * Chromium can decode a JPEG at some eighths of its size, in a quarter of the time. It reads the
 * wanted size as a number of pixels and keeps the shape, which other browsers do not promise.
 */
async function reducedJpeg(bytes: Uint8Array): Promise<Picture | null> {
  if (!('userAgentData' in navigator) || !('rotation' in VideoFrame.prototype)) return null;
  const size = { desiredWidth: REDUCED_SIDE, desiredHeight: REDUCED_SIDE };
  const jpeg = new ImageDecoder({ data: bytes as BufferSource, type: 'image/jpeg', ...size });
  try {
    const { image } = await jpeg.decode();
    return await createImageBitmap(image).finally(() => image.close());
  } finally {
    jpeg.close();
  }
}

async function firstFrame(size: number, read: Read): Promise<Picture> {
  const { openContainer } = await import('@keepsake/core/media/container');
  const { CanvasSink } = await import('mediabunny');
  const input = openContainer({ size, read });
  try {
    const track = (await input.getPrimaryVideoTrack())!;
    const pixels = (await track.getDisplayWidth()) * (await track.getDisplayHeight());
    if (pixels > MAX_PIXELS) throw new RangeError('Too many pixels');
    const frame = await new CanvasSink(track).getCanvas(
      Math.max(0, await track.getFirstTimestamp()),
    );
    return frame!.canvas as OffscreenCanvas;
  } finally {
    input.dispose();
  }
}

function draw(picture: Picture, { width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  return context;
}

/** Takes the picture, and frees it. */
async function render(picture: Picture, rendition: Rendition): Promise<[Blob, OffscreenCanvas]> {
  const { canvas } = draw(picture, fit(picture, rendition));
  if ('close' in picture) picture.close();
  return [await canvas.convertToBlob({ type: 'image/jpeg', quality: rendition.quality }), canvas];
}

async function thumbnailOf(picture: Picture): Promise<Thumbnail> {
  const { width, height } = picture;
  const [jpeg, canvas] = await render(picture, THUMBNAIL);
  const { pixels, across, down } = BLURHASH;
  const { data } = draw(canvas, { width: pixels, height: pixels }).getImageData(
    0,
    0,
    pixels,
    pixels,
  );
  const blurhash = encode(data, pixels, pixels, across, down);
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), blurhash, width, height };
}

const decoder = {
  async stillThumbnail(bytes: Uint8Array, mime: string): Promise<Thumbnail> {
    const reduced = mime === 'image/jpeg' ? await reducedJpeg(bytes).catch(() => null) : null;
    return thumbnailOf(reduced ?? (await stillPicture(bytes, mime)));
  },
  videoThumbnail: async (size: number, read: Read) => thumbnailOf(await firstFrame(size, read)),
  async convert(bytes: Uint8Array, mime: string): Promise<Blob> {
    const [jpeg] = await render(await stillPicture(bytes, mime), CONVERTED);
    return jpeg;
  },
};

export type Decoder = typeof decoder;

expose(decoder);
