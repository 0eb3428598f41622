import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface Delivered {
  to: string;
  /** Headers and body, with folded and quoted-printable lines joined again. */
  text: string;
}

function unfold(raw: string): string {
  return raw
    .replace(/=\r\n/g, '')
    .replace(/\r\n[ \t]/g, ' ')
    .replace(/=3D/g, '=');
}

/** A real SMTP server on loopback. */
export async function startMailbox() {
  const mails: Delivered[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      text(stream).then((raw) => {
        mails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), text: unfold(raw) });
        done();
      }, done);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  return {
    mails,
    smtp: { url: `smtp://127.0.0.1:${port}`, from: 'keepsake@example.com' },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
