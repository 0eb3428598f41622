import { existsSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { CHUNK_BYTES } from '@keepsake/protocol';
import { expect, test, vi } from 'vitest';
import { HOUR } from '../clock.ts';
import { RawFile } from '../testing/raw-device.ts';
import { copiesOf, setUp, temporaryFolder } from '../testing/set-up.ts';
import { hasServices, newS3Address } from '../testing/stack.ts';
import { damageFile } from '../testing/stored-bytes.ts';
import { setUpThree, unmount } from '../testing/three-locations.ts';
import { scrub } from './scrub.ts';

const health = async (url: string) => (await fetch(`${url}/health`)).json();

test.each([0, 1, 2])(
  'with only location %i left, all is served and a scrub restores three copies',
  async (kept) => {
    const { server, owner, folders, admin } = await setUpThree();
    const files = [new RawFile(1000), new RawFile(2 * CHUNK_BYTES)];
    for (const file of files) await owner.store(file);
    await expect.poll(() => server.objectFiles()).toHaveLength(6);
    await server.context.upkeep.run();

    for (const folder of folders.toSpliced(kept, 1)) rmSync(folder, { recursive: true });
    expect(await owner.checkAll(files)).toEqual(['exact', 'exact']);
    await server.restart();
    expect(await owner.checkAll(files)).toEqual(['exact', 'exact']);

    expect(await admin.scrub()).toEqual({ checked: 2, repaired: 4, lost: 0, unavailable: [] });
    expect(await admin.scrub()).toMatchObject({ repaired: 0 });
    rmSync(folders[kept]!, { recursive: true });
    expect(await owner.checkAll(files)).toEqual(['exact', 'exact']);
  },
);

test('an unmounted disk is reported and not refilled, then catches up with uploads and purges', async () => {
  const { server, owner, folders, admin } = await setUpThree();
  const [purged, neighbour, added] = [new RawFile(1000), new RawFile(1000), new RawFile(1000)];
  await owner.store(purged, neighbour);
  await server.runJobs();
  const mount = unmount(folders[0]);

  expect(await owner.store(added)).toEqual(['stored']);
  await owner.purge(purged);
  await server.runJobs();
  expect(existsSync(folders[0])).toBe(false);
  expect(await health(server.url)).toMatchObject({
    status: 'degraded',
    warnings: ['Location 1 is empty or not mounted.'],
  });
  expect((await admin.status()).locations).toMatchObject([
    { state: 'missing', toCopy: 2, toRemove: 1 },
    { state: 'ok', toCopy: 0, toRemove: 0 },
    { state: 'ok', toCopy: 0, toRemove: 0 },
  ]);

  mount();
  server.clock.advance(HOUR);
  await server.context.upkeep.run();
  expect(
    await Promise.all([purged, neighbour, added].map((file) => copiesOf(server, file))),
  ).toEqual([0, 3, 3]);
  expect(await health(server.url)).toMatchObject({ status: 'ok', warnings: [] });
});

test('a scrub by hand leaves a folder on another file system empty, unless told to refill it', async () => {
  const { server, owner, folders, admin } = await setUpThree();
  await owner.store(new RawFile(10));
  await server.runJobs();
  unmount(folders[2]);
  const mounted = server.context.db.updateTable('locations').set({ volume: 'a USB disk' });
  await mounted.where('name', '=', folders[2]).execute();

  expect(await admin.scrub()).toMatchObject({ repaired: 0, unavailable: [folders[2]] });
  expect(existsSync(folders[2])).toBe(false);
  expect(await admin.scrub({ force: true })).toMatchObject({ repaired: 1, unavailable: [] });
});

test('a file is pieced together when every copy has rotted in another place', async () => {
  const { server, owner } = await setUpThree();
  const [video, lost] = [new RawFile(3 * CHUNK_BYTES), new RawFile(10)];
  await owner.store(video, lost);
  await server.runJobs();
  for (const [chunk, location] of server.context.locations.all.entries()) {
    await damageFile(server.context, video.id, { chunk, where: [location] });
  }
  await server.damageFile(lost.id);

  expect(await owner.checkAll([video, lost])).toEqual(['exact', 'damaged']);
  expect(await scrub(server.context)).toMatchObject({ checked: 1, repaired: 3, lost: 1 });
  truncateSync((await server.objectFiles())[0]!, 100);
  expect(await scrub(server.context)).toMatchObject({ repaired: 1, lost: 1 });
  expect(await scrub(server.context)).toMatchObject({ repaired: 0, lost: 1 });
});

test('a write that fails midway goes on in the next location', async () => {
  const { server, owner } = await setUpThree();
  vi.spyOn(server.context.locations.all[0]!, 'create').mockImplementation(async (_key, content) => {
    for await (const batch of content.batches) throw new Error(`broke at ${batch.length} parts`);
  });
  const file = new RawFile(5 * CHUNK_BYTES);
  expect(await owner.store(file)).toEqual(['stored']);
  expect(await owner.check(file)).toBe('exact');
});

test('while the only good copy is away, the file is neither called damaged nor rewritten', async () => {
  const { server, owner, folders } = await setUpThree();
  const mounts = [unmount(folders[1]), unmount(folders[2])];
  const [purged, kept] = [new RawFile(1000), new RawFile(1000)];
  await owner.store(purged, kept);
  await server.runJobs();
  const mountFirst = unmount(folders[0]);
  for (const mount of mounts) mount();

  await owner.purge(purged);
  server.clock.advance(HOUR);
  await server.runJobs();
  await expect(owner.check(kept)).rejects.toThrow('storage_unavailable');

  mountFirst();
  server.clock.advance(HOUR);
  await server.runJobs();
  expect(await owner.check(kept)).toBe('exact');
  expect([await copiesOf(server, purged), await copiesOf(server, kept)]).toEqual([0, 3]);
});

test('a location added later is filled, and leaving out the one with the backups stops the start', async () => {
  const { server, owner } = await setUp({ onDisk: true });
  const file = new RawFile(1000);
  await owner.store(file);
  expect((await health(server.url)).warnings).toEqual([
    'Backups are stored in only 1 of 3 locations.',
  ]);

  const added = hasServices ? newS3Address() : temporaryFolder();
  await expect(server.restart({ locations: [added] })).rejects.toThrow('must include a place');
  await server.restart({ locations: [join(server.dataDir, 'storage'), added] });
  await server.context.upkeep.run();
  await server.restart({ locations: [added] });
  expect(await owner.check(file)).toBe('exact');
});

test("a server with a new database does not start on another's location", async () => {
  const { folders } = await setUpThree();
  await expect(setUp({ settings: { locations: [folders[0]] } })).rejects.toThrow(
    'another database',
  );
});
