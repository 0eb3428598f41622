import { useEffect } from 'react';
import { getClient, useLock } from '../../state/engine';

let holders = 0;

/** Whether the vault is open. It shuts when the last component that asked has gone. */
export function useVault(): boolean {
  useEffect(() => {
    const { lock } = getClient();
    holders += 1;
    return () => {
      holders -= 1;
      // It fails only after a sign-out, which has shut the vault too.
      if (holders === 0) lock.shutVault().catch(() => undefined);
    };
  }, []);
  return useLock((lock) => lock.vaultOpen);
}
