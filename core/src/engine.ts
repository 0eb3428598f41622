import { createAccount } from './account/index.ts';
import type { Engine, EngineOptions, SignedInClient } from './client.ts';
import { Events } from './events.ts';
import { openFeatures } from './features.ts';
import type { Host } from './ports/host.ts';
import { Sessions } from './session.ts';

/** Starts the engine on a host, with the account that was last signed in there. */
export async function createEngine(host: Host, options: EngineOptions): Promise<Engine> {
  const events = new Events();
  const sessions = new Sessions(host, events, (scope) => openFeatures(scope, options));
  await sessions.restore();

  /** Passes each call to whichever account is signed in at that moment. */
  function signedIn<Name extends keyof SignedInClient>(name: Name): SignedInClient[Name] {
    return new Proxy({} as SignedInClient[Name], {
      get(_, method) {
        if (typeof method !== 'string' || method === 'then') return undefined;
        return async (...args: unknown[]) => {
          const api = sessions.require().features.client[name];
          return Reflect.apply(Reflect.get(api, method) as () => unknown, api, args);
        };
      },
    });
  }

  return {
    client: {
      account: createAccount({ host, sessions, events }),
      library: signedIn('library'),
      albums: signedIn('albums'),
      backup: signedIn('backup'),
      media: signedIn('media'),
      exports: signedIn('exports'),
      verify: signedIn('verify'),
    },
    subscribe: (listener) => events.subscribe(listener),
    close: () => sessions.close(),
  };
}
