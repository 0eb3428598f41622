import { cpSync, rmSync } from 'node:fs';
import type { Rig } from '../../../../testing/rig.ts';

/** Copies the server's folder, and gives a function that puts the copy back. */
export async function snapshot(rig: Rig) {
  const { server } = rig;
  const copy = rig.folder('copy');
  await server.stop();
  cpSync(server.dataDir, copy, { recursive: true });
  await server.restart();
  return async () => {
    await server.stop();
    rmSync(server.dataDir, { recursive: true });
    cpSync(copy, server.dataDir, { recursive: true });
    await server.restart();
  };
}
