export { GRACE_DAYS, MAX_FAMILY_MEMBERS } from '@keepsake/protocol';
