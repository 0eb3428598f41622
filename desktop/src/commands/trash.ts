import type { Client } from '@keepsake/core';
import type { Command } from 'commander';
import { withDevice } from '../cli/device.ts';
import { UsageError } from '../cli/failure.ts';
import { counted, printResult } from '../cli/output.ts';
import { confirmOnTerminal } from '../cli/prompts.ts';
import { findOwnItems, openVault } from './organise/find.ts';

const HIDDEN = ['--hidden', 'act on hidden items; needs the password'] as const;

async function trash(client: Client, typed: string[], command: Command): Promise<void> {
  const items = (await findOwnItems(client, typed)).filter(({ trashedAt }) => trashedAt === null);
  await client.library.trash(items.map(({ id }) => id));
  const text = `Moved ${counted(items.length, 'item')} to the trash.`;
  printResult(command, { trashed: items.length }, () => text);
}

async function restore(client: Client, typed: string[], command: Command): Promise<void> {
  const items = (await findOwnItems(client, typed)).filter(({ trashedAt }) => trashedAt !== null);
  await client.library.restore(items.map(({ id }) => id));
  const text = `Restored ${counted(items.length, 'item')}.`;
  printResult(command, { restored: items.length }, () => text);
}

async function emptyTrash(client: Client, hidden: boolean, command: Command): Promise<void> {
  await client.library.sync();
  const ids = await client.library.ids({ name: hidden ? 'hiddenTrash' : 'trash' });
  const items = counted(ids.length, 'item');
  if (ids.length > 0) await confirmOnTerminal(`Delete ${items} for ever?`);
  // By id, so that what is trashed elsewhere while the question waits is not deleted unseen.
  await client.library.purge(ids);
  const spared = (await client.library.items(ids)).length;
  const deleted = ids.length - spared;
  printResult(command, { deleted }, () => [
    `Deleted ${counted(deleted, 'item')} for ever.`,
    ...(spared > 0
      ? [`Kept ${counted(spared, 'item')} that another device had just changed.`]
      : []),
  ]);
}

export function register(program: Command): void {
  program
    .command('trash')
    .description('move items to the trash, or empty it')
    .argument('[id...]', 'ids from `keepsake list`')
    .option('--empty', 'delete everything in the trash for ever')
    .option(...HIDDEN)
    .action((ids: string[], options: { empty?: boolean; hidden?: boolean }, command: Command) => {
      if (ids.length > 0 === Boolean(options.empty)) {
        throw new UsageError('Give either the ids to move to the trash, or --empty.');
      }
      return withDevice(async ({ client }) => {
        if (options.hidden) await openVault(client);
        await (options.empty
          ? emptyTrash(client, !!options.hidden, command)
          : trash(client, ids, command));
      });
    });

  program
    .command('restore')
    .description('take items out of the trash')
    .argument('<id...>', 'ids from `keepsake list --trash`')
    .option(...HIDDEN)
    .action((ids: string[], options: { hidden?: boolean }, command: Command) =>
      withDevice(async ({ client }) => {
        if (options.hidden) await openVault(client);
        await restore(client, ids, command);
      }),
    );
}
