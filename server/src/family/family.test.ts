import * as api from '@keepsake/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { createInvitation } from '../account/invitations.ts';
import { startMailbox } from '../account/testing/mailbox.ts';
import { Person, outcome, serverForTest, tally } from '../account/testing/person.ts';
import { setPlan } from '../admin/plans.ts';
import { RawDevice, RawFile, outcomes } from '../testing/raw-device.ts';
import { setUp } from '../testing/set-up.ts';
import type { StandInOptions } from '../testing/stand-in.ts';
import { admit, invite } from './testing/family.ts';

const KB = 1024;

async function familyOf(size: number) {
  const settings = { freeQuotaBytes: 30 * KB, planBytes: [100 * KB] };
  const { server, owner: admin } = await setUp({ settings });
  await admin.call(api.purchasePlan, { planId: '100KB' });
  const members: RawDevice[] = [];
  while (members.length < size) {
    const member = await RawDevice.signUp(server.url);
    await admit(admin, member, member.email);
    members.push(member);
  }
  return { server, admin, members, member: members[0]! };
}

async function publicServer(settings: StandInOptions['settings'] = {}) {
  const publicUrl = 'https://photos.example.org';
  const server = await serverForTest({ settings: { publicUrl, ...settings } });
  const { code } = await createInvitation(server.context, null);
  return { server, admin: await Person.signUp(server, 'admin@example.com', code) };
}

test('of many invitations at once, only as many pass as there are places', async () => {
  const { admin } = await familyOf(2);
  const emails = Array.from({ length: 12 }, (_, index) => `guest${index}@example.com`);
  const invite = (email: string) => admin.call(api.inviteToFamily, { email });
  expect(await tally(emails.map(invite))).toEqual({ ok: 3, family_full: 9 });

  const [open] = (await admin.call(api.readFamily, {})).family!.invited;
  expect(await outcome(invite(` ${open!.email.toUpperCase()} `))).toBe('ok');
  expect(await outcome(invite(admin.email))).toBe('already_a_member');
  expect(await outcome(invite('late@example.com'))).toBe('family_full');
  await admin.call(api.dropFamilyInvitation, { id: open!.id });
  expect(await outcome(invite('late@example.com'))).toBe('ok');
});

test('members who upload at once fill the one quota exactly', async () => {
  const { admin, members } = await familyOf(5);
  const everyone = [admin, ...members];
  for (let round = 0; round < 5; round++) {
    const starts = everyone.map((device) => ({ device, file: new RawFile(50 * KB) }));
    const results = await Promise.all(
      starts.map(({ device, file }) => device.send({ create: [file] })),
    );
    expect(outcomes(results.flat()).filter((state) => state === 'open')).toHaveLength(2);
    for (const { device, file } of starts) await device.call(api.cancelUploads, { ids: [file.id] });
  }
  const stores = everyone.flatMap((device) =>
    [1, 2, 3].map(() => device.store(new RawFile(10 * KB))),
  );
  expect((await Promise.all(stores)).flat().filter((state) => state === 'stored')).toHaveLength(10);
  for (const device of everyone) {
    expect(await device.usage()).toEqual({
      usedBytes: 100 * KB,
      reservedBytes: 0,
      quotaBytes: 100 * KB,
    });
  }
});

test('one who is removed keeps every file, and takes its bytes along', async () => {
  const { admin, member } = await familyOf(1);
  const file = new RawFile(80 * KB);
  expect(await member.store(file)).toEqual(['stored']);
  expect(await admin.store(new RawFile(30 * KB))).toEqual(['quota_exceeded']);

  await admin.call(api.removeFromFamily, { email: member.email });
  expect(await admin.store(new RawFile(30 * KB))).toEqual(['stored']);
  expect(await member.usage()).toMatchObject({ usedBytes: 80 * KB, quotaBytes: 30 * KB });
  expect(await member.check(file)).toBe('exact');

  const id = await invite(admin, member.email);
  expect(await outcome(member.call(api.joinFamily, { id }))).toBe('family_storage_full');
  await member.purge(file);
  await member.call(api.joinFamily, { id });
  await member.call(api.leaveFamily, {});
  expect((await admin.call(api.readFamily, {})).family!.members).toHaveLength(1);
});

test('when the plan expires, members can only read and delete until they take their own', async () => {
  const { server, admin, members } = await familyOf(2);
  const [member, patient] = members as [RawDevice, RawDevice];
  const [kept, deleted] = [new RawFile(KB), new RawFile(KB)];
  const outsider = await RawDevice.signUp(server.url);
  const id = await invite(admin, outsider.email);
  await setPlan(server.context, admin.email, { planId: '100KB', status: 'grace' });
  expect(await member.store(kept, deleted)).toEqual(['stored', 'stored']);

  await setPlan(server.context, admin.email, { planId: '100KB', status: 'expired' });
  expect(await member.call(api.readEntitlement, {})).toMatchObject({
    status: 'expired',
    isReadOnly: true,
  });
  expect(await member.store(new RawFile(1))).toEqual(['quota_exceeded']);
  expect(await member.check(kept)).toBe('exact');
  await member.purge(deleted);
  expect(await member.usage()).toMatchObject({ usedBytes: KB });
  expect(await admin.store(new RawFile(30 * KB))).toEqual(['stored']);
  expect(await outcome(outsider.call(api.joinFamily, { id }))).toBe('family_lapsed');
  expect(await outcome(invite(admin, 'new@example.com'))).toBe('paid_plan_required');

  expect(await member.call(api.purchasePlan, { planId: '100KB' })).toMatchObject({
    familyRole: null,
    isReadOnly: false,
  });
  expect(await member.store(new RawFile(99 * KB))).toEqual(['stored']);
  await admin.call(api.purchasePlan, { planId: '100KB' });
  expect(await patient.store(new RawFile(70 * KB))).toEqual(['stored']);
});

test('an account joins one family, even when it accepts two at once', async () => {
  const { server, admin } = await familyOf(0);
  const [other, guest] = [await RawDevice.signUp(server.url), await RawDevice.signUp(server.url)];
  await other.call(api.purchasePlan, { planId: '100KB' });
  const ids = [await invite(admin, guest.email), await invite(other, guest.email)];
  const joins = ids.map((id) => guest.call(api.joinFamily, { id }));
  expect(await tally(joins)).toEqual({ ok: 1, already_in_family: 1 });

  await guest.call(api.leaveFamily, {});
  const [toOther, toAdmin] = [await invite(admin, other.email), await invite(other, admin.email)];
  const crossed = [
    other.call(api.joinFamily, { id: toOther }),
    admin.call(api.joinFamily, { id: toAdmin }),
  ];
  expect(await tally(crossed)).toEqual({ ok: 1, invitation_gone: 1 });
});

test("on a public server, a family's invitation lets its address sign up, until it is withdrawn", async () => {
  const { server, admin } = await publicServer();
  const { signUp } = await admin.call(api.inviteToFamily, { email: 'kin@example.com' });
  expect(await outcome(Person.signUp(server, 'other@example.com', signUp!.code))).toBe(
    'wrong_invitation',
  );
  const kin = await Person.signUp(server, 'kin@example.com', signUp!.code);
  expect(await kin.call(api.readEntitlement, {})).toMatchObject({ plan: { id: 'free' } });
  const { invitations } = await kin.call(api.readFamily, {});
  await kin.call(api.joinFamily, { id: invitations[0]!.id });
  expect(await kin.call(api.readEntitlement, {})).toMatchObject({ plan: { id: '2TB' } });

  const email = 'former@example.com';
  const sent = await admin.call(api.inviteToFamily, { email });
  await admin.call(api.dropFamilyInvitation, { id: await invite(admin, email) });
  expect(await outcome(Person.signUp(server, email, sent.signUp!.code))).toBe('wrong_invitation');

  const again = Array.from({ length: 20 }, () => admin.call(api.inviteToFamily, { email }));
  expect(await tally(again)).toEqual({ ok: 17, too_many_attempts: 3 });
});

test('with mail, the code goes to the address alone, and an unconfirmed one receives nothing', async () => {
  const { mails, smtp, close } = await startMailbox();
  onTestFinished(close);
  const { server, admin } = await publicServer({ smtp });
  const email = 'kin@example.com';
  const codeIn = (subject: string, pattern: RegExp) =>
    pattern.exec(
      mails.findLast((mail) => mail.to === email && mail.text.includes(subject))!.text,
    )![1]!;
  expect(await admin.call(api.inviteToFamily, { email })).toEqual({ mail: 'sent', signUp: null });
  const kin = await Person.signUp(server, email, codeIn('family plan', /invite=([\w-]+)/));

  const { id } = (await admin.call(api.readFamily, {})).family!.invited[0]!;
  expect((await kin.call(api.readFamily, {})).invitations).toEqual([]);
  expect(await outcome(kin.call(api.joinFamily, { id }))).toBe('address_unconfirmed');
  await kin.call(api.sendAddressCode, {});
  await kin.call(api.confirmAddress, {
    code: codeIn('Confirm', /^([0-9A-Z]{4}-[0-9A-Z]{4})\s*$/m),
  });
  expect((await kin.call(api.readFamily, {})).invitations).toMatchObject([{ id }]);
  await kin.call(api.joinFamily, { id });

  await close();
  expect(await admin.call(api.inviteToFamily, { email: 'late@example.com' })).toEqual({
    mail: 'failed',
    signUp: null,
  });
});
