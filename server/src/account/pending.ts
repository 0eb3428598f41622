import { KeepsakeError } from '@keepsake/protocol';
import { HOUR, MINUTE } from '../clock.ts';
import type { Caller } from '../http/router.ts';
import type { PendingRow } from './schema.ts';
import { digest, newToken } from './secrets.ts';
import type { Turn } from './turn.ts';

type Purpose = PendingRow['purpose'];

const LIFETIMES_MS: Record<Purpose, number> = {
  log_in: 10 * MINUTE,
  recovery: 10 * MINUTE,
  proof: 10 * MINUTE,
  ticket: 10 * MINUTE,
  totp_setup: HOUR,
  passkey_setup: 10 * MINUTE,
};

interface Holder {
  accountId: string;
  sessionId: string | null;
}

/** A session has one set-up of each kind, which it finds by this token. */
export function setupToken(purpose: 'totp_setup' | 'passkey_setup', { sessionId }: Caller): string {
  return `${purpose}/${sessionId}`;
}

/** Gives the token that finds it again. */
export async function putPending(
  { db, now }: Turn,
  purpose: Purpose,
  { accountId, sessionId }: Holder,
  { token = newToken(), detail = null }: { token?: string; detail?: string | null } = {},
): Promise<string> {
  const fresh = { detail, expires_at: now + LIFETIMES_MS[purpose] };
  await db
    .insertInto('account_pending')
    .values({ key: digest(token), purpose, account_id: accountId, session_id: sessionId, ...fresh })
    .onConflict((conflict) => conflict.column('key').doUpdateSet(fresh))
    .execute();
  return token;
}

export async function findPending(
  { db, now }: Turn,
  token: string,
  purposes: Purpose[],
  sessionId: string | null,
): Promise<PendingRow | undefined> {
  const row = await db
    .selectFrom('account_pending')
    .selectAll()
    .where('key', '=', digest(token))
    .where('purpose', 'in', purposes)
    .where('expires_at', '>', now)
    .executeTakeFirst();
  return row?.session_id === sessionId ? row : undefined;
}

export async function dropPending({ db }: Turn, { key }: PendingRow): Promise<void> {
  await db.deleteFrom('account_pending').where('key', '=', key).execute();
}

/** What was earned with an old password, phrase or authenticator must not outlive it. */
export async function dropAllPending({ db }: Turn, accountId: string): Promise<void> {
  await db.deleteFrom('account_pending').where('account_id', '=', accountId).execute();
}

/** The first line of every change that needs fresh proof. If the turn fails, the ticket stays. */
export async function spendTicket(turn: Turn, caller: Caller, ticket: string): Promise<void> {
  const row = await findPending(turn, ticket, ['ticket'], caller.sessionId);
  if (!row) throw new KeepsakeError('proof_required');
  await dropPending(turn, row);
}
