import type { Topic } from '@keepsake/core';
import { QueryClient, focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const REFRESH_GAP_MS = 300;

/** Reads come from the local engine, so they neither age nor need a network. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 30_000 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription?.remove();
});

/** Topics being refreshed, and whether another event has come since that began. */
const refreshing = new Map<Topic, { again: boolean }>();

/**
 * Reads again every query whose key starts with `topic`. A burst of events costs one read at once
 * and one after it, so that a busy backup cannot starve the screen or the engine.
 */
export function refreshQueries(topic: Topic): void {
  const running = refreshing.get(topic);
  if (running) {
    running.again = true;
    return;
  }
  const filter = { queryKey: [topic] };
  // A read that began before the event may miss the change, so it is followed by another.
  const turn = { again: queryClient.isFetching(filter) > 0 };
  refreshing.set(topic, turn);
  void queryClient.invalidateQueries(filter, { cancelRefetch: false }).finally(() => {
    setTimeout(() => {
      refreshing.delete(topic);
      if (turn.again) refreshQueries(topic);
    }, REFRESH_GAP_MS);
  });
}
