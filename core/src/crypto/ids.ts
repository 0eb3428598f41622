import { hex } from '@scure/base';
import { context } from './context.ts';
import type { Sodium } from './port.ts';

const ID_BYTES = 16;

export function randomId(sodium: Sodium): string {
  return hex.encode(sodium.random(ID_BYTES));
}

/** An id on which all of an account's devices agree, and which tells the server nothing. */
export function derivedId(
  sodium: Sodium,
  hashKey: Uint8Array,
  ...parts: (string | number)[]
): string {
  return hex.encode(sodium.hash(context('id', ...parts), hashKey).subarray(0, ID_BYTES));
}
