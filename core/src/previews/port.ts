import type { ByteSource } from '../ports/source.ts';

/** A thumbnail's short side, in pixels. */
export const THUMBNAIL_EDGE = 400;
/** The long side of a still that had to be converted for the viewer. */
export const VIEWER_EDGE = 4096;
/** Decoders refuse a picture that claims more. A 200 MP phone photo still passes. */
export const MAX_PIXELS = 210_000_000;
/** A still is decoded in memory, so a larger one keeps its file tile. */
export const MAX_STILL_BYTES = 256 * 1024 * 1024;
export const DECODE_TIMEOUT_MS = 60_000;

/** A decrypted photo or video. */
export interface MediaInput {
  source: ByteSource;
  mime: string;
  /** Where the device's own decoders can open these very bytes, if it has the file. */
  uri?: string;
  /** An EXIF orientation to apply, for a picture cut out of a RAW file that has none of its own. */
  orientation?: number;
}

export interface Thumbnail {
  /** A JPEG with no metadata. */
  bytes: Uint8Array;
  blurhash: string;
  /** Of the input, upright. */
  width: number;
  height: number;
}

export interface MediaUrl {
  url: string;
  /** Ends the URL and deletes any temporary file behind it. */
  release(): void;
}

export interface ShowOptions {
  signal: AbortSignal;
  /** For a host that must fetch the whole file before it can show it. */
  onProgress(doneBytes: number): void;
}

/**
 * Decodes pictures and shows decrypted media, off the engine's thread. A call throws `unsupported`
 * for what this host cannot decode within the limits above. Errors from the source pass through.
 */
export interface PicturePort {
  /** How many thumbnails are worth making at once. */
  atOnce: number;
  /** Names this host's set of decoders. What they refused is tried again when it changes. */
  decoders(): Promise<string>;
  thumbnail(input: MediaInput, signal: AbortSignal): Promise<Thumbnail>;
  /** A URL for a thumbnail's bytes. */
  showThumbnail(jpeg: Uint8Array): Promise<MediaUrl>;
  /** A URL that the interface can draw, converted first if the format needs it. */
  showStill(input: MediaInput, options: ShowOptions): Promise<MediaUrl>;
  /** A URL for the player. Where the host can, it reads only the ranges that the player asks for. */
  showVideo(input: MediaInput, options: ShowOptions): Promise<MediaUrl>;
  /** Deletes every decrypted temporary file, and ends every URL that shows one. */
  sweep(): Promise<void>;
}
