import { pbkdf2Sync } from 'node:crypto';
import { BACKUP_CODE_COUNT, BACKUP_CODE_LENGTH, normalizeCode } from '@keepsake/protocol';
import { newCode } from './secrets.ts';
import type { Turn } from './turn.ts';

const STRETCH_ROUNDS = 10_000;

/** Stretched, since a code has 60 bits. It does not use the server key, so it outlives its loss. */
function hashCode(accountId: string, code: string): string {
  const hash = pbkdf2Sync(normalizeCode(code), accountId, STRETCH_ROUNDS, 32, 'sha256');
  return hash.toString('base64url');
}

export async function replaceBackupCodes({ db }: Turn, accountId: string): Promise<string[]> {
  const codes = Array.from({ length: BACKUP_CODE_COUNT }, () => newCode(BACKUP_CODE_LENGTH));
  await db.deleteFrom('backup_codes').where('account_id', '=', accountId).execute();
  await db
    .insertInto('backup_codes')
    .values(codes.map((code) => ({ account_id: accountId, code_hash: hashCode(accountId, code) })))
    .execute();
  return codes;
}

export async function spendBackupCode(
  { db }: Turn,
  accountId: string,
  code: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('backup_codes')
    .where('account_id', '=', accountId)
    .where('code_hash', '=', hashCode(accountId, code))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
