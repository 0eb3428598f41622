import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Real camera and phone files, with a manifest of expected values. They are not part of the project. */
export const mediaDir =
  process.env.KEEPSAKE_TEST_MEDIA ??
  resolve(fileURLToPath(import.meta.url), '../../../shared/media');

export const hasMedia = existsSync(join(mediaDir, 'manifest.json'));

export interface Sample {
  path: string;
  group: 'formats' | 'scenes' | 'faces';
  sha256: string;
  bytes: number;
  kind: string;
  mime: string;
  width: number | null;
  height: number | null;
  orientation: number | null;
  rotation: number | null;
  takenLocal: string | null;
  offset: string | null;
  takenUtc: string | null;
  lat: number | null;
  lng: number | null;
  make: string | null;
  model: string | null;
  durationSeconds: number | null;
  liveId: string | null;
}

/** Empty where the files are missing. Guard such tests with `skipIf(!hasMedia)`. */
export function samples(group: Sample['group']): (Sample & { file: string })[] {
  if (!hasMedia) return [];
  const all: Sample[] = JSON.parse(readFileSync(join(mediaDir, 'manifest.json'), 'utf8'));
  return all
    .filter((sample) => sample.group === group)
    .map((sample) => ({ ...sample, file: join(mediaDir, sample.path) }));
}

export function sha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
