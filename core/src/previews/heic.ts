import { MAX_PIXELS, type Size } from './limits.ts';

/** Upright RGBA. */
export interface Pixels extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** What heic-decode's `all` gives. Its published types lack the sizes and `dispose`. */
type HeicImages = (Size & { decode(): Promise<Pixels> })[] & { dispose(): void };

/** Decodes with heic-decode, which only hosts with WebAssembly can load. Null past the pixel limit. */
export async function heicPixels(
  library: { all(input: { buffer: Uint8Array }): Promise<unknown> },
  bytes: Uint8Array,
): Promise<Pixels | null> {
  const images = (await library.all({ buffer: bytes })) as HeicImages;
  try {
    const [image] = images;
    return image && image.width * image.height <= MAX_PIXELS ? await image.decode() : null;
  } finally {
    images.dispose();
  }
}
