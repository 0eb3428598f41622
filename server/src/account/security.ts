import {
  KeepsakeError,
  changePassword,
  nameDevice,
  readSecurity,
  replacePhrase,
  signOutDevice,
  type OutputOf,
} from '@keepsake/protocol';
import type { Context } from '../context.ts';
import type { Caller, Router } from '../http/router.ts';
import { recordEvent } from './events.ts';
import { passwordColumns, phraseColumns } from './locks.ts';
import { passkeysOf } from './passkeys.ts';
import { dropAllPending, spendTicket } from './pending.ts';
import { endOtherSessions, endSession } from './sessions.ts';
import { takeOwnTurn, updateAccount, type AccountContext } from './turn.ts';
import { siteOf } from './webauthn.ts';

async function overview(
  { db, settings }: Context,
  { accountId, sessionId }: Caller,
): Promise<OutputOf<typeof readSecurity>> {
  const account = await db
    .selectFrom('accounts')
    .select('totp_secret')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const codes = await db
    .selectFrom('backup_codes')
    .select('account_id')
    .where('account_id', '=', accountId)
    .execute();
  const devices = await db
    .selectFrom('sessions')
    .select(['id', 'device_name as name', 'created_at as createdAt', 'last_seen_at as lastSeenAt'])
    .where('account_id', '=', accountId)
    .orderBy('last_seen_at', 'desc')
    .execute();
  const events = await db
    .selectFrom('security_events')
    .select(['kind', 'at', 'address'])
    .where('account_id', '=', accountId)
    .orderBy('serial', 'desc')
    .execute();
  const passkeys = await passkeysOf(db, accountId);
  return {
    twoFactor: account.totp_secret !== null,
    backupCodesLeft: codes.length,
    passkeyHost: siteOf(settings.publicUrl).host,
    passkeys: passkeys.map(({ id, name, created_at, last_used_at }) => ({
      id,
      name,
      createdAt: created_at,
      lastUsedAt: last_used_at,
    })),
    devices: devices.map((device) => ({ ...device, isCurrent: device.id === sessionId })),
    events,
  };
}

export function addSecurityRoutes(router: Router, context: AccountContext): void {
  router.add(readSecurity, (call) => overview(context, call));

  router.add(changePassword, (call) =>
    takeOwnTurn(context, call, async (turn, account) => {
      await spendTicket(turn, call, call.input.ticket);
      await updateAccount(turn, account.id, passwordColumns(call.input.password));
      await dropAllPending(turn, account.id);
      await endOtherSessions(turn.db, call);
      await recordEvent(turn, account, 'password_changed');
      return {};
    }),
  );

  router.add(replacePhrase, (call) =>
    takeOwnTurn(context, call, async (turn, account) => {
      await spendTicket(turn, call, call.input.ticket);
      await updateAccount(turn, account.id, phraseColumns(call.input.phrase));
      await dropAllPending(turn, account.id);
      await recordEvent(turn, account, 'phrase_replaced');
      return {};
    }),
  );

  router.add(nameDevice, async ({ input, sessionId }) => {
    await context.db
      .updateTable('sessions')
      .set({ device_name: input.name })
      .where('id', '=', sessionId)
      .execute();
    return {};
  });

  router.add(signOutDevice, (call) =>
    takeOwnTurn(context, call, async (turn, account) => {
      if (!(await endSession(turn.db, { accountId: account.id, sessionId: call.input.id })))
        throw new KeepsakeError('not_found');
      await recordEvent(turn, account, 'device_signed_out');
      return {};
    }),
  );
}
