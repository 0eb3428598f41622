import type { PasskeyCreation, PasskeyReply, PasskeyRequest } from '@keepsake/core';
import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
} from '@simplewebauthn/browser';
import { i18n } from '../../i18n';
import { FormProblem } from './form-errors';

/** A browser offers a site's passkeys only to pages at that site. */
export function canUsePasskeys(host: string): boolean {
  return browserSupportsWebAuthn() && location.hostname === host;
}

/** Browsers do not say whether the user cancelled or had no passkey. */
function refused(error: Error): never {
  const key = error.name === 'InvalidStateError' ? 'passkeys.known' : 'passkeys.declined';
  throw new FormProblem(i18n.t(key, { ns: 'account' }));
}

export async function createPasskey(options: PasskeyCreation): Promise<PasskeyReply> {
  const optionsJSON = options as unknown as PublicKeyCredentialCreationOptionsJSON;
  return { ...(await startRegistration({ optionsJSON }).catch(refused)) };
}

export async function askPasskey(optionsJSON: PasskeyRequest): Promise<PasskeyReply> {
  return { ...(await startAuthentication({ optionsJSON }).catch(refused)) };
}
