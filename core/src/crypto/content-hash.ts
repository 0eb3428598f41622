import { chunkCount } from '@keepsake/protocol';
import { DIGEST_BYTES } from './chunks.ts';
import type { CryptoPort } from './port.ts';

/** Collects a file's chunk digests in any order. The content hash is the SHA-256 of them all. */
export class ContentHasher {
  private readonly crypto: Pick<CryptoPort, 'sodium' | 'sha256'>;
  private readonly digests: Uint8Array;

  constructor(crypto: Pick<CryptoPort, 'sodium' | 'sha256'>, fileSize: number) {
    this.crypto = crypto;
    this.digests = new Uint8Array(chunkCount(fileSize) * DIGEST_BYTES);
  }

  add(firstChunk: number, digests: Uint8Array): void {
    this.digests.set(digests, firstChunk * DIGEST_BYTES);
  }

  async finish(): Promise<string> {
    return this.crypto.sodium.toBase64(await this.crypto.sha256(this.digests));
  }
}
