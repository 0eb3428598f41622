import { BEN, OWNER, albumsOf } from '@keepsake/core/sharing/testing/people';
import { syncState } from '@keepsake/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { startRig } from '../../../testing/rig.ts';
import { startMailbox } from '../account/testing/mailbox.ts';
import { RawDevice, noise } from '../testing/raw-device.ts';

async function serverWithMail() {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const rig = await startRig({ settings: { smtp: mailbox.smtp } });
  const mailed = (to: string, about: string) =>
    mailbox.mails.filter((mail) => mail.to === to && mail.text.includes(about));
  return { rig, mailed };
}

test('with mail, an invitation is mailed once, and arrives only after the address is confirmed', async () => {
  const { rig, mailed } = await serverWithMail();
  const owner = await rig.device();
  const trip = await owner.client.albums.create('Secret trip');
  await owner.client.sharing.invite(trip, BEN, 'viewer');
  await owner.client.sharing.invite(trip, BEN, 'collaborator');
  await expect.poll(() => mailed(BEN, `${OWNER} wants to share an album`)).toHaveLength(1);

  const ben = await rig.device({ email: BEN });
  const { sharing } = ben.client;
  await albumsOf(owner);
  expect(await albumsOf(ben)).toEqual([]);
  expect(await sharing.overview()).toMatchObject({
    addressConfirmed: false,
    heldBack: 1,
    invitations: [],
  });

  await sharing.sendAddressCode();
  const [code] = /^\w{4}-\w{4}$/m.exec(mailed(BEN, 'Confirm your')[0]!.text)!;
  await expect(sharing.confirmAddress('0000-0000')).rejects.toMatchObject({
    code: 'wrong_address_code',
  });
  await sharing.confirmAddress(` ${code.toLowerCase().replace('-', ' ')} `);
  await albumsOf(owner);
  expect(await albumsOf(ben)).toMatchObject([{ name: 'Secret trip', role: 'collaborator' }]);
  expect(mailed(BEN, 'wants to share')).toHaveLength(1);
  expect(mailed(BEN, 'Secret trip')).toEqual([]);
});

test('a code expires, and neither guesses nor mails are unlimited', async () => {
  const { rig, mailed } = await serverWithMail();
  const { sharing } = (await rig.device({ email: BEN })).client;
  const limited = { code: 'too_many_attempts' };
  for (let sent = 0; sent < 3; sent++) await sharing.sendAddressCode();
  await expect(sharing.sendAddressCode()).rejects.toMatchObject(limited);
  const [code] = /^\w{4}-\w{4}$/m.exec(mailed(BEN, 'Confirm your').at(-1)!.text)!;
  rig.server.clock.advance(3_600_000);
  for (let guess = 0; guess < 5; guess++)
    await expect(sharing.confirmAddress(code)).rejects.toMatchObject({
      code: 'wrong_address_code',
    });
  await expect(sharing.confirmAddress(code)).rejects.toMatchObject(limited);
});

test('naming an unconfirmed account in a record gives it nothing', async () => {
  const { url } = (await serverWithMail()).rig.server;
  const [owner, other] = [await RawDevice.signUp(url), await RawDevice.signUp(url)];
  const keys = { sealingKey: noise(32), signingKey: noise(32), key: noise(80) };
  for (const link of [false, true])
    await owner.putCollection({
      members: [{ id: other.accountId, role: 'viewer', link, ...keys }],
    });
  expect((await other.call(syncState, {})).collections).toHaveLength(1);
});
