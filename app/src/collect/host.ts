import { KeepsakeError } from '@keepsake/core';
import type { GuestFile } from '@keepsake/core/links/guest/uploads';
import type { GuestHost } from '@keepsake/core/links/guest/visit';
import type { Capacity } from '@keepsake/core/ports/device';
import { createCrypto } from '../platform/web/crypto';
import { createTransport } from '../platform/web/transport';

/** Small runs, for a phone's browser, and so that progress moves on a slow connection. */
const CAPACITY: Capacity = {
  runChunks: 4,
  bytesAtOnce: 8 * 1024 * 1024,
  assetsAtOnce: 3,
  requestsAtOnce: 4,
};

let opened: Promise<GuestHost> | undefined;

export function guestHost(): Promise<GuestHost> {
  return (opened ??= createCrypto().then((crypto) => ({
    crypto,
    transport: createTransport(),
    capacity: CAPACITY,
  })));
}

export function guestFile(file: File): GuestFile {
  return {
    name: file.name,
    size: file.size,
    modifiedAt: file.lastModified,
    async read(offset, length) {
      try {
        return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
      } catch (cause) {
        throw new KeepsakeError('source_unreadable', {}, { cause });
      }
    },
  };
}
