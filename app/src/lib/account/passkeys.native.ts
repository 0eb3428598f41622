import { KeepsakeError } from '@keepsake/core';
import type { PasskeyCreation, PasskeyReply, PasskeyRequest } from '@keepsake/core';

/** A phone lets an app use passkeys only for sites named when it was built, and servers vary. */
export function canUsePasskeys(_host: string): boolean {
  return false;
}

export function createPasskey(_options: PasskeyCreation): Promise<PasskeyReply> {
  return Promise.reject(new KeepsakeError('unsupported'));
}

export function askPasskey(_options: PasskeyRequest): Promise<PasskeyReply> {
  return Promise.reject(new KeepsakeError('unsupported'));
}
