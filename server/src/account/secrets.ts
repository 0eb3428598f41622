import { createHash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_ALPHABET } from '@keepsake/protocol';

export function newId(): string {
  return randomBytes(16).toString('hex');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A code for a person to type, in groups of four. Each character carries five bits. */
export function newCode(length: number): string {
  const characters = Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]);
  return characters.join('').replace(/(.{4})(?=.)/g, '$1-');
}

/** For values that are too random to guess, or that the client has already stretched. */
export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** Takes as long when there is no account to compare with. */
export function matches(secret: string, storedDigest: string | undefined): boolean {
  const given = Buffer.from(digest(secret));
  const isEqual = timingSafeEqual(given, storedDigest ? Buffer.from(storedDigest) : given);
  return isEqual && storedDigest !== undefined;
}
