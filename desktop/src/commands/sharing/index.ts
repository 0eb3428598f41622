import type { Command } from 'commander';
import { withDevice } from '../../cli/device.ts';
import { printResult } from '../../cli/output.ts';
import { registerComment } from './comment.ts';
import { registerPartner } from './partner.ts';
import { registerShare } from './share.ts';

export function register(program: Command): void {
  registerShare(program);
  registerPartner(program);
  registerComment(program);

  program
    .command('confirm-address')
    .description('confirm your e-mail address, on a server that sends mail')
    .argument('[code]', 'the code from the mail; without it, one is sent')
    .action((code: string | undefined, _options: object, command: Command) =>
      withDevice(async ({ client: { library, sharing } }) => {
        await (code ? sharing.confirmAddress(code) : library.sync());
        const { addressConfirmed: confirmed } = await sharing.overview();
        if (!confirmed) await sharing.sendAddressCode();
        printResult(command, { confirmed }, () =>
          confirmed
            ? 'Your address can receive invitations.'
            : 'A code is on its way. Run `keepsake confirm-address CODE`.',
        );
      }),
    );
}
