import {
  KeepsakeError,
  PASSWORD_COST,
  fetchSalt,
  finishLogIn,
  logIn,
  logOut,
  type Admitted,
} from '@keepsake/protocol';
import type { Router } from '../http/router.ts';
import { recordEvent } from './events.ts';
import { checkFirstFactor, needsSecondFactor } from './first-factor.ts';
import { findPending, putPending } from './pending.ts';
import type { AccountRow } from './schema.ts';
import { answerChallenge, issueChallenge } from './second-factor.ts';
import { endSession, startSession } from './sessions.ts';
import { lockAccount, takeTurn, type AccountContext, type Turn } from './turn.ts';
import { turnOffTwoFactor } from './two-factor.ts';

/** The only place from which a wrapped key leaves the server. */
async function admit(turn: Turn, account: AccountRow, isRecovery: boolean): Promise<Admitted> {
  const session = { accountId: account.id, ...(await startSession(turn, account.id)) };
  await recordEvent(turn, account, isRecovery ? 'logged_in_with_phrase' : 'logged_in');
  return {
    state: 'admitted',
    ...session,
    wrappedMaster: isRecovery ? account.master_by_phrase : account.master_by_password,
    wrappedSeeds: account.wrapped_seeds,
    ticket: isRecovery ? await putPending(turn, 'ticket', session) : null,
  };
}

export function addLogInRoutes(router: Router, context: AccountContext): void {
  router.addPublic(fetchSalt, async ({ input: { email } }) => {
    const fake = { salt: context.serverKey.fakeSalt(email), ...PASSWORD_COST };
    const real = await context.db
      .selectFrom('accounts')
      .select(['kdf_salt as salt', 'kdf_passes as passes', 'kdf_memory_bytes as memoryBytes'])
      .where('email', '=', email)
      .executeTakeFirst();
    return real ?? fake;
  });

  router.addPublic(logIn, ({ input, ip }) =>
    takeTurn(context, ip, async (turn) => {
      const claimed = await lockAccount(turn, 'email', input.email);
      const account = await checkFirstFactor(turn, claimed, input);
      if (account instanceof KeepsakeError) return account;

      const isRecovery = !input.loginKey;
      if (needsSecondFactor(account, input)) {
        const holder = { accountId: account.id, sessionId: null };
        return issueChallenge(context, turn, isRecovery ? 'recovery' : 'log_in', holder);
      }
      if (account.totp_secret) await turnOffTwoFactor(turn, account, 'two_factor_reset');
      return admit(turn, account, isRecovery);
    }),
  );

  router.addPublic(finishLogIn, ({ input, ip, origin }) =>
    takeTurn(context, ip, async (turn) => {
      const find = () => findPending(turn, input.challenge, ['log_in', 'recovery'], null);
      const named = await find();
      const account = named && (await lockAccount(turn, 'id', named.account_id));
      // Read again under the lock: a parallel request may have spent it meanwhile.
      const challenge = account && (await find());
      if (!challenge) throw new KeepsakeError('challenge_expired');

      const answer = { factor: input.factor, origin };
      const refusal = await answerChallenge(context, turn, { account, challenge }, answer);
      return refusal ?? admit(turn, account, challenge.purpose === 'recovery');
    }),
  );

  router.add(logOut, async (call) => {
    await endSession(context.db, call);
    return {};
  });
}
