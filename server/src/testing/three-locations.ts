import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { Admin } from '../admin/index.ts';
import { setUp, temporaryFolder } from './set-up.ts';

/** A server on SQLite with three folders, and the admin commands for it. */
export async function setUpThree() {
  const root = temporaryFolder();
  const folders = ['a', 'b', 'c'].map((name) => join(root, name)) as [string, string, string];
  const { server, owner } = await setUp({ onDisk: true, settings: { locations: folders } });
  const admin = new Admin({ dataDir: server.dataDir, locations: folders, logLevel: 'silent' });
  return { server, owner, folders, admin };
}

/** Gives the function that mounts it again. */
export function unmount(folder: string): () => void {
  renameSync(folder, `${folder}-away`);
  return () => renameSync(`${folder}-away`, folder);
}
