import type { Client, Item, LibraryApi, View } from '@keepsake/core';
import { Option, type Command } from 'commander';
import { syncIfReachable, withDevice } from '../cli/device.ts';
import { note, printResult, safe, wantsJson } from '../cli/output.ts';
import { formatSize } from '../cli/sizes.ts';
import { findAlbum, openVault } from './organise/find.ts';

const PAGE = 500;

/** The fields that scripts rely on. */
function itemJson(item: Item): object {
  const { id, type, name, sizeBytes, takenLocal, utcOffset, lat, lng, camera, albums } = item;
  return {
    ...{ id, type, name, sizeBytes, takenLocal, utcOffset, lat, lng, camera, albums },
    favourite: item.favourite,
    hasPreview: item.hasPreview,
    files: item.files.map((file) => ({ name: file.name, role: file.role })),
  };
}

function itemLine({ id, takenLocal, type, sizeBytes, name }: Item): string {
  const taken = takenLocal.slice(0, 16).replace('T', ' ');
  return [id, taken, type.padEnd(5), formatSize(sizeBytes).padStart(9), safe(name)].join('  ');
}

async function itemsIn<T>(
  library: LibraryApi,
  ids: string[],
  shape: (item: Item) => T,
): Promise<T[]> {
  const shaped: T[] = [];
  for (let at = 0; at < ids.length; at += PAGE) {
    shaped.push(...(await library.items(ids.slice(at, at + PAGE))).map(shape));
  }
  return shaped;
}

/** Prints these items in the order given, as lines or as JSON. */
export async function printItems(
  command: Command,
  library: LibraryApi,
  ids: string[],
): Promise<void> {
  if (wantsJson(command))
    return printResult(command, await itemsIn(library, ids, itemJson), () => []);
  const lines = await itemsIn(library, ids, itemLine);
  printResult(command, null, () => lines);
}

interface Options {
  trash?: boolean;
  hidden?: boolean;
  favourites?: boolean;
  album?: string;
}

/** The view that the options ask for, and what to say if it is empty. */
async function chooseView(client: Client, options: Options): Promise<[View, string]> {
  if (options.album !== undefined) {
    const { id } = await findAlbum(client, options.album);
    return [{ name: 'album', albumId: id }, 'The album is empty.'];
  }
  if (options.favourites) return [{ name: 'favourites' }, 'No favourites yet.'];
  if (options.hidden) await openVault(client);
  if (options.trash)
    return [{ name: options.hidden ? 'hiddenTrash' : 'trash' }, 'The trash is empty.'];
  if (options.hidden) return [{ name: 'hidden' }, 'Nothing is hidden.'];
  return [{ name: 'gallery' }, 'No photos yet. Run `keepsake backup FOLDER`.'];
}

export function register(program: Command): void {
  program
    .command('list')
    .description('list the library, newest first')
    .option('--trash', 'list the trash instead')
    .option('--hidden', 'list hidden items, or with --trash their trash; needs the password')
    .addOption(new Option('--favourites', 'list only favourites').conflicts(['trash', 'hidden']))
    .addOption(
      new Option('--album <album>', 'list one album, by name or id').conflicts([
        'trash',
        'hidden',
        'favourites',
      ]),
    )
    .action((options: Options, command: Command) =>
      withDevice(async ({ client }) => {
        await syncIfReachable(client);
        const [view, ifEmpty] = await chooseView(client, options);
        const ids = await client.library.ids(view);
        await printItems(command, client.library, ids);
        if (ids.length === 0 && !wantsJson(command)) note(ifEmpty);
      }),
    );
}
