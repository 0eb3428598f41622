import {
  KeepsakeError,
  MAX_PASSKEYS,
  addPasskey,
  beginPasskey,
  removePasskey,
  type PasskeyReply,
} from '@keepsake/protocol';
import type { Db } from '../database/tables.ts';
import type { Router } from '../http/router.ts';
import { recordEvent } from './events.ts';
import { dropPending, findPending, putPending, setupToken, spendTicket } from './pending.ts';
import type { AccountTables, PendingRow } from './schema.ts';
import { takeOwnTurn, type AccountContext, type Turn } from './turn.ts';
import { creationOptions, siteOf, verifyAssertion, verifyCreation, type Site } from './webauthn.ts';

export function passkeysOf(db: Db, accountId: string): Promise<AccountTables['passkeys'][]> {
  return db
    .selectFrom('passkeys')
    .selectAll()
    .where('account_id', '=', accountId)
    .orderBy('created_at')
    .execute();
}

export async function acceptPasskey(
  { db, now }: Turn,
  site: Site,
  challenge: PendingRow,
  reply: PasskeyReply,
): Promise<boolean> {
  const passkeys = await passkeysOf(db, challenge.account_id);
  const passkey = passkeys.find(({ credential_id }) => credential_id === reply.id);
  if (!passkey || !challenge.detail) return false;
  const counter = await verifyAssertion(site, challenge.detail, reply, passkey);
  if (counter === null) return false;
  await db
    .updateTable('passkeys')
    .set({ counter, last_used_at: now })
    .where('account_id', '=', passkey.account_id)
    .where('id', '=', passkey.id)
    .execute();
  return true;
}

export function addPasskeyRoutes(router: Router, context: AccountContext): void {
  const { publicUrl } = context.settings;

  router.add(beginPasskey, (call) =>
    takeOwnTurn(context, call, async (turn, account) => {
      await spendTicket(turn, call, call.input.ticket);
      // An authenticator stays the base, so that the phone and the command line have a way in.
      if (!account.totp_secret) throw new KeepsakeError('two_factor_off');
      const existing = await passkeysOf(turn.db, account.id);
      if (existing.length >= MAX_PASSKEYS) throw new KeepsakeError('limit_reached');
      const options = await creationOptions(siteOf(publicUrl), account, existing);
      const token = setupToken('passkey_setup', call);
      await putPending(turn, 'passkey_setup', call, { token, detail: options.challenge });
      return { options };
    }),
  );

  router.add(addPasskey, (call) =>
    takeOwnTurn(context, call, async (turn, account) => {
      const token = setupToken('passkey_setup', call);
      const setup = await findPending(turn, token, ['passkey_setup'], call.sessionId);
      if (!setup?.detail) throw new KeepsakeError('setup_expired');
      const { id, name, passkey } = call.input;
      const credential = await verifyCreation(
        siteOf(publicUrl, call.origin),
        setup.detail,
        passkey,
      );
      if (!credential) throw new KeepsakeError('wrong_passkey');
      const existing = await passkeysOf(turn.db, account.id);
      if (existing.some((old) => old.id === id || old.credential_id === credential.credential_id))
        throw new KeepsakeError('conflict');

      await dropPending(turn, setup);
      await turn.db
        .insertInto('passkeys')
        .values({ id, account_id: account.id, name, created_at: turn.now, ...credential })
        .execute();
      await recordEvent(turn, account, 'passkey_added');
      return {};
    }),
  );

  router.add(removePasskey, (call) =>
    takeOwnTurn(context, call, async (turn, account) => {
      await spendTicket(turn, call, call.input.ticket);
      const { numDeletedRows } = await turn.db
        .deleteFrom('passkeys')
        .where('account_id', '=', account.id)
        .where('id', '=', call.input.id)
        .executeTakeFirstOrThrow();
      if (numDeletedRows === 0n) throw new KeepsakeError('not_found');
      await recordEvent(turn, account, 'passkey_removed');
      return {};
    }),
  );
}
