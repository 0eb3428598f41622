import { createHash } from 'node:crypto';
import { closeSync, openSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { CHUNK_BYTES } from '@keepsake/protocol';
import { expect, test } from 'vitest';
import { noise } from '../../../testing/files.ts';
import { startRig } from '../../../testing/rig.ts';

const digest = (bytes) => createHash('sha256').update(bytes).digest();

test(
  'a video that crosses the 2 GiB and 4 GiB offsets is stored exactly',
  { timeout: 600_000 },
  async () => {
    const rig = await startRig();
    let db;
    const adapt = (host) => {
      const { open } = host.databases;
      host.databases = { ...host.databases, open: async (id) => (db = await open(id)) };
    };
    const device = await rig.device({ adapt });
    const photos = rig.folder();

    // A sparse file, marked in the chunks on both sides of each boundary.
    const [two, four] = [2 ** 31 / CHUNK_BYTES, 2 ** 32 / CHUNK_BYTES];
    const digests = Array(four + 1).fill(digest(Buffer.alloc(CHUNK_BYTES)));
    const file = openSync(join(photos, 'film.mp4'), 'w');
    for (const chunk of [0, two - 1, two, four - 1, four]) {
      const bytes = noise(chunk, CHUNK_BYTES);
      writeSync(file, bytes, 0, bytes.length, chunk * CHUNK_BYTES);
      digests[chunk] = digest(bytes);
    }
    closeSync(file);

    expect(await device.backUp(photos)).toMatchObject({
      uploaded: 1,
      bytesSent: 2 ** 32 + CHUNK_BYTES,
    });
    expect(await db.all('SELECT content_hash AS hash FROM files')).toEqual([
      { hash: digest(Buffer.concat(digests)).toString('base64url') },
    ]);
    expect(await device.client.verify.run()).toEqual({ checked: 1, damaged: [], repaired: [] });
  },
);
