import { join } from 'node:path';
import { beginObject } from '@keepsake/server/storage/objects';
import { RawFile } from '@keepsake/server/testing/raw-device';
import { setUp, temporaryFolder } from '@keepsake/server/testing/set-up';
import { expect, onTestFinished, test, type TestContext } from 'vitest';
import { Disk } from './disk.ts';

const MIB = 1024 * 1024;
/** What SQLite needs for the index of its log, without which it opens nothing. */
const LOG_INDEX_BYTES = 32 * 1024;

async function onOwnDisk({ skip }: TestContext) {
  const disk = new Disk(join(temporaryFolder(), 'disk'), true);
  onTestFinished(() => disk.unmount());
  if (disk.method !== 'tmpfs') skip('This machine does not let us mount a tmpfs.');
  return { disk, ...(await setUp({ onDisk: true, settings: { dataDir: disk.path } })) };
}

test('when uploads have filled the server, people can still delete to make room', async (context) => {
  const { disk, server, owner } = await onOwnDisk(context);
  const first = new RawFile(8 * MIB);
  await owner.store(first);
  disk.fill(80 * MIB, process.pid);
  for (const size of [8 * MIB, MIB / 2, MIB / 32]) {
    await expect(async () => {
      for (;;) await owner.store(new RawFile(size));
    }).rejects.toThrow('storage_unavailable');
  }

  await owner.trash(first);
  await owner.purge(first);
  await server.runJobs();
  expect(await owner.store(new RawFile(MIB))).toEqual(['stored']);
});

test('a server that crashed on a full disk starts again, and serves what it has', async (context) => {
  const { disk, server, owner } = await onOwnDisk(context);
  const photo = new RawFile(1000);
  await owner.store(photo);
  await beginObject(server.context, { ownerId: owner.accountId, size: 1 });
  await server.stop();
  disk.fill(LOG_INDEX_BYTES, process.pid);

  await server.restart();
  expect(await owner.check(photo)).toBe('exact');
});
