import { listChanges, putCollection, putEntries, syncState } from '@keepsake/protocol';
import { expect, test } from 'vitest';
import { noise } from '../../../testing/files.ts';
import { sha256 } from '../../../testing/media.ts';
import { startRig } from '../../../testing/rig.ts';
import { sealCollection } from '../crypto/collection-record.ts';
import { sealFile, wrapFileKey } from '../crypto/file-record.ts';
import { exportTo, exported } from '../export/testing/exported.ts';
import {
  BEN,
  CLEO,
  OWNER,
  albumKeysOf,
  albumsOf,
  backUpOne,
  insideOf,
  liar,
  namesIn,
  sharedTrip,
} from './testing/people.ts';

const id = (seed) => noise(seed, 16).toString('hex');

/** A shared album, a device of the owner's to which the server lies, and the server's accomplice. */
async function deceived() {
  const world = await sharedTrip(await startRig({ recordBodies: true }));
  const { rig } = world;
  const server = liar();
  const victim = await rig.device(server);
  const cleo = await rig.device({ email: CLEO });
  const { sodium, keys } = await insideOf(cleo);
  const accomplice = {
    id: keys.accountId,
    email: CLEO,
    sealingKey: sodium.toBase64(keys.sealing.publicKey),
    signingKey: sodium.toBase64(keys.signing.publicKey),
  };
  const sent = ({ path }) =>
    rig.server.requests.filter((request) => request.path === path).map(({ body }) => String(body));
  return { ...world, server, victim, cleo, accomplice, sent };
}

/** An entry that is genuine in every way but for the ids, which its author chooses. */
async function entryBy(author, under, itemId, fileId, name) {
  const { sodium, keys } = await insideOf(author);
  const facts = {
    kind: 'image',
    mime: 'image/jpeg',
    taken: { local: '2020-01-01T00:00:00', source: 'name' },
  };
  const record = { role: 'edit', name, size: 5, contentHash: 'x', modifiedAt: 9e12, facts };
  const key = sodium.random(32);
  const file = sealFile(sodium, keys, { id: fileId, itemId, key, record });
  const files = [
    { ...file, wrap: wrapFileKey(sodium, file, key, under), keyVersion: under.version },
  ];
  return { state: 'present', itemId, ownerId: keys.accountId, files };
}

/** Has the album's first page carry these entries too. */
function slipIn(server, albumId, entries) {
  server.tell(listChanges, (reply, url) => {
    if (!url.includes(albumId) || reply.entries.length === 0) return;
    const { changedAt } = reply.entries.at(-1);
    reply.entries.push(...entries.map((entry) => ({ ...entry, changedAt })));
  });
}

test('no key goes to a member, invitee or partner that the server names', async () => {
  const { rig, server, victim, cleo, accomplice, sent, trip } = await deceived();
  const { sodium, keys } = await insideOf(cleo);
  const ownerId = (await insideOf(victim)).keys.accountId;
  const member = { ...accomplice, role: 'viewer' };
  const forged = { ownerId, revision: 9, keys: [sodium.random(32)], details: { name: 'x' } };
  const roll = { ...forged, id: id('roll'), type: 'partner', members: [member], deleted: false };
  await victim.client.library.sync();
  let replies = 0;
  server.tell(syncState, ({ collections, sharing }) => {
    sharing.contacts.push(accomplice);
    sharing.offered.push({ collectionId: roll.id, memberId: accomplice.id });
    const album = collections.find((listed) => listed.id === trip);
    const record = JSON.parse(album.record);
    const roster = { ...JSON.parse(album.roster), invited: [{ email: CLEO, role: 'viewer' }] };
    const members = [...record.members, { ...record.members[0], ...member }];
    album.roster = JSON.stringify(roster);
    if (++replies % 2) album.record = JSON.stringify({ ...record, members });
    collections.push({
      id: roll.id,
      changedAt: 0,
      entryCount: 0,
      ...sealCollection(sodium, keys, roll),
    });
  });

  const fresh = await rig.device(server);
  await fresh.client.library.sync();
  await backUpOne(rig, victim, 'new.jpg');
  await victim.client.albums.rename(trip, 'Renamed');
  await victim.client.albums.create('Another');
  await victim.client.library.sync();
  await fresh.client.library.sync();
  expect(await victim.client.sharing.people(trip)).toHaveLength(2);
  expect(sent(putCollection).join()).not.toContain(accomplice.sealingKey);
  expect(sent(putEntries).join()).not.toContain(roll.id);
});

test('changed keys stop a share on every device, until the user trusts them', async () => {
  const { server, victim, accomplice, sent, trip } = await deceived();
  const { albums, sharing } = victim.client;
  const known = await sharing.safetyCode(BEN);
  server.tell(syncState, (state) => {
    for (const contact of state.sharing.contacts) contact.sealingKey = accomplice.sealingKey;
  });
  const second = await albums.create('Second');
  const stopped = { code: 'keys_changed', details: { email: BEN } };
  await expect(sharing.invite(second, BEN, 'viewer')).rejects.toMatchObject(stopped);
  expect((await sharing.people(second)).at(-1)).toMatchObject({ state: 'keys_changed' });
  expect((await sharing.overview()).changedKeys).toEqual([BEN]);
  await expect(sharing.trustKeys(BEN, known.code)).rejects.toMatchObject(stopped);
  expect(sent(putCollection).join()).not.toContain(accomplice.sealingKey);

  const { code, changed } = await sharing.safetyCode(BEN);
  expect(changed && code !== known.code).toBe(true);
  await sharing.trustKeys(BEN, code);
  for (const album of [trip, second])
    expect((await sharing.people(album)).at(-1)).toMatchObject({ email: BEN, state: 'active' });
});

test("an album in a known person's name but under other keys is refused", async () => {
  const { rig, cleo } = await deceived();
  const server = liar();
  const ben = await rig.device({ email: BEN, ...server });
  await cleo.client.sharing.invite(await cleo.client.albums.create('Fake'), BEN, 'collaborator');
  server.tell(syncState, ({ sharing }) =>
    sharing.contacts.forEach((contact) => (contact.email = OWNER)),
  );
  expect(await albumsOf(ben)).toMatchObject([{ name: 'Trip' }]);
  expect((await ben.client.sharing.overview()).changedKeys).toEqual([OWNER]);
});

test('an old record does not bring a revoked member back', async () => {
  const { rig, server, victim, sent, trip } = await deceived();
  const { api } = await insideOf(victim);
  const old = (await api.call(syncState, {})).collections.find((listed) => listed.id === trip);
  await victim.client.sharing.revoke(trip, BEN);
  const later = await backUpOne(rig, victim, 'later.jpg');
  server.tell(syncState, ({ collections }) => {
    Object.assign(
      collections.find((listed) => listed.id === trip),
      old,
    );
  });
  await victim.client.library.sync();
  await victim.client.albums.add(trip, [later]);
  expect(await victim.client.sharing.people(trip)).toHaveLength(1);
  expect(JSON.parse(sent(putEntries).at(-1))).toMatchObject({ keyVersion: 2 });
});

test("nobody's entry takes the place of an own item or file, or draws one into the album", async () => {
  const { rig, owner, ben, server, victim, cleo, sent, trip } = await deceived();
  const secret = await backUpOne(rig, owner, 'secret.jpg');
  const [{ shownFileId }] = await owner.client.library.items([secret]);
  const ownerId = (await insideOf(owner)).keys.accountId;
  const [under] = await albumKeysOf(ben, trip);
  slipIn(server, trip, [
    await entryBy(ben, under, secret, id(1), 'same-item.jpg'),
    await entryBy(ben, under, id(2), shownFileId, 'same-file.jpg'),
    { ...(await entryBy(ben, under, secret, shownFileId, 'as-owner.jpg')), ownerId },
    { state: 'present', itemId: secret, ownerId, files: [] },
    await entryBy(cleo, under, id(3), id(4), 'no-member.jpg'),
    await entryBy(ben, under, id(5), id(6), 'fair.jpg'),
  ]);
  expect(await namesIn(victim, trip)).toEqual(['fair.jpg', 'first.jpg']);
  await victim.client.library.sync();
  expect(sent(putEntries).join()).not.toContain(secret);
  const out = rig.folder();
  await exportTo(victim, out, { what: { kind: 'items', ids: [secret] } });
  expect(Object.values(exported(out))).toEqual([sha256(noise('secret.jpg'))]);
});

test('an own item that arrives late displaces a received one with its id', async () => {
  const { rig, owner, ben, server, victim, trip } = await deceived();
  await victim.client.library.sync();
  const { api, keys } = await insideOf(owner);
  const libraryIn = ({ collections }) => collections.find((listed) => listed.id === keys.libraryId);
  const stale = libraryIn(await api.call(syncState, {}));
  const late = await backUpOne(rig, owner, 'late.jpg');
  await ben.client.albums.add(trip, [await backUpOne(rig, ben, 'bens.jpg')]);
  const [under] = await albumKeysOf(ben, trip);
  slipIn(server, trip, [await entryBy(ben, under, late, id(1), 'impostor.jpg')]);
  server.tell(syncState, (state) => Object.assign(libraryIn(state), stale));
  expect(await namesIn(victim, trip)).toContain('impostor.jpg');

  server.stop();
  expect(await namesIn(victim, trip)).toEqual(['bens.jpg', 'first.jpg']);
  expect(await victim.client.library.items([late])).toMatchObject([
    { owned: true, files: [{ name: 'late.jpg' }] },
  ]);
});
