import { spawnSync } from 'node:child_process';
import { mkdirSync, statfsSync } from 'node:fs';

const ROOMY_BYTES = 512 * 1024 * 1024;

function succeeds(program: string, ...args: string[]): boolean {
  return spawnSync(program, args).status === 0;
}

/**
 * A folder that can run out of space without harm to the machine's own disk. It is a tmpfs that
 * shrinks to what it holds. Where mounting is not allowed, a file-size limit on the process stands
 * in, so that writes fail with EFBIG instead of ENOSPC.
 */
export class Disk {
  readonly path: string;
  readonly method: 'tmpfs' | 'file-size limit';
  private limited: number | undefined;

  constructor(path: string, mayMount: boolean) {
    this.path = path;
    mkdirSync(path);
    const mounted =
      mayMount && succeeds('mount', '-t', 'tmpfs', '-o', `size=${ROOMY_BYTES}`, 'faults', path);
    this.method = mounted ? 'tmpfs' : 'file-size limit';
  }

  /** Leaves `spareBytes` to the process that writes here. False if it came too late. */
  fill(spareBytes: number, pid: number): boolean {
    if (this.method === 'file-size limit') {
      this.limited = pid;
      return succeeds('prlimit', `--pid=${pid}`, `--fsize=${spareBytes}:`);
    }
    const { blocks, bfree, bsize } = statfsSync(this.path);
    return this.resize((blocks - bfree) * bsize + spareBytes);
  }

  /** `pids` are the processes still running, since a limit must not reach a reused id. */
  makeRoom(pids: number[]): void {
    if (this.method === 'tmpfs') this.resize(ROOMY_BYTES);
    else if (pids.includes(this.limited!))
      succeeds('prlimit', `--pid=${this.limited}`, '--fsize=unlimited:');
  }

  unmount(): void {
    if (this.method === 'tmpfs') succeeds('umount', '--lazy', this.path);
  }

  private resize(bytes: number): boolean {
    return succeeds('mount', '-o', `remount,size=${bytes}`, this.path);
  }
}
