import { Secret, TOTP } from 'otpauth';

export function newTotpSecret(): string {
  return new Secret({ size: 20 }).base32;
}

/**
 * The time step whose code this is, at most one step from now, or null. Set-up and log-in both use
 * it. The library's defaults are RFC 6238's: SHA-1, 6 digits, 30 seconds.
 */
export function stepOfCode(secret: string, code: string, now: number): number | null {
  const totp = new TOTP({ secret: Secret.fromBase32(secret) });
  const offset = totp.validate({ token: code, timestamp: now, window: 1 });
  return offset === null ? null : totp.counter({ timestamp: now }) + offset;
}
