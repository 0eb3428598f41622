import { KeepsakeError, codeOf, type Client } from '@keepsake/core';
import type { Command } from 'commander';
import { syncIfReachable, withDevice } from '../cli/device.ts';
import { printResult, safe } from '../cli/output.ts';
import { formatSize } from '../cli/sizes.ts';

/** Null while the server cannot be reached. */
async function hasTwoFactor(client: Client): Promise<boolean | null> {
  try {
    return (await client.account.security()).twoFactor;
  } catch (error) {
    if (codeOf(error) === 'offline') return null;
    throw error;
  }
}

export function register(program: Command): void {
  program
    .command('status')
    .description('show the account, and how much is stored')
    .action((_options: object, command: Command) =>
      withDevice(async ({ client }) => {
        const session = await client.account.session();
        if (session.name === 'signed_out') throw new KeepsakeError('signed_out');
        const [twoFactor] = await Promise.all([hasTwoFactor(client), syncIfReachable(client)]);
        const { items, usedBytes, quotaBytes } = await client.library.summary();
        const { email, serverUrl } = session;
        printResult(command, { email, items, usedBytes, quotaBytes, twoFactor, serverUrl }, () => [
          `Account     ${safe(email)}`,
          `Server      ${safe(serverUrl)}`,
          `Items       ${items.toLocaleString('en')}`,
          `Storage     ${formatSize(usedBytes)} of ${formatSize(quotaBytes)}`,
          `Two-factor  ${twoFactor === null ? 'unknown' : twoFactor ? 'on' : 'off'}`,
        ]);
      }),
    );
}
