import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { BackupPhase, BackupStatus, Client, Item } from '@keepsake/core';
import { pickExportFolder } from '../src/platform/export-folder';
import { disk } from './device/disk';
import { jpegLike } from './device/photos';
import { folderPicker, pickedPath } from './fakes/file-system';
import { eventually } from './phone';

export const MIB = 1024 * 1024;
export const UPLOADS = { path: '/api/uploads/send' };

/** Random bytes behind the first box of an MP4. */
export function videoLike(length: number): Uint8Array {
  const bytes = jpegLike(length);
  bytes.set(Buffer.from('\0\0\0\x14ftypisom\0\0\0\0isom\0\0\0\0mdat', 'latin1'));
  return bytes;
}

/** Waits until backup is in this phase, with these counts. */
export function untilPhase(
  { backup }: Client,
  phase: BackupPhase | BackupPhase['name'],
  rest: Partial<BackupStatus> = {},
): Promise<void> {
  const expected = { phase: typeof phase === 'string' ? { name: phase } : phase, ...rest };
  return eventually(async () => expect(await backup.status()).toMatchObject(expected));
}

export async function storedItems({ library }: Client): Promise<Item[]> {
  return library.items(await library.ids({ name: 'gallery' }));
}

export function untilStored(client: Client, count: number): Promise<void> {
  return eventually(async () => {
    expect(await storedItems(client)).toHaveLength(count);
    expect((await client.backup.status()).phase).toEqual({ name: 'up_to_date' });
  });
}

/** The SHA-256 of each, sorted, for comparing sets of files. */
export function hashesOf(...files: Uint8Array[]): string[] {
  return files.map((bytes) => createHash('sha256').update(bytes).digest('hex')).sort();
}

/** Exports everything from the server to a new folder. Gives `hashesOf` its photos and videos. */
export async function exportedHashes({ exports }: Client): Promise<string[]> {
  const name = (folderPicker.next = randomUUID());
  const folder = (await pickExportFolder())!;
  const report = await exports.run({
    what: { kind: 'everything' },
    to: { kind: 'folder', ...folder },
  });
  expect(report).toMatchObject({ complete: true, failed: [] });
  const paths = disk
    .filesIn(pickedPath(name))
    .filter((path) => !/\/\.keepsake\/|\.json$|SHA256/.test(path));
  return hashesOf(...paths.map((path) => readFileSync(disk.real(path))));
}
