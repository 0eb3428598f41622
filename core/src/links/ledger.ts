import { z } from 'zod';
import type { AccountScope } from '../scope.ts';
import { SyncedDocument } from '../store/synced-document.ts';

/** A server that is restored from a copy may bring back uploads, or a link that was disabled. */
const KEPT_AFTER_END_MS = 90 * 24 * 3_600_000;

const linkRecord = z.looseObject({
  albumId: z.string(),
  /** All of the link's keys follow from it. */
  seed: z.string(),
  createdAt: z.number(),
  expiresAt: z.number().nullable(),
  disabledAt: z.number().optional(),
  hasPassword: z.boolean(),
  canView: z.boolean(),
});
export type LinkRecord = z.output<typeof linkRecord>;

const linkRecords = z.record(z.string(), linkRecord);
export type LinkRecords = z.output<typeof linkRecords>;

/** The owner's links by id, with their private keys, on every device of the account. */
export type Ledger = SyncedDocument<LinkRecords>;

export function openLedger(scope: AccountScope): Promise<Ledger> {
  return SyncedDocument.open(scope, 'links', linkRecords, {});
}

/** By the owner's own record, whatever the server says. */
export function hasEnded({ disabledAt, expiresAt }: LinkRecord, now: number): boolean {
  return disabledAt !== undefined || (expiresAt !== null && expiresAt <= now);
}

/** Forgets links that ended long ago. `inUse` are those that are active or have uploads waiting. */
export function pruned(records: LinkRecords, inUse: string[], now: number): LinkRecords {
  return Object.fromEntries(
    Object.entries(records).filter(
      ([id, { disabledAt, expiresAt, createdAt }]) =>
        inUse.includes(id) || (disabledAt ?? expiresAt ?? createdAt) > now - KEPT_AFTER_END_MS,
    ),
  );
}
