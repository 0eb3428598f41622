import { cancelUploads, uploadStart } from '@keepsake/protocol';
import { z } from 'zod';
import { openJson, sealJson } from '../crypto/box.ts';
import { context } from '../crypto/context.ts';
import { inBatches } from '../flow/batches.ts';
import type { Library } from '../library/library.ts';
import type { SourceAsset } from '../ports/source.ts';
import type { AccountScope } from '../scope.ts';
import type { UploadPlan } from '../transfer/content.ts';

const storedPlan = z.object({
  fileId: z.string(),
  key: z.string(),
  create: uploadStart.omit({ id: true }),
});

/** Remembers each upload of more than one request, so that it can resume after a restart. */
export class OpenUploads {
  private readonly scope: AccountScope;
  private readonly library: Library;

  constructor(scope: AccountScope, library: Library) {
    this.scope = scope;
    this.library = library;
  }

  /** `slot` tells one of an asset's files from the others. */
  async find(asset: SourceAsset, slot: string): Promise<UploadPlan | null> {
    const { db, host, keys } = this.scope;
    const { sodium } = host.crypto;
    const [row] = await db.all<{ id: string; plan: string }>(
      'SELECT id, plan FROM uploads WHERE asset_id = ? AND version = ? AND slot = ?',
      [asset.id, asset.version, slot],
    );
    if (!row) return null;
    const plan = openJson(sodium, storedPlan, row.plan, context('upload', row.id), keys.libraryKey);
    return { ...plan, uploadId: row.id, key: sodium.fromBase64(plan.key) };
  }

  async remember(
    asset: SourceAsset,
    slot: string,
    { uploadId, ...plan }: UploadPlan,
  ): Promise<void> {
    const { db, host, keys } = this.scope;
    const { sodium } = host.crypto;
    const plain = { ...plan, key: sodium.toBase64(plan.key) };
    const sealed = sealJson(sodium, plain, context('upload', uploadId), keys.libraryKey);
    const rows = [[uploadId, asset.id, asset.version, slot, sealed]];
    await db.write([{ sql: 'INSERT OR REPLACE INTO uploads VALUES (?, ?, ?, ?, ?)', rows }]);
  }

  /** The digest of each chunk that may have been sent, by index. */
  async digests(uploadId: string): Promise<Map<number, string>> {
    const sql = 'SELECT chunk, digest FROM upload_chunks WHERE upload_id = ?';
    const rows = await this.scope.db.all<{ chunk: number; digest: string }>(sql, [uploadId]);
    return new Map(rows.map(({ chunk, digest }) => [chunk, digest]));
  }

  async addDigests(uploadId: string, first: number, digests: string[]): Promise<void> {
    const rows = digests.map((digest, index) => [uploadId, first + index, digest]);
    await this.scope.db.write([
      { sql: 'INSERT OR IGNORE INTO upload_chunks VALUES (?, ?, ?)', rows },
    ]);
  }

  async forget(uploadIds: string[]): Promise<void> {
    const rows = uploadIds.map((id) => [id]);
    await this.scope.db.write([
      { sql: 'DELETE FROM uploads WHERE id = ?', rows },
      { sql: 'DELETE FROM upload_chunks WHERE upload_id = ?', rows },
    ]);
  }

  /** Drops uploads on the server too, which gives their quota back. */
  cancel(uploadIds: string[]): Promise<void> {
    return inBatches(uploadIds, async (ids) => {
      this.library.setUsage((await this.scope.api.call(cancelUploads, { ids })).usage);
      await this.forget(ids);
    });
  }

  /** Cancels the uploads whose source has changed, gone, or been settled some other way. */
  async cancelAbandoned(): Promise<void> {
    const rows = await this.scope.db.all<{ id: string }>(
      `SELECT id FROM uploads WHERE NOT EXISTS (SELECT 1 FROM assets WHERE assets.id = asset_id
        AND assets.version = uploads.version AND state IN ('pending', 'failed'))`,
    );
    await this.cancel(rows.map(({ id }) => id));
  }
}
