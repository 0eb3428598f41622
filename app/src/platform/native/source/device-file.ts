import { KeepsakeError } from '@keepsake/core';
import type { ByteSource } from '@keepsake/core/ports/source';
import { Mutex } from 'async-mutex';
import { File, FileMode } from 'expo-file-system';

export interface DeviceFile extends ByteSource {
  uri: string;
  modifiedAt: number;
  isUnchanged(): boolean;
  close(): void;
}

export function openDeviceFile(uri: string): DeviceFile {
  const file = new File(uri);
  if (!file.exists) throw new KeepsakeError('source_missing');
  // The default mode also writes, which the system refuses for the library's files.
  const handle = file.open(FileMode.ReadOnly);
  const size = handle.size;
  if (size === null) {
    handle.close();
    throw new KeepsakeError('source_unreadable');
  }
  const modifiedAt = file.modificationTime ?? 0;
  // The handle has one position, and setting it is apart from reading.
  const turn = new Mutex();

  async function read(offset: number, length: number): Promise<Uint8Array> {
    handle.offset = offset;
    const bytes = await handle.readBytes(length);
    // Android pads a short read with zeros, so only the position shows it.
    const isWhole = bytes.length === length && handle.offset === offset + length;
    if (!isWhole) throw new KeepsakeError('source_changed');
    return bytes;
  }

  return {
    uri: file.uri,
    size,
    modifiedAt,
    read: (offset, length) =>
      turn
        .runExclusive(() => read(offset, length))
        .catch((cause: unknown) => {
          if (cause instanceof KeepsakeError) throw cause;
          throw new KeepsakeError('source_unreadable', {}, { cause });
        }),
    // A file that was moved or deleted meanwhile is still whole behind its handle.
    isUnchanged: () =>
      handle.size === size && (!file.exists || (file.modificationTime ?? 0) === modifiedAt),
    // Closing waits natively for a read under way, and would block the interface if that hung.
    close: () => void turn.runExclusive(() => handle.close()).catch(() => undefined),
  };
}
