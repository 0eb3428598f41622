import type { AccountApi } from '@keepsake/core';
import type { Command } from 'commander';
import { withDevice } from '../../cli/device.ts';
import { printResult, safe } from '../../cli/output.ts';
import {
  aim,
  askPassword,
  complete,
  requireSignedIn,
  withCode,
  withTarget,
  type CodeOptions,
  type TargetOptions,
} from './ask.ts';

export async function printLoggedIn(
  command: Command,
  account: AccountApi,
  ...more: string[]
): Promise<void> {
  const email = await requireSignedIn(account);
  printResult(command, { email }, () => [`Logged in as ${safe(email)}.`, ...more]);
}

export function addLogIn(program: Command): void {
  withCode(withTarget(program.command('login')))
    .description('log this device in')
    .action((options: TargetOptions & CodeOptions, command: Command) =>
      withDevice(async ({ client: { account } }) => {
        const email = await aim(account, options);
        const step = await account.logIn({ email, password: await askPassword() });
        await complete(account, step, options.code);
        await printLoggedIn(command, account);
      }),
    );

  program
    .command('logout')
    .description("remove the account's keys and data from this device")
    .action((_options: object, command: Command) =>
      withDevice(async ({ client: { account } }) => {
        await account.logOut();
        printResult(command, {}, () => 'Logged out.');
      }),
    );
}
