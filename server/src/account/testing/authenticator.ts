import { spawnSync } from 'node:child_process';
import { TOTP } from 'otpauth';

export const STEP_MS = 30_000;

/** What an authenticator app shows at that time. */
export function codeAt(secret: string, timestamp: number): string {
  return new TOTP({ secret }).generate({ timestamp });
}

/** A code that is right at no time near this one. */
export function wrongCodeAt(secret: string, timestamp: number): string {
  const near = [-2, -1, 0, 1, 2].map((step) => codeAt(secret, timestamp + step * STEP_MS));
  return [...'012345'].map((digit) => digit.repeat(6)).find((code) => !near.includes(code))!;
}

/** Waits for the next code, as a user does, by moving the server's clock. */
export function nextCode(clock: { now(): number; advance(ms: number): void }, secret: string) {
  clock.advance(STEP_MS);
  return codeAt(secret, clock.now());
}

export function isInstalled(program: string): boolean {
  return spawnSync(program, ['--version']).status === 0;
}
