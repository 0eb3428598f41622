import * as api from '@keepsake/protocol';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { admit, invite } from '../family/testing/family.ts';
import { RawDevice, RawFile } from '../testing/raw-device.ts';
import { copiesOf, setUp, temporaryFolder } from '../testing/set-up.ts';
import type { StandIn } from '../testing/stand-in.ts';
import { outcome } from './testing/person.ts';

async function deleteAccount(device: RawDevice): Promise<void> {
  const proved = await device.call(api.prove, { loginKey: device.password.loginKey });
  await device.call(api.deleteAccount, { ticket: (proved as api.Proved).ticket });
}

/** The tables that name the account anywhere. */
async function tablesNaming({ context: { db } }: StandIn, device: RawDevice): Promise<string[]> {
  const names: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    if (JSON.stringify(rows).includes(device.accountId)) names.push(name);
  }
  return names;
}

test("deleting an admin ends the family, and removes every row and byte but the members'", async () => {
  const locations = [temporaryFolder(), temporaryFolder(), temporaryFolder()];
  const { server, owner } = await setUp({ settings: { locations } });
  const [member, invited] = [
    await RawDevice.signUp(server.url),
    await RawDevice.signUp(server.url),
  ];
  await owner.call(api.purchasePlan, { planId: '50GB' });
  await admit(owner, member, member.email);
  await invite(owner, invited.email);
  const [stored, unfinished, members] = [new RawFile(900), new RawFile(900), new RawFile(700)];
  await owner.store(stored);
  await owner.addTo(await owner.putCollection(), [stored]);
  await owner.send({ create: [unfinished], runs: [[unfinished, unfinished.whole]] });
  await member.store(members);
  await server.context.upkeep.run();
  expect(await copiesOf(server, stored)).toBe(3);
  const otherSession = owner.token;
  await owner.logIn();

  const ticket = 'A'.repeat(43);
  expect(await outcome(owner.call(api.deleteAccount, { ticket }))).toBe('proof_required');
  expect(await owner.check(stored)).toBe('exact');
  await deleteAccount(owner);

  expect(await outcome(owner.usage())).toBe('unauthorized');
  owner.token = otherSession;
  expect(await outcome(owner.usage())).toBe('unauthorized');
  expect(await outcome(owner.logIn())).toBe('wrong_credentials');
  for (const device of [member, invited]) {
    expect(await device.call(api.readFamily, {})).toEqual({ family: null, invitations: [] });
  }
  expect(await member.usage()).toMatchObject({ usedBytes: 700, quotaBytes: api.FREE_QUOTA_BYTES });
  expect(await member.store(new RawFile(1))).toEqual(['stored']);

  await server.runJobs();
  expect(
    await Promise.all([stored, unfinished, members].map((file) => copiesOf(server, file))),
  ).toEqual([0, 0, 3]);
  expect(await member.check(members)).toBe('exact');
  expect(await tablesNaming(server, owner)).toEqual(['erased_accounts']);
});

test('deleting a member or an invited account gives the family its room and its place back', async () => {
  const { server, owner } = await setUp();
  const [member, invited] = [
    await RawDevice.signUp(server.url),
    await RawDevice.signUp(server.url),
  ];
  await owner.call(api.purchasePlan, { planId: '50GB' });
  await admit(owner, member, member.email);
  await invite(owner, invited.email);
  await member.store(new RawFile(700));

  await Promise.all([deleteAccount(member), deleteAccount(invited)]);
  expect(await owner.usage()).toMatchObject({ usedBytes: 0 });
  expect((await owner.call(api.readFamily, {})).family).toMatchObject({
    members: [{ email: owner.email }],
    invited: [],
  });
});
