import { KeepsakeError } from '@keepsake/protocol';
import { OUT_OF_REACH } from '../flow/out-of-reach.ts';

/** A refusal or a bad record, as opposed to a lost connection or a fault of our own. */
export function isTolerated(error: unknown): boolean {
  return error instanceof KeepsakeError && !OUT_OF_REACH.includes(error.code);
}

/** For one share's part of a sync, which must never stop the rest. The next sync tries again. */
export async function tolerating(task: () => Promise<unknown>): Promise<void> {
  try {
    await task();
  } catch (error) {
    if (!isTolerated(error)) throw error;
  }
}
