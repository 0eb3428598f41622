import { join } from 'node:path';
import { temporaryFolder } from '../../testing/folders.ts';
import { Inventory } from '../inventory.ts';
import { plan } from '../plan.ts';
import { Spool } from '../spool.ts';
import type { Files } from './archives.ts';

/** What an import makes of a folder with these files: its items by file name, and its complaints. */
export async function planned(files: Files) {
  const root = temporaryFolder(files);
  const spool = (await Spool.open(join(temporaryFolder(), 'spool')))!;
  const inventory = new Inventory(spool, new AbortController().signal);
  await inventory.addPath(root);
  const list = plan(inventory.directories, inventory).map(
    ({ members, hints, record, ...rest }) => ({
      file: members[0]!.entry.name,
      name: members[0]!.name ?? members[0]!.entry.name,
      with: members.slice(1).map(({ role, entry }) => `${role} ${entry.name}`),
      seconds: hints?.takenAt && hints.takenAt / 1000,
      ...hints,
      ...record,
      ...rest,
    }),
  );
  await spool.close();
  const problems = [...inventory.refused, ...inventory.warnings].map(
    ({ code, path }) => `${code} ${path.slice(root.length + 1)}`,
  );
  return {
    list,
    items: Object.fromEntries(list.map((one) => [one.file, one])),
    problems: problems.sort(),
  };
}
