import { codeOf } from '@keepsake/core';
import type { MediaSource, SourceAsset } from '@keepsake/core/ports/source';
import { same, type Check } from '@keepsake/core/ports/testing/check';
import { createSource } from '../source';
import { Directories } from '../source/directories';
import { PickedFiles } from '../source/picked-files';

const { signal } = new AbortController();
const options = { mayDownload: false, onDownload: () => undefined, signal };
const outcome = (work: Promise<unknown>) => work.then(() => 'fine', codeOf);

async function scanned(source: MediaSource, folderId: string): Promise<SourceAsset[]> {
  const batches = await Array.fromAsync(source.scan(folderId, signal));
  return batches.flat().sort((a, b) => (a.path < b.path ? -1 : 1));
}

async function setUp(files: Record<string, string> = {}) {
  const storage = await navigator.storage.getDirectory();
  const root = await storage.getDirectoryHandle(crypto.randomUUID(), { create: true });
  async function write(path: string, text: string): Promise<void> {
    let directory = root;
    const steps = path.split('/');
    const name = steps.pop()!;
    for (const step of steps)
      directory = await directory.getDirectoryHandle(step, { create: true });
    const out = await (await directory.getFileHandle(name, { create: true })).createWritable();
    await out.write(text);
    await out.close();
  }
  for (const [path, text] of Object.entries(files)) await write(path, text);

  // The private file system never asks for permission, so the answers are given here.
  let permission: PermissionState = 'granted';
  root.queryPermission = async () => permission;
  const lapse = () => (permission = 'prompt');
  const askToRead = async () => void (permission = 'granted');
  const picked = new PickedFiles();
  const directories = new Directories();
  const source = createSource({ picked, directories, askToRead, settleMs: 0 });
  const unplug = () => storage.removeEntry(root.name, { recursive: true });
  const id = await directories.add(root);
  return { source, picked, directories, root, id, write, lapse, unplug };
}

const photo = (name: string, text: string) => ({
  folder: '',
  name,
  file: new File([text], name, { lastModified: 1000 }),
});

export const sourceChecks: Check<void>[] = [
  {
    name: 'a folder gives its files with their sidecars, and no litter',
    async run() {
      const { source, id } = await setUp({
        'a.jpg': 'photo',
        'a.xmp': 'notes',
        '.DS_Store': 'x',
        '@eaDir/b.jpg': 'x',
        'Trip/c.mov': 'video',
      });
      const [video, still, ...rest] = await scanned(source, id);
      same([video!.name, video!.record, rest], ['c.mov', { folder: 'Trip' }, []]);
      const { files } = await source.open(still!, options);
      same(
        files.map(({ role, name }) => `${role} ${name}`),
        ['original a.jpg', 'sidecar a.xmp'],
      );
      same(new TextDecoder().decode(await files[0]!.read(1, 3)), 'hot');
    },
  },
  {
    name: 'a changed file, a deleted file and an unplugged folder are told apart',
    async run() {
      const { source, id, root, write, unplug } = await setUp({ 'a.jpg': 'one', 'b.jpg': 'two' });
      const [a, b] = await scanned(source, id);
      const open = await source.open(a!, options);
      await write('a.jpg', 'longer');
      await root.removeEntry('b.jpg');
      same(await open.isUnchanged(), false);
      same(await outcome(source.open(a!, options)), 'source_changed');
      same(await outcome(source.open(b!, options)), 'source_missing');
      await unplug();
      same(await outcome(source.open(b!, options)), 'source_unavailable');
      same(await outcome(scanned(source, id)), 'source_unavailable');
    },
  },
  {
    name: 'a folder whose permission has lapsed is unavailable until the user allows it again',
    async run() {
      const { source, id, lapse } = await setUp({ 'a.jpg': 'one' });
      const stop = source.watch(id, () => undefined);
      lapse();
      await source.access(false);
      same(await outcome(scanned(source, id)), 'source_unavailable');
      await source.access(true);
      same((await scanned(source, id)).length, 1);
      stop();
    },
  },
  {
    name: 'a folder picked twice is one folder',
    async run() {
      const { directories, root, id } = await setUp();
      same(await directories.add(root), id);
    },
  },
  {
    name: 'picked files that look alike stay apart, and keep their ids when picked again',
    async run() {
      const { source, picked } = await setUp();
      picked.add('pick:1', [photo('a.jpg', 'one'), photo('a.jpg', 'two')]);
      const ids = (await scanned(source, 'pick:1')).map(({ id }) => id);
      same(new Set(ids).size, 2);
      picked.add('pick:2', [photo('a.jpg', 'one')]);
      same(ids.includes((await scanned(source, 'pick:2'))[0]!.id), true);
    },
  },
];
