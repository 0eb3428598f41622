import { codeOf } from '@keepsake/protocol';

export const CONFLICT_ROUNDS = 5;

/** Repeats a write that lost to another device's, with a call of `catchUp` in between. */
export async function retryOn<Result>(
  code: 'conflict' | 'stale_key',
  write: () => Promise<Result>,
  catchUp: () => Promise<unknown>,
  rounds = CONFLICT_ROUNDS,
): Promise<Result> {
  for (let round = 1; ; round++) {
    try {
      return await write();
    } catch (error) {
      if (codeOf(error) !== code || round === rounds) throw error;
      await catchUp();
    }
  }
}
