import type { Client } from '@keepsake/core';
import type { Command } from 'commander';
import { withDevice } from '../../cli/device.ts';
import { counted, printResult } from '../../cli/output.ts';
import { registerAlbum } from './album.ts';
import { findOwnItems, openVault } from './find.ts';

async function setHidden(client: Client, typed: string[], hidden: boolean): Promise<number> {
  const items = (await findOwnItems(client, typed)).filter((item) => item.hidden !== hidden);
  await client.library.setHidden(
    items.map(({ id }) => id),
    hidden,
  );
  return items.length;
}

export function register(program: Command): void {
  registerAlbum(program);

  program
    .command('favourite')
    .description('mark items as favourites')
    .argument('<id...>', 'ids from `keepsake list`')
    .option('--remove', 'take the mark off instead')
    .action((typed: string[], { remove = false }: { remove?: boolean }, command: Command) =>
      withDevice(async ({ client }) => {
        const items = (await findOwnItems(client, typed)).filter(
          ({ favourite }) => favourite === remove,
        );
        await client.library.setFavourite(
          items.map(({ id }) => id),
          !remove,
        );
        const count = counted(items.length, 'item');
        const text = remove ? `Removed ${count} from favourites.` : `Added ${count} to favourites.`;
        printResult(command, { changed: items.length }, () => text);
      }),
    );

  program
    .command('hide')
    .description('move items to the hidden vault')
    .argument('<id...>', 'ids from `keepsake list`')
    .action((typed: string[], _options: object, command: Command) =>
      withDevice(async ({ client }) => {
        const hidden = await setHidden(client, typed, true);
        printResult(command, { hidden }, () => `Hid ${counted(hidden, 'item')}.`);
      }),
    );

  program
    .command('unhide')
    .description('return hidden items to the gallery and their albums; needs the password')
    .argument('<id...>', 'ids from `keepsake list --hidden`')
    .action((typed: string[], _options: object, command: Command) =>
      withDevice(async ({ client }) => {
        await openVault(client);
        const unhidden = await setHidden(client, typed, false);
        printResult(command, { unhidden }, () => `Unhid ${counted(unhidden, 'item')}.`);
      }),
    );
}
