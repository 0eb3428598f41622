import type { PlanStatus } from '@keepsake/protocol';
import { sql } from 'kysely';
import { partOf, required } from '../database/columns.ts';
import type { Migrations } from '../database/migrate.ts';

export interface QuotaRow {
  account_id: string;
  /** The operator's own figure, in place of the plan's. */
  quota_bytes: number | null;
  /** The paid plan's size. It and its status are null on the free plan. */
  plan_bytes: number | null;
  plan_status: PlanStatus | null;
  renews_at: number | null;
  /**
   * No foreign key, so that a family can end without locking its members' rows. An id that names no
   * family counts as null.
   */
  family_id: string | null;
  used_bytes: number;
  reserved_bytes: number;
  /** Stored previews, which cost no quota. */
  preview_bytes: number;
}

export interface QuotaTables {
  quotas: QuotaRow;
}

export const quotaMigrations: Migrations = {
  '0003-quotas': {
    async up(db) {
      await db.schema
        .createTable('quotas')
        .addColumn('account_id', 'text', (column) => partOf('accounts.id')(column).primaryKey())
        .addColumn('quota_bytes', 'bigint')
        .addColumn('plan_bytes', 'bigint')
        .addColumn('plan_status', 'text')
        .addColumn('renews_at', 'bigint')
        .addColumn('family_id', 'text')
        .addColumn('used_bytes', 'bigint', required)
        .addColumn('reserved_bytes', 'bigint', required)
        .addColumn('preview_bytes', 'bigint', required)
        .execute();
      for (const index of [
        sql`quotas_by_family on quotas (family_id) where family_id is not null`,
        sql`quotas_by_renewal on quotas (renews_at) where renews_at is not null`,
      ]) {
        await sql`create index ${index}`.execute(db);
      }
    },
  },
};
