import { Option, type Command } from 'commander';
import type { ExportOptions } from './run.ts';

export function register(program: Command): void {
  program
    .command('export')
    .description('write every original to a folder, verified; run it again to add what is missing')
    .argument('<dir>', 'the folder, which is made if need be')
    .option('--watch', 'keep the folder up to date until stopped')
    .option('--hidden', 'include hidden items, under Hidden/; needs the password')
    .option('--recheck', 'read every file already in the folder, even one that looks untouched')
    .option('--item <id...>', 'export only these items, by their ids from `keepsake list`')
    .addOption(new Option('--album <album>', 'export one album, by name or id').conflicts('item'))
    .action(async (dir: string, options: ExportOptions, command: Command) => {
      const { exportTo } = await import('./run.ts');
      await exportTo(dir, options, command);
    });
}
