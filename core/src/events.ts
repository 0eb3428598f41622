import type { BackupStatus } from './backup/api.ts';

/** What the engine announces, by topic. A feature adds its own by augmenting this interface. */
export interface EventPayloads {
  /** The session started, ended or expired. */
  session: null;
  /** Items, albums or usage changed in the local database. */
  library: null;
  backup: BackupStatus;
}

export type Topic = keyof EventPayloads;
export type ClientEvent = { [T in Topic]: { topic: T; payload: EventPayloads[T] } }[Topic];

export class Events {
  private readonly listeners = new Set<(event: ClientEvent) => void>();

  emit<T extends Topic>(topic: T, payload: EventPayloads[T]): void {
    for (const listener of [...this.listeners]) listener({ topic, payload } as ClientEvent);
  }

  /** Returns a function that stops the calls. */
  subscribe(listener: (event: ClientEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  on<T extends Topic>(topic: T, listener: (payload: EventPayloads[T]) => void): () => void {
    return this.subscribe((event) => {
      if (event.topic === topic) listener(event.payload as EventPayloads[T]);
    });
  }
}
