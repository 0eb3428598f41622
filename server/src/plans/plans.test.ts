import * as api from '@keepsake/protocol';
import { expect, test } from 'vitest';
import { firstAccountLink } from '../account/index.ts';
import { Person, outcome, serverForTest } from '../account/testing/person.ts';
import { setPlan } from '../admin/plans.ts';
import { DAY } from '../clock.ts';
import { RawFile } from '../testing/raw-device.ts';
import { setUp } from '../testing/set-up.ts';

const KB = 1024;
const GB = KB ** 3;

test('a private server offers three plans and grants one, however its name is typed', async () => {
  const { server, owner } = await setUp();
  const { plans } = await owner.call(api.listPlans, {});
  expect(plans.map(({ id }) => id)).toEqual(['50GB', '200GB', '2TB']);
  expect(await outcome(owner.call(api.purchasePlan, { planId: '9TB' }))).toBe('unknown_plan');
  await server.setQuota(owner.email, KB);
  expect(await owner.call(api.purchasePlan, { planId: ' 200 gb' })).toMatchObject({
    plan: { id: '200GB', isPaid: true },
    status: 'active',
    renewsAt: null,
  });
  expect(await owner.usage()).toMatchObject({ quotaBytes: 200 * GB });
  await setPlan(server.context, owner.email, { planId: 'Free' });
  expect(await owner.usage()).toMatchObject({ quotaBytes: 10 * GB });
});

test('a plan that ends works through its grace, then falls back and loses nothing', async () => {
  const { server, owner } = await setUp({ settings: { freeQuotaBytes: KB, planBytes: [9 * KB] } });
  await setPlan(server.context, owner.email, { planId: '9KB', until: server.clock.now() + DAY });
  const files = [new RawFile(2 * KB), new RawFile(2 * KB)];
  async function statusAfter(days: number): Promise<string> {
    server.clock.advance(days * DAY);
    await server.runJobs();
    return (await owner.call(api.readEntitlement, {})).status;
  }

  expect(await statusAfter(0.5)).toBe('active');
  expect(await statusAfter(1)).toBe('grace');
  expect(await statusAfter(13)).toBe('grace');
  expect(await owner.store(...files)).toEqual(['stored', 'stored']);
  expect(await statusAfter(1)).toBe('expired');
  expect(await owner.store(new RawFile(1))).toEqual(['quota_exceeded']);
  expect(await owner.checkAll(files)).toEqual(['exact', 'exact']);
  await owner.purge(...files);
  expect(await owner.store(new RawFile(KB))).toEqual(['stored']);
});

test('a public server refuses purchases, and gives its first account the largest plan', async () => {
  const settings = { publicUrl: 'https://photos.example.org', planBytes: [500 * GB, 20 * GB] };
  const server = await serverForTest({ settings });
  const code = /invite=([\w-]+)/.exec((await firstAccountLink(server.context))!)![1];
  const first = await Person.signUp(server, 'operator@example.com', code);
  expect(await outcome(first.call(api.purchasePlan, { planId: '20GB' }))).toBe('purchase_refused');
  expect(await first.call(api.readEntitlement, {})).toMatchObject({
    plan: { id: '500GB' },
    status: 'active',
    canPurchase: false,
  });
});
