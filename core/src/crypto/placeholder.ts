import { KEY_BYTES, type AccountKeys } from './account-keys.ts';
import { open, seal } from './box.ts';
import { context } from './context.ts';
import type { Sodium } from './port.ts';

/**
 * Stands in for the wraps of a hidden or trashed item in a shared collection. It holds no key, and
 * proves to the owner's other devices that the item belongs there once it comes back.
 */
export function sealPlaceholder(
  sodium: Sodium,
  keys: AccountKeys,
  collectionId: string,
  itemId: string,
): string {
  const bound = context('withheld', collectionId, itemId);
  return seal(sodium, new Uint8Array(KEY_BYTES), bound, keys.libraryKey);
}

/** Throws `damaged` unless the account made it for this item in this collection. */
export function openPlaceholder(
  sodium: Sodium,
  keys: AccountKeys,
  collectionId: string,
  itemId: string,
  wrap: string,
): void {
  open(sodium, wrap, context('withheld', collectionId, itemId), keys.libraryKey);
}
