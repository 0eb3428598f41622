import type { AccountKeys } from './crypto/account-keys.ts';
import type { Events } from './events.ts';
import type { Database } from './ports/database.ts';
import type { Host } from './ports/host.ts';
import type { ServerApi } from './server-api.ts';
import type { AccountValues } from './store/account-values.ts';

/** What belongs to one signed-in account. A feature takes only the parts that it needs. */
export interface AccountScope {
  host: Host;
  keys: AccountKeys;
  api: ServerApi;
  db: Database;
  values: AccountValues;
  events: Events;
  /** Aborts at sign-out and when the engine closes. It cancels the calls of `api` too. */
  signal: AbortSignal;
}
