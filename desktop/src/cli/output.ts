import type { Command } from 'commander';

/** Control characters, line separators, and the marks that reorder text. */
const UNSAFE = /[\p{Cc}\p{Zl}\p{Zp}\u202a-\u202e\u2066-\u2069]/gu;

function escaped(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** A name or other text that we did not write, made unable to steer a terminal or forge a line. */
export function safe(text: string): string {
  return text.replace(UNSAFE, escaped);
}

/** A line for the user on standard error. */
export function note(line: string): void {
  process.stderr.write(`${line}\n`);
}

export function wantsJson(command: Command): boolean {
  return command.optsWithGlobals<{ json?: boolean }>().json === true;
}

/** A command's result on standard output: `value` with `--json`, and otherwise the lines of `text`. */
export function printResult(command: Command, value: unknown, text: () => string | string[]): void {
  // JSON leaves some of the unsafe characters as they are, and reads these escapes back.
  const lines = wantsJson(command) ? [safe(JSON.stringify(value))] : [text()].flat();
  if (lines.length > 0) process.stdout.write(`${lines.join('\n')}\n`);
}

/** `1 item`, `1,200 items`. */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
