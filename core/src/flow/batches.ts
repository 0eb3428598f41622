import { MAX_BATCH, codeOf } from '@keepsake/protocol';

export function isTooLarge(error: unknown): boolean {
  return ['proxy_limit', 'request_too_large'].includes(codeOf(error));
}

/** Works through a list in batches, halving their size whenever a request proves too large. */
export async function inBatches<T>(list: T[], send: (batch: T[]) => Promise<void>): Promise<void> {
  let size = MAX_BATCH;
  for (let done = 0; done < list.length;) {
    const batch = list.slice(done, done + size);
    try {
      await send(batch);
      done += batch.length;
    } catch (error) {
      if (!isTooLarge(error) || batch.length === 1) throw error;
      size = Math.ceil(batch.length / 2);
    }
  }
}
