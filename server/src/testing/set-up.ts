import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Location } from '../storage/location.ts';
import { RawDevice, type RawFile } from './raw-device.ts';
import { startStandIn, type StandIn, type StandInOptions } from './stand-in.ts';

export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'keepsake-server-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** A stand-in that ends with the test, and a signed-up device. */
export async function setUp(
  options?: StandInOptions,
): Promise<{ server: StandIn; owner: RawDevice }> {
  const server = await startStandIn(options);
  onTestFinished(() => server.close());
  return { server, owner: await RawDevice.signUp(server.url) };
}

export async function objectsIn(location: Location): Promise<Buffer[]> {
  const keys = (await Array.fromAsync(location.list('objects'))).flat();
  const objects = keys.map((key) => location.read(key, { offset: 0, length: 9 * 1024 * 1024 }));
  return (await Promise.all(objects)).filter((bytes) => bytes !== null);
}

/** How many times the file's first bytes are stored, over all locations. */
export async function copiesOf(server: StandIn, file: RawFile): Promise<number> {
  const objects = await Promise.all(server.context.locations.all.map(objectsIn));
  return objects.flat().filter((bytes) => bytes.includes(file.sealed.subarray(0, 32))).length;
}
