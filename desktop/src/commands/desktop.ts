import type { Command } from 'commander';

export function register(program: Command): void {
  program
    .command('desktop')
    .description('open the desktop app, which goes on backing up when its window closes')
    .option('--no-window', 'only back up, as when the computer starts')
    .action(async (options: { window: boolean }) => {
      const { runDesktop } = await import('../window/run.ts');
      await runDesktop(options);
    });
}
