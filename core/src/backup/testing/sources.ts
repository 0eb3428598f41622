import { basename } from 'node:path';
import type { Host } from '../../ports/host.ts';
import type { SourceAsset } from '../../ports/source.ts';

export interface SourceHooks {
  /** Changes what a scan reports. */
  scanned?(asset: SourceAsset, folderId: string): SourceAsset;
  beforeOpen?(name: string): void | Promise<void>;
  beforeRead?(name: string, offset: number): void | Promise<void>;
}

/** Watches, and can disturb, the host's real source. Pass `adapt` to a device. */
export function spyOnSource(hooks: SourceHooks = {}) {
  const opened: string[] = [];
  const bytesRead = new Map<string, number>();
  function adapt(host: Host) {
    const real = host.source;
    host.source = {
      ...real,
      async *scan(folderId, signal) {
        for await (const batch of real.scan(folderId, signal)) {
          yield batch.map((asset) => hooks.scanned?.(asset, folderId) ?? asset);
        }
      },
      async open(asset, options) {
        const name = basename(asset.path);
        opened.push(name);
        await hooks.beforeOpen?.(name);
        const open = await real.open(asset, options);
        const files = open.files.map((file) => ({
          ...file,
          async read(offset: number, length: number) {
            await hooks.beforeRead?.(name, offset);
            bytesRead.set(name, (bytesRead.get(name) ?? 0) + length);
            return file.read(offset, length);
          },
        }));
        return { ...open, files };
      },
    };
  }
  return { adapt, opened, bytesRead };
}
