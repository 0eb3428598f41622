import { statSync } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { HOUR } from '../clock.ts';
import { contentOf } from '../storage/location.ts';
import { beginObject, objectKey } from '../storage/objects.ts';
import { RawFile, newId } from '../testing/raw-device.ts';
import { setUp } from '../testing/set-up.ts';

const probe = await open(import.meta.filename);
const handles: FileHandle = Object.getPrototypeOf(probe);
await probe.close();

afterEach(() => void vi.restoreAllMocks());

/** Calls `before` with the inode of everything that is about to be synced, and waits for it. */
function watchSyncs(before: (inode: number) => Promise<unknown>): void {
  for (const name of ['sync', 'datasync'] as const) {
    const real = handles[name];
    vi.spyOn(handles, name).mockImplementation(async function (this: FileHandle) {
      await before((await this.stat()).ino);
      return real.call(this);
    });
  }
}

test('the bytes and their name are synced before the commit, and the commit before the reply', async () => {
  const { server, owner } = await setUp({ onDisk: true });
  const files = server.context.db.selectFrom('files').select('id');
  const events: { inode: number; committed: boolean; replied: boolean }[] = [];
  let replied = false;
  watchSyncs(async (inode) => {
    // Time enough for a server that did not wait to commit and reply.
    await new Promise((resolve) => setTimeout(resolve, 50));
    events.push({ inode, committed: (await files.execute()).length > 0, replied });
  });
  await owner.store(new RawFile(1000));
  replied = true;

  const [object] = await server.objectFiles();
  const syncOf = (path: string) => events.findLast(({ inode }) => inode === statSync(path).ino);
  for (const path of [object!, dirname(object!), dirname(dirname(object!))]) {
    expect(syncOf(path)).toMatchObject({ committed: false });
  }
  const log = join(server.dataDir, 'keepsake.db-wal');
  expect(syncOf(log)).toMatchObject({ committed: true, replied: false });
});

test('concurrent uploads share the syncs of the database', async () => {
  const { server, owner } = await setUp({ onDisk: true });
  const log = statSync(join(server.dataDir, 'keepsake.db-wal')).ino;
  const files = server.context.db.selectFrom('files').select('id');
  let syncs = 0;
  watchSyncs(async (inode) => {
    if (inode !== log) return;
    syncs++;
    await vi.waitUntil(async () => (await files.execute()).length === 20, 60_000);
  });
  await Promise.all(Array.from({ length: 20 }, () => owner.store(new RawFile(10))));
  expect(syncs).toBeLessThanOrEqual(2);
});

test('a full disk refuses the upload, keeps nothing of it, and still serves what it has', async () => {
  const { server, owner } = await setUp({ onDisk: true });
  const [earlier, refused] = [new RawFile(1000), new RawFile(3_000_000)];
  await owner.store(earlier);
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(handles, 'writev').mockRejectedValue(full);

  await expect(owner.store(refused)).rejects.toThrow('storage_unavailable');
  expect(await owner.check(earlier)).toBe('exact');
  expect(await owner.usage()).toMatchObject({ usedBytes: 1000, reservedBytes: 0 });
  await server.runJobs();
  expect(await server.objectFiles()).toHaveLength(1);

  vi.restoreAllMocks();
  expect(await owner.store(refused)).toEqual(['stored']);
});

test('a write that falls short is finished, never taken for whole', async () => {
  const { owner } = await setUp({ onDisk: true });
  const real = handles.writev;
  vi.spyOn(handles, 'writev').mockImplementation(function (this: FileHandle, buffers) {
    return real.call(this, [(buffers[0] as Buffer).subarray(0, 10)]);
  });
  const file = new RawFile(2_000_000);
  await owner.store(file);
  expect(await owner.check(file)).toBe('exact');
});

test('clean-up removes what a crash left, but not a write under way or a file of the operator', async () => {
  const { server, owner } = await setUp();
  const location = server.context.locations.all[0]!;
  const underWay = objectKey(
    await beginObject(server.context, { ownerId: owner.accountId, size: 1 }),
  );
  for (const key of [underWay, objectKey(newId()), 'objects/notes.txt']) {
    await location.create(key, contentOf(Buffer.of(1)));
  }
  const keys = async () => (await Array.fromAsync(location.list('objects'))).flat().sort();

  await server.runJobs();
  expect(await keys()).toEqual([underWay, 'objects/notes.txt']);
  server.clock.advance(HOUR);
  await server.runJobs();
  expect(await keys()).toEqual(['objects/notes.txt']);
});
