import { KeepsakeError } from '@keepsake/protocol';
import type { Db } from '../database/tables.ts';

export async function emailOf(db: Db, accountId: string): Promise<string> {
  const account = await db
    .selectFrom('accounts')
    .select('email')
    .where('id', '=', accountId)
    .executeTakeFirst();
  if (!account) throw new KeepsakeError('unauthorized');
  return account.email;
}
