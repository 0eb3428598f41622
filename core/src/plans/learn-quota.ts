import type { Library } from '../library/library.ts';

/**
 * Syncs after a change of plan or family, so that a backup which the quota held goes on. The change
 * stands if this fails, and the next sync brings the figures.
 */
export function learnQuota(library: Pick<Library, 'sync'>): Promise<void> {
  return library.sync().catch(() => undefined);
}
