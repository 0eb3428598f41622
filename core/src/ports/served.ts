import type { ByteSource } from './source.ts';

/** Decrypted content that a page reaches by URL, without ever holding all of it. */
export type ServedFile = { mime: string; name: string } & (
  | ByteSource
  /** Read from the start, once for each request. A throw makes the response fail. */
  | { size: number | null; stream(): AsyncIterable<Uint8Array> }
);

export interface ServedUrl {
  /** Unguessable. It answers ranges if the file has `read`, and never renders as a document. */
  url: string;
  /** Ends the URL, and any response under way. */
  revoke(): void;
}

/** The browser's service worker, or the desktop window's loopback server. */
export interface FileServer {
  /** Null where nothing can be served, as in a browser without service workers. */
  serve(file: ServedFile): Promise<ServedUrl | null>;
}
