import { z } from 'zod';
import type { AccountKeys } from '../crypto/account-keys.ts';
import { openJson, sealJson } from '../crypto/box.ts';
import { context } from '../crypto/context.ts';
import type { Sodium } from '../crypto/port.ts';

export const MAX_NAME_LENGTH = 100;

type Owner = Pick<AccountKeys, 'accountId' | 'master'>;
type Named = { kind: 'device' | 'passkey'; id: string };

function purpose({ accountId }: Owner, { kind, id }: Named): string {
  return context(`${kind}-name`, accountId, id);
}

export function sealName(sodium: Sodium, owner: Owner, named: Named, name: string): string {
  return sealJson(sodium, name.slice(0, MAX_NAME_LENGTH), purpose(owner, named), owner.master);
}

/** Null for a name that does not open: its device must stay listed, so that it can be removed. */
export function openName(
  sodium: Sodium,
  owner: Owner,
  named: Named,
  sealed: string | null,
): string | null {
  if (!sealed) return null;
  try {
    return openJson(sodium, z.string(), sealed, purpose(owner, named), owner.master);
  } catch {
    return null;
  }
}
