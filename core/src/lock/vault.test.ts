import { KeepsakeError } from '@keepsake/protocol';
import { describe, expect, test, vi } from 'vitest';
import { filesIn, noise, writeFile } from '../../../testing/files.ts';
import { startRig } from '../../../testing/rig.ts';
import { TEST_PASSWORD } from '../account/testing/accounts.ts';
import { daysLeft } from '../library/trash-days.ts';

const password = { kind: 'password', password: TEST_PASSWORD } as const;
const everything = { day: '9999', offset: 0, limit: 9 };
const code = (promise: Promise<unknown>) =>
  promise.then(
    () => 'ok',
    (error) => error.code,
  );

/** Two favourites in one album, of which the newer is hidden. */
async function oneHidden() {
  const rig = await startRig();
  const device = await rig.device();
  const photos = rig.folder();
  writeFile(photos, 'plain.jpg', noise('plain'), new Date(2020, 4, 1, 10));
  writeFile(photos, 'secret.jpg', noise('secret'), new Date(2020, 4, 1, 11));
  await device.backUp(photos);
  const [plain, secret] = (await device.items()).map(({ id }) => id);
  const { albums, library } = device.client;
  const albumId = await albums.create('May');
  await albums.add(albumId, [plain, secret]);
  await library.setFavourite([plain, secret], true);
  await library.setHidden([secret], true);
  return { rig, device, client: device.client, photos, albumId, plain, secret };
}

describe('a hidden item', () => {
  test('is in no view, cover, count or memory, even with the vault open, until it is unhidden', async () => {
    const { client, albumId, plain, secret } = await oneHidden();
    const { library, albums, memories, lock } = client;
    await lock.openVault(password);
    const views = [
      { name: 'gallery' },
      { name: 'favourites' },
      { name: 'album', albumId },
      { name: 'items', ids: [plain, secret] },
    ];
    for (const view of views) expect(await library.ids(view)).toEqual([plain]);
    expect(await albums.list()).toMatchObject([{ count: 1, cover: { itemId: plain } }]);
    expect(await library.summary()).toMatchObject({ items: 1 });
    expect(await memories.list('2024-05-01')).toMatchObject([{ cover: { id: plain } }]);
    expect(await memories.tiles({ from: '2020-05-01', to: '2020-05-01' })).toMatchObject([
      { id: plain },
    ]);

    await library.setHidden([secret], false);
    for (const view of views) expect(await library.ids(view)).toEqual([secret, plain]);
  });

  test('can be neither read, exported nor changed until the password is given, offline too', async () => {
    const { rig, client, plain, secret } = await oneHidden();
    const { library, media, exports, lock } = client;
    const folder = { id: rig.folder(), name: 'Out' };
    const to = { kind: 'folder', ...folder };
    const attempts = [
      library.days({ name: 'hidden' }),
      library.tiles({ name: 'hidden' }, everything),
      library.ids({ name: 'hidden' }),
      library.setHidden([plain, secret], false),
      library.trash([secret]),
      media.thumbnailUrl(secret),
      media.open({ handle: 'a', itemId: secret, part: 'still' }),
      media.sampleBytes(secret),
      exports.run({ what: { kind: 'everything' }, to, hidden: true }),
      exports.run({ what: { kind: 'items', ids: [secret] }, to, hidden: true }),
      exports.setMirror({ folder, hidden: true }),
    ].map(code);
    expect(new Set(await Promise.all(attempts))).toEqual(new Set(['vault_shut']));
    expect(await library.items([plain, secret])).toMatchObject([{ id: plain }]);
    await exports.run({ what: { kind: 'items', ids: [plain] }, to, hidden: true });
    await exports.run({ what: { kind: 'items', ids: [secret] }, to });
    expect(filesIn(folder.id).filter((path) => path.endsWith('.jpg'))).toEqual([
      expect.stringContaining('plain.jpg'),
    ]);

    await rig.server.stop();
    expect(await code(lock.openVault({ ...password, password: 'guess' }))).toBe('wrong_password');
    expect(await code(lock.openVault({ kind: 'pin', pin: '1234' }))).toBe('no_pin');
    await lock.openVault(password);
    expect(await library.items(await library.ids({ name: 'hidden' }))).toMatchObject([
      { name: 'secret.jpg' },
    ]);
  });

  test('is swept and out of reach again once the vault or the app is left', async () => {
    const { device, client, secret } = await oneHidden();
    const { media, lock } = client;
    const sweep = vi.spyOn(device.host.pictures, 'sweep');
    for (const leave of [lock.shutVault, lock.leave]) {
      await lock.openVault(password);
      await media.sampleBytes(secret);
      sweep.mockClear();
      await leave();
      expect(sweep).toHaveBeenCalledOnce();
      expect(await code(media.sampleBytes(secret))).toBe('vault_shut');
    }
  });

  test('is not handed over if the vault shuts while it is decrypted', async () => {
    const { device, client, secret } = await oneHidden();
    await client.lock.openVault(password);
    const { crypto } = device.host;
    const { openRun } = crypto;
    vi.spyOn(crypto, 'openRun').mockImplementation(async (job) => {
      await client.lock.shutVault();
      return openRun(job);
    });
    expect(await code(client.media.sampleBytes(secret))).toBe('vault_shut');
  });

  test('is not named by a check, a repair or the list of problems while the vault is shut', async () => {
    const { rig, device, client, photos, secret } = await oneHidden();
    const { backup, verify, lock } = client;
    await device.follow(photos);
    await backup.catchUp();
    const [item] = await device.items('hidden');
    await lock.shutVault();
    await rig.server.damageFile(item.shownFileId);
    const underWay: string[] = [];
    vi.spyOn(device.host.source, 'open').mockImplementation(async () => {
      underWay.push(...(await backup.status()).active.map(({ name }) => name));
      throw new KeepsakeError('source_unreadable');
    });

    expect((await verify.run()).damaged).toEqual([{ id: secret, name: '' }]);
    expect(new Set(underWay)).toEqual(new Set(['']));
    const page = { offset: 0, limit: 9 };
    expect(await backup.problems(page)).toMatchObject([{ name: '', path: '' }]);
    await lock.openVault(password);
    expect(await backup.problems(page)).toMatchObject([{ name: 'secret.jpg' }]);
  });

  test('stays hidden in the trash and after it, and outlasts emptying the ordinary trash', async () => {
    const { client, plain, secret } = await oneHidden();
    const { library, lock } = client;
    await lock.openVault(password);
    await library.trash([plain, secret]);
    await lock.shutVault();
    expect(await library.ids({ name: 'trash' })).toEqual([plain]);
    expect(await library.items([secret])).toEqual([]);
    expect(await code(library.ids({ name: 'hiddenTrash' }))).toBe('vault_shut');
    expect(await code(library.purge([secret]))).toBe('vault_shut');
    await library.emptyTrash();

    await lock.openVault(password);
    expect(await library.ids({ name: 'hiddenTrash' })).toEqual([secret]);
    await library.restore([secret]);
    expect(await library.ids({ name: 'hidden' })).toEqual([secret]);
    expect(await library.ids({ name: 'gallery' })).toEqual([]);
  });
});

test.each([
  [-2, 30],
  [0, 30],
  [0.5, 30],
  [1, 29],
  [29.9, 1],
  [31, 0],
])('%d days after it was trashed, an item has %d days left', (days, left) => {
  expect(daysLeft(1e12, 1e12 + days * 86_400_000)).toBe(left);
});
