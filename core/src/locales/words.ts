import type { ErrorCode } from '@keepsake/protocol';
import type { SkipReason } from '../backup/api.ts';
import accountErrors from './en/account-errors.json' with { type: 'json' };
import errors from './en/errors.json' with { type: 'json' };
import linkErrors from './en/link-errors.json' with { type: 'json' };
import lockErrors from './en/lock-errors.json' with { type: 'json' };
import planErrors from './en/plan-errors.json' with { type: 'json' };
import sharingErrors from './en/sharing-errors.json' with { type: 'json' };
import skips from './en/skips.json' with { type: 'json' };

/** The words for the engine's codes, shared by the app and the command line. */
export const words: { errors: Record<ErrorCode, string>; skips: Record<SkipReason, string> } = {
  errors: {
    ...errors,
    ...accountErrors,
    ...linkErrors,
    ...lockErrors,
    ...planErrors,
    ...sharingErrors,
  },
  skips,
};
