import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readFiles } from '@keepsake/protocol';
import { startStandIn, type StandIn } from '@keepsake/server/testing/stand-in';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { exported, leftoversIn, manifestOf } from '../../../../core/src/export/testing/exported.ts';
import { differences } from '../../../../core/src/export/testing/round-trip.ts';
import { noise } from '../../../../testing/files.ts';
import { hasMedia, mediaDir, samples, sha256 } from '../../../../testing/media.ts';
import { Computer } from '../../testing/command.ts';
import { temporaryFolder } from '../../testing/folders.ts';

let server: StandIn;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());

async function computerWith(email: string, folder: string) {
  const computer = new Computer();
  await computer.json(['signup', '--server', server.url, '--email', email]);
  await computer.json(['backup', '--no-previews', folder]);
  return computer;
}

it.skipIf(!hasMedia)('gives back every format with its bytes, date, place and camera', async () => {
  const computer = await computerWith('formats@example.com', join(mediaDir, 'formats'));
  const out = temporaryFolder();
  expect(await computer.json(['export', out])).toMatchObject({ complete: true, failed: [] });
  expect(differences(samples('formats'), manifestOf(out), exported(out))).toEqual([]);
  expect(Object.keys(exported(out))).toEqual(
    expect.arrayContaining(['2021/04/train.jpg', '2021/04/train.mov']),
  );
});

it('resumes after a kill, follows the library, and names a damaged file', async () => {
  const video = noise('video', 20 * 1024 * 1024);
  const computer = await computerWith('a@example.com', temporaryFolder({ 'a.mp4': video }));
  const out = join(temporaryFolder(), 'new/out');

  const until = new Promise<void>(() => undefined);
  const stall = server.faults.add({ kind: 'hold', until, route: readFiles, after: 1 });
  const killed = computer.start('export', out);
  await expect.poll(() => existsSync(out) && leftoversIn(out)).toHaveLength(1);
  killed.child.kill('SIGKILL');
  await killed.ended;
  stall.remove();
  expect(exported(out)).toEqual({});

  const watching = computer.start('export', out, '--watch', '--json');
  await expect.poll(() => watching.output.stderr).toContain('up to date');
  expect(Object.values(exported(out))).toEqual([sha256(video)]);
  await computer.json(['backup', '--no-previews', temporaryFolder({ 'b.jpg': noise('b') })]);
  await expect.poll(() => watching.output.stderr).toContain('Export complete: 2 items');
  watching.child.kill('SIGTERM');
  const { status, stdout } = await watching.ended;
  expect([status, JSON.parse(stdout)]).toMatchObject([0, { written: 2, unchanged: 0, failed: [] }]);
  expect(readdirSync(join(out, '.keepsake')).join()).not.toContain('partial');

  const files = server.context.db.selectFrom('files').select('id').where('size', '=', 2000);
  await server.damageFile((await files.executeTakeFirstOrThrow()).id);
  expect(await computer.json(['export', temporaryFolder()], 3)).toMatchObject({
    complete: false,
    written: 1,
    failed: [{ name: 'b.jpg', error: 'The copy on the server is damaged.' }],
  });
});

it('makes no folder without an account, and refuses a file as the folder', async () => {
  const root = temporaryFolder({ 'a.txt': 'text' });
  const computer = new Computer();
  expect(await computer.run('export', join(root, 'out'))).toMatchObject({ status: 1 });
  expect(await computer.run('export', join(root, 'a.txt'))).toMatchObject({ status: 2 });
  expect(readdirSync(root)).toEqual(['a.txt']);
});
