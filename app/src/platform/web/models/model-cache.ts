import { KeepsakeError } from '@keepsake/core';

/** The models and their runtime are public, and too large for every visitor to be sent. */
export const MODEL_CACHE = 'keepsake-models';

export async function readCached(key: string): Promise<Response | undefined> {
  return (await caches.open(MODEL_CACHE)).match(key);
}

export async function putCached(key: string, response: Response): Promise<void> {
  try {
    await (await caches.open(MODEL_CACHE)).put(key, response);
  } catch (cause) {
    if ((cause as Error).name !== 'QuotaExceededError') throw cause;
    throw new KeepsakeError('disk_full', {}, { cause });
  }
}
