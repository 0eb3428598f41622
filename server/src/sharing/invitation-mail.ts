import type { CollectionRecord } from '@keepsake/protocol';
import { Attempts, type Limit } from '../account/attempts.ts';
import { emailOf } from '../account/email-of.ts';
import { takeTurn } from '../account/turn.ts';
import { DAY, HOUR } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Mail, Mailer } from '../mail/mailer.ts';

const MAILS_TO_ADDRESS: Limit = {
  allowed: 5,
  firstWaitMs: HOUR,
  longestWaitMs: DAY,
  memoryMs: DAY,
};
const MAILS_FROM_ACCOUNT: Limit = { ...MAILS_TO_ADDRESS, allowed: 100 };

export type MailingContext = Context & { mailer: Mailer | null };

function invitationMail({ settings }: Context, from: string, to: string, type: string): Mail {
  const what = type === 'partner' ? 'their new photos' : 'an album';
  const where = settings.publicUrl ? ` at ${settings.publicUrl}` : '';
  const isOpen = !settings.publicUrl || settings.openSignUp;
  return {
    to,
    subject: `Keepsake: ${from} wants to share ${what} with you`,
    text: [
      `${from} wants to share ${what} with you.`,
      `Log in to Keepsake${where} with this address, and look under Albums, then Received.`,
      isOpen
        ? 'If you have no account, sign up with this address. The invitation will be waiting.'
        : "If you have no account, ask the server's operator for one. The invitation will be waiting.",
    ].join('\n\n'),
  };
}

/** The app shows every invitation, so one that is over a limit or fails to send is only not mailed. */
export async function mailInvitations(
  context: MailingContext,
  { ownerId, type }: Pick<CollectionRecord, 'ownerId' | 'type'>,
  addresses: string[],
): Promise<void> {
  const { db, log, mailer } = context;
  if (!mailer) return;
  for (const to of addresses) {
    const isAllowed = await takeTurn(context, null, async (turn) => {
      const fromAccount = await Attempts.of(turn, 'share-mails-from', ownerId);
      const toAddress = await Attempts.of(turn, 'share-mails-to', to);
      if (fromAccount.waitSeconds + toAddress.waitSeconds > 0) return false;
      await fromAccount.count(MAILS_FROM_ACCOUNT);
      await toAddress.count(MAILS_TO_ADDRESS);
      return true;
    });
    if (!isAllowed) continue;
    void mailer
      .send(invitationMail(context, await emailOf(db, ownerId), to, type))
      .catch((err: unknown) => log.warn({ err }, 'could not mail an invitation'));
  }
}
