import type { Command } from 'commander';
import { withDevice } from '../../cli/device.ts';
import { UsageError } from '../../cli/failure.ts';
import { counted, note, printResult, safe } from '../../cli/output.ts';
import { canPrompt, confirmOnTerminal } from '../../cli/prompts.ts';
import { giveProof, requireSignedIn, withCode, type CodeOptions } from '../account/ask.ts';

const EXPORT_FIRST = 'To keep your photos, run `keepsake export DIR` first.';

export function addDeleteAccount(program: Command): void {
  withCode(program.command('delete-account'))
    .description('delete the account and everything in it, for ever')
    .option('--yes', 'do not ask')
    .action((options: CodeOptions & { yes?: boolean }, command: Command) => {
      if (!options.yes && !canPrompt()) {
        throw new UsageError(`This cannot be undone. ${EXPORT_FIRST} Add --yes to go on.`);
      }
      return withDevice(async ({ client: { account, links } }) => {
        const email = await requireSignedIn(account);
        const waiting = (await links.list()).reduce((sum, link) => sum + link.waiting, 0);
        if (waiting > 0)
          note(`This includes ${counted(waiting, 'upload')} from guests, in no export yet.`);
        if (!options.yes) {
          note(EXPORT_FIRST);
          await confirmOnTerminal(`Delete ${safe(email)} and all its photos for ever?`);
        }
        await giveProof(account, options);
        await account.deleteAccount();
        printResult(command, {}, () => 'The account is deleted.');
      });
    });
}
