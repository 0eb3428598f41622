import { codeOf } from '@keepsake/protocol';
import { expect, test } from 'vitest';
import { noise } from '../../../testing/files.ts';
import { sha256 } from '../../../testing/media.ts';
import type { Device } from '../../../testing/rig.ts';
import { exportTo, exported } from '../export/testing/exported.ts';
import { file, guest } from '../links/testing/guest.ts';
import {
  BEN,
  CLEO,
  OWNER,
  albumsOf,
  backUpOne,
  namesIn,
  sharedTrip,
} from '../sharing/testing/people.ts';
import { TEST_PASSWORD } from './testing/accounts.ts';

test("deleting an account ends every tie at once, and leaves other people's photos whole", async () => {
  const { rig, owner, ben, trip } = await sharedTrip();
  const cleo = await rig.device({ email: CLEO });
  const sync = (...devices: Device[]) =>
    Promise.all(devices.map(({ client }) => client.library.sync()));

  // Ben adds to the owner's album, and the owner adds to Ben's and comments there.
  const bens = await backUpOne(rig, ben, 'bens.jpg');
  await ben.client.albums.add(trip, [bens]);
  const party = await ben.client.albums.create('Party');
  await ben.client.albums.add(party, [bens]);
  await ben.client.sharing.invite(party, OWNER, 'collaborator');
  await sync(owner);
  await owner.client.albums.add(party, [await backUpOne(rig, owner, 'owners.jpg')]);
  await owner.client.comments.add(bens, party, 'Lovely');
  for (const [from, to, email] of [
    [owner, cleo, CLEO],
    [cleo, owner, OWNER],
  ] as const) {
    await from.client.sharing.invitePartner(email);
    await sync(to);
    await to.client.sharing.acceptPartner((await to.client.sharing.overview()).invitations[0]!.id);
  }
  await backUpOne(rig, cleo, 'cleos.jpg');
  const link = await owner.client.links.create({ albumId: trip, expiresAt: null, canView: true });
  const { send } = await guest(ben, link.url);
  await send(file('guests.jpg', noise('guest')));
  await sync(owner, cleo);
  const commentsOn = async () =>
    (await ben.client.comments.threads(bens)).flatMap(({ comments }) => comments);
  expect(await namesIn(ben, party)).toEqual(['bens.jpg', 'owners.jpg']);
  expect(await commentsOn()).toHaveLength(1);
  expect(await cleo.client.sharing.overview()).toMatchObject({
    partner: { status: 'active' },
    fromPartner: { email: OWNER },
  });

  const { account } = owner.client;
  expect(await account.deleteAccount().catch(codeOf)).toBe('proof_required');
  await account.prove({ password: TEST_PASSWORD });
  await account.deleteAccount();
  expect(await account.session()).toMatchObject({ name: 'signed_out' });
  expect(await owner.host.secrets.get('session')).toBeNull();

  expect(await guest(ben, link.url).catch(codeOf)).toBe('link_inactive');
  expect(await albumsOf(ben)).toMatchObject([{ name: 'Party' }]);
  expect(await namesIn(ben, party)).toEqual(['bens.jpg']);
  expect(await ben.client.sharing.people(party)).toMatchObject([{ role: 'owner' }]);
  expect(await commentsOn()).toEqual([]);
  await sync(cleo);
  expect(await cleo.client.sharing.overview()).toMatchObject({ partner: null, fromPartner: null });

  await rig.server.runJobs();
  for (const [email, name] of [
    [BEN, 'bens.jpg'],
    [CLEO, 'cleos.jpg'],
  ] as const) {
    const [fresh, out] = [await rig.device({ email }), rig.folder()];
    await exportTo(fresh, out);
    expect(new Set(Object.values(exported(out)))).toEqual(new Set([sha256(noise(name))]));
  }
  const owners = await rig.server.context.db
    .selectFrom('objects')
    .select('owner_id')
    .distinct()
    .execute();
  expect(owners).toHaveLength(2);
});
