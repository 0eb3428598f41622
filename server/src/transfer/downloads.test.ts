import { CHUNK_BYTES } from '@keepsake/protocol';
import { expect, test } from 'vitest';
import { RawFile } from '../testing/raw-device.ts';
import { setUp } from '../testing/set-up.ts';
import { Downloads } from './downloads.ts';

test('any range of chunks can be read, whatever runs brought them', async () => {
  const { owner } = await setUp();
  const video = new RawFile(19 * CHUNK_BYTES + 5);
  await owner.send({ create: [video], runs: [[video, { first: 15, count: 5 }]] });
  await owner.send({ runs: [[video, { first: 0, count: 15 }]], complete: [video] });

  for (const range of [
    { first: 14, count: 3 },
    { first: 19, count: 1 },
    { first: 4, count: 16 },
  ]) {
    const [bytes] = await owner.read([{ fileId: video.id, ...range }]);
    expect(video.bytesOf(range).equals(bytes as Buffer)).toBe(true);
  }
  expect(await owner.read([{ fileId: video.id, first: 19, count: 2 }])).toEqual(['not_found']);
  const tooMuch = video.runs.map((run) => ({ fileId: video.id, ...run }));
  await expect(owner.read(tooMuch)).rejects.toThrow('request_too_large');
});

test('devices that never take their replies use bounded memory, and block nobody', async () => {
  const { server, owner } = await setUp();
  const video = new RawFile(16 * CHUNK_BYTES);
  await owner.store(video);
  const downloads = new Downloads(server.context);
  const never = new Promise<void>(() => undefined);
  const ask = () => downloads.read(owner.accountId, [{ fileId: video.id, ...video.whole }], never);

  const replies = await Promise.all(Array.from({ length: 10 }, ask));
  expect(replies.filter(({ content }) => Array.isArray(content))).toHaveLength(7);
  const late = await ask();
  expect(Buffer.concat(await Array.fromAsync(late.content)).equals(video.sealed)).toBe(true);
});

test('a file stays readable while its neighbours are purged from under it', async () => {
  const { server, owner } = await setUp();
  const [kept, ...others] = Array.from({ length: 12 }, () => new RawFile(2000));
  await owner.store(...others, kept!);
  const seen = new Set<string>();
  for (const other of others) {
    await owner.purge(other);
    for (const result of await owner.checkAll([kept!, kept!, kept!])) seen.add(result);
  }
  await server.runJobs();
  seen.add(await owner.check(kept!));
  expect([...seen]).toEqual(['exact']);
});
