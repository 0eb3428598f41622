import { KeepsakeError } from '@keepsake/protocol';
import { DAY } from '../clock.ts';
import type { AccountTables } from './schema.ts';
import { digest } from './secrets.ts';
import type { Turn } from './turn.ts';

export interface Limit {
  /** The failure at which waits begin. */
  allowed: number;
  firstWaitMs: number;
  longestWaitMs: number;
  /** How long a count outlives its last wait. */
  memoryMs: number;
}

export const WRONG_CODES: Limit = {
  allowed: 5,
  firstWaitMs: 30_000,
  longestWaitMs: DAY,
  memoryMs: 30 * DAY,
};

export function waitAfter(failures: number, limit: Limit): number {
  if (failures < limit.allowed) return 0;
  return Math.min(limit.firstWaitMs * 2 ** (failures - limit.allowed), limit.longestWaitMs);
}

export function tooManyAttempts(retryAfterSeconds: number): KeepsakeError {
  return new KeepsakeError('too_many_attempts', { retryAfterSeconds });
}

/** A count of failures in the database, locked for the rest of the turn. */
export class Attempts {
  private readonly turn: Turn;
  private row: AccountTables['attempts'];

  private constructor(turn: Turn, row: AccountTables['attempts']) {
    this.turn = turn;
    this.row = row.forget_at > turn.now ? row : { ...row, failures: 0 };
  }

  static async of(turn: Turn, ...subject: string[]): Promise<Attempts> {
    const key = digest(JSON.stringify(subject));
    const row = await turn.db
      .insertInto('attempts')
      .values({ key, failures: 0, blocked_until: 0, forget_at: 0 })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return new Attempts(turn, row);
  }

  get failures(): number {
    return this.row.failures;
  }

  get waitSeconds(): number {
    return Math.max(0, Math.ceil((this.row.blocked_until - this.turn.now) / 1000));
  }

  async count(limit: Limit): Promise<void> {
    const { key } = this.row;
    const failures = this.row.failures + 1;
    const wait = waitAfter(failures, limit);
    const end = this.turn.now + wait;
    // Not `end` when there is no wait: a turn whose clock is behind ours would take it for one.
    const blocked_until = wait > 0 ? end : 0;
    this.row = { key, failures, blocked_until, forget_at: end + limit.memoryMs };
    await this.turn.db.updateTable('attempts').set(this.row).where('key', '=', key).execute();
  }

  async clear(): Promise<void> {
    await this.turn.db.deleteFrom('attempts').where('key', '=', this.row.key).execute();
  }
}

export function codeAttempts(turn: Turn, accountId: string): Promise<Attempts> {
  return Attempts.of(turn, 'codes', accountId);
}
