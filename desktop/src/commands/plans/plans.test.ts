import { join } from 'node:path';
import { serve } from '@keepsake/server/testing/processes';
import { RawDevice } from '@keepsake/server/testing/raw-device';
import { inviteToFamily, purchasePlan } from '@keepsake/protocol';
import { expect, test } from 'vitest';
import { Computer } from '../../testing/command.ts';
import { temporaryFolder } from '../../testing/folders.ts';

test('a script buys a plan, runs a family, joins another, and deletes the account', async () => {
  const storage = ['--data', join(temporaryFolder(), 'data'), '--plans', '20GB, 1.5 tb'];
  const server = await serve([...storage, '--support-email', 'help@example.org']);
  const computer = new Computer();
  const email = 'ada@example.com';
  await computer.json(['signup', '--server', server.url, '--email', email]);

  const unknown = await computer.run('plan', 'buy', '7GB');
  expect(unknown).toMatchObject({ status: 1, stderr: expect.stringContaining('20GB, 1536GB') });
  expect(await computer.json(['plan', 'buy', '20gb'])).toMatchObject({ plan: { id: '20GB' } });
  await computer.json(['family', 'invite', 'Kin@Example.com']);
  expect((await computer.run('family')).stdout).toContain('kin@example.com  invited');

  const relative = await RawDevice.signUp(server.url);
  await relative.call(purchasePlan, { planId: '20GB' });
  await relative.call(inviteToFamily, { email });
  expect(await computer.json(['family', 'accept', relative.email])).toMatchObject({
    family: { role: 'member' },
  });

  const grant = ['admin', 'plan', relative.email, '1536GB', ...storage];
  expect(await computer.run(...grant, '--until', '2030-02-30')).toMatchObject({ status: 2 });
  await computer.json([...grant, '--status', 'grace']);
  expect((await computer.run('plan')).stdout).toMatch(
    /1\.5 TB \(the family's\), ended on .* grace/,
  );
  expect(await computer.json(['support'])).toEqual({ supportEmail: 'help@example.org' });

  expect(await computer.run('delete-account')).toMatchObject({ status: 2 });
  await computer.json(['delete-account', '--yes']);
  expect(await computer.json(['admin', 'accounts', ...storage])).toMatchObject([
    { email: relative.email, plan: '1536GB', status: 'grace' },
  ]);
});
