import { createCipheriv, createHash } from 'node:crypto';
import { mkdirSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Bytes that look random and follow from the seed. Saved as `.jpg`, they are an undecodable photo. */
export function noise(seed: string | number, size = 2000): Buffer {
  const key = createHash('sha256').update(String(seed)).digest();
  return createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(size));
}

export function writeFile(
  folder: string,
  name: string,
  bytes: Uint8Array,
  modified?: Date,
): string {
  const path = join(folder, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  if (modified) utimesSync(path, modified, modified);
  return path;
}

/** Every file below the folder, by full path. */
export function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}
