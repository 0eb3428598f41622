import { create } from 'zustand';

const LOCK = 'keepsake-engine';
/** After a reload, the page before may hold the lock for a moment. */
const RELOAD_GRACE_MS = 1000;

/** Only one tab at a time can have the database open. `here` is this one. */
export type TabState = 'checking' | 'here' | 'elsewhere' | 'taking_over';

export const useTabState = create<TabState>(() => 'checking');

let channel: BroadcastChannel;

function request(options: LockOptions): Promise<void> {
  return navigator.locks.request(LOCK, options, (lock) => {
    if (!lock) return undefined;
    useTabState.setState('here', true);
    // The browser releases it when the page goes.
    return new Promise<void>(() => undefined);
  });
}

/** Starts finding out whether this tab may run the engine. `onAsked` must end in leaving the page. */
export function claimTab(onAsked: () => void): void {
  if (channel) return;
  channel = new BroadcastChannel(LOCK);
  channel.onmessage = () => {
    if (useTabState.getState() === 'here') onAsked();
  };
  request({ signal: AbortSignal.timeout(RELOAD_GRACE_MS) }).catch(() =>
    useTabState.setState('elsewhere', true),
  );
  // Waiting in line for the lock would snatch it whenever the other tab reloads.
  addEventListener('focus', () => {
    if (useTabState.getState() === 'elsewhere') void request({ ifAvailable: true });
  });
}

export function takeOver(): void {
  useTabState.setState('taking_over', true);
  void request({});
  channel.postMessage('take-over');
}
