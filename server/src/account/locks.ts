import type { PasswordLock, PhraseLock } from '@keepsake/protocol';
import type { AccountRow } from './schema.ts';
import { digest } from './secrets.ts';

type PasswordColumn =
  'kdf_salt' | 'kdf_passes' | 'kdf_memory_bytes' | 'login_key_hash' | 'master_by_password';
type PhraseColumn = 'recovery_proof_hash' | 'master_by_phrase';

export function passwordColumns(lock: PasswordLock): Pick<AccountRow, PasswordColumn> {
  return {
    kdf_salt: lock.salt,
    kdf_passes: lock.passes,
    kdf_memory_bytes: lock.memoryBytes,
    login_key_hash: digest(lock.loginKey),
    master_by_password: lock.wrappedMaster,
  };
}

export function phraseColumns(lock: PhraseLock): Pick<AccountRow, PhraseColumn> {
  return { recovery_proof_hash: digest(lock.recoveryProof), master_by_phrase: lock.wrappedMaster };
}
