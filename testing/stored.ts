import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { sendUploads } from '@keepsake/protocol';
import { filesIn } from './files.ts';
import { sha256 } from './media.ts';
import type { Device, Rig } from './rig.ts';

/** The bytes of all upload requests so far. */
export function bytesUploaded({ server }: Rig): number {
  return server.requests
    .filter(({ path }) => path === sendUploads.path)
    .reduce((sum, { bytes }) => sum + bytes, 0);
}

export function flipByte(path: string, offset = 100): void {
  const bytes = readFileSync(path);
  bytes[offset]! ^= 1;
  writeFileSync(path, bytes);
}

/** Exports the library, and gives each photo's or video's name and SHA-256, sorted. */
export async function exported(
  rig: Rig,
  device: Device,
): Promise<{ name: string; sha256: string }[]> {
  const folder = rig.folder('Export');
  const to = { kind: 'folder' as const, id: folder, name: 'Export' };
  const report = await device.client.exports.run({ what: { kind: 'everything' }, to });
  if (!report.complete) throw new Error(`The export is incomplete: ${JSON.stringify(report)}`);
  return filesIn(folder)
    .filter((path) => /\.(jpg|heic|mov|mp4|xmp)$/i.test(path))
    .map((path) => ({ name: basename(path), sha256: sha256(readFileSync(path)) }))
    .sort((a, b) => a.name.localeCompare(b.name));
}
