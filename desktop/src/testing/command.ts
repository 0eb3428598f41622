import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { afterAll, expect } from 'vitest';
import { temporaryFolder } from './folders.ts';

const ROOT = resolve(import.meta.dirname, '../../..');
export const PASSWORD = 'tram quince ochre lantern 71';

export interface Ending {
  status: number | null;
  stdout: string;
  stderr: string;
}

export interface Running {
  child: ChildProcess;
  /** What it has printed so far. */
  output: Omit<Ending, 'status'>;
  ended: Promise<Ending>;
}

const children = new Set<ChildProcess>();
afterAll(() => children.forEach((child) => child.kill('SIGKILL')));

let installed: string | undefined;

/** The launcher with a fresh bundle, as a user would have them. It is built once for a test file. */
export function installedCommand(): string {
  if (!installed) {
    installed = temporaryFolder();
    cpSync(join(ROOT, 'bin'), join(installed, 'bin'), { recursive: true });
    cpSync(join(ROOT, 'package.json'), join(installed, 'package.json'));
    symlinkSync(join(ROOT, 'node_modules'), join(installed, 'node_modules'), 'junction');
    execFileSync(process.execPath, [join(ROOT, 'scripts/bundle-command.mjs'), installed]);
  }
  return join(installed, 'bin/keepsake.mjs');
}

export function startNode(args: string[], env: NodeJS.ProcessEnv = {}): Running {
  const child = spawn(process.execPath, args, { env: { ...process.env, ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  children.add(child);
  const ended = new Promise<Ending>((done) =>
    child.on('close', (status) => done({ status, ...output })),
  );
  return { child, output, ended };
}

/** One device: a home of its own, in which `keepsake` runs as a real process. */
export class Computer {
  readonly home = join(temporaryFolder(), 'home');

  start(...args: string[]): Running {
    const command = installedCommand();
    return startNode([command, ...args], {
      KEEPSAKE_HOME: this.home,
      KEEPSAKE_KEYCHAIN: 'off',
      KEEPSAKE_PASSWORD: PASSWORD,
      XDG_CACHE_HOME: resolve(command, '../../cache'),
    });
  }

  run(...args: string[]): Promise<Ending> {
    return this.start(...args).ended;
  }

  /** What a command prints with `--json`. It must end with `status`. */
  async json(args: string[], status = 0) {
    const ending = await this.run(...args, '--json');
    expect(ending, ending.stderr).toMatchObject({ status });
    return JSON.parse(ending.stdout);
  }
}
