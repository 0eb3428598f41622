import type { PasskeyCreation, PasskeyReply, PasskeyRequest } from '@keepsake/protocol';
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import type { AccountRow, AccountTables } from './schema.ts';

type Passkey = AccountTables['passkeys'];
type Credential = Pick<Passkey, 'credential_id' | 'public_key' | 'counter'>;

/** The site that passkeys belong to. */
export interface Site {
  host: string;
  origins: string[];
}

/** Loaded on first use: it is the server's slowest import, and most accounts have no passkey. */
const library = () => import('@simplewebauthn/server');

/** WebAuthn takes no IP address, so a server without a public name has passkeys at `localhost`. */
export function siteOf(publicUrl: string | null, origin?: string): Site {
  if (publicUrl) return { host: new URL(publicUrl).hostname, origins: [publicUrl] };
  const isLocal = origin !== undefined && URL.parse(origin)?.hostname === 'localhost';
  return { host: 'localhost', origins: isLocal ? [origin] : [] };
}

export async function creationOptions(
  site: Site,
  account: AccountRow,
  existing: Passkey[],
): Promise<PasskeyCreation> {
  const { generateRegistrationOptions } = await library();
  const options = await generateRegistrationOptions({
    rpName: 'Keepsake',
    rpID: site.host,
    userName: account.email,
    userID: new TextEncoder().encode(account.id),
    excludeCredentials: existing.map((passkey) => ({ id: passkey.credential_id })),
    // It follows the password, so it needs no PIN and no slot on a security key.
    authenticatorSelection: { residentKey: 'discouraged', userVerification: 'discouraged' },
  });
  return { ...options };
}

export async function requestOptions(site: Site, passkeys: Passkey[]): Promise<PasskeyRequest> {
  const { generateAuthenticationOptions } = await library();
  const options = await generateAuthenticationOptions({
    rpID: site.host,
    allowCredentials: passkeys.map((passkey) => ({ id: passkey.credential_id })),
    userVerification: 'discouraged',
  });
  return { ...options, rpId: site.host };
}

function expectations(site: Site, expectedChallenge: string) {
  return {
    expectedChallenge,
    expectedOrigin: site.origins,
    expectedRPID: site.host,
    requireUserVerification: false,
  };
}

/** The new credential, or null. The library throws for most replies that are wrong. */
export async function verifyCreation(
  site: Site,
  challenge: string,
  reply: PasskeyReply,
): Promise<Credential | null> {
  const { verifyRegistrationResponse } = await library();
  const result = await verifyRegistrationResponse({
    ...expectations(site, challenge),
    response: reply as unknown as RegistrationResponseJSON,
  }).catch(() => null);
  if (!result?.verified) return null;
  const { id, publicKey, counter } = result.registrationInfo.credential;
  return { credential_id: id, public_key: Buffer.from(publicKey).toString('base64url'), counter };
}

/** The passkey's new signature counter, or null. */
export async function verifyAssertion(
  site: Site,
  challenge: string,
  reply: PasskeyReply,
  { credential_id, public_key, counter }: Credential,
): Promise<number | null> {
  const { verifyAuthenticationResponse } = await library();
  const publicKey = new Uint8Array(Buffer.from(public_key, 'base64url'));
  const result = await verifyAuthenticationResponse({
    ...expectations(site, challenge),
    response: reply as unknown as AuthenticationResponseJSON,
    credential: { id: credential_id, publicKey, counter },
  }).catch(() => null);
  return result?.verified ? result.authenticationInfo.newCounter : null;
}
