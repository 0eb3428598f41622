import type { Item, LibraryApi, View } from '@keepsake/core';
import type { Command } from 'commander';
import { syncIfReachable, withDevice } from '../cli/device.ts';
import { note, printResult, safe, wantsJson } from '../cli/output.ts';
import { formatSize } from '../cli/sizes.ts';

const PAGE = 500;

/** The fields that scripts rely on. */
function itemJson(item: Item): object {
  const { id, type, name, sizeBytes, takenLocal, utcOffset, lat, lng, camera, albums } = item;
  return {
    ...{ id, type, name, sizeBytes, takenLocal, utcOffset, lat, lng, camera, albums },
    hasPreview: item.hasPreview,
    files: item.files.map((file) => ({ name: file.name, role: file.role })),
  };
}

function itemLine({ id, takenLocal, type, sizeBytes, name }: Item): string {
  const taken = takenLocal.slice(0, 16).replace('T', ' ');
  return [id, taken, type.padEnd(5), formatSize(sizeBytes).padStart(9), safe(name)].join('  ');
}

async function itemsIn<T>(library: LibraryApi, view: View, shape: (item: Item) => T): Promise<T[]> {
  const ids = await library.ids(view);
  const shaped: T[] = [];
  for (let at = 0; at < ids.length; at += PAGE) {
    shaped.push(...(await library.items(ids.slice(at, at + PAGE))).map(shape));
  }
  return shaped;
}

export function register(program: Command): void {
  program
    .command('list')
    .description('list the library, newest first')
    .option('--trash', 'list the trash instead')
    .action((options: { trash?: boolean }, command: Command) =>
      withDevice(async ({ client }) => {
        await syncIfReachable(client);
        const view: View = { name: options.trash ? 'trash' : 'gallery' };
        if (wantsJson(command)) {
          return printResult(command, await itemsIn(client.library, view, itemJson), () => []);
        }
        const lines = await itemsIn(client.library, view, itemLine);
        printResult(command, null, () => lines);
        if (lines.length > 0) return;
        note(
          options.trash ? 'The trash is empty.' : 'No photos yet. Run `keepsake backup FOLDER`.',
        );
      }),
    );
}
