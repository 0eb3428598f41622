import { KeepsakeError } from '@keepsake/protocol';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Throws `mail_failed`. */
  send(mail: Mail): Promise<void>;
  /** Resolves once every mail so far has been sent or has failed. */
  idle(): Promise<void>;
}

const TIMEOUT_MS = 15_000;

/** Null when no SMTP server is set. */
export function createMailer(smtp: Settings['smtp']): Mailer | null {
  if (!smtp) return null;
  const transport = createTransport(
    {
      url: smtp.url,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: smtp.from },
  );
  const underWay = new Set<Promise<unknown>>();

  return {
    async send(mail) {
      const sending = transport.sendMail(mail);
      underWay.add(sending);
      try {
        await sending;
      } catch (cause) {
        throw new KeepsakeError('mail_failed', {}, { cause });
      } finally {
        underWay.delete(sending);
      }
    },
    idle: async () => void (await Promise.allSettled(underWay)),
  };
}
