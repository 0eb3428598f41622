import { normalizeCode } from '@keepsake/protocol';
import { DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Db } from '../database/tables.ts';
import { digest, newCode } from './secrets.ts';
import type { Turn } from './turn.ts';

export const INVITATION_DAYS = 14;
const CODE_LENGTH = 20;

export interface Invitation {
  code: string;
  /** Null on a server without a public address, where nobody needs one. */
  link: string | null;
}

export async function hasAccounts(db: Db): Promise<boolean> {
  return (await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** The code goes after the `#`, which no browser sends to a server or a proxy. */
export async function createInvitation(
  { db, clock, settings }: Pick<Context, 'db' | 'clock' | 'settings'>,
  email: string | null,
  familyInvitationId?: string,
): Promise<Invitation> {
  const code = newCode(CODE_LENGTH);
  const expires_at = clock.now() + INVITATION_DAYS * DAY;
  await db
    .insertInto('invitations')
    .values({
      code_hash: digest(normalizeCode(code)),
      email,
      expires_at,
      family_invitation_id: familyInvitationId,
    })
    .execute();
  const fragment = new URLSearchParams({ invite: code, ...(email && { email }) });
  return { code, link: settings.publicUrl && `${settings.publicUrl}/#${fragment}` };
}

export async function isInvited(turn: Turn, email: string, code: string): Promise<boolean> {
  const { db, now } = turn;
  // There can be several links to the first account, so their holders take turns on one common row.
  if (await isFirstAccountCode(turn, code)) {
    await db
      .updateTable('server_state')
      .set((row) => ({ value: row.ref('value') }))
      .where('name', '=', 'epoch')
      .execute();
  }
  // An update, so that two sign-ups with one code take turns.
  const invitation = await db
    .updateTable('invitations')
    .set((row) => ({ expires_at: row.ref('expires_at') }))
    .where('code_hash', '=', digest(normalizeCode(code)))
    .where('expires_at', '>', now)
    .returning('email')
    .executeTakeFirst();
  if (!invitation) return false;
  return invitation.email === null ? !(await hasAccounts(db)) : invitation.email === email;
}

/** Whether the code is that of the link which the server printed for its first account. */
export async function isFirstAccountCode({ db }: Turn, code: string): Promise<boolean> {
  const invitation = await db
    .selectFrom('invitations')
    .select('email')
    .where('code_hash', '=', digest(normalizeCode(code)))
    .executeTakeFirst();
  return invitation?.email === null;
}

/** Once this address has an account, its invitations and the first account's links are spent. */
export async function spendInvitations({ db }: Turn, email: string): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where((row) => row.or([row('email', '=', email), row('email', 'is', null)]))
    .execute();
}
