import type { ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { afterAll, expect } from 'vitest';
import { temporaryFolder } from './folders.ts';
import {
  environmentFor,
  installCommand,
  spawnNode,
  type Ending,
  type Running,
} from './processes.ts';

export { PASSWORD, type Ending, type Running } from './processes.ts';

const children = new Set<ChildProcess>();
afterAll(() => children.forEach((child) => child.kill('SIGKILL')));

let installed: string | undefined;

/** It is built once for a test file. */
export function installedCommand(): string {
  return (installed ??= installCommand(temporaryFolder()));
}

/** The process ends with the test file. */
export function startNode(args: string[], env: NodeJS.ProcessEnv = {}): Running {
  const running = spawnNode(args, env);
  children.add(running.child);
  return running;
}

/** One device: a home of its own, in which `keepsake` runs as a real process. */
export class Computer {
  readonly home = join(temporaryFolder(), 'home');

  start(...args: string[]): Running {
    const command = installedCommand();
    return startNode([command, ...args], environmentFor(command, this.home));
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
