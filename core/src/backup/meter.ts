import type { Clock } from '../ports/device.ts';
import type { ActiveUpload } from './api.ts';

const WINDOW_MS = 10_000;
const SAMPLE_MS = 250;
const SHOWN = 4;
const TYPICAL_PHOTO_BYTES = 3 * 1024 * 1024;

/** Follows the assets under way and the bytes that have gone, since backup was last idle. */
export class Meter {
  readonly active = new Set<ActiveUpload>();
  done = 0;
  sentBytes = 0;
  private readonly clock: Clock;
  private doneBytes = 0;
  private samples: { at: number; sentBytes: number }[] = [];

  constructor(clock: Clock) {
    this.clock = clock;
  }

  reset(): void {
    this.done = this.sentBytes = this.doneBytes = 0;
    this.samples = [];
  }

  start(assetId: string, name: string, totalBytes: number): ActiveUpload {
    if (this.active.size === 0)
      this.samples = [{ at: this.clock.now(), sentBytes: this.sentBytes }];
    const upload = { assetId, name, sentBytes: 0, totalBytes, downloading: false };
    this.active.add(upload);
    return upload;
  }

  sent(upload: ActiveUpload, bytes: number): void {
    const at = this.clock.now();
    upload.sentBytes += bytes;
    this.sentBytes += bytes;
    if (at - (this.samples.at(-1)?.at ?? 0) >= SAMPLE_MS)
      this.samples.push({ at, sentBytes: this.sentBytes });
    while (this.samples.length > 2 && this.samples[1]!.at < at - WINDOW_MS) this.samples.shift();
  }

  end(upload: ActiveUpload, settled: boolean): void {
    this.active.delete(upload);
    if (!settled) return;
    this.done++;
    this.doneBytes += upload.totalBytes;
  }

  get typicalBytes(): number {
    return this.doneBytes > 0 ? this.doneBytes / this.done : TYPICAL_PHOTO_BYTES;
  }

  /** What the assets under way have already sent. */
  get partBytes(): number {
    return [...this.active].reduce((sum, { sentBytes }) => sum + sentBytes, 0);
  }

  get bytesPerSecond(): number {
    const [first] = this.samples;
    const ms = first ? this.clock.now() - first.at : 0;
    return first && ms > 0 && this.active.size > 0
      ? Math.round(((this.sentBytes - first.sentBytes) * 1000) / ms)
      : 0;
  }

  get largest(): ActiveUpload[] {
    return [...this.active]
      .sort((a, b) => Number(b.downloading) - Number(a.downloading) || b.totalBytes - a.totalBytes)
      .slice(0, SHOWN)
      .map((upload) => ({ ...upload }));
  }
}
