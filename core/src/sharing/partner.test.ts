import { expect, test } from 'vitest';
import { noise, writeFile } from '../../../testing/files.ts';
import { startRig } from '../../../testing/rig.ts';
import { spyOnSource } from '../backup/testing/sources.ts';
import { BEN, CLEO, OWNER, albumsOf, backUpOne, namesIn } from './testing/people.ts';

async function overview({ client }) {
  await client.library.sync();
  return client.sharing.overview();
}

async function partners() {
  const rig = await startRig();
  const owner = await rig.device();
  const ben = await rig.device({ email: BEN });
  await backUpOne(rig, owner, 'before.jpg');
  await owner.client.sharing.invitePartner(BEN);
  const [{ id }] = (await overview(ben)).invitations;
  return { rig, owner, ben, roll: id };
}

test("a partner who accepts gets new backups from any of the owner's devices, and nothing hidden", async () => {
  const { rig, owner, ben, roll } = await partners();
  expect((await owner.client.sharing.overview()).partner).toMatchObject({
    email: BEN,
    status: 'pending',
  });
  const one = await backUpOne(rig, owner, 'one.jpg');
  expect(await albumsOf(ben)).toEqual([]);
  await ben.client.sharing.acceptPartner(roll);
  expect(await albumsOf(ben)).toMatchObject([{ name: OWNER, role: 'viewer', count: 1 }]);

  const scanned = (asset) => ({ ...asset, record: { hidden: asset.name === 'secret.jpg' } });
  const laptop = await rig.device(spyOnSource({ scanned }));
  const folder = rig.folder();
  for (const name of ['two.jpg', 'secret.jpg']) writeFile(folder, name, noise(name));
  await laptop.backUp(folder);
  expect(await namesIn(ben, roll)).toEqual(['one.jpg', 'two.jpg']);

  await owner.client.library.setHidden([one], true);
  expect(await namesIn(ben, roll)).toEqual(['two.jpg']);
  expect((await overview(owner)).partner).toEqual({ email: BEN, status: 'active', count: 1 });
  expect(await albumsOf(owner)).toEqual([]);
});

test('each side has one partner at a time, and a new one starts afresh', async () => {
  const { rig, owner, ben, roll } = await partners();
  const cleo = await rig.device({ email: CLEO });
  await ben.client.sharing.acceptPartner(roll);
  await backUpOne(rig, owner, 'for-ben.jpg');
  const taken = { code: 'partner_taken' };
  await expect(owner.client.sharing.invitePartner(CLEO)).rejects.toMatchObject(taken);
  await cleo.client.sharing.invitePartner(BEN);
  const [offer] = (await overview(ben)).invitations;
  await expect(ben.client.sharing.acceptPartner(offer.id)).rejects.toMatchObject(taken);
  await ben.client.sharing.leave(offer.id);
  expect((await overview(cleo)).partner).toBeNull();

  await owner.client.sharing.endPartner();
  expect(await albumsOf(ben)).toEqual([]);
  await owner.client.sharing.invitePartner(CLEO);
  await backUpOne(rig, owner, 'for-cleo.jpg');
  const [{ id }] = (await overview(cleo)).invitations;
  await cleo.client.sharing.acceptPartner(id);
  expect(await namesIn(cleo, id)).toEqual(['for-cleo.jpg']);
});
