import {
  KeepsakeError,
  kindOfCode,
  normalizeCode,
  type Challenged,
  type SecondFactor,
} from '@keepsake/protocol';
import { WRONG_CODES, codeAttempts, tooManyAttempts } from './attempts.ts';
import { spendBackupCode } from './backup-codes.ts';
import { recordEvent } from './events.ts';
import { acceptPasskey, passkeysOf } from './passkeys.ts';
import { dropPending, putPending } from './pending.ts';
import type { AccountRow, PendingRow } from './schema.ts';
import type { ServerKey } from './server-key.ts';
import { stepOfCode } from './totp.ts';
import { updateAccount, type AccountContext, type Turn } from './turn.ts';
import { requestOptions, siteOf } from './webauthn.ts';

/** The server's time lets the user see whose clock is off. */
export function wrongCode(now: number, retryAfterSeconds = 0): KeepsakeError {
  const serverTime = new Date(now).toISOString().slice(11, 16);
  return new KeepsakeError('wrong_code', { serverTime, retryAfterSeconds });
}

export async function issueChallenge(
  { settings }: AccountContext,
  turn: Turn,
  purpose: 'log_in' | 'recovery' | 'proof',
  holder: { accountId: string; sessionId: string | null },
): Promise<Challenged> {
  const passkeys = await passkeysOf(turn.db, holder.accountId);
  const passkey =
    passkeys.length > 0 ? await requestOptions(siteOf(settings.publicUrl), passkeys) : null;
  return {
    state: 'challenged',
    challenge: await putPending(turn, purpose, holder, { detail: passkey?.challenge }),
    retryAfterSeconds: (await codeAttempts(turn, holder.accountId)).waitSeconds,
    passkey,
  };
}

async function spendCode(
  turn: Turn,
  serverKey: ServerKey,
  account: AccountRow,
  code: string,
): Promise<'accepted' | 'used' | 'wrong'> {
  if (!account.totp_secret) return 'wrong';
  if (kindOfCode(code) === 'backup') {
    if (!(await spendBackupCode(turn, account.id, code))) return 'wrong';
    await recordEvent(turn, account, 'backup_code_used');
    return 'accepted';
  }
  const secret = serverKey.open(account.id, account.totp_secret);
  const step = stepOfCode(secret, normalizeCode(code), turn.now);
  if (step === null) return 'wrong';
  if (step <= account.totp_step) return 'used';
  await updateAccount(turn, account.id, { totp_step: step });
  return 'accepted';
}

async function checkCode(
  turn: Turn,
  serverKey: ServerKey,
  account: AccountRow,
  code: string,
): Promise<KeepsakeError | null> {
  const attempts = await codeAttempts(turn, account.id);
  if (attempts.waitSeconds > 0) return tooManyAttempts(attempts.waitSeconds);
  const verdict = await spendCode(turn, serverKey, account, code);
  if (verdict === 'accepted') return null;
  // Not a guess: it is what an owner types who has just used this code on another device.
  if (verdict === 'used') return new KeepsakeError('code_used');

  await attempts.count(WRONG_CODES);
  const retryAfterSeconds = attempts.waitSeconds;
  if (retryAfterSeconds > 0) await recordEvent(turn, account, 'wrong_codes');
  return kindOfCode(code) === 'backup'
    ? new KeepsakeError('wrong_backup_code', { retryAfterSeconds })
    : wrongCode(turn.now, retryAfterSeconds);
}

/** Spends the challenge and gives null, or gives the refusal. The account must be locked. */
export async function answerChallenge(
  { serverKey, settings }: AccountContext,
  turn: Turn,
  { account, challenge }: { account: AccountRow; challenge: PendingRow },
  { factor, origin }: { factor: SecondFactor; origin: string | undefined },
): Promise<KeepsakeError | null> {
  if ('code' in factor) {
    const refusal = await checkCode(turn, serverKey, account, factor.code);
    if (refusal) return refusal;
    await (await codeAttempts(turn, account.id)).clear();
  } else {
    // A passkey cannot be guessed, so it is neither counted nor kept waiting.
    const site = siteOf(settings.publicUrl, origin);
    if (!(await acceptPasskey(turn, site, challenge, factor.passkey)))
      return new KeepsakeError('wrong_passkey');
  }
  await dropPending(turn, challenge);
  return null;
}
