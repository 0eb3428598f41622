import { parsePhrase } from '@keepsake/core/account/phrase';
import type { Command } from 'commander';
import { withDevice } from '../../cli/device.ts';
import { printResult } from '../../cli/output.ts';
import {
  aim,
  askNewPassword,
  askPassword,
  askPhrase,
  complete,
  requireSignedIn,
  withCode,
  withTarget,
  type CodeOptions,
  type TargetOptions,
} from './ask.ts';
import { printLoggedIn } from './log-in.ts';

const CHANGED = 'The password is changed, and your other devices are signed out.';

export function addPassword(program: Command): void {
  withCode(program.command('password'))
    .description('change the password')
    .addHelpText('after', '\nIn a script, set KEEPSAKE_PASSWORD and KEEPSAKE_NEW_PASSWORD.')
    .action((options: CodeOptions, command: Command) =>
      withDevice(async ({ client: { account } }) => {
        const email = await requireSignedIn(account);
        const step = await account.prove({ password: await askPassword() });
        // Before the code is spent, in case the new password is refused.
        const newPassword = await askNewPassword(account, email, 'KEEPSAKE_NEW_PASSWORD');
        await complete(account, step, options.code);
        await account.changePassword(newPassword);
        printResult(command, {}, () => CHANGED);
      }),
    );

  withCode(withTarget(program.command('recover')))
    .description('set a new password with the recovery phrase')
    .addHelpText('after', '\nIn a script, set KEEPSAKE_RECOVERY_PHRASE and KEEPSAKE_NEW_PASSWORD.')
    .action((options: TargetOptions & CodeOptions, command: Command) =>
      withDevice(async ({ client: { account } }) => {
        const email = await aim(account, options);
        const phrase = await askPhrase();
        // A mistyped word is pointed out before anything else is asked for.
        parsePhrase(phrase);
        const newPassword = await askNewPassword(account, email, 'KEEPSAKE_NEW_PASSWORD');
        const step = await account.recover({ email, phrase, newPassword });
        await complete(account, step, options.code);
        await printLoggedIn(command, account, CHANGED);
      }),
    );
}
