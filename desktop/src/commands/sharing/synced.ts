import type { Client } from '@keepsake/core';
import { withDevice } from '../../cli/device.ts';

/** Who may see what is answered from the server's present state, or not at all. */
export function withSynced(work: (client: Client) => Promise<void>): Promise<void> {
  return withDevice(async ({ client }) => {
    await client.library.sync();
    await work(client);
  });
}
