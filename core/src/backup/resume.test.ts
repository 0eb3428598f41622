import { rmSync } from 'node:fs';
import { CHUNK_BYTES, sendUploads } from '@keepsake/protocol';
import { describe, expect, test } from 'vitest';
import { noise, writeFile } from '../../../testing/files.ts';
import { sha256 } from '../../../testing/media.ts';
import { startRig } from '../../../testing/rig.ts';
import { bytesUploaded, exported } from '../../../testing/stored.ts';
import { logInForTest } from '../account/testing/accounts.ts';
import { spyOnSource } from './testing/sources.ts';

const VIDEO = noise('video', 5 * CHUNK_BYTES - 100);
const ONE_CHUNK_AT_A_TIME = { runChunks: 1, requestsAtOnce: 1, bytesAtOnce: CHUNK_BYTES };
const WHOLE = [{ name: 'video.mp4', sha256: sha256(VIDEO) }];

/** A device that has sent two chunks of five, and is stuck before reading the third. */
async function afterTwoChunks(options = {}) {
  const rig = await startRig();
  const photos = rig.folder();
  const path = writeFile(photos, 'video.mp4', VIDEO);
  const gate = Promise.withResolvers();
  const third = (offset) => offset === 2 * CHUNK_BYTES;
  const source = spyOnSource({
    beforeRead: (_, offset) => (third(offset) ? gate.promise : undefined),
  });
  const device = await rig.device({
    ...source,
    capacity: ONE_CHUNK_AT_A_TIME,
    automatic: true,
    ...options,
  });
  await device.follow(photos);
  await expect
    .poll(async () => (await device.client.backup.status()).sentBytes)
    .toBe(2 * CHUNK_BYTES);
  return { rig, device, photos, path, go: gate.resolve };
}

async function expectNothingSentTwice(rig, device) {
  await expect.poll(() => device.phase()).toBe('up_to_date');
  expect(bytesUploaded(rig)).toBeLessThan(VIDEO.length + CHUNK_BYTES / 4);
  expect(await exported(rig, device)).toEqual(WHOLE);
}

describe('a large upload resumes at its chunk', () => {
  test('after the app is closed', async () => {
    const { rig, device, go } = await afterTwoChunks();
    await device.stop();
    go();
    await device.start();
    await expect.poll(() => device.items()).toHaveLength(1);
    await expectNothingSentTwice(rig, device);
  });

  test('after the server restarts, and the wait is no failure', async () => {
    const { rig, device, go } = await afterTwoChunks();
    await rig.server.stop();
    go();
    await expect.poll(() => device.phase()).toBe('waiting: offline');
    expect(await device.client.backup.status()).toMatchObject({ pending: 1, failed: 0 });
    await rig.server.restart();
    await expectNothingSentTwice(rig, device);
  });

  test('after Wi-Fi is lost between two chunks, sending nothing meanwhile', async () => {
    const { rig, device, go } = await afterTwoChunks();
    const before = bytesUploaded(rig);
    device.setNetwork('metered');
    go();
    await expect.poll(() => device.phase()).toBe('waiting: wifi');
    await device.client.backup.catchUp();
    expect(bytesUploaded(rig)).toBe(before);
    await device.client.backup.changeSettings({ wifiOnly: false });
    await expectNothingSentTwice(rig, device);
  });

  test('after a pause, which outlasts a restart', async () => {
    const { rig, device, go } = await afterTwoChunks();
    const before = bytesUploaded(rig);
    await device.client.backup.changeSettings({ paused: true });
    go();
    await device.restart();
    await device.client.backup.catchUp();
    expect([await device.phase(), bytesUploaded(rig)]).toEqual(['waiting: paused', before]);
    await device.client.backup.changeSettings({ paused: false });
    await expectNothingSentTwice(rig, device);
  });

  test('after the session expires and the user logs in again', async () => {
    const { rig, device, go } = await afterTwoChunks();
    const refusal = rig.server.faults.add({ kind: 'refuse', error: 'unauthorized' });
    go();
    await expect.poll(() => device.phase()).toBe('waiting: log_in');
    expect(await device.client.account.session()).toMatchObject({ name: 'expired' });
    refusal.remove();
    await logInForTest(device.client, { serverUrl: rig.server.url, email: 'owner@example.com' });
    await expect.poll(() => device.phase()).toBe('up_to_date');
    expect(bytesUploaded(rig)).toBeLessThan(VIDEO.length + 1.25 * CHUNK_BYTES);
    expect(await exported(rig, device)).toEqual(WHOLE);
  });
});

describe('a large upload starts again', () => {
  test('when its source changed meanwhile, and the first try gives its quota back', async () => {
    const { rig, device, photos, go } = await afterTwoChunks();
    await device.stop();
    go();
    const other = noise('other', VIDEO.length);
    writeFile(photos, 'video.mp4', other, new Date(2020, 1));
    await device.start();
    await expect.poll(() => device.items()).toHaveLength(1);
    await expect
      .poll(() => device.client.library.summary())
      .toMatchObject({ usedBytes: other.length, reservedBytes: 0 });
    expect(await exported(rig, device)).toEqual([{ name: 'video.mp4', sha256: sha256(other) }]);
  });

  test('when the server has given it up as abandoned', async () => {
    const { rig, device, go } = await afterTwoChunks();
    await device.stop();
    go();
    rig.server.clock.advance(8 * 86_400_000);
    await rig.server.runJobs();
    await device.start();
    await expect.poll(() => device.items()).toHaveLength(1);
    expect(await exported(rig, device)).toEqual(WHOLE);
  });
});

test('a source deleted halfway is listed, and its quota is given back', async () => {
  const { device, path, go } = await afterTwoChunks();
  await device.stop();
  go();
  rmSync(path);
  await device.start();
  await device.client.backup.catchUp();
  expect(await device.client.backup.problems({ offset: 0, limit: 9 })).toMatchObject([
    { reason: 'source_deleted' },
  ]);
  expect(await device.client.library.summary()).toMatchObject({ usedBytes: 0, reservedBytes: 0 });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'losing the reply to request %i stores and charges nothing twice',
  async (after) => {
    const rig = await startRig();
    const device = await rig.device({ capacity: ONE_CHUNK_AT_A_TIME });
    const photos = rig.folder();
    writeFile(photos, 'video.mp4', VIDEO);
    const lost = rig.server.faults.add({ kind: 'lose-reply', route: sendUploads, after, times: 1 });
    expect(await device.backUp(photos)).toMatchObject({ failed: [], skipped: [] });
    expect(lost.hits).toBe(1);
    expect(await exported(rig, device)).toEqual(WHOLE);
    expect(await device.client.library.summary()).toMatchObject({
      usedBytes: VIDEO.length,
      reservedBytes: 0,
    });
  },
);

describe('behind a proxy with a body limit', () => {
  async function behind(maxBytes) {
    const rig = await startRig();
    const device = await rig.device();
    const photos = rig.folder();
    writeFile(photos, 'small.mp4', noise('small', 5 << 20));
    writeFile(photos, 'large.mp4', noise('large', 9 << 20));
    rig.server.faults.add({ kind: 'proxy-limit', maxBytes });
    return { rig, device, report: await device.backUp(photos) };
  }

  test('requests shrink until they pass', async () => {
    const { rig, device, report } = await behind(1 << 20);
    expect(report).toMatchObject({ failed: [], skipped: [] });
    expect((await exported(rig, device)).map((file) => file.sha256)).toEqual(
      [noise('large', 9 << 20), noise('small', 5 << 20)].map(sha256),
    );
  });

  test('if even one chunk is refused, the failure names the proxy', async () => {
    const { report } = await behind(100_000);
    expect(report).toMatchObject({
      skipped: [],
      failed: [{ error: 'proxy_limit' }, { error: 'proxy_limit' }],
    });
  });
});

test('a command gives up with the cause when the server stays away', async () => {
  const rig = await startRig();
  const device = await rig.device();
  const photos = rig.folder();
  writeFile(photos, 'a.jpg', noise('a'));
  await rig.server.stop();
  await expect(device.backUp(photos, { patienceMs: 3000 })).rejects.toMatchObject({
    code: 'offline',
  });
});
