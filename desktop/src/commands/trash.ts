import type { Client, Item } from '@keepsake/core';
import type { Command } from 'commander';
import { withDevice } from '../cli/device.ts';
import { CommandError, UsageError } from '../cli/failure.ts';
import { counted, printResult, safe } from '../cli/output.ts';
import { confirmOnTerminal } from '../cli/prompts.ts';

/** Fails unless every id names an item, so that a slip changes nothing. */
async function findAll(client: Client, typed: string[]): Promise<Item[]> {
  const ids = [...new Set(typed.flatMap((text) => text.toLowerCase().match(/[^\s,]+/g) ?? []))];
  if (ids.length === 0) throw new UsageError('Give the id of an item. `keepsake list` shows them.');
  await client.library.sync();
  const items = await client.library.items(ids);
  const found = new Set(items.map(({ id }) => id));
  const unknown = ids.filter((id) => !found.has(id));
  if (unknown.length > 0) {
    throw new CommandError(`No item has the id ${safe(unknown.join(', '))}. Nothing was changed.`);
  }
  return items;
}

async function trash(client: Client, typed: string[], command: Command): Promise<void> {
  const items = (await findAll(client, typed)).filter(({ trashedAt }) => trashedAt === null);
  await client.library.trash(items.map(({ id }) => id));
  const text = `Moved ${counted(items.length, 'item')} to the trash.`;
  printResult(command, { trashed: items.length }, () => text);
}

async function restore(client: Client, typed: string[], command: Command): Promise<void> {
  const items = (await findAll(client, typed)).filter(({ trashedAt }) => trashedAt !== null);
  await client.library.restore(items.map(({ id }) => id));
  const text = `Restored ${counted(items.length, 'item')}.`;
  printResult(command, { restored: items.length }, () => text);
}

async function emptyTrash(client: Client, command: Command): Promise<void> {
  await client.library.sync();
  const ids = await client.library.ids({ name: 'trash' });
  const items = counted(ids.length, 'item');
  if (ids.length > 0) await confirmOnTerminal(`Delete ${items} for ever?`);
  // By id, so that what is trashed elsewhere while the question waits is not deleted unseen.
  await client.library.purge(ids);
  printResult(command, { deleted: ids.length }, () => `Deleted ${items} for ever.`);
}

export function register(program: Command): void {
  program
    .command('trash')
    .description('move items to the trash, or empty it')
    .argument('[id...]', 'ids from `keepsake list`')
    .option('--empty', 'delete everything in the trash for ever')
    .action((ids: string[], options: { empty?: boolean }, command: Command) => {
      if (ids.length > 0 === Boolean(options.empty)) {
        throw new UsageError('Give either the ids to move to the trash, or --empty.');
      }
      return withDevice(({ client }) =>
        options.empty ? emptyTrash(client, command) : trash(client, ids, command),
      );
    });

  program
    .command('restore')
    .description('take items out of the trash')
    .argument('<id...>', 'ids from `keepsake list --trash`')
    .action((ids: string[], _options: object, command: Command) =>
      withDevice(({ client }) => restore(client, ids, command)),
    );
}
