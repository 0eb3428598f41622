import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import {
  CHUNK_BYTES,
  frameHead,
  listChanges,
  readFiles,
  splitFrame,
  syncState,
} from '@keepsake/protocol';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { filesIn, noise, writeFile } from '../../../testing/files.ts';
import { damaged, jsonDamage, outcomeOf, runs } from '../../../testing/fuzz.ts';
import { sha256 } from '../../../testing/media.ts';
import { startRig } from '../../../testing/rig.ts';
import { exported } from '../../../testing/stored.ts';

const FILES = { 'a.jpg': noise('a'), 'b.jpg': noise('b'), 'c.jpg': noise('c', CHUNK_BYTES + 9) };
const EXACT = Object.entries(FILES).map(([name, bytes]) => ({ name, sha256: sha256(bytes) }));

type Forgery = { path: string; forge(body: Uint8Array): Uint8Array };

/** A device with three photos, whose replies from one route can be rewritten on their way. */
async function deceivable() {
  const rig = await startRig();
  const wire: { forgery?: Forgery } = {};
  const device = await rig.device({
    adapt(host) {
      const real = host.transport;
      host.transport = async (request) => {
        const reply = await real(request);
        const { forgery } = wire;
        const isStruck = forgery?.path === new URL(request.url).pathname;
        return isStruck ? { ...reply, body: forgery.forge(reply.body) } : reply;
      };
    },
  });
  const photos = rig.folder();
  for (const [name, bytes] of Object.entries(FILES)) writeFile(photos, name, bytes);
  await device.backUp(photos);
  async function deceived<Result>(forgery: Forgery, work: () => Promise<Result>) {
    wire.forgery = forgery;
    return work().finally(() => delete wire.forgery);
  }
  return { rig, device, deceived };
}

test('a damaged frame is split or refused, and its content is always its own end', async () => {
  const frame = Buffer.concat([frameHead({ runs: [{ state: 'ok', length: 9 }] }), noise('run', 9)]);
  await fc.assert(
    fc.property(damaged(frame), (bytes) => {
      const split = outcomeOf(() => splitFrame(bytes));
      if ('refused' in split) return;
      const start = 4 + Buffer.from(bytes).readUInt32BE();
      expect(split.content).toEqual(bytes.subarray(start));
    }),
    runs(500),
  );
});

test('no forged sync reply crashes a device, or costs it a photo once the server is honest', async () => {
  const { rig, device, deceived } = await deceivable();
  const other = await rig.device();
  const ids = (await other.items()).map(({ id }) => id);
  let isFavourite = false;
  const route = fc.constantFrom(syncState.path, listChanges.path);
  await fc.assert(
    fc.asyncProperty(route, jsonDamage, async (path, damage) => {
      await other.client.library.setFavourite(ids, (isFavourite = !isFavourite));
      const forge = (body) =>
        Buffer.from(JSON.stringify(damage(JSON.parse(Buffer.from(body).toString()))));
      await deceived({ path, forge }, () => device.client.library.sync()).catch((error) =>
        expect(error, error.stack).toMatchObject({ code: 'bad_reply' }),
      );
      expect((await device.items()).map(({ id }) => id)).toEqual(ids);
    }),
    { ...runs(100), endOnFailure: true },
  );
  expect(await exported(rig, device)).toEqual(EXACT);
});

test('no forged download is ever passed off as the photo', async () => {
  const { rig, device, deceived } = await deceivable();
  const header = jsonDamage.map((damage) => (body) => {
    const { header, content } = splitFrame(body);
    return Buffer.concat([frameHead(damage(header)), content]);
  });
  const content = fc.tuple(fc.noBias(fc.nat()), fc.boolean()).map(([seed, isCut]) => (body) => {
    const at = seed % body.length;
    return isCut ? body.slice(0, at) : body.with(at, body[at] ^ 1);
  });
  await fc.assert(
    fc.asyncProperty(fc.oneof(header, content), async (forge) => {
      const folder = rig.folder();
      const to = { kind: 'folder' as const, id: folder, name: 'Export' };
      const report = await deceived({ path: readFiles.path, forge }, () =>
        device.client.exports.run({ what: { kind: 'everything' }, to }),
      );
      const written = filesIn(folder).filter((path) => path.endsWith('.jpg'));
      for (const path of written)
        expect(readFileSync(path).equals(FILES[basename(path)])).toBe(true);
      expect(report.complete).toBe(written.length === EXACT.length);
      for (const { error } of report.failed) expect(['damaged', 'bad_reply']).toContain(error);
    }),
    { ...runs(20), endOnFailure: true },
  );
  expect(await exported(rig, device)).toEqual(EXACT);
});
