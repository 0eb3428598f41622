import { hex } from '@scure/base';
import { context } from './context.ts';
import type { Sodium } from './port.ts';

const ID_BYTES = 16;

export function randomId(sodium: Sodium): string {
  return hex.encode(sodium.random(ID_BYTES));
}

/**
 * Starts with the second of its making, which the server sees anyway, so that the rows of one backup
 * lie together in every index. The other 96 bits are random.
 */
export function orderedId(sodium: Sodium, now: number): string {
  const bytes = sodium.random(ID_BYTES);
  new DataView(bytes.buffer, bytes.byteOffset).setUint32(0, now / 1000);
  return hex.encode(bytes);
}

/** An id on which all of an account's devices agree, and which tells the server nothing. */
export function derivedId(
  sodium: Sodium,
  hashKey: Uint8Array,
  ...parts: (string | number)[]
): string {
  return hex.encode(sodium.hash(context('id', ...parts), hashKey).subarray(0, ID_BYTES));
}
