/** Decoders refuse a picture that claims more. A 200 MP phone photo still passes. */
export const MAX_PIXELS = 210_000_000;
/** A still is decoded in memory, so a larger one keeps its file tile. */
export const MAX_STILL_BYTES = 256 * 1024 * 1024;
export const DECODE_TIMEOUT_MS = 60_000;

export interface Size {
  width: number;
  height: number;
}

/** The most pixels along a picture's short and long sides, and its JPEG quality out of 1. */
export interface Rendition {
  short: number;
  long: number;
  quality: number;
}

/** Fills a grid's square sharply, and stays under the server's cap even if it is pure noise. */
export const THUMBNAIL: Rendition = { short: 400, long: 800, quality: 0.72 };
/** A still that had to be converted for the viewer. Phone browsers draw no larger canvas. */
export const CONVERTED: Rendition = { short: 4096, long: 4096, quality: 0.92 };

export const BLURHASH = { pixels: 16, across: 4, down: 3 };

/** Keeps the shape, and never enlarges. */
export function fit({ width, height }: Size, { short, long }: Rendition): Size {
  const scale = Math.min(1, short / Math.min(width, height), long / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** What every current browser draws, and what cannot hold a script. */
export function browsersDraw(mime: string): boolean {
  return /^image\/(jpeg|png|gif|webp|avif|bmp)$/.test(mime);
}
