import { KeepsakeError, keySettings } from '@keepsake/protocol';
import { z } from 'zod';
import type { AccountKeys } from '../crypto/account-keys.ts';
import type { Host } from '../ports/host.ts';
import { passwordOpener, unwrapMaster, wrapMaster, type PasswordOpener } from './locks.ts';

const SECRET_NAME = 'password-check';

const storedCheck = keySettings.extend({ wrappedMaster: z.string() });

type Device = Pick<Host, 'crypto' | 'secrets'>;

/** Keeps the master key under the password, as the server does, and nothing that could log in. */
export function rememberPassword(
  { crypto, secrets }: Device,
  opener: PasswordOpener,
  owner: Pick<AccountKeys, 'accountId' | 'master'>,
): Promise<void> {
  const wrappedMaster = wrapMaster(crypto.sodium, opener, owner);
  return secrets.set(SECRET_NAME, JSON.stringify({ ...opener.settings, wrappedMaster }));
}

export function forgetPassword({ secrets }: Device): Promise<void> {
  return secrets.remove(SECRET_NAME);
}

export async function isPassword(
  { crypto, secrets }: Device,
  accountId: string,
  password: string,
): Promise<boolean> {
  const stored = await secrets.get(SECRET_NAME);
  if (!stored) throw new KeepsakeError('unauthorized');
  const { wrappedMaster, ...settings } = storedCheck.parse(JSON.parse(stored));
  const opener = await passwordOpener(crypto, password, settings);
  try {
    unwrapMaster(crypto.sodium, opener, { accountId, wrappedMaster });
    return true;
  } catch {
    return false;
  }
}
