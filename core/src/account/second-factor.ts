import {
  KeepsakeError,
  kindOfCode,
  normalizeCode,
  type Challenged,
  type SecondFactor,
} from '@keepsake/protocol';
import type { SecondFactorPrompt } from './api.ts';

type Finish = (answer: { challenge: string; factor: SecondFactor }) => Promise<void>;

/** Refuses a slip of the finger here, where it does not count as a wrong code. */
export function parseCode(typed: string): string {
  if (!kindOfCode(typed)) throw new KeepsakeError('malformed_code');
  return normalizeCode(typed);
}

/** The one log-in, recovery or proof that is waiting for its second factor. */
export class PendingChallenge {
  private waiting: { challenge: string; finish: Finish } | null = null;

  hold({ challenge, retryAfterSeconds, passkey }: Challenged, finish: Finish): SecondFactorPrompt {
    this.waiting = { challenge, finish };
    return { name: 'second_factor', retryAfterSeconds, passkey };
  }

  async answer(given: SecondFactor): Promise<void> {
    const { waiting } = this;
    if (!waiting) throw new KeepsakeError('challenge_expired');
    const factor = 'code' in given ? { code: parseCode(given.code) } : given;
    await waiting.finish({ challenge: waiting.challenge, factor });
    if (this.waiting === waiting) this.drop();
  }

  drop(): void {
    this.waiting = null;
  }
}
