import { KeepsakeError } from '@keepsake/protocol';
import {
  partsOf,
  type ItemParts,
  type StoredFile,
  type StoredItem,
} from '../library/stored-item.ts';
import { sourceOf } from '../media/bytes.ts';
import { couldHoldClip, motionClipIn } from '../media/motion-clip.ts';
import type { ByteSample, MediaPart, MediaRequest } from './api.ts';
import { throwIfCancelled, withDeadline } from './deadline.ts';
import { decodableStill, readWhole } from './decodable.ts';
import type { OpenOriginal, Originals } from './originals.ts';
import type { MediaUrl, ShowOptions } from './port.ts';
import type { PreviewServices } from './services.ts';

const SAMPLE_BYTES = 48;

type Services = Pick<PreviewServices, 'scope' | 'library' | 'reader'>;

function fileFor({ shown, motion }: ItemParts, part: MediaPart): StoredFile | null {
  const { facts, size } = shown.record;
  if (part === 'motion') return motion ?? (couldHoldClip(facts, size) ? shown : null);
  return (part === 'video') === (facts.kind === 'video') ? shown : null;
}

/** Runs `task` when the signal aborts, or now if it has. */
function onAbort(signal: AbortSignal, task: () => void): void {
  if (signal.aborted) task();
  else signal.addEventListener('abort', task);
}

/** The originals that the viewer has open. */
export class Viewing {
  private readonly services: Services;
  private readonly originals: Originals;
  private readonly requests = new Map<string, AbortController>();

  constructor(services: Services, originals: Originals) {
    this.services = services;
    this.originals = originals;
  }

  async open({ handle, itemId, part }: MediaRequest): Promise<string | null> {
    this.release(handle);
    const request = new AbortController();
    const { signal } = request;
    this.requests.set(handle, request);
    let shown: MediaUrl | null = null;
    try {
      const item = await this.item(itemId);
      const file = fileFor(partsOf(item.files)!, part);
      if (!file) return null;
      const original =
        (await this.originals.local(item, file)) ??
        this.originals.remote(file, () => throwIfCancelled(signal));
      onAbort(signal, () => void original.close().catch(() => undefined));
      const totalBytes = original.source.size;
      const onProgress = (doneBytes: number): void =>
        this.services.scope.events.emit('mediaProgress', { handle, doneBytes, totalBytes });
      shown = await this.show(part, file, original, { signal, onProgress });
      throwIfCancelled(signal);
      return shown?.url ?? null;
    } finally {
      if (!shown && this.requests.get(handle) === request) this.release(handle);
    }
  }

  release(handle: string): void {
    this.requests.get(handle)?.abort();
    this.requests.delete(handle);
  }

  releaseAll(): void {
    for (const handle of [...this.requests.keys()]) this.release(handle);
  }

  /** Always asks the server, since the point is to show what it really holds. */
  async sampleBytes(itemId: string): Promise<ByteSample> {
    const { reader } = this.services;
    const { main } = partsOf((await this.item(itemId)).files)!;
    const run = { first: 0, count: 1 };
    const sealed = await reader.sealedRun(main, run);
    const stored = [...sealed.subarray(0, SAMPLE_BYTES)];
    const { bytes } = await reader.openRun(main, run, sealed);
    return { name: main.record.name, own: [...bytes.subarray(0, SAMPLE_BYTES)], stored };
  }

  private async item(itemId: string): Promise<StoredItem> {
    const item = await this.services.library.store.item(itemId);
    if (!item) throw new KeepsakeError('not_found');
    return item;
  }

  private async show(
    part: MediaPart,
    file: StoredFile,
    original: OpenOriginal,
    options: ShowOptions,
  ): Promise<MediaUrl | null> {
    const { pictures, clock } = this.services.scope.host;
    // A URL that comes after the request has ended must not outlive it.
    const tied = (shown: MediaUrl): MediaUrl => (onAbort(options.signal, shown.release), shown);
    if (part === 'still') {
      const still = await decodableStill(file, original, Infinity, options);
      return withDeadline(clock, options.signal, (signal) =>
        pictures.showStill(still, { signal, onProgress: () => undefined }).then(tied),
      );
    }
    if (file.record.facts?.kind === 'video') {
      // A player that cannot get its bytes blames the format, so find out first.
      await original.source.read(0, 1);
      return tied(await pictures.showVideo(original, options));
    }
    const clip = motionClipIn(await readWhole(original.source, options));
    if (!clip) return null;
    return tied(await pictures.showVideo({ source: sourceOf(clip), mime: 'video/mp4' }, options));
  }
}
