import { chunkCount, codeOf, readFiles, splitRun, type Delivery } from '@keepsake/protocol';
import { ContentHasher } from '../crypto/content-hash.ts';
import type { MediaFacts } from '../media/facts.ts';
import { readFacts } from '../media/read-facts.ts';
import type { AccountScope } from '../scope.ts';
import type { NetworkRule } from '../transfer/network-rule.ts';
import { SealedReader } from '../transfer/sealed-reader.ts';
import { uploadKeys } from './keys.ts';
import { openNote, type Note } from './note.ts';

/** A guest's upload, as this device has found it to be. */
export interface Inspected extends Note {
  id: string;
  size: number;
  contentHash: string;
  facts: MediaFacts;
}

interface Unchecked {
  id: string;
  key: Uint8Array;
  record: { size: number };
}

/** Null where the guest's own bytes do not open. */
async function unlessDamaged<T>(open: () => T | Promise<T>): Promise<T | null> {
  try {
    return await open();
  } catch (error) {
    if (codeOf(error) === 'damaged') return null;
    throw error;
  }
}

/** Reads all of a guest's upload, and believes nothing about it that its content does not show. */
export class Inspector {
  private readonly scope: Pick<AccountScope, 'host'>;
  private readonly rule: NetworkRule;
  private readonly reader: SealedReader<Unchecked>;

  constructor(scope: Pick<AccountScope, 'host' | 'api'>, rule: NetworkRule) {
    this.scope = scope;
    this.rule = rule;
    this.reader = new SealedReader(scope, { route: readFiles, keyOf: ({ key }) => key });
  }

  /**
   * Null for an upload that can never become an item. It throws for what may pass, such as a copy
   * that the server itself finds damaged.
   */
  async inspect(delivery: Delivery, seed: string): Promise<Inspected | null> {
    const { crypto, clock } = this.scope.host;
    const { id, size } = delivery;
    const pair = uploadKeys(crypto.sodium, crypto.sodium.fromBase64(seed));
    const note = await unlessDamaged(() => openNote(crypto.sodium, pair, delivery, clock.now()));
    if (!note) return null;
    const file = { id, key: note.key, record: { size } };
    const contentHash = await this.hash(file);
    if (!contentHash) return null;
    const { name, modifiedAt } = note;
    const facts = await readFacts(
      { ...this.reader.source(file), name, modifiedAt },
      {},
      clock.now(),
    );
    return facts && { ...note, id, size, contentHash, facts };
  }

  private async hash(file: Unchecked): Promise<string | null> {
    const { crypto, capacity } = this.scope.host;
    const { size } = file.record;
    const hasher = new ContentHasher(crypto, size);
    for (const run of splitRun({ first: 0, count: chunkCount(size) }, capacity.runChunks)) {
      await this.rule.check();
      const sealed = await this.reader.sealedRun(file, run);
      const opened = await unlessDamaged(() => this.reader.openRun(file, run, sealed));
      if (!opened) return null;
      hasher.add(run.first, opened.digests);
    }
    return hasher.finish();
  }
}
