import { readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { CHUNK_BYTES, sendUploads } from '@keepsake/protocol';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { filesIn, noise, writeFile } from '../../../testing/files.ts';
import { sha256 } from '../../../testing/media.ts';
import { startRig } from '../../../testing/rig.ts';
import { exported } from '../../../testing/stored.ts';

const SEEDS = Number(process.env.KEEPSAKE_SIMULATION_SEEDS ?? 6);
const STEPS = 70;
const SIZES = [0, 900, 900, 900, 70_000, CHUNK_BYTES, CHUNK_BYTES + 1, 3 * CHUNK_BYTES + 17];
const ACTIONS = [
  'add',
  'add',
  'add',
  'add',
  'add',
  'move',
  'remove',
  'drop',
  'lose',
  'refuse',
  'network',
  'restart',
  'restart server',
  'catch up',
  'catch up',
  'delete',
];

const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  device: fc.nat(1),
  // Few names, so that adding often overwrites; few contents, so that devices often have copies.
  name: fc.nat(11).map((n) => `${n}.${n % 4 === 0 ? 'mp4' : 'jpg'}`),
  content: fc.nat(23),
  count: fc.integer({ min: 1, max: 4 }),
});

const contentOf = (n) => noise(n, SIZES[n % SIZES.length]);

test.each(Array.from({ length: SEEDS }, (_, n) => n + 1))(
  'two devices end with each file stored once and exactly, or listed with its true reason (seed %i)',
  async (seed) => {
    const quota = seed % 2 === 0 ? 3 << 20 : 1 << 30;
    const rig = await startRig({ settings: { freeQuotaBytes: quota } });
    const { server } = rig;
    const options = {
      automatic: true,
      capacity: { runChunks: 1, requestsAtOnce: 2, bytesAtOnce: 4 * CHUNK_BYTES },
    };
    const devices = [await rig.device(options), await rig.device(options)];
    const folders = [rig.folder(), rig.folder()];
    const observer = await rig.device();
    await Promise.all(devices.map((device, n) => device.follow(folders[n])));
    const written = new Set();
    const deleted = new Set();

    async function deleteOneFromLibrary(pick, purge) {
      server.faults.clear();
      const items = await observer.items();
      if (items.length === 0) return;
      const item = items[pick % items.length];
      const folder = rig.folder();
      await observer.client.exports.run({
        what: { kind: 'items', ids: [item.id] },
        to: { kind: 'folder', id: folder, name: '' },
      });
      deleted.add(sha256(readFileSync(filesIn(folder).find((path) => path.endsWith(item.name)))));
      await observer.client.library.trash([item.id]);
      if (purge) await observer.client.library.emptyTrash();
    }

    let tick = 0;
    for (const { action, name, content, count, ...chosen } of await fc.sample(step, {
      seed,
      numRuns: STEPS,
      unbiased: true,
    })) {
      const [device, folder] = [devices[chosen.device], folders[chosen.device]];
      const existing = filesIn(folder).at(content % Math.max(1, filesIn(folder).length));
      const strike = { route: sendUploads, after: count - 1, times: count };
      if (action === 'add') {
        // Written elsewhere and moved in, so that no half-written state is a file in its own right.
        renameSync(
          writeFile(rig.folder(), name, contentOf(content), new Date(2020, 0, ++tick)),
          join(folder, name),
        );
        written.add(sha256(contentOf(content)));
      }
      if (action === 'move' && existing) renameSync(existing, join(folder, name));
      if (action === 'remove' && existing) rmSync(existing);
      if (action === 'drop') server.faults.add({ kind: 'drop', ...strike });
      if (action === 'lose') server.faults.add({ kind: 'lose-reply', ...strike });
      if (action === 'refuse')
        server.faults.add({
          kind: 'refuse',
          error: content % 2 ? 'internal' : 'storage_unavailable',
          ...strike,
        });
      if (action === 'network')
        device.setNetwork(['none', 'metered', 'unmetered', 'unmetered'][count - 1]);
      if (action === 'restart') await device.restart();
      if (action === 'restart server') await server.restart();
      if (action === 'catch up') await device.client.backup.catchUp();
      if (action === 'delete')
        await deleteOneFromLibrary(content, count > 2).catch((error) =>
          expect(error.code).toBe('offline'),
        );
      await new Promise((resolve) => setTimeout(resolve, count));
    }

    server.faults.clear();
    for (const device of devices) device.setNetwork('unmetered');
    for (const device of [...devices, ...devices]) {
      await expect
        .poll(async () => (await device.client.backup.catchUp(), device.phase()))
        .toMatch(/up_to_date|quota_full/);
    }

    const stored = (await exported(rig, observer)).map((file) => file.sha256);
    expect(new Set(stored).size).toBe(stored.length);
    expect(stored.filter((hash) => !written.has(hash) || deleted.has(hash))).toEqual([]);
    const items = [...(await observer.items()), ...(await observer.items('trash'))];
    const usedBytes = items.reduce((sum, item) => sum + item.sizeBytes, 0);
    expect(await observer.client.library.summary()).toMatchObject({ usedBytes, reservedBytes: 0 });

    for (const [n, device] of devices.entries()) {
      const problems = await device.client.backup.problems({ offset: 0, limit: 99 });
      const listed = new Map(
        problems.map((problem) => [problem.path, problem.reason ?? problem.error]),
      );
      for (const path of filesIn(folders[n])) {
        const bytes = readFileSync(path);
        const isSettled = stored.includes(sha256(bytes)) || deleted.has(sha256(bytes));
        const reason =
          bytes.length === 0
            ? 'unsupported'
            : bytes.length > quota - usedBytes
              ? 'quota'
              : 'none is true';
        expect([path, listed.get(path)]).toEqual([path, isSettled ? undefined : reason]);
        listed.delete(path);
      }
      expect([...listed.values()].filter((reason) => reason !== 'source_deleted')).toEqual([]);
    }
  },
);
