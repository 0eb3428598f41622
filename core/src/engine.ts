import { KeepsakeError } from '@keepsake/protocol';
import { createAccount } from './account/index.ts';
import type { Client, Engine, EngineOptions } from './client.ts';
import { Events } from './events.ts';
import { openFeatures } from './features.ts';
import {
  isAnnouncedWhileLocked,
  isCallableWhileLocked,
  withoutNames,
} from './lock/while-locked.ts';
import type { Host } from './ports/host.ts';
import { answerCalls, remoteClient } from './remote.ts';
import { Sessions } from './session.ts';

/** Starts the engine on a host, with the account that was last signed in there. */
export async function createEngine(host: Host, options: EngineOptions): Promise<Engine> {
  const events = new Events();
  const sessions = new Sessions(host, events, (scope) => openFeatures(scope, options));
  await sessions.restore();
  const account = createAccount({ host, sessions, events });
  const isLocked = (): boolean => sessions.current?.features.lock.isLocked ?? false;

  return {
    // Every call passes the app lock, and goes to whichever account is signed in at that moment.
    client: remoteClient(async (area, method, args) => {
      if (isLocked() && !isCallableWhileLocked(area as keyof Client, method))
        throw new KeepsakeError('locked');
      const areas = area === 'account' ? { account } : sessions.require().features.client;
      return answerCalls(areas)(area, method, args);
    }),
    subscribe: (listener) =>
      events.subscribe((event) => {
        if (isLocked() && event.topic === 'backup')
          listener({ ...event, payload: withoutNames(event.payload) });
        else if (!isLocked() || isAnnouncedWhileLocked(event.topic)) listener(event);
      }),
    close: () => sessions.close(),
  };
}
