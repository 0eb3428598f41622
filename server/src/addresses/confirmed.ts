import { KeepsakeError } from '@keepsake/protocol';
import { forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import type { Settings } from '../settings.ts';

type MailSettings = Pick<Settings, 'smtp'>;

/** Those of the accounts that may receive anything. Without mail, no address can be checked. */
export async function confirmedAmong(
  db: Db,
  { smtp }: MailSettings,
  accountIds: string[],
): Promise<Set<string>> {
  if (!smtp) return new Set(accountIds);
  const rows = await forIds(accountIds, (batch) =>
    db
      .selectFrom('address_checks')
      .select('account_id')
      .where('account_id', 'in', batch)
      .where('code_hash', 'is', null),
  );
  return new Set(rows.map((row) => row.account_id));
}

export async function isAddressConfirmed(
  db: Db,
  settings: MailSettings,
  accountId: string,
): Promise<boolean> {
  return (await confirmedAmong(db, settings, [accountId])).size > 0;
}

export async function requireConfirmedAddress(
  db: Db,
  settings: MailSettings,
  accountId: string,
): Promise<void> {
  if (!(await isAddressConfirmed(db, settings, accountId)))
    throw new KeepsakeError('address_unconfirmed');
}
