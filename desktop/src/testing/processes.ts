import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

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

/** Puts the launcher and a fresh bundle in the folder, as a user would have them. Gives the launcher. */
export function installCommand(folder: string): string {
  cpSync(join(ROOT, 'bin'), join(folder, 'bin'), { recursive: true });
  cpSync(join(ROOT, 'package.json'), join(folder, 'package.json'));
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [join(ROOT, 'scripts/bundle-command.mjs'), folder]);
  return join(folder, 'bin/keepsake.mjs');
}

/** What keeps an installed command to a home of its own. */
export function environmentFor(command: string, home: string): NodeJS.ProcessEnv {
  return {
    KEEPSAKE_HOME: home,
    KEEPSAKE_KEYCHAIN: 'off',
    KEEPSAKE_PASSWORD: PASSWORD,
    XDG_CACHE_HOME: resolve(command, '../../cache'),
  };
}

export function spawnNode(args: string[], env: NodeJS.ProcessEnv = {}): Running {
  const child = spawn(process.execPath, args, { env: { ...process.env, ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  const ended = new Promise<Ending>((done) =>
    child.on('close', (status) => done({ status, ...output })),
  );
  return { child, output, ended };
}
