import type { View } from '../library/api.ts';

/** The only views that hold hidden items. */
export function isInVault({ name }: View): boolean {
  return name === 'hidden' || name === 'hiddenTrash';
}
