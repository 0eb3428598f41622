import * as api from '@keepsake/protocol';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { eraseAccount } from '../recovery/erase.ts';
import { RawDevice, RawFile, itemState, newId, noise } from '../testing/raw-device.ts';
import { startStandIn, type StandIn } from '../testing/stand-in.ts';

const CALLERS = [
  'owner',
  'collaborator',
  'viewer',
  'revoked',
  'left',
  'partner',
  'stranger',
] as const;

let server: StandIn;
let people: Record<(typeof CALLERS)[number], RawDevice>;
let roll: string;

function member({ accountId: id }: RawDevice, role: 'viewer' | 'collaborator') {
  return { id, role, sealingKey: noise(32), signingKey: noise(32), key: noise(80) };
}

async function stored(device: RawDevice, collectionId?: string, keyVersion = 2) {
  const file = new RawFile(100);
  await device.store(file);
  if (collectionId) await device.addTo(collectionId, [file], keyVersion);
  return file;
}

function comment(collectionId: string, itemId: string, keyVersion = 2) {
  return { id: newId(), collectionId, itemId, keyVersion, record: noise(60), signature: noise(64) };
}

/** A new album of the owner's, with one of everything, from which one member was revoked. */
async function newAlbum() {
  const { owner, collaborator, viewer, revoked, left } = people;
  const members = [
    member(collaborator, 'collaborator'),
    member(viewer, 'viewer'),
    member(left, 'collaborator'),
  ];
  const id = await owner.putCollection({ members: [...members, member(revoked, 'collaborator')] });
  await owner.putCollection({ id, members, revision: 2, keyVersion: 2 }, 1);
  await left.call(api.leaveCollection, { collectionId: id });
  const [photo, hidden] = [await stored(owner, id), await stored(owner, id)];
  const items = [{ id: hidden.itemId, replaces: 1, ...itemState(2, { hidden: true }) }];
  await owner.call(api.updateItems, { items });
  return { id, photo, hidden, contributed: await stored(collaborator, id) };
}

beforeAll(async () => {
  server = await startStandIn();
  const devices = await Promise.all(CALLERS.map(() => RawDevice.signUp(server.url)));
  people = Object.fromEntries(CALLERS.map((name, n) => [name, devices[n]])) as typeof people;
  const members = [member(people.partner, 'viewer')];
  roll = await people.owner.putCollection({ type: 'partner', members });
  await people.partner.call(api.acceptPartner, { collectionId: roll });
});
afterAll(() => server.close());

type Album = Awaited<ReturnType<typeof newAlbum>>;
type Attempt = (caller: RawDevice, album: Album) => Promise<unknown>;

const gets = async (caller: RawDevice, file: RawFile) => (await caller.check(file)) === 'exact';
const lists = async (caller: RawDevice, id: string, { itemId }: RawFile) =>
  (await caller.changes(id)).some((entry) => entry.itemId === itemId && entry.state === 'present');
const MEMBERS = 'owner collaborator viewer';

/** What each caller tries, and who succeeds. An attempt fails by throwing, or by giving false. */
const TABLE: [string, string, Attempt][] = [
  [
    'see the album',
    MEMBERS,
    async (caller, { id }) =>
      (await caller.call(api.syncState, {})).collections.some((c) => c.id === id),
  ],
  ['list a photo', MEMBERS, (caller, { id, photo }) => lists(caller, id, photo)],
  ['download a photo', MEMBERS, (caller, { photo }) => gets(caller, photo)],
  ["download a collaborator's photo", MEMBERS, (caller, album) => gets(caller, album.contributed)],
  ['list a hidden photo', 'owner', (caller, { id, hidden }) => lists(caller, id, hidden)],
  ['download a hidden photo', 'owner', (caller, { hidden }) => gets(caller, hidden)],
  [
    'download a photo outside the album',
    'owner',
    async (caller) => gets(caller, await stored(people.owner)),
  ],
  ["list the owner's library", 'owner', (caller) => caller.changes(people.owner.libraryId)],
  ['add a photo', 'owner collaborator', (caller, { id }) => stored(caller, id)],
  ['add under the old key', '', (caller, { id }) => stored(caller, id, 1)],
  [
    "put the owner's photo in an album of their own",
    'owner',
    async (caller, { photo }) =>
      (await caller.addTo(await caller.putCollection(), [photo])).length === 0,
  ],
  [
    "remove the owner's photo",
    'owner',
    async (caller, { id }) =>
      caller.call(api.removeEntries, {
        collectionId: id,
        itemIds: [(await stored(people.owner, id)).itemId],
      }),
  ],
  [
    "remove the collaborator's photo",
    'owner collaborator',
    async (caller, { id }) =>
      caller.call(api.removeEntries, {
        collectionId: id,
        itemIds: [(await stored(people.collaborator, id)).itemId],
      }),
  ],
  [
    "trash the collaborator's photo",
    'collaborator',
    async (caller, { id }) => {
      const file = await stored(people.collaborator, id);
      await caller.trash(file);
      return !(await lists(people.owner, id, file)) && !(await gets(people.owner, file));
    },
  ],
  [
    'comment',
    'owner collaborator',
    (caller, { id, photo }) => caller.call(api.addComment, comment(id, photo.itemId)),
  ],
  [
    'comment on a hidden photo',
    'owner',
    (caller, { id, hidden }) => caller.call(api.addComment, comment(id, hidden.itemId)),
  ],
  [
    "delete the collaborator's comment",
    'collaborator',
    async (caller, { id, photo }) => {
      const theirs = comment(id, photo.itemId);
      await people.collaborator.call(api.addComment, theirs);
      await caller.call(api.deleteComment, { id: theirs.id });
      return !JSON.stringify(await people.owner.changes(id)).includes(theirs.id);
    },
  ],
  [
    'change the record',
    'owner',
    async (caller) => {
      const id = await people.owner.putCollection({
        members: [member(people.collaborator, 'collaborator')],
      });
      await caller.putCollection({ id, revision: 2 }, 1);
    },
  ],
  [
    'join by accepting',
    '',
    (caller, { id }) => caller.call(api.acceptPartner, { collectionId: id }),
  ],
  [
    "download the partner's photos",
    'owner partner',
    async (caller) => gets(caller, await stored(people.owner, roll, 1)),
  ],
  ["add to the partner's photos", 'owner', (caller) => stored(caller, roll, 1)],
];

test.each(TABLE)('who can %s: %s', async (_, allowed, attempt) => {
  const album = await newAlbum();
  const able: string[] = [];
  for (const name of CALLERS) {
    const result = await attempt(people[name], album).catch((error) => {
      expect(['not_found', 'forbidden', 'stale_key', 'conflict']).toContain(error.code);
      return false;
    });
    if (result !== false) able.push(name);
  }
  expect(able.join(' ')).toBe(allowed);
});

test("a refresh brings back no item that was removed, and is all that a viewer's own items need", async () => {
  const { owner, collaborator } = people;
  const { id, contributed } = await newAlbum();
  await owner.putCollection(
    { id, members: [member(collaborator, 'viewer')], revision: 3, keyVersion: 2 },
    2,
  );
  const entries = [
    { itemId: contributed.itemId, wraps: [{ fileId: contributed.id, wrap: noise(72) }] },
  ];
  const refresh = () =>
    collaborator.call(api.putEntries, { collectionId: id, keyVersion: 2, refresh: true, entries });
  expect(await refresh()).toEqual({ missing: [] });
  await owner.call(api.removeEntries, { collectionId: id, itemIds: [contributed.itemId] });
  expect(await refresh()).toEqual({ missing: [contributed.itemId] });
  expect(await lists(owner, id, contributed)).toBe(false);
});

test("erasing a member's account tells the others that its items, comments and membership are gone", async () => {
  const { owner } = people;
  const leaver = await RawDevice.signUp(server.url);
  const id = await owner.putCollection({ members: [member(leaver, 'collaborator')] });
  const [photo, theirs] = [await stored(owner, id, 1), await stored(leaver, id, 1)];
  await leaver.call(api.addComment, comment(id, photo.itemId, 1));
  const since = (await owner.changes(id)).at(-1)!.changedAt;
  await eraseAccount(server.context, leaver.accountId);
  const changes = await owner.changes(id, since);
  expect(changes).toMatchObject([
    { itemId: photo.itemId, state: 'present' },
    { itemId: theirs.itemId, state: 'removed' },
  ]);
  expect(changes[0]).not.toHaveProperty('comments');
  const { sharing } = await owner.call(api.syncState, {});
  expect(sharing.left).toContainEqual({ collectionId: id, memberId: leaver.accountId });
});
