import { KeepsakeError } from '@keepsake/core';
import { Budget } from '@keepsake/core/flow/budget';
import type { MediaSource, SourceAsset } from '@keepsake/core/ports/source';

/** Starts the id of every imported asset and of its folder. No path on disk does. */
export const IMPORT_PREFIX = 'import:';
const BATCH = 1000;
/** Unpacked photos that wait in memory for their turn to be sent. */
const UNPACKED_BYTES = 96 * 1024 * 1024;

/** Lets the backup engine read imports, beside the folders that it reads already. */
export class ImportSource {
  /** Where temporary copies go. */
  readonly directory: string;
  private readonly offers = new Map<string, () => Iterable<SourceAsset>>();
  private readonly memory = new Budget(UNPACKED_BYTES);

  constructor(directory: string) {
    this.directory = directory;
  }

  /** Makes these assets a folder that can be backed up. Returns a function that withdraws it. */
  offer(folderId: string, assets: () => Iterable<SourceAsset>): () => void {
    this.offers.set(folderId, assets);
    return () => void this.offers.delete(folderId);
  }

  /** An asset says where its bytes lie, so one that is queued can be opened after a restart too. */
  around(folders: MediaSource): MediaSource {
    return {
      ...folders,
      scan: (id, signal) =>
        id.startsWith(IMPORT_PREFIX) ? this.scan(id) : folders.scan(id, signal),
      open: async (asset, options) => {
        if (!asset.id.startsWith(IMPORT_PREFIX)) return folders.open(asset, options);
        const { openImported } = await import('./open.ts');
        return openImported(asset, options, { memory: this.memory, directory: this.directory });
      },
    };
  }

  private async *scan(folderId: string): AsyncGenerator<SourceAsset[]> {
    const assets = this.offers.get(folderId);
    if (!assets) throw new KeepsakeError('source_unavailable');
    let batch: SourceAsset[] = [];
    for (const asset of assets()) {
      if (batch.push(asset) < BATCH) continue;
      yield batch;
      batch = [];
    }
    yield batch;
  }
}
