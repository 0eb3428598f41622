import {
  cancelUploads,
  listChanges,
  purgeItems,
  putCollection,
  removeEntries,
  syncState,
  updateItems,
  uploadProgress,
  type Entry,
} from '@keepsake/protocol';
import { expect, test } from 'vitest';
import { DAY } from '../clock.ts';
import { RawDevice, RawFile, itemState, newId, outcomes } from '../testing/raw-device.ts';
import { copiesOf, setUp } from '../testing/set-up.ts';

const states = (entries: Entry[]) => entries.map(({ state }) => state);
const itemIds = (list: { itemId: string }[]) => list.map(({ itemId }) => itemId);

test('a collection changes only by compare-and-swap, and a repeated write succeeds', async () => {
  const { owner } = await setUp();
  const id = await owner.putCollection();
  const second = { ...owner.signCollection({ id, revision: 2 }), replaces: 1 };
  await owner.call(putCollection, second);
  await owner.call(putCollection, second);

  await expect(owner.putCollection({ id, revision: 3 }, 1)).rejects.toThrow('conflict');
  await expect(owner.putCollection({ id, revision: 2 }, 2)).rejects.toThrow('conflict');
  await expect(owner.putCollection({ revision: 2 }, 1)).rejects.toThrow('conflict');
  await expect(owner.putCollection({ id, revision: 3, type: 'partner' }, 2)).rejects.toThrow(
    'bad_request',
  );
  const { collections } = await owner.call(syncState, {});
  expect(collections.find((one) => one.id === id)).toMatchObject({ record: second.record });
});

test('an account has one library, which cannot be deleted or filled by hand', async () => {
  const { owner } = await setUp();
  const library = { id: owner.libraryId, type: 'library' as const, revision: 2 };
  await expect(owner.putCollection({ type: 'library' })).rejects.toThrow('conflict');
  await expect(owner.putCollection({ ...library, deleted: true }, 1)).rejects.toThrow(
    'bad_request',
  );
  await expect(owner.addTo(owner.libraryId, [])).rejects.toThrow('bad_request');
});

test('an album lists exactly the files that were wrapped for it, and no private record', async () => {
  const { owner } = await setUp();
  const photo = new RawFile(10);
  const motion = new RawFile(10, { itemId: photo.itemId });
  const [unsent, unsentEdit] = [new RawFile(10), new RawFile(10, { itemId: photo.itemId })];
  await owner.store(photo, motion);
  const album = await owner.putCollection();

  expect(await owner.addTo(album, [photo, motion, unsentEdit, unsent])).toEqual([
    unsentEdit.id,
    unsent.itemId,
  ]);
  await owner.putCollection({ id: album, revision: 2, keyVersion: 2 }, 1);
  await expect(owner.addTo(album, [motion])).rejects.toThrow('stale_key');
  await owner.addTo(album, [motion], 2);
  const [entry] = await owner.changes(album);
  expect(entry).toMatchObject({
    files: [{ id: motion.id, record: motion.file.record, keyVersion: 2 }],
  });
  expect(entry).not.toHaveProperty('item');

  await owner.call(removeEntries, { collectionId: album, itemIds: [photo.itemId, newId()] });
  expect(states(await owner.changes(album, entry!.changedAt))).toEqual(['removed']);
  await owner.addTo(album, [photo], 2);
  const { collections } = await owner.call(syncState, {});
  expect(collections.map(({ entryCount }) => entryCount)).toEqual([1, 1]);

  await owner.putCollection({ id: album, revision: 3, keyVersion: 2, deleted: true }, 2);
  expect(await owner.changes(album)).toEqual([]);
  expect(await owner.checkAll([photo, motion])).toEqual(['exact', 'exact']);
});

test('changes page forwards and backwards, even when the clock goes back', async () => {
  const { server, owner } = await setUp();
  const files = Array.from({ length: 5 }, () => new RawFile(10));
  await owner.store(...files.slice(0, 3));
  server.clock.advance(-DAY);
  await owner.store(...files.slice(3));
  const page = (query: { since?: number; before?: number }) =>
    owner.call(listChanges, { collectionId: owner.libraryId, since: 0, limit: 3, ...query });

  const first = await page({});
  const rest = await page({ since: first.entries[2]!.changedAt });
  expect([first.more, rest.more]).toEqual([true, false]);
  expect(itemIds([...first.entries, ...rest.entries])).toEqual(itemIds(files));
  const { changedAt } = (await owner.call(syncState, {})).collections[0]!;
  expect(itemIds((await page({ before: changedAt + 1 })).entries)).toEqual(
    itemIds(files.slice(2).reverse()),
  );

  await owner.store(new RawFile(10, { kind: 'preview', itemId: files[0]!.itemId }));
  expect((await page({ since: changedAt })).entries).toMatchObject([
    { itemId: files[0]!.itemId, files: [{}, {}] },
  ]);
});

test('a device that follows the cursor misses nothing while others upload at once', async () => {
  const { owner } = await setUp();
  const files = Array.from({ length: 40 }, () => new RawFile(10));
  let uploading = true;
  const uploads = Promise.all(files.map((file) => owner.store(file))).finally(
    () => (uploading = false),
  );
  const seen: Entry[] = [];
  for (let last = false; !last;) {
    last = !uploading;
    seen.push(...(await owner.changes(owner.libraryId, seen.at(-1)?.changedAt)));
  }
  await uploads;
  expect(itemIds(seen).sort()).toEqual(itemIds(files).sort());
});

test("of two devices' writes to one record, one lands and the other is told", async () => {
  const { owner } = await setUp();
  const photo = new RawFile(10);
  await owner.store(photo);
  const writes = [1, 2].map(() => ({ id: photo.itemId, replaces: 1, ...itemState(2) }));
  const results = await Promise.all(
    writes.map((write) => owner.call(updateItems, { items: [write] })),
  );
  expect(results.flatMap(({ conflicts }) => conflicts)).toEqual([photo.itemId]);

  const winner = writes[results.findIndex(({ conflicts }) => conflicts.length === 0)]!;
  expect(await owner.call(updateItems, { items: [winner] })).toEqual({
    conflicts: [],
    missing: [],
  });
  expect(await owner.changes()).toMatchObject([{ item: { revision: 2, record: winner.record } }]);
});

test('the trash keeps albums and quota; a purge leaves only the tombstone', async () => {
  const { server, owner } = await setUp();
  const [photo, neighbour] = [new RawFile(1000), new RawFile(300)];
  await owner.store(photo, neighbour);
  const album = await owner.putCollection();
  await owner.addTo(album, [photo]);
  const purge = (revision: number) =>
    owner.call(purgeItems, { items: [{ id: photo.itemId, revision }] });
  expect((await purge(1)).conflicts).toEqual([photo.itemId]);

  await owner.trash(photo);
  expect(states(await owner.changes(album))).toEqual(['present']);
  expect((await owner.usage()).usedBytes).toBe(1300);
  expect((await purge(1)).conflicts).toEqual([photo.itemId]);
  expect([await purge(2), await purge(2)]).toEqual(Array(2).fill({ conflicts: [], missing: [] }));

  expect(states(await owner.changes())).toEqual(['present', 'purged']);
  expect(states(await owner.changes(album))).toEqual(['removed']);
  expect((await owner.usage()).usedBytes).toBe(300);
  await expect.poll(() => copiesOf(server, photo)).toBe(0);
  expect(await owner.checkAll([photo, neighbour])).toEqual(['not_found', 'exact']);
  expect(await owner.store(new RawFile(1000, { hash: photo.file.hash }))).toEqual(['stored']);
});

test('the trash is purged 30 days after an item went in, unless it was restored', async () => {
  const { server, owner } = await setUp();
  const [edited, restored] = [new RawFile(10), new RawFile(10)];
  await owner.store(edited, restored);
  await owner.trash(edited, restored);
  server.clock.advance(29 * DAY);
  await owner.call(updateItems, {
    items: [
      { id: edited.itemId, replaces: 2, ...itemState(3, { trashed: true }) },
      { id: restored.itemId, replaces: 2, ...itemState(3) },
    ],
  });
  await server.runJobs();
  expect(await owner.checkAll([edited, restored])).toEqual(['exact', 'exact']);
  server.clock.advance(DAY);
  await server.runJobs();
  expect(await owner.checkAll([edited, restored])).toEqual(['not_found', 'exact']);
  expect(await copiesOf(server, edited)).toBe(0);
});

test("another account's ids look like ids that do not exist, and nothing of its own changes", async () => {
  const { server, owner } = await setUp();
  const [photo, open] = [new RawFile(10), new RawFile(10)];
  await owner.store(photo);
  await owner.trash(photo);
  await owner.send({ create: [open] });
  const album = await owner.putCollection();
  await owner.addTo(album, [photo]);
  const before = [
    await owner.call(syncState, {}),
    await owner.changes(),
    await owner.changes(album),
  ];

  const stranger = await RawDevice.signUp(server.url);
  const own = await stranger.putCollection();
  async function attempts(
    file: RawFile,
    upload: RawFile,
    collectionId: string,
  ): Promise<unknown[]> {
    const item = { id: file.itemId, replaces: 2, ...itemState(3) };
    const calls = [
      stranger.check(file),
      stranger.changes(collectionId),
      stranger.addTo(collectionId, []),
      stranger.addTo(own, [file]).then((missing) => missing.length),
      stranger.putCollection({ id: collectionId, revision: 2 }, 1),
      stranger.call(removeEntries, { collectionId, itemIds: [file.itemId] }),
      stranger.call(updateItems, { items: [item] }).then(({ missing }) => missing.length),
      stranger
        .call(purgeItems, { items: [{ id: item.id, revision: 2 }] })
        .then(({ missing }) => missing.length),
      stranger.call(uploadProgress, { id: file.id }),
      stranger.call(uploadProgress, { id: upload.id }),
      stranger.send({ runs: [[upload, upload.whole]], complete: [upload, file] }).then(outcomes),
      stranger.store(new RawFile(10, { kind: 'repair', repairs: file.id })),
      stranger.call(cancelUploads, { ids: [upload.id] }),
    ];
    return Promise.all(calls.map((call) => call.catch((error: Error) => error.message)));
  }
  expect(await attempts(photo, open, album)).toEqual(
    await attempts(new RawFile(10), new RawFile(10), newId()),
  );
  expect(await stranger.store(photo, open)).toEqual(['not_found', 'not_found']);
  await expect(stranger.putCollection({ ownerId: owner.accountId })).rejects.toThrow('forbidden');

  expect([
    await owner.call(syncState, {}),
    await owner.changes(),
    await owner.changes(album),
  ]).toEqual(before);
  expect(await owner.call(uploadProgress, { id: open.id })).toEqual({
    state: 'open',
    received: [],
  });
  expect(await owner.check(photo)).toBe('exact');
});
