import { randomBytes } from 'node:crypto';
import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { describe, expect, test } from 'vitest';
import { temporaryFolder } from '../testing/set-up.ts';
import { hasServices, newS3Address } from '../testing/stack.ts';
import { FolderLocation } from './folder-location.ts';
import { MARKER_KEY, contentOf, type Location } from './location.ts';
import { S3Location } from './s3-location.ts';

const ALL = { offset: 0, length: 4_000_000 };
const text = (value: string) => contentOf(Buffer.from(value));

const kinds = [
  { kind: 'a folder', present: true, make: () => new FolderLocation(temporaryFolder()) },
  { kind: 'S3', present: hasServices, make: () => new S3Location(newS3Address(), null) },
];

describe.each(kinds)('$kind', ({ present, make }) => {
  const it = test.skipIf(!present);
  async function ready(): Promise<Location> {
    const location = make();
    expect(await location.read(MARKER_KEY, ALL)).toBeNull();
    await location.initialise(Buffer.from('marker'));
    return location;
  }

  it('gives back any span of what was streamed in', async () => {
    const location = await ready();
    const parts = [randomBytes(1), randomBytes(2_000_000), randomBytes(999)];
    const whole = Buffer.concat(parts);
    await location.create('a/b/c', {
      size: whole.length,
      batches: [parts.slice(0, 2), parts.slice(2)],
    });

    expect((await location.read('a/b/c', ALL))!.equals(whole)).toBe(true);
    expect(await location.read('a/b/c', { offset: 5, length: 10 })).toEqual(whole.subarray(5, 15));
    expect(await location.read('a/b/c', { offset: whole.length, length: 10 })).toHaveLength(0);
    expect(await location.read('a/b/d', ALL)).toBeNull();
  });

  it('keeps the old content when a replacement breaks off', async () => {
    const location = await ready();
    await location.replace('a/key', text('first'));
    await location.replace('a/key', text('second'));
    async function* broken(): AsyncGenerator<Buffer[]> {
      yield [Buffer.from('thi')];
      throw new Error('cut');
    }
    await expect(location.replace('a/key', { size: 5, batches: broken() })).rejects.toThrow();
    expect(String(await location.read('a/key', ALL))).toBe('second');
    expect((await Array.fromAsync(location.list('a'))).flat()).toEqual(['a/key']);
  });

  it('removes a key, also twice', async () => {
    const location = await ready();
    await location.create('a/key', text('x'));
    await location.remove('a/key');
    await location.remove('a/key');
    expect(await location.read('a/key', ALL)).toBeNull();
  });

  it('lists all of a folder past one page, and nothing beside it', async () => {
    const location = await ready();
    const keys = Array.from({ length: 1010 }, (_, index) => `a/${index % 3}/${index}`);
    await pLimit(16).map([...keys, 'ab/other'], (key) => location.create(key, text('x')));
    expect((await Array.fromAsync(location.list('a'))).flat().sort()).toEqual(keys.sort());
    expect((await Array.fromAsync(location.list('none'))).flat()).toEqual([]);
  });
});

test('a folder whose disk is gone fails every call, and is not made again', async () => {
  const root = join(temporaryFolder(), 'disk');
  const location = new FolderLocation(root);
  await location.initialise(Buffer.from('marker'));
  await location.create('a/key', text('x'));
  renameSync(root, `${root}-away`);

  await expect(location.read('a/key', ALL)).rejects.toThrow();
  await expect(location.remove('a/key')).rejects.toThrow();
  await expect(location.create('a/new', text('x'))).rejects.toThrow();
  await expect(Array.fromAsync(location.list('a'))).rejects.toThrow();
  expect(existsSync(root)).toBe(false);

  renameSync(`${root}-away`, root);
  await location.create('a/new', text('x'));
  rmSync(join(root, 'a'), { recursive: true });
  await location.create('a/newer', text('x'));
});

test.skipIf(!hasServices)('S3 with a wrong key fails, and never passes for empty', async () => {
  const address = new URL(newS3Address());
  address.password = 'not-the-secret';
  const location = new S3Location(address.href, null);
  await expect(location.read(MARKER_KEY, ALL)).rejects.toThrow('403');
  expect(location.name).not.toContain(address.password);
});
