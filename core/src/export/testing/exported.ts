import { readFileSync } from 'node:fs';
import { basename, join, relative } from 'node:path';
import { filesIn } from '../../../../testing/files.ts';
import { sha256 } from '../../../../testing/media.ts';
import type { Device } from '../../../../testing/rig.ts';
import type { ExportRequest } from '../api.ts';
import type { Manifest } from '../manifest.ts';

export const MAY_2019 = new Date('2019-05-14T12:00:00Z');

export function exportTo(device: Device, folder: string, more: Partial<ExportRequest> = {}) {
  const to = { kind: 'folder', id: folder, name: basename(folder) } as const;
  return device.client.exports.run({ what: { kind: 'everything' }, to, ...more });
}

/** The SHA-256 of each file in an export by its path there, Keepsake's own files aside. */
export function exported(folder: string): Record<string, string> {
  const paths = filesIn(folder).map((file) => relative(folder, file).replaceAll('\\', '/'));
  return Object.fromEntries(
    paths
      .filter((path) => !/^\.?keepsake/.test(path))
      .map((path) => [path, sha256(readFileSync(join(folder, path)))]),
  );
}

export function manifestOf(folder: string, name = 'keepsake-manifest.json'): Manifest {
  return JSON.parse(readFileSync(join(folder, name), 'utf8'));
}

export function leftoversIn(folder: string): string[] {
  return filesIn(folder).filter((file) => file.includes('partial'));
}
