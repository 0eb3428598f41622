import { DAY, MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Db } from '../database/tables.ts';
import type { Caller } from '../http/router.ts';
import { digest, newId, newToken } from './secrets.ts';
import type { Turn } from './turn.ts';

/** A session ends only when it goes unused: a backup that stops by itself loses photos. */
export const SESSION_IDLE_MS = 365 * DAY;
const MAX_SESSIONS = 100;
/** Spares nearly every request a write. */
const LAST_SEEN_STEP_MS = 10 * MINUTE;

export async function authenticate(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  token: string,
): Promise<Caller | null> {
  const now = clock.now();
  const session = await db
    .selectFrom('sessions')
    .select(['id', 'account_id', 'last_seen_at'])
    .where('token_hash', '=', digest(token))
    .where('last_seen_at', '>', now - SESSION_IDLE_MS)
    .executeTakeFirst();
  if (!session) return null;
  if (now - session.last_seen_at > LAST_SEEN_STEP_MS) {
    // A full disk must not stop anyone from reading their photos.
    await db
      .updateTable('sessions')
      .set({ last_seen_at: now })
      .where('id', '=', session.id)
      .execute()
      .catch(() => undefined);
  }
  return { accountId: session.account_id, sessionId: session.id };
}

export async function startSession(
  { db, now }: Turn,
  accountId: string,
): Promise<{ sessionId: string; token: string }> {
  const mostRecent = db
    .selectFrom('sessions')
    .select('id')
    .where('account_id', '=', accountId)
    .orderBy('last_seen_at', 'desc')
    .limit(MAX_SESSIONS - 1);
  await db
    .deleteFrom('sessions')
    .where('account_id', '=', accountId)
    .where('id', 'not in', mostRecent)
    .execute();

  const sessionId = newId();
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      id: sessionId,
      account_id: accountId,
      token_hash: digest(token),
      created_at: now,
      last_seen_at: now,
    })
    .execute();
  return { sessionId, token };
}

/** False if the account has no such session. */
export async function endSession(db: Db, { accountId, sessionId }: Caller): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('account_id', '=', accountId)
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function endOtherSessions(db: Db, { accountId, sessionId }: Caller): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('account_id', '=', accountId)
    .where('id', '!=', sessionId)
    .execute();
}

/** For a restored database, which may hold sessions that were ended after it was copied. */
export async function endAllSessions(db: Db): Promise<void> {
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('account_pending').execute();
}
