import { KeepsakeError } from './errors.ts';
import { MAX_JSON_BYTES } from './limits.ts';

/** A frame is a big-endian 32-bit length, that many bytes of JSON, then sealed content. */
export const FRAME_TYPE = 'application/vnd.keepsake.frame';
export const FRAME_PREFIX_BYTES = 4;

/** The start of a frame. The content follows it as it is, so that it is never copied. */
export function frameHead(header: unknown): Uint8Array {
  const json = new TextEncoder().encode(JSON.stringify(header));
  const head = new Uint8Array(FRAME_PREFIX_BYTES + json.length);
  new DataView(head.buffer).setUint32(0, json.length);
  head.set(json, FRAME_PREFIX_BYTES);
  return head;
}

export function splitFrame(frame: Uint8Array): { header: unknown; content: Uint8Array } {
  if (frame.length < FRAME_PREFIX_BYTES) throw new KeepsakeError('bad_request');
  const length = new DataView(frame.buffer, frame.byteOffset).getUint32(0);
  if (length > MAX_JSON_BYTES) throw new KeepsakeError('request_too_large');
  const end = FRAME_PREFIX_BYTES + length;
  if (end > frame.length) throw new KeepsakeError('bad_request');
  try {
    const json = new TextDecoder().decode(frame.subarray(FRAME_PREFIX_BYTES, end));
    return { header: JSON.parse(json), content: frame.subarray(end) };
  } catch (cause) {
    throw new KeepsakeError('bad_request', {}, { cause });
  }
}
