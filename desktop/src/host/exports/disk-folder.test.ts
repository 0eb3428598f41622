import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { temporaryFolder } from '../../testing/folders.ts';
import { openDiskFolder } from './disk-folder.ts';

async function open(root: string) {
  const folder = await openDiskFolder(root, { create: true });
  onTestFinished(() => folder.close());
  return folder;
}

function outgoing(text: string) {
  const content = (async function* () {
    yield Buffer.from(text);
  })();
  return { size: text.length, modifiedAt: 0, mime: 'image/jpeg', content };
}

it.each([10, 600_000])(
  'refuses a name that was taken while %i bytes were written',
  async (size) => {
    const root = temporaryFolder({ '2019/a.jpg': 'theirs' });
    const creating = (await open(root)).create('2019/a.jpg', outgoing('x'.repeat(size)));
    await expect(creating).rejects.toMatchObject({ code: 'name_taken' });
    expect(readFileSync(join(root, '2019/a.jpg'), 'utf8')).toBe('theirs');
  },
);

it('gives each of many files in one batch its own bytes', async () => {
  const root = temporaryFolder();
  const folder = await open(root);
  const names = Array.from({ length: 200 }, (_, index) => `file ${index}`);
  await Promise.all(names.map((name) => folder.create(`a/${name}`, outgoing(name))));
  expect(names.map((name) => readFileSync(join(root, 'a', name), 'utf8'))).toEqual(names);
});

it('writes nothing outside the folder', async () => {
  const root = temporaryFolder();
  const creating = (await open(join(root, 'out'))).create('../out2/a.jpg', outgoing('x'));
  await expect(creating).rejects.toMatchObject({ code: 'no_access' });
  expect(readdirSync(root)).toEqual(['out']);
});

it('clears away the unfinished files of a run that died, and not those of one that runs', async () => {
  const root = temporaryFolder();
  const state = join(root, '.keepsake');
  await open(root);
  const [first] = readdirSync(state) as [string];
  const dead = first.replace(`-${process.pid}-`, `-${spawnSync(process.execPath, ['-v']).pid}-`);
  await open(root);
  expect(readdirSync(state)).toHaveLength(2);
  renameSync(join(state, first), join(state, dead));
  await open(root);
  expect(readdirSync(state)).toHaveLength(2);
  expect(readdirSync(state)).not.toContain(dead);
});
