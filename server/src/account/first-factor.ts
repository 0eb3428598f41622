import { KeepsakeError, type Knowledge } from '@keepsake/protocol';
import { DAY, HOUR, MINUTE } from '../clock.ts';
import { Attempts, tooManyAttempts, type Limit } from './attempts.ts';
import { networkOf } from './network.ts';
import type { AccountRow } from './schema.ts';
import { matches } from './secrets.ts';
import type { Turn } from './turn.ts';

/** One guesser at one address. */
const GUESSES: Limit = { allowed: 10, firstWaitMs: MINUTE, longestWaitMs: HOUR, memoryMs: DAY };
/** One network at all addresses. */
const SPRAYING: Limit = {
  allowed: 100,
  firstWaitMs: 1000,
  longestWaitMs: MINUTE,
  memoryMs: HOUR,
};
/** All guessers at one address. It never blocks, since that would let them lock the owner out. */
const SIEGE: Limit = { allowed: 100, firstWaitMs: 0, longestWaitMs: 0, memoryMs: DAY };
const GUESSES_UNDER_SIEGE: Limit = { ...GUESSES, allowed: 1, firstWaitMs: 15 * MINUTE };

export interface Claim extends Knowledge {
  email: string;
  /** Set for fresh proof, whose guesses are counted per session. */
  sessionId?: string;
}

function refusalOf({ loginKey, recoveryProof, sessionId }: Claim): KeepsakeError {
  if (loginKey && recoveryProof) return new KeepsakeError('wrong_password_or_phrase');
  if (recoveryProof) return new KeepsakeError('wrong_phrase');
  return new KeepsakeError(sessionId ? 'wrong_password' : 'wrong_credentials');
}

async function checkPassword(
  turn: Turn,
  account: AccountRow | undefined,
  claim: Claim,
  loginKey: string,
): Promise<AccountRow | KeepsakeError> {
  // Whoever holds the phrase or a session has a count of their own, which no stranger can fill.
  const insider = claim.recoveryProof ? 'phrase' : claim.sessionId;
  const network = networkOf(turn.ip);
  const spraying = insider ? null : await Attempts.of(turn, 'spraying', network);
  // Before any row is made for the address, so that a blocked network cannot fill the table.
  if (spraying?.waitSeconds) return tooManyAttempts(spraying.waitSeconds);
  const siege = await Attempts.of(turn, 'siege', claim.email);
  const guesses = await Attempts.of(turn, 'guesses', claim.email, insider ?? network);
  if (guesses.waitSeconds > 0) return tooManyAttempts(guesses.waitSeconds);

  if (matches(loginKey, account?.login_key_hash) && account) {
    await guesses.clear();
    return account;
  }
  await guesses.count(!insider && siege.failures >= SIEGE.allowed ? GUESSES_UNDER_SIEGE : GUESSES);
  await spraying?.count(SPRAYING);
  await siege.count(SIEGE);
  return refusalOf(claim);
}

/** An address without an account is counted and refused exactly like one with. */
export async function checkFirstFactor(
  turn: Turn,
  account: AccountRow | undefined,
  claim: Claim,
): Promise<AccountRow | KeepsakeError> {
  const { loginKey, recoveryProof } = claim;
  // A phrase cannot be guessed, so wrong ones need no count.
  if (recoveryProof && !matches(recoveryProof, account?.recovery_proof_hash))
    return refusalOf(claim);
  if (loginKey) return checkPassword(turn, account, claim, loginKey);
  return recoveryProof && account ? account : refusalOf(claim);
}

/** Getting in takes two of password, phrase and second factor once two-factor is on. */
export function needsSecondFactor(account: AccountRow, known: Knowledge): boolean {
  return account.totp_secret !== null && !(known.loginKey && known.recoveryProof);
}
