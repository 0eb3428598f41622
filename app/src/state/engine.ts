import type {
  BackupStatus,
  Client,
  Engine,
  EventPayloads,
  LockState,
  SessionState,
  Topic,
} from '@keepsake/core';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { queryClient, refreshQueries } from './queries';

interface EngineState {
  engine: Engine | null;
  session: SessionState;
  backup: BackupStatus | null;
  lock: LockState;
}

const detached: EngineState = {
  engine: null,
  session: { name: 'signed_out', serverUrl: null },
  backup: null,
  lock: { mode: 'none', autoLockSeconds: 0, locked: false, vaultOpen: false, waitSeconds: 0 },
};

const useEngineState = create<EngineState>(() => detached);

const accountOf = (session: SessionState): string | null =>
  session.name === 'signed_out' ? null : `${session.serverUrl} ${session.email}`;

/** Makes `engine` the one that screens talk to. Resolves to the function that lets go of it. */
export async function attachEngine(engine: Engine): Promise<() => void> {
  async function readSession(): Promise<void> {
    const session = await engine.client.account.session();
    // Read before any screen mounts, so that none shows for a moment in a locked app.
    const lock = session.name === 'signed_out' ? detached.lock : await engine.client.lock.state();
    if (accountOf(session) !== accountOf(useEngineState.getState().session)) {
      // Nothing that was read for one account may show under the next.
      queryClient.clear();
      useEngineState.setState({ backup: null });
    }
    useEngineState.setState({ engine, session, lock });
    if (session.name === 'signed_out') return;
    const backup = await engine.client.backup.status();
    // An event that arrived meanwhile is newer.
    useEngineState.setState((state) => ({ backup: state.backup ?? backup }));
  }

  const unsubscribe = engine.subscribe((event) => {
    if (event.topic === 'backup') useEngineState.setState({ backup: event.payload });
    if (event.topic === 'lock') useEngineState.setState({ lock: event.payload });
    // It fails only if the session has changed again, and that change sends its own event.
    if (event.topic === 'session') readSession().catch(() => undefined);
    refreshQueries(event.topic);
  });
  const detach = (): void => {
    unsubscribe();
    queryClient.clear();
    useEngineState.setState(detached);
  };
  await readSession().catch((error: unknown) => {
    detach();
    throw error;
  });
  return detach;
}

/** The engine's calls. Screens mount only once there is an engine. */
export function getClient(): Client {
  const { engine } = useEngineState.getState();
  if (!engine) throw new Error('No engine is attached');
  return engine.client;
}

export function useSession(): SessionState {
  return useEngineState((state) => state.session);
}

/** Part of the backup status, which is null until first read. Renders only when that part changes. */
export function useBackupStatus<Part>(select: (status: BackupStatus | null) => Part): Part {
  return useEngineState((state) => select(state.backup));
}

export function useLock<Part>(select: (lock: LockState) => Part): Part {
  return useEngineState((state) => select(state.lock));
}

/** Tells the engine that the app is in sight, and resolves once screens know whether it has locked. */
export async function arrive(): Promise<void> {
  useEngineState.setState({ lock: await getClient().lock.arrive() });
}

export function useEngineEvent<T extends Topic>(
  topic: T,
  listener: (payload: EventPayloads[T]) => void,
): void {
  const engine = useEngineState((state) => state.engine);
  const onEvent = useEffectEvent(listener);
  useEffect(
    () =>
      engine?.subscribe((event) => {
        if (event.topic === topic) onEvent(event.payload as EventPayloads[T]);
      }),
    [engine, topic],
  );
}
