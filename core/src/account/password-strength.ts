import { KeepsakeError } from '@keepsake/protocol';
import type { ZxcvbnFactory } from '@zxcvbn-ts/core';
import type { PasswordRating } from './api.ts';

const MIN_LENGTH = 10;
const MAX_LENGTH = 1024;
const MIN_SCORE = 3;
/** Rating takes time that grows with the square of the length, and the meter runs while typing. */
const RATED_LENGTH = 64;

let estimator: ZxcvbnFactory | undefined;

/** The dictionaries are large, and most launches never rate a password. */
async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [core, common] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new core.ZxcvbnFactory({ dictionary: common.dictionary, graphs: common.adjacencyGraphs });
}

export async function ratePassword(typed: string, email: string): Promise<PasswordRating> {
  estimator ??= await loadEstimator();
  const password = typed.normalize('NFC');
  const address = email.trim().toLowerCase();
  const guessable = ['keepsake', address, ...address.split(/[@.+_-]/)];
  const { score } = estimator.check(password.slice(0, RATED_LENGTH), guessable);
  if (password.length < MIN_LENGTH) return { score: score > 2 ? 2 : score, acceptable: false };
  return { score, acceptable: score >= MIN_SCORE };
}

/** The server can guess offline, so a weak password would give it the photos. */
export async function requireStrongPassword(password: string, email: string): Promise<void> {
  if (password.length > MAX_LENGTH)
    throw new KeepsakeError('password_too_long', { most: MAX_LENGTH });
  if (!(await ratePassword(password, email)).acceptable) throw new KeepsakeError('weak_password');
}
