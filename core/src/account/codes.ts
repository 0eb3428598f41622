export { BACKUP_CODE_COUNT, TOTP_DIGITS, kindOfCode, normalizeCode } from '@keepsake/protocol';
