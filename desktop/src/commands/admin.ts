import { resolve } from 'node:path';
import type { Admin } from '@keepsake/server/admin/index';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { EXIT, UsageError } from '../cli/failure.ts';
import { counted, note, printResult, safe } from '../cli/output.ts';
import { formatSize } from '../cli/sizes.ts';
import { describePlan } from './plans/describe.ts';
import { addModelsCommand } from './search-models.ts';
import { addStorageFlags, nameTheSetting, parseSize, settingsFrom } from './serve/flags.ts';

type Action = (admin: Admin, command: Command) => Promise<void>;

function add(parent: Command, usage: string, description: string, action: Action): Command {
  const command = addStorageFlags(parent.command(usage).description(description));
  return command.action(async () => {
    const { Admin } = await import('@keepsake/server/admin/index');
    try {
      await action(new Admin({ ...settingsFrom(command), logLevel: 'error' }), command);
    } catch (error) {
      nameTheSetting(error);
    }
  });
}

function when(at: number | null | undefined): string {
  return at ? new Date(at).toISOString() : 'never';
}

/** The end of that day, in UTC. */
function parseLastDay(text: string): number {
  const day = text.trim();
  const end = new Date(`${day}T23:59:59.999Z`);
  if (end.toJSON()?.slice(0, 10) !== day) {
    throw new InvalidArgumentError('Give a date such as 2030-12-31.');
  }
  return end.getTime();
}

function addPlanCommands(parent: Command): void {
  add(parent, 'plan <email>', 'grant an account a plan', async (admin, command) => {
    const [email, planId] = command.args as [string, string];
    const { until, status } = command.opts();
    const entitlement = await admin.setPlan(email, { planId, until, status });
    printResult(command, { email, ...entitlement }, () => [
      `${safe(email)}: ${describePlan(entitlement)}`,
    ]);
  })
    .argument('<plan>', 'one of --plans, such as 200GB, or "free"')
    .option(
      '--until <date>',
      'its last day, such as 2030-12-31; then grace, then expiry',
      parseLastDay,
    )
    .addOption(
      new Option('--status <status>', 'put it in this status now')
        .choices(['active', 'grace', 'expired'])
        .conflicts('until'),
    );

  add(
    parent,
    'quota <email>',
    "set an account's storage, whatever its plan",
    async (admin, command) => {
      const [email, size] = [command.args[0]!, command.processedArgs[1] as number | 'plan'];
      const quotaBytes = size === 'plan' ? null : size;
      await admin.setQuota(email, quotaBytes);
      const quota = quotaBytes === null ? "its plan's storage" : formatSize(quotaBytes);
      printResult(command, { email, quotaBytes }, () => `${safe(email)} now has ${quota}.`);
    },
  ).argument('<size>', 'such as 2TB, or "plan" to follow the plan again', (text) =>
    text.toLowerCase() === 'plan' ? 'plan' : parseSize(text),
  );
}

function addAccountCommands(parent: Command): void {
  add(parent, 'accounts', 'list accounts and their usage', async (admin, command) => {
    const accounts = await admin.accounts();
    const width = accounts.reduce((widest, { email }) => Math.max(widest, email.length), 0);
    printResult(command, accounts, () => [
      ...accounts.map(({ email, usedBytes, quotaBytes, plan, status, familyRole }) => {
        const usage = `${formatSize(usedBytes)} of ${formatSize(quotaBytes)}`;
        const facts = [plan, status !== 'active' && status, familyRole && `family ${familyRole}`];
        return `${safe(email).padEnd(width)}  ${usage}  (${facts.filter(Boolean).join(', ')})`;
      }),
      counted(accounts.length, 'account'),
    ]);
  });

  add(parent, 'invite <email>', 'let an address sign up', async (admin, command) => {
    const invitation = await admin.invite(command.args[0]!);
    printResult(command, invitation, () => [
      `Invitation code: ${invitation.code}`,
      ...(invitation.link ? [`Link: ${invitation.link}`] : []),
      invitation.mailed ? 'It has been mailed.' : 'No mail was sent, so pass it on yourself.',
    ]);
  });

  add(parent, 'reset-2fa <email>', "turn off an account's two-factor", async (admin, command) => {
    await admin.resetTwoFactor(command.args[0]!);
    printResult(command, {}, () => 'Two-factor is off, and every device must log in again.');
  });

  add(
    parent,
    'delete-account <email>',
    'delete an account and its photos',
    async (admin, command) => {
      if (!command.opts().yes) throw new UsageError('This cannot be undone. Add --yes to go on.');
      await admin.deleteAccount(command.args[0]!);
      printResult(command, {}, () => 'The account is deleted.');
    },
  ).option('--yes', 'confirm that it is deleted for ever');
}

function addStorageCommands(parent: Command): void {
  add(parent, 'status', 'show each location and what it is behind with', async (admin, command) => {
    const status = await admin.status();
    printResult(command, status, () => [
      ...status.locations.map(
        ({ name, state, toCopy, toRemove }, index) =>
          `${index + 1}. ${safe(name)}: ${state}, ${toCopy} to copy, ${toRemove} to remove`,
      ),
      `Last scrub: ${when(status.lastScrub?.at)}`,
      `Last snapshot: ${when(status.lastSnapshotAt)}`,
      ...status.warnings,
    ]);
  });

  add(parent, 'scrub', 'check every copy, and repair the bad ones', async (admin, command) => {
    const report = await admin.scrub({ force: command.opts().refill });
    const { checked, repaired, lost, unavailable } = report;
    printResult(command, report, () => [
      `Checked ${counted(checked, 'object')}. Copies repaired: ${repaired}. Files lost: ${lost}.`,
    ]);
    for (const name of unavailable) {
      note(`${safe(name)} is not available. Mount it, or add --refill if it is a new disk.`);
    }
    if (lost > 0) note('A device that still has a lost file sends it again on "Check my backup".');
    if (lost > 0 || unavailable.length > 0) process.exitCode = EXIT.partial;
  }).option('--refill', 'fill an empty location even if it is on another disk than before');

  add(
    parent,
    'clean-up',
    'remove old trash, abandoned uploads and orphans now',
    async (admin, command) => {
      await admin.cleanUp();
      printResult(command, {}, () => 'Cleaned up.');
    },
  );
}

function addRecoveryCommands(parent: Command): void {
  add(parent, 'copy <dir>', 'copy the database and the server key', async (admin, command) => {
    const files = await admin.copy(resolve(command.args[0]!));
    printResult(command, { files }, () => files.map((file) => `Wrote ${safe(file)}`));
  });

  add(
    parent,
    'snapshot',
    'send a copy of the database to every location now',
    async (admin, command) => {
      const locations = await admin.snapshot();
      printResult(command, { locations }, () => locations.map((name) => `Sent to ${safe(name)}`));
    },
  );

  add(
    parent,
    'restore',
    'rebuild a lost database from the newest snapshot',
    async (admin, command) => {
      const result = await admin.restore();
      printResult(command, result, () => `Restored the snapshot of ${when(result.snapshotAt)}.`);
      if (result.hasServerKey) return;
      note('Put server.key into the data folder before you serve, or two-factor codes will fail.');
    },
  );

  add(
    parent,
    'restored',
    'declare that the database was put back from a copy',
    async (admin, command) => {
      await admin.markRestored();
      printResult(command, {}, () => 'Devices will log in again, and send what the server lacks.');
    },
  );
}

export function register(program: Command): void {
  const admin = program.command('admin').description('look after a server, also while it runs');
  addAccountCommands(admin);
  addPlanCommands(admin);
  addStorageCommands(admin);
  addRecoveryCommands(admin);
  addModelsCommand(admin);
}
