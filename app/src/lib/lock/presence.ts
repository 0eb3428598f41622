import { AppState } from 'react-native';
import { create } from 'zustand';
import { arrive, getClient } from '../../state/engine';

/** `away` lasts from the app switcher until the engine has said whether the app is locked. */
export const usePresence = create(() => ({ away: false }));

let errands = 0;

/** Android counts its own pickers as leaving the app, which would shut the vault half-way. */
export async function onErrand<T>(errand: () => Promise<T>): Promise<T> {
  errands += 1;
  try {
    return await errand();
  } finally {
    errands -= 1;
  }
}

/** Tells the engine when the app leaves and returns. Returns a function that stops that. */
export function followPresence(): () => void {
  // These calls fail only after a sign-out, or if a sweep does, and the lock holds either way.
  function follow(state: string | null | undefined): void {
    if (state === 'active') {
      void arrive()
        .catch(() => undefined)
        .then(() => usePresence.setState({ away: AppState.currentState !== 'active' }));
      return;
    }
    usePresence.setState({ away: true });
    // `inactive` is also the time that the Face ID prompt is up, so it only covers the screen.
    if (state === 'background')
      getClient()
        .lock.leave(errands > 0)
        .catch(() => undefined);
  }
  if (AppState.currentState === 'active') follow('active');
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    subscription?.remove();
    usePresence.setState({ away: false });
  };
}
