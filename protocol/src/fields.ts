import { z } from 'zod';

/** 128 bits in lower-case hex. The client chooses every id that an encrypted record binds. */
export const id = z.string().regex(/^[0-9a-f]{32}$/);

/** Bytes as unpadded base64url. */
export function base64(maxChars: number): z.ZodString {
  return z
    .string()
    .max(maxChars)
    .regex(/^[\w-]+$/);
}

/** Exactly `length` bytes as unpadded base64url. */
export function bytes(length: number): z.ZodString {
  const chars = Math.ceil((length * 4) / 3);
  return base64(chars).min(chars);
}

export const publicKey = bytes(32);
export const signature = bytes(64);
/** A 32-byte key with its nonce and tag. */
export const wrappedKey = bytes(72);
/** A 32-byte key in a sealed box. */
export const sealedKey = bytes(80);

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const count = z.int().nonnegative();
export const revision = z
  .int()
  .positive()
  .max(2 ** 31 - 1);
/** Milliseconds since 1970, UTC. */
export const instant = z.int();

export const nothing = z.object({});
