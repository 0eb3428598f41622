import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  environmentFor,
  installCommand,
  spawnNode,
  type Running,
} from '@keepsake/desktop/testing/processes';
import { Disk } from './disk.ts';

/** Past every lease that a killed server can leave, and far short of any upload's or item's expiry. */
const LATER_MS = 2 * 60 * 60_000;

/** The real command, a disk each for server and client, and the processes that run there. */
export class Stage {
  readonly root = realpathSync(mkdtempSync(join(tmpdir(), 'keepsake-faults-')));
  readonly serverDisk: Disk;
  readonly clientDisk: Disk;
  readonly dataDir: string;
  readonly home: string;
  server!: Running;
  /** Settles once the latest server listens. */
  serverUrl!: Promise<string>;
  isServing = false;
  private readonly command = installCommand(this.root);
  private readonly running = new Set<Running>();

  constructor(mayMount: boolean) {
    this.serverDisk = new Disk(join(this.root, 'server'), mayMount);
    this.clientDisk = new Disk(join(this.root, 'client'), mayMount);
    this.dataDir = join(this.serverDisk.path, 'data');
    this.home = join(this.clientDisk.path, 'home');
    this.serverUrl = this.serve();
  }

  start(args: string[], home = this.home, nodeFlags: string[] = []): Running {
    const env = environmentFor(this.command, home);
    const running = spawnNode([...nodeFlags, this.command, ...args, '--json'], env);
    this.running.add(running);
    running.child.on('exit', () => this.running.delete(running));
    return running;
  }

  /** What a command prints, which must succeed. */
  async json<Result>(args: string[], home?: string, nodeFlags?: string[]): Promise<Result> {
    const { status, stdout, stderr } = await this.start(args, home, nodeFlags).ended;
    assert.equal(status, 0, `keepsake ${args[0]} failed: ${stderr}${stdout}`);
    return JSON.parse(stdout) as Result;
  }

  killServer(): void {
    this.isServing = false;
    this.server.child.kill('SIGKILL');
    this.serverUrl = this.server.ended.then(() => {
      this.serverDisk.makeRoom([]);
      return this.serve();
    });
  }

  makeRoom(): void {
    const pids = [...this.running].map(({ child }) => child.pid!);
    for (const disk of [this.serverDisk, this.clientDisk]) disk.makeRoom(pids);
  }

  /** Runs the clean-up job as it would run two hours from now, with the server stopped meanwhile. */
  async cleanUp(): Promise<void> {
    await this.serverUrl;
    this.server.child.kill('SIGTERM');
    assert.equal((await this.server.ended).status, 0, this.server.output.stderr);
    const later = `const { now } = Date; Date.now = () => now() + ${LATER_MS};`;
    await this.json(['admin', 'clean-up', '--data', this.dataDir], this.home, [
      `--import=data:text/javascript,${encodeURIComponent(later)}`,
    ]);
    await (this.serverUrl = this.serve());
  }

  /** Synchronous, so that it can run as the process exits. */
  close(): void {
    for (const { child } of this.running) child.kill('SIGKILL');
    this.serverDisk.unmount();
    this.clientDisk.unmount();
    rmSync(this.root, { recursive: true, force: true, maxRetries: 5 });
  }

  private async serve(): Promise<string> {
    const args = ['serve', '--port', '0', '--data', this.dataDir, '--log-level', 'error'];
    const { child, output, ended } = (this.server = this.start(args));
    await Promise.race([once(child.stdout!, 'data'), ended]);
    assert.notEqual(output.stdout, '', `The server did not start: ${output.stderr}`);
    this.isServing = true;
    return (JSON.parse(output.stdout) as { url: string }).url;
  }
}
