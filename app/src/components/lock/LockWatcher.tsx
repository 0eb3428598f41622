import { useEffect, useRef } from 'react';
import { followPresence } from '../../lib/lock/presence';
import { hideFromSwitcher } from '../../lib/lock/switcher';
import { useLock } from '../../state/engine';
import { queryClient } from '../../state/queries';

export function LockWatcher(): null {
  const isGuarded = useLock(({ mode, vaultOpen }) => mode !== 'none' || vaultOpen);
  const access = useLock(({ locked, vaultOpen }) =>
    locked ? 'none' : vaultOpen ? 'all' : 'usual',
  );
  const before = useRef(access);

  useEffect(() => followPresence(), []);
  useEffect(() => (isGuarded ? hideFromSwitcher() : undefined), [isGuarded]);
  useEffect(() => {
    if (before.current === access) return;
    before.current = access;
    // Screens that lost their access have just gone, and what they read goes with them.
    queryClient.removeQueries({ type: 'inactive' });
    // The sweep has ended every thumbnail's URL, and a locked app has missed events.
    if (access === 'usual') void queryClient.invalidateQueries();
  }, [access]);
  return null;
}
