import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as api from '@keepsake/protocol';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Person, connect, outcome } from '../account/testing/person.ts';
import { ROUTE_TABLE } from '../account/testing/route-table.ts';
import { buildWorld, type World } from '../account/testing/world.ts';
import { startStandIn, type StandIn } from '../testing/stand-in.ts';
import { admit, invite } from './testing/family.ts';
import { PLAN_ROWS } from './testing/route-rows.ts';

let folder: string;
let server: StandIn;
let world: World;
let invitationId: string;
const people = {} as Record<'admin' | 'member' | 'invited' | 'stranger', Person>;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'keepsake-family-'));
  server = await startStandIn({ recordBodies: true });
  server.clock.set(Date.now());
  world = await buildWorld(server, folder);
  for (const role of ['admin', 'member', 'invited'] as const) {
    people[role] = await Person.signUp(server, `family-${role}@example.com`);
  }
  people.stranger = world.stranger;
  await people.admin.call(api.purchasePlan, { planId: '50GB' });
  await admit(people.admin, world.owner, world.owned.email);
  await admit(people.admin, people.member, people.member.form.email);
  invitationId = await invite(people.admin, people.invited.form.email);
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true, force: true });
});

const overview = (role: keyof typeof people) => people[role].call(api.readFamily, {});

const strangersRows = ROUTE_TABLE.filter(
  (row) => row.route.access === 'session' && row.route !== api.logOut && !PLAN_ROWS.includes(row),
);

describe.each(['admin', 'member'] as const)("the %s of the owner's family", (role) => {
  test.each(strangersRows)('is a stranger to $route.path', async ({ route, input, stranger }) => {
    const client = connect(server, people[role].token);
    const own = route === api.removePasskey && { strangersTicket: await people[role].ticket() };
    const sent = input({ ...world.owned, ...own });
    const call =
      route.frame === 'reply'
        ? client.download(route, sent).then(({ header }) => header)
        : client.call(route, sent);
    const reply = await call.catch((error) => error.code);
    // The shared figures are the one thing that differs.
    expect({ reply }).toMatchObject({
      reply: route === api.syncState ? { collections: [] } : stranger,
    });
  });
});

test("only the admin sees other members' usage and the open invitations", async () => {
  expect((await overview('admin')).family).toMatchObject({
    members: [
      { usedBytes: 0 },
      { usedBytes: 0 },
      { email: world.owned.email, usedBytes: expect.toSatisfy(Boolean) },
    ],
    invited: [{ id: invitationId }],
  });
  expect((await overview('member')).family).toEqual({
    role: 'member',
    adminEmail: people.admin.form.email,
    members: [{ email: people.member.form.email, usedBytes: 0 }],
    invited: [],
  });
  expect(await overview('invited')).toMatchObject({ family: null, invitations: [{}] });
  expect(await overview('stranger')).toEqual({ family: null, invitations: [] });
});

test.each(['member', 'invited', 'stranger'] as const)(
  'the %s cannot run the family',
  async (role) => {
    const before = await overview('admin');
    const person = people[role];
    const email = 'someone@example.com';
    expect(await outcome(person.call(api.inviteToFamily, { email }))).toBe('paid_plan_required');
    for (const email of [world.owned.email, people.admin.form.email]) {
      expect(await outcome(person.call(api.removeFromFamily, { email }))).toBe('not_found');
    }
    if (role !== 'invited') {
      expect(await outcome(person.call(api.joinFamily, { id: invitationId }))).toBe(
        'invitation_gone',
      );
      await person.call(api.dropFamilyInvitation, { id: invitationId });
    }
    expect(await overview('admin')).toEqual(before);
  },
);

test('the admin can neither leave, nor accept for someone else, nor remove an outsider', async () => {
  const { admin, stranger } = people;
  expect(await outcome(admin.call(api.leaveFamily, {}))).toBe('forbidden');
  expect(await outcome(admin.call(api.joinFamily, { id: invitationId }))).toBe('invitation_gone');
  for (const { email } of [admin.form, stranger.form]) {
    expect(await outcome(admin.call(api.removeFromFamily, { email }))).toBe('not_found');
  }
});
