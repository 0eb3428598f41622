import { note } from './output.ts';

export interface Progress {
  /** `fraction` runs from 0 to 1. `text` stands beside the bar, and must already be `safe`. */
  update(fraction: number, text: string): void;
  /** Prints a line that stays, above the bar. */
  note(line: string): void;
  /** Takes the bar off the screen until the next `update`. */
  stop(): void;
}

/** A bar on standard error. Without a terminal, only the notes are printed. */
export async function createProgress(): Promise<Progress> {
  if (!process.stderr.isTTY) return { update: () => undefined, note, stop: () => undefined };
  const { default: bars } = await import('cli-progress');
  const bar = new bars.SingleBar(
    {
      format: '{bar} {percentage}%  {text}',
      barsize: 20,
      clearOnComplete: true,
      // The library then cuts a long line, and leaves the terminal's own wrapping alone.
      linewrap: true,
      stream: process.stderr,
    },
    bars.Presets.shades_classic,
  );
  let showing = false;

  function stop(): void {
    if (showing) bar.stop();
    showing = false;
  }

  return {
    update(fraction, text) {
      const done = Math.min(1, Math.max(0, fraction || 0));
      const room = Math.max(0, (process.stderr.columns || 80) - 28);
      const payload = { text: text.slice(0, room) };
      if (showing) bar.update(done, payload);
      else bar.start(1, done, payload);
      showing = true;
    },
    note(line) {
      stop();
      note(line);
    },
    stop,
  };
}
