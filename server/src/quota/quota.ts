import type { Usage } from '@keepsake/protocol';
import type { Db } from '../database/tables.ts';
import type { Settings } from '../settings.ts';
import type { QuotaRow } from './schema.ts';

const UNUSED = { quota_bytes: null, used_bytes: 0, reserved_bytes: 0, preview_bytes: 0 };

export function usageOf(
  row: Pick<QuotaRow, 'quota_bytes' | 'used_bytes' | 'reserved_bytes'>,
  { freeQuotaBytes }: Pick<Settings, 'freeQuotaBytes'>,
): Usage {
  return {
    usedBytes: row.used_bytes,
    reservedBytes: row.reserved_bytes,
    quotaBytes: row.quota_bytes ?? freeQuotaBytes,
  };
}

export async function readUsage(
  db: Db,
  settings: Pick<Settings, 'freeQuotaBytes'>,
  accountId: string,
): Promise<Usage> {
  const row = await db
    .selectFrom('quotas')
    .selectAll()
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  return usageOf(row ?? UNUSED, settings);
}

/**
 * A transaction that holds the account's quota row. Every change to what an account stores goes
 * through here, so such changes happen one at a time, however many processes there are.
 */
export function withAccount<Result>(
  db: Db,
  accountId: string,
  work: (tx: Db, quota: QuotaRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    const quota = await tx
      .insertInto('quotas')
      .values({ account_id: accountId, ...UNUSED })
      .onConflict((held) =>
        held
          .column('account_id')
          .doUpdateSet((row) => ({ used_bytes: row.ref('quotas.used_bytes') })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    return work(tx, quota);
  });
}

/** Adds to the account's figures. A negative amount gives bytes back. */
export async function charge(
  tx: Db,
  accountId: string,
  {
    used = 0,
    reserved = 0,
    previews = 0,
  }: Partial<Record<'used' | 'reserved' | 'previews', number>>,
): Promise<void> {
  if (used === 0 && reserved === 0 && previews === 0) return;
  await tx
    .updateTable('quotas')
    .set((row) => ({
      used_bytes: row('used_bytes', '+', used),
      reserved_bytes: row('reserved_bytes', '+', reserved),
      preview_bytes: row('preview_bytes', '+', previews),
    }))
    .where('account_id', '=', accountId)
    .execute();
}

/** Null returns the account to the free quota. */
export async function setQuota(db: Db, accountId: string, bytes: number | null): Promise<void> {
  await withAccount(db, accountId, (tx) =>
    tx
      .updateTable('quotas')
      .set({ quota_bytes: bytes })
      .where('account_id', '=', accountId)
      .execute(),
  );
}

/** Only originals count. Previews are capped instead, and a repair replaces what is paid for. */
export function chargedBytes({ kind, size }: { kind: string; size: number }): number {
  return kind === 'content' ? size : 0;
}

export function totalPreviews(files: { kind: string; size: number }[]): number {
  return files.reduce((sum, { kind, size }) => sum + (kind === 'preview' ? size : 0), 0);
}

export function totalCharged(files: { kind: string; size: number }[]): number {
  return files.reduce((sum, file) => sum + chargedBytes(file), 0);
}
