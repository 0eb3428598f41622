import { setPlan } from '@keepsake/server/admin/plans';
import { expect, test } from 'vitest';
import { noise, writeFile } from '../../../testing/files.ts';
import { sha256 } from '../../../testing/media.ts';
import { startRig, type Device, type Rig } from '../../../testing/rig.ts';
import { exportTo, exported } from '../export/testing/exported.ts';

const settings = { freeQuotaBytes: 15_000, planBytes: [100 * 1024] };

/** Follows a folder of three photos, of which the free quota holds one. */
async function heldByQuota(rig: Rig, email: string): Promise<Device> {
  const device = await rig.device({ email, automatic: true });
  const folder = rig.folder();
  for (const name of ['a', 'b', 'c']) writeFile(folder, `${name}.jpg`, noise(name, 10_000));
  await device.follow(folder);
  await expect.poll(() => device.phase()).toBe('quota_full');
  return device;
}

async function expectAllStored({ client }: Device): Promise<void> {
  // Nothing here syncs or retries, so the backup has to go on by itself.
  await expect.poll(async () => (await client.library.summary()).items).toBe(3);
}

test('a backup that the quota holds goes on by itself after an upgrade, or on joining a family', async () => {
  const rig = await startRig({ settings });
  const admin = await heldByQuota(rig, 'admin@example.com');
  const [plan] = await admin.client.billing.listPlans();
  await admin.client.billing.purchase(plan!.id);
  await expectAllStored(admin);

  await admin.client.family.invite(' Kin@Example.com ');
  const kin = await heldByQuota(rig, 'kin@example.com');
  await kin.client.family.accept((await kin.client.family.overview()).invitations[0]!.id);
  await expectAllStored(kin);
  expect((await admin.client.family.overview()).family!.members).toEqual([
    { email: 'admin@example.com', usedBytes: 30_000 },
    { email: 'kin@example.com', usedBytes: 30_000 },
  ]);
  expect(await admin.items()).toHaveLength(3);
});

test('a read-only member exports and deletes, and knows the status offline', async () => {
  const rig = await startRig({ settings });
  const [admin, kin] = [await rig.device(), await rig.device({ email: 'kin@example.com' })];
  await admin.client.billing.purchase('100KB');
  await admin.client.family.invite('kin@example.com');
  await kin.client.family.accept((await kin.client.family.overview()).invitations[0]!.id);
  const [photos, out] = [rig.folder(), rig.folder()];
  writeFile(photos, 'a.jpg', noise('a', 20_000));
  await kin.backUp(photos);

  await setPlan(rig.server.context, 'owner@example.com', { planId: '100KB', status: 'expired' });
  const entitlement = await kin.client.billing.restore();
  expect(entitlement).toMatchObject({ status: 'expired', isReadOnly: true });
  writeFile(photos, 'b.jpg', noise('b', 10));
  expect((await kin.backUp(photos)).skipped).toMatchObject([{ reason: 'quota' }]);
  await exportTo(kin, out);
  expect(Object.values(exported(out))).toEqual([sha256(noise('a', 20_000))]);
  const ids = await kin.client.library.ids({ name: 'gallery' });
  await kin.client.library.trash(ids);
  await kin.client.library.purge(ids);
  await kin.client.library.sync();
  expect(await kin.client.library.summary()).toMatchObject({ items: 0, usedBytes: 0 });

  await rig.server.stop();
  await kin.restart();
  expect(await kin.client.billing.currentEntitlement()).toEqual(entitlement);
});
