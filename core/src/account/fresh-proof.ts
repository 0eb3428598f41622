import { KeepsakeError, fetchSalt, finishProof, prove } from '@keepsake/protocol';
import type { Host } from '../ports/host.ts';
import type { Sessions } from '../session.ts';
import type { EntryStep } from './api.ts';
import { passwordOpener, phraseOpener } from './locks.ts';
import { rememberPassword } from './password-check.ts';
import { parsePhrase } from './phrase.ts';
import type { PendingChallenge } from './second-factor.ts';

/** Earns and holds the ticket that a sensitive change must show. It is never stored. */
export class FreshProof {
  private readonly host: Host;
  private readonly sessions: Sessions;
  private readonly pending: PendingChallenge;
  private ticket: string | null = null;

  constructor(host: Host, sessions: Sessions, pending: PendingChallenge) {
    this.host = host;
    this.sessions = sessions;
    this.pending = pending;
  }

  async give(known: { password?: string; phrase?: string }): Promise<EntryStep> {
    const { crypto } = this.host;
    const { credentials, scope } = this.sessions.require();
    this.ticket = null;
    this.pending.drop();
    const phrase = known.phrase ? phraseOpener(crypto.sodium, parsePhrase(known.phrase)) : null;
    const password = known.password
      ? await passwordOpener(
          crypto,
          known.password,
          await scope.api.call(fetchSalt, { email: credentials.email }),
        )
      : null;
    if (!phrase && !password) throw new KeepsakeError('wrong_password');

    const reply = await scope.api.call(prove, {
      loginKey: password?.proof,
      recoveryProof: phrase?.proof,
    });
    // Mends the offline check after a password change whose reply never arrived.
    if (password) await rememberPassword(this.host, password, scope.keys);
    if (reply.state === 'proved') {
      this.ticket = reply.ticket;
      return { name: 'done' };
    }
    return this.pending.hold(reply, async (answer) => {
      this.ticket = (await scope.api.call(finishProof, answer)).ticket;
    });
  }

  /** Runs a call that needs fresh proof. If the call fails, the ticket stays for another try. */
  async spend<T>(call: (ticket: string) => Promise<T>): Promise<T> {
    if (!this.ticket) throw new KeepsakeError('proof_required');
    const result = await call(this.ticket);
    this.ticket = null;
    return result;
  }
}
