import type { Readable } from 'node:stream';
import { KeepsakeError } from '@keepsake/protocol';

/** Takes exact numbers of bytes from a request as they arrive, without copying them. */
export class BodyReader {
  private readonly source: AsyncIterator<Buffer>;
  private rest: Buffer | undefined;

  constructor(body: Readable) {
    // A refusal must still be able to travel back on this connection.
    this.source = body.iterator({ destroyOnReturn: false });
  }

  async take(length: number): Promise<Buffer[]> {
    const pieces: Buffer[] = [];
    for (let wanted = length; wanted > 0;) {
      const piece = this.rest ?? (await this.next());
      if (!piece) throw new KeepsakeError('bad_request');
      this.rest = piece.length > wanted ? piece.subarray(wanted) : undefined;
      pieces.push(this.rest ? piece.subarray(0, wanted) : piece);
      wanted -= piece.length;
    }
    return pieces;
  }

  /** Refuses a body that is longer than it said. */
  async expectEnd(): Promise<void> {
    if (this.rest ?? (await this.next())) throw new KeepsakeError('bad_request');
  }

  /** Lets go of the request, so that what is unread can be discarded. */
  async release(): Promise<void> {
    await this.source.return?.();
  }

  private async next(): Promise<Buffer | undefined> {
    try {
      return (await this.source.next()).value;
    } catch (cause) {
      throw new KeepsakeError('bad_request', {}, { cause });
    }
  }
}
