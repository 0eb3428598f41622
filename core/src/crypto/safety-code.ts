import type { Contact } from '@keepsake/protocol';
import { context } from './context.ts';
import type { Sodium } from './port.ts';

const GROUPS_EACH = 4;
const GROUP_BYTES = 5;

type PublicKeys = Omit<Contact, 'email'>;

function fingerprint(sodium: Sodium, { id, sealingKey, signingKey }: PublicKeys): string {
  const hash = sodium.hash(context('safety-code', id, sealingKey, signingKey));
  return Array.from({ length: GROUPS_EACH }, (_, group) => {
    const bytes = hash.subarray(group * GROUP_BYTES, (group + 1) * GROUP_BYTES);
    const value = bytes.reduce((sum, byte) => sum * 256 + byte, 0);
    return String(value % 100_000).padStart(5, '0');
  }).join(' ');
}

/**
 * The same on both sides. Each person has a half, since one hash of both would let someone in the
 * middle vary two sets of keys and need only a collision.
 */
export function safetyCode(sodium: Sodium, one: PublicKeys, other: PublicKeys): string {
  return [fingerprint(sodium, one), fingerprint(sodium, other)].sort().join(' ');
}
