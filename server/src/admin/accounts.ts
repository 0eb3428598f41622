import type { Usage } from '@keepsake/protocol';
import type { Context } from '../context.ts';
import type { Db } from '../database/tables.ts';
import { usageOf } from '../quota/quota.ts';
import { AdminError } from './admin-error.ts';

export interface AccountSummary extends Usage {
  email: string;
  createdAt: string;
}

export async function accountIdOf(db: Db, email: string): Promise<string> {
  const account = await db
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();
  if (!account) throw new AdminError(`No account has the address ${email}.`);
  return account.id;
}

export async function listAccounts({
  db,
  settings,
}: Pick<Context, 'db' | 'settings'>): Promise<AccountSummary[]> {
  const rows = await db
    .selectFrom('accounts')
    .leftJoin('quotas', 'quotas.account_id', 'accounts.id')
    .select(['email', 'created_at', 'quota_bytes', 'used_bytes', 'reserved_bytes'])
    .orderBy('email')
    .execute();
  return rows.map(({ email, created_at, quota_bytes, ...row }) => {
    const figures = { used_bytes: row.used_bytes ?? 0, reserved_bytes: row.reserved_bytes ?? 0 };
    const usage = usageOf({ quota_bytes, ...figures }, settings);
    return { email, createdAt: new Date(created_at).toISOString(), ...usage };
  });
}
