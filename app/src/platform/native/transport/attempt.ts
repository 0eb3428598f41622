import type { HttpReply, HttpRequest } from '@keepsake/core/ports/transport';

/** Ties one request to the transport's watchdog. */
export interface Attempt {
  signal: AbortSignal;
  /** Bytes have moved. */
  onProgress(): void;
}

export type Send = (request: HttpRequest, attempt: Attempt) => Promise<HttpReply>;

export function joined(pieces: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}
