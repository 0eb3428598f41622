import type { WaitReason } from './api.ts';
import type { Queued } from './queue.ts';

const HEAVY_BYTES = 32 * 1024 * 1024;
/** Two keep the link full while one of them is starting or ending. */
const HEAVY_AT_ONCE = 2;

function isHeavy({ size, kind }: Queued): boolean {
  return size === null ? kind === 'video' : size > HEAVY_BYTES;
}

/** Decides what goes next: newest first, with large files in a narrow lane of their own. */
export class Lanes {
  private readonly lightAtOnce: number;
  private light: Queued[] = [];
  private heavy: Queued[] = [];
  private delayed: Queued[] = [];
  private readonly taken = new Map<string, Queued>();
  private heavyTaken = 0;
  private knownBytes = 0;
  private unsized = 0;

  constructor(assetsAtOnce: number) {
    this.lightAtOnce = assetsAtOnce;
  }

  /** `pending` is oldest first. */
  fill(pending: Queued[], now: number): void {
    const waiting = pending.filter(({ id }) => !this.taken.has(id));
    const ready = waiting.filter(({ retryAt }) => retryAt <= now);
    this.delayed = waiting.filter(({ retryAt }) => retryAt > now);
    this.heavy = ready.filter(isHeavy);
    this.light = ready.filter((asset) => !isHeavy(asset));
    this.knownBytes = this.unsized = 0;
    for (const asset of [...waiting, ...this.taken.values()]) this.count(asset, 1);
  }

  /** Null when both lanes are full or empty. */
  take(): Queued | null {
    const light =
      this.taken.size - this.heavyTaken < this.lightAtOnce ? this.light.pop() : undefined;
    const asset = light ?? (this.heavyTaken < HEAVY_AT_ONCE ? this.heavy.pop() : undefined);
    if (!asset) return null;
    this.taken.set(asset.id, asset);
    if (isHeavy(asset)) this.heavyTaken++;
    return asset;
  }

  /** With `wait`, the asset is still pending. It is taken again after the next `fill`. */
  release(asset: Queued, wait?: Pick<Queued, 'retryAt' | 'reason'>): void {
    this.taken.delete(asset.id);
    if (isHeavy(asset)) this.heavyTaken--;
    if (wait) this.delayed.push({ ...asset, ...wait });
    else this.count(asset, -1);
  }

  get underWay(): number {
    return this.taken.size;
  }

  get ready(): number {
    return this.light.length + this.heavy.length;
  }

  get pending(): number {
    return this.underWay + this.ready + this.delayed.length;
  }

  /** An asset whose size is not known yet is guessed at `typicalBytes`. */
  pendingBytes(typicalBytes: number): number {
    return this.knownBytes + Math.round(this.unsized * typicalBytes);
  }

  /** When the first delayed asset is due, and why it waits. */
  get nextDue(): { at: number; reason: WaitReason } | null {
    const first = this.delayed.reduce<Queued | null>(
      (a, b) => (a && a.retryAt <= b.retryAt ? a : b),
      null,
    );
    return first && { at: first.retryAt, reason: first.reason ?? 'retry' };
  }

  private count({ size }: Queued, sign: 1 | -1): void {
    if (size === null) this.unsized += sign;
    else this.knownBytes += sign * size;
  }
}
