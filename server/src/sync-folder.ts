import { open } from 'node:fs/promises';

/** Makes the names in a folder durable. Windows cannot open a folder, and journals names itself. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}
