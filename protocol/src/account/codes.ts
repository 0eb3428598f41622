export const TOTP_DIGITS = 6;
export const BACKUP_CODE_COUNT = 10;
export const BACKUP_CODE_LENGTH = 12;
export const MAX_PASSKEYS = 20;

/** Crockford's base32, which leaves out the letters that are misread. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A code as it was meant, however it was spaced, cased or misread. Leading zeros stay. */
export function normalizeCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function kindOfCode(typed: string): 'totp' | 'backup' | null {
  const code = normalizeCode(typed);
  if (code.length === TOTP_DIGITS && /^\d+$/.test(code)) return 'totp';
  return code.length === BACKUP_CODE_LENGTH ? 'backup' : null;
}
