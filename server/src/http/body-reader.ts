import type { Readable } from 'node:stream';
import { KeepsakeError } from '@keepsake/protocol';

/** Takes bytes from a request as they arrive, without copying them. */
export class BodyReader {
  private readonly source: AsyncIterator<Buffer>;
  private held: Buffer | undefined;
  private coming: Promise<boolean> | undefined;

  constructor(body: Readable) {
    // A refusal must still be able to travel back on this connection.
    this.source = body.iterator({ destroyOnReturn: false });
  }

  /** Waits until there is something to take. Refuses a body that is shorter than it said. */
  async arrival(): Promise<void> {
    if (!(await this.fill())) throw new KeepsakeError('bad_request');
  }

  /** Refuses a body that is longer than it said. */
  async expectEnd(): Promise<void> {
    if (await this.fill()) throw new KeepsakeError('bad_request');
  }

  async take(length: number): Promise<Buffer[]> {
    const pieces: Buffer[] = [];
    for (let wanted = length; wanted > 0; wanted -= pieces.at(-1)!.length) {
      await this.arrival();
      pieces.push(this.cut(wanted));
    }
    return pieces;
  }

  /** Up to `most` bytes of what the system has already received. It never waits for the network. */
  async takeReady(most: number): Promise<Buffer[]> {
    const pieces: Buffer[] = [];
    // Two turns of the event loop hold at least one poll of the socket.
    const polled = new Promise<false>((resolve) =>
      setImmediate(() => setImmediate(resolve, false)),
    );
    for (let wanted = most; wanted > 0; wanted -= pieces.at(-1)!.length) {
      if (!this.held && !(await Promise.race([this.fill(), polled]))) break;
      pieces.push(this.cut(wanted));
    }
    return pieces;
  }

  /** Lets go of the request, so that what is unread can be discarded. */
  async release(): Promise<void> {
    await this.source.return?.();
  }

  private cut(most: number): Buffer {
    const piece = this.held!;
    this.held = piece.length > most ? piece.subarray(most) : undefined;
    return this.held ? piece.subarray(0, most) : piece;
  }

  /** False at the end of the body. */
  private async fill(): Promise<boolean> {
    if (this.held) return true;
    return (this.coming ??= this.source.next().then(
      ({ done, value }) => {
        this.coming = undefined;
        this.held = value;
        return !done;
      },
      (cause) => {
        throw new KeepsakeError('bad_request', {}, { cause });
      },
    ));
  }
}
