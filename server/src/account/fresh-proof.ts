import { KeepsakeError, finishProof, prove, type Proved } from '@keepsake/protocol';
import type { Caller, Router } from '../http/router.ts';
import { checkFirstFactor, needsSecondFactor } from './first-factor.ts';
import { findPending, putPending } from './pending.ts';
import { answerChallenge, issueChallenge } from './second-factor.ts';
import { takeOwnTurn, type AccountContext, type Turn } from './turn.ts';

async function issueTicket(turn: Turn, caller: Caller): Promise<Proved> {
  return { state: 'proved', ticket: await putPending(turn, 'ticket', caller) };
}

/** Fresh proof is getting in, done again. A route that needs it calls `spendTicket`. */
export function addProofRoutes(router: Router, context: AccountContext): void {
  router.add(prove, (call) =>
    takeOwnTurn(context, call, async (turn, account) => {
      const claim = { ...call.input, email: account.email, sessionId: call.sessionId };
      const checked = await checkFirstFactor(turn, account, claim);
      if (checked instanceof KeepsakeError) return checked;
      return needsSecondFactor(account, claim)
        ? issueChallenge(context, turn, 'proof', call)
        : issueTicket(turn, call);
    }),
  );

  router.add(finishProof, (call) =>
    takeOwnTurn(context, call, async (turn, account) => {
      const challenge = await findPending(turn, call.input.challenge, ['proof'], call.sessionId);
      if (!challenge) throw new KeepsakeError('challenge_expired');
      const answer = { factor: call.input.factor, origin: call.origin };
      const refusal = await answerChallenge(context, turn, { account, challenge }, answer);
      return refusal ?? issueTicket(turn, call);
    }),
  );
}
