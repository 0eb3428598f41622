import type { InputOf, UploadEnd, sendUploads } from '@keepsake/protocol';
import { sql } from 'kysely';
import { byId, forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import { libraryIdOf } from '../library/access.ts';
import type { QuotaRow } from '../quota/schema.ts';
import { piecesNear } from '../storage/pieces.ts';
import type { PieceRow } from '../storage/schema.ts';
import type { UploadRow } from './schema.ts';

/** A guest completes an upload with a note for the owner, in place of a file. */
export type UploadRequest = Omit<InputOf<typeof sendUploads>, 'complete'> & {
  complete: (UploadEnd & { note?: string })[];
};

/** The account that is charged, and the link if it is a guest who sends. */
export interface Sender {
  accountId: string;
  linkId: string | null;
}

export interface KnownItem {
  /** The caller's, and not purged. */
  attachable: boolean;
  files: number;
  previews: number;
}

/** All that the database holds about what one request names. Other accounts' rows are included. */
export interface Known {
  libraryId: string | undefined;
  /** The sender's open uploads, and how much of them is repairs. */
  open: { count: number; repairBytes: number };
  previewBytes: number;
  uploads: Map<string, UploadRow>;
  /** For a guest: the named uploads that were already handed to an owner. */
  delivered: Set<string>;
  /** By their own ids, and by those of the uploads that repaired them. */
  files: Map<string, { id: string; owner_id: string; size: number }>;
  pieces: Map<string, PieceRow[]>;
  /** From each of the caller's hashes to its item. */
  hashes: Map<string, string>;
  items: Map<string, KnownItem>;
}

export function namedIds({ create, runs, complete }: UploadRequest): string[] {
  return [...new Set([...create, ...runs, ...complete].map(({ id }) => id))];
}

async function knownFiles(tx: Db, ids: string[]): Promise<Known['files']> {
  const files = tx.selectFrom('files').select(['id', 'owner_id', 'size', 'repair_id']);
  const repaired = await forIds(ids, (batch) => files.where('repair_id', 'in', batch));
  return new Map([
    ...repaired.map((file) => [file.repair_id!, file] as const),
    ...byId(await forIds(ids, (batch) => files.where('id', 'in', batch))),
  ]);
}

async function knownItems(tx: Db, accountId: string, ids: string[]): Promise<Known['items']> {
  const rows = await forIds(ids, (batch) =>
    tx
      .selectFrom('items')
      .leftJoin('files', 'files.item_id', 'items.id')
      .select(['items.id', 'items.owner_id', 'files.kind'])
      .where('items.id', 'in', batch),
  );
  const items: Known['items'] = new Map();
  for (const [id, files] of Map.groupBy(rows, (row) => row.id)) {
    items.set(id, {
      // Only a purged item has no file.
      attachable: files[0]!.owner_id === accountId && files[0]!.kind !== null,
      files: files.length,
      previews: files.filter((file) => file.kind === 'preview').length,
    });
  }
  return items;
}

/** Guests are counted apart, so that they can never use up the room for the owner's backup. */
function countOpen(tx: Db, { accountId, linkId }: Sender): Promise<Known['open']> {
  const repairBytes = sql<number>`coalesce(sum(case when kind = 'repair' then size end), 0)`;
  return tx
    .selectFrom('uploads')
    .select(({ fn }) => [fn.countAll<number>().as('count'), repairBytes.as('repairBytes')])
    .where('owner_id', '=', accountId)
    .where('link_id', linkId === null ? 'is' : '=', linkId)
    .executeTakeFirstOrThrow();
}

export async function loadKnown(
  tx: Db,
  quota: QuotaRow,
  sender: Sender,
  request: UploadRequest,
): Promise<Known> {
  const { accountId, linkId } = sender;
  const ids = namedIds(request);
  const uploads = byId(
    await forIds(ids, (batch) => tx.selectFrom('uploads').selectAll().where('id', 'in', batch)),
  );
  const delivered = await forIds(linkId === null ? [] : ids, (batch) =>
    tx.selectFrom('deliveries').select('id').where('id', 'in', batch),
  );
  const repairs = request.create.flatMap((start) => start.repairs ?? []);
  const resumed = request.runs.filter(({ id }) => uploads.get(id)?.received);
  const newFiles = request.complete.flatMap((end) => end.file ?? []);
  const hashes = await forIds(
    newFiles.map((file) => file.hash),
    (batch) =>
      tx
        .selectFrom('files')
        .select(['hash', 'item_id'])
        .where('owner_id', '=', accountId)
        .where('hash', 'in', batch),
  );
  return {
    libraryId: newFiles.length > 0 ? await libraryIdOf(tx, accountId) : undefined,
    open: request.create.length > 0 ? await countOpen(tx, sender) : { count: 0, repairBytes: 0 },
    previewBytes: quota.preview_bytes,
    uploads,
    delivered: new Set(delivered.map(({ id }) => id)),
    files: await knownFiles(tx, [...ids.filter((id) => !uploads.has(id)), ...repairs]),
    pieces: await piecesNear(
      tx,
      resumed.map((run) => ({ ...run, fileId: run.id })),
    ),
    hashes: new Map(hashes.map((file) => [file.hash, file.item_id])),
    items: await knownItems(
      tx,
      accountId,
      newFiles.map((file) => file.itemId),
    ),
  };
}
