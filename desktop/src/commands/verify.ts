import type { Command } from 'commander';
import { withDevice } from '../cli/device.ts';
import { EXIT } from '../cli/failure.ts';
import { counted, printResult, safe } from '../cli/output.ts';
import { createProgress } from '../cli/progress.ts';

const HOW_TO_REPAIR = 'To repair them, run `keepsake backup` on a device that still has the files.';

async function verify(_options: object, command: Command): Promise<void> {
  const progress = await createProgress();
  const report = await withDevice(({ client, engine }) => {
    engine.subscribe(({ topic, payload }) => {
      if (topic !== 'verify') return;
      progress.update(
        payload.checked / payload.total,
        `${payload.checked} of ${payload.total} items`,
      );
    });
    return client.verify.run();
  }).finally(() => progress.stop());

  const { checked, damaged, repaired } = report;
  const verdict =
    damaged.length > 0 ? `${damaged.length} damaged. ${HOW_TO_REPAIR}` : 'all intact.';
  printResult(command, report, () => [
    ...repaired.map(({ id, name }) => `Repaired ${id}  ${safe(name)}`),
    ...damaged.map(({ id, name }) => `Damaged  ${id}  ${safe(name)}`),
    `Checked ${counted(checked, 'item')}: ${verdict}`,
  ]);
  if (damaged.length > 0) process.exitCode = EXIT.partial;
}

export function register(program: Command): void {
  program
    .command('verify')
    .description('download, decrypt and check everything, and repair what this device can')
    .action(verify);
}
