/** The file that shows a location to be set up, mounted and ours. */
export const MARKER_KEY = 'keepsake-location.json';

export interface Span {
  offset: number;
  length: number;
}

/** Bytes in batches, each of which is written with one call. */
export interface Content {
  size: number;
  batches: AsyncIterable<Uint8Array[]> | Iterable<Uint8Array[]>;
  /** Nobody reads a batch twice, so a location may free it once it is written. */
  readOnce?: boolean;
}

export function contentOf(...parts: Uint8Array[]): Content {
  return { size: parts.reduce((sum, part) => sum + part.length, 0), batches: [parts] };
}

/**
 * A folder or a bucket. A write that has resolved survives a power cut. A location that cannot be
 * reached throws, and never passes for an empty one.
 */
export interface Location {
  /** Its address, without secrets. */
  readonly name: string;
  /** Sets it up, or sets it up again, by writing its marker. */
  initialise(marker: Uint8Array): Promise<void>;
  /** Tells apart the file systems that a folder may find itself on. */
  volume(): Promise<string>;
  /** Throws unless an upload of this size leaves room for deleting. */
  requireRoom?(size: number): Promise<void>;
  /** For a key that nobody reads yet. A failure may leave a part behind. */
  create(key: string, content: Content): Promise<void>;
  /** Readers see the old content or the new, never a mix. */
  replace(key: string, content: Content): Promise<void>;
  /** Null if there is no such key. Shorter than asked if the content is. */
  read(key: string, span: Span): Promise<Buffer | null>;
  /** Succeeds also if there is no such key. */
  remove(key: string): Promise<void>;
  /** Every key under a folder, in pages. */
  list(folder: string): AsyncIterable<string[]>;
}
