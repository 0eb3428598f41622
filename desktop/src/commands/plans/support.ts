import type { Command } from 'commander';
import { withDevice } from '../../cli/device.ts';
import { CommandError } from '../../cli/failure.ts';
import { printResult, safe } from '../../cli/output.ts';

export function addSupport(program: Command): void {
  program
    .command('support')
    .description("show the server's support address")
    .action((_options: object, command: Command) =>
      withDevice(async ({ client }) => {
        const { supportEmail } = await client.account.server();
        if (!supportEmail) {
          throw new CommandError('This server has no support address. Ask whoever runs it.');
        }
        printResult(command, { supportEmail }, () => [
          `Write to ${safe(supportEmail)}. Never send your password or recovery phrase.`,
        ]);
      }),
    );
}
