import {
  CHUNK_BYTES,
  KeepsakeError,
  MAX_FILE_BYTES,
  chunkCount,
  codeOf,
  plainLength,
  sendLinkUploads,
  type ErrorCode,
} from '@keepsake/protocol';
import pLimit, { type LimitFunction } from 'p-limit';
import { KEY_BYTES } from '../../crypto/account-keys.ts';
import { randomId } from '../../crypto/ids.ts';
import { readUpTo } from '../../media/bytes.ts';
import { mimeOf } from '../../media/sniff.ts';
import type { ByteSource } from '../../ports/source.ts';
import { accepted } from '../../transfer/content.ts';
import { UploadChannel } from '../../transfer/upload-channel.ts';
import { sealNote } from '../note.ts';
import type { Visit } from './visit.ts';

export interface GuestFile extends ByteSource {
  name: string;
  modifiedAt: number;
}

export type UploadState =
  | { name: 'waiting' | 'sending' | 'sent' }
  | { name: 'failed'; error: ErrorCode; canRetry: boolean };

export interface GuestUpload {
  file: GuestFile;
  sentBytes: number;
  state: UploadState;
}

/** What an attempt leaves for the next, which goes on at the first chunk that was not confirmed. */
interface Transfer {
  id: string;
  key: Uint8Array;
  nextChunk: number;
}

/** More than any signature needs. */
const SNIFF_BYTES = 4096;
const FOR_GOOD: ErrorCode[] = ['not_media', 'file_too_large', 'link_inactive'];
/** A guest asks for each upload, on whatever network they have. */
const ANY_NETWORK = { wifiOnly: false, check: async (): Promise<void> => undefined };

/** Encrypts and sends a guest's files. Each of the few under way holds one run in memory. */
export class GuestUploads {
  /** In the order added. It is replaced at each change. */
  list: GuestUpload[] = [];
  private readonly visit: Visit;
  private readonly onChange: (list: GuestUpload[]) => void;
  private readonly channel: UploadChannel;
  private readonly turns: LimitFunction;
  private readonly transfers = new Map<number, Transfer>();

  constructor(visit: Visit, onChange: (list: GuestUpload[]) => void) {
    this.visit = visit;
    this.onChange = onChange;
    this.turns = pLimit(visit.host.capacity.assetsAtOnce);
    const scope = { ...visit, signal: new AbortController().signal };
    this.channel = new UploadChannel(scope, ANY_NETWORK, () => undefined, sendLinkUploads);
  }

  /** The files are listed at once. Resolves when each is sent or has failed. */
  add(files: GuestFile[]): Promise<void> {
    const first = this.list.length;
    const added = files.map((file): GuestUpload => ({
      file,
      sentBytes: 0,
      state: { name: 'waiting' },
    }));
    this.list = [...this.list, ...added];
    this.onChange(this.list);
    return this.start(added.map((_, index) => first + index));
  }

  /** Tries the failed ones among these places in the list again, or else all that failed. */
  retry(places = [...this.list.keys()]): Promise<void> {
    const failed = places.filter((place) => {
      const state = this.list[place]?.state;
      return state?.name === 'failed' && state.canRetry;
    });
    for (const place of failed) this.update(place, { state: { name: 'waiting' } });
    return this.start(failed);
  }

  private async start(places: number[]): Promise<void> {
    await this.turns.map(places, async (place) => {
      try {
        this.update(place, { state: { name: 'sending' } });
        await this.send(place);
        this.transfers.delete(place);
        this.update(place, { state: { name: 'sent' } });
      } catch (cause) {
        const error = codeOf(cause);
        this.update(place, {
          state: { name: 'failed', error, canRetry: !FOR_GOOD.includes(error) },
        });
      }
    });
  }

  private async begin(place: number, file: GuestFile): Promise<Transfer> {
    const { sodium } = this.visit.host.crypto;
    if (file.size > MAX_FILE_BYTES) throw new KeepsakeError('file_too_large');
    // The owner's device would refuse it later, when the guest could no longer be told.
    if (file.size === 0 || !mimeOf(file.name, await readUpTo(file, 0, SNIFF_BYTES))) {
      throw new KeepsakeError('not_media');
    }
    const transfer = { id: randomId(sodium), key: sodium.random(KEY_BYTES), nextChunk: 0 };
    this.transfers.set(place, transfer);
    this.update(place, { sentBytes: 0 });
    return transfer;
  }

  private async send(place: number): Promise<void> {
    const { host, link } = this.visit;
    const { file } = this.list[place]!;
    const { size, name, modifiedAt } = file;
    const transfer = this.transfers.get(place) ?? (await this.begin(place, file));
    const { id, key } = transfer;
    const total = chunkCount(size);
    while (transfer.nextChunk < total) {
      const first = transfer.nextChunk;
      const run = { first, count: Math.min(this.channel.runChunks, total - first) };
      const plain = await file.read(first * CHUNK_BYTES, plainLength(size, run));
      const { bytes } = await host.crypto.sealRun({
        ...run,
        fileId: id,
        fileSize: size,
        key,
        bytes: plain,
      });
      const isLast = first + run.count === total;
      const result = await this.channel.send({
        id,
        create: first === 0 ? { size, kind: 'content' } : undefined,
        run: { ...run, bytes },
        complete: isLast
          ? { note: sealNote(host.crypto.sodium, link, id, { key, name, modifiedAt }) }
          : undefined,
      });
      // After a refusal the server holds nothing to go on from.
      if (result.state === 'refused') this.transfers.delete(place);
      if (accepted(result).state !== 'stored' && isLast) throw new KeepsakeError('bad_reply');
      transfer.nextChunk += run.count;
      this.update(place, { sentBytes: Math.min(size, transfer.nextChunk * CHUNK_BYTES) });
    }
  }

  private update(place: number, change: Partial<GuestUpload>): void {
    this.list = this.list.map((upload, at) => (at === place ? { ...upload, ...change } : upload));
    this.onChange(this.list);
  }
}
