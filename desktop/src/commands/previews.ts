import type { Command } from 'commander';
import { withDevice } from '../cli/device.ts';
import { EXIT } from '../cli/failure.ts';
import { counted, printResult } from '../cli/output.ts';
import { createProgress } from '../cli/progress.ts';
import { makePreviews } from './backup/previews.ts';

export function register(program: Command): void {
  program
    .command('previews')
    .description('make the thumbnails that the library lacks')
    .action((_options: object, command: Command) =>
      withDevice(async (device) => {
        await device.client.library.sync();
        const report = await makePreviews(device, await createProgress());
        const { made, undecodable, failed } = report;
        printResult(command, report, () => [
          `Made ${counted(made, 'preview')}.`,
          ...(undecodable > 0
            ? [`This computer cannot decode ${counted(undecodable, 'item')}.`]
            : []),
          ...(failed > 0 ? [`${counted(failed, 'item')} could not be read this time.`] : []),
        ]);
        if (failed > 0) process.exitCode = EXIT.partial;
      }),
    );
}
