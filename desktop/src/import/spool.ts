import { createHash } from 'node:crypto';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { KeepsakeError } from '@keepsake/core';
import { errnoOf } from '../host/errno.ts';
import { tryLock } from '../host/lock.ts';
import type { DiskFile } from './entries.ts';

export function digestOf(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}

export type Write = (piece: Uint8Array) => Promise<void>;

export async function copyPieces(content: AsyncIterable<Uint8Array>, write: Write): Promise<void> {
  for await (const piece of content) await write(piece);
}

export async function fillFile(
  path: string,
  fill: (write: Write) => Promise<unknown>,
): Promise<void> {
  try {
    const file = await open(path, 'w', 0o600);
    await fill((piece) => file.writeFile(piece)).finally(() => file.close());
  } catch (cause) {
    await rm(path, { force: true });
    throw errnoOf(cause) === 'ENOSPC' ? new KeepsakeError('disk_full', {}, { cause }) : cause;
  }
}

/**
 * Temporary copies of what cannot be read in place: a tgz's files and nested archives. A copy's name
 * follows from what it holds, so the backup queue finds it there again after an interruption.
 */
export class Spool {
  private readonly directory: string;
  private readonly unlock: () => void;

  private constructor(directory: string, unlock: () => void) {
    this.directory = directory;
    this.unlock = unlock;
  }

  /** Null while another import is running on this device. */
  static async open(directory: string): Promise<Spool | null> {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    const unlock = tryLock(`${directory}.lock`);
    if (!unlock) return null;
    const spool = new Spool(directory, unlock);
    await spool.empty();
    return spool;
  }

  locate(key: unknown, size: number): DiskFile {
    return { place: join(this.directory, digestOf(key)), size };
  }

  async close(): Promise<void> {
    await this.empty().finally(this.unlock);
  }

  private async empty(): Promise<void> {
    for (const name of await readdir(this.directory)) {
      await rm(join(this.directory, name), { force: true });
    }
  }
}
