import { KeepsakeError, field } from '@keepsake/protocol';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { openAccountKeys } from './crypto/account-keys.ts';
import type { Events } from './events.ts';
import { LOCK_SECRET } from './lock/record.ts';
import type { Host } from './ports/host.ts';
import type { AccountScope } from './scope.ts';
import { ServerApi } from './server-api.ts';
import { AccountValues } from './store/account-values.ts';

const SECRET_NAME = 'session';

const storedCredentials = z.object({
  serverUrl: z.string(),
  accountId: field.id,
  email: z.string(),
  /** Null once the server has refused it. The keys stay, and so does the backup queue. */
  token: z.string().nullable(),
  masterKey: z.string(),
  wrappedSeeds: z.string(),
});
export type Credentials = z.output<typeof storedCredentials>;

export interface OpenSession<Features> {
  credentials: Credentials;
  scope: AccountScope;
  features: Features;
}

interface Closable {
  /** Called after the scope's signal aborts. Resolves once nothing is writing any more. */
  close(): Promise<void>;
}

/** Holds the device's one signed-in account: its credentials, database and running features. */
export class Sessions<Features extends Closable = Closable> {
  private readonly host: Host;
  private readonly events: Events;
  private readonly build: (scope: AccountScope) => Promise<Features>;
  private readonly turn = new Mutex();
  private open: (OpenSession<Features> & { stop: AbortController }) | null = null;

  constructor(host: Host, events: Events, build: (scope: AccountScope) => Promise<Features>) {
    this.host = host;
    this.events = events;
    this.build = build;
  }

  get current(): OpenSession<Features> | null {
    return this.open;
  }

  require(): OpenSession<Features> {
    if (!this.open) throw new KeepsakeError('signed_out');
    return this.open;
  }

  /** Opens the account that was signed in when the engine last ran, if any. */
  restore(): Promise<void> {
    return this.turn.runExclusive(async () => {
      const stored = await this.host.secrets.get(SECRET_NAME);
      if (stored) await this.activate(storedCredentials.parse(JSON.parse(stored)));
    });
  }

  /** Signs in. For the account that is already open, only the credentials change. */
  start(credentials: Credentials): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (this.open && this.open.credentials.masterKey !== credentials.masterKey)
        await this.erase();
      if (this.open?.credentials.serverUrl !== credentials.serverUrl) await this.deactivate();
      await this.host.secrets.set(SECRET_NAME, JSON.stringify(credentials));
      if (this.open) this.open.credentials = credentials;
      else await this.activate(credentials);
      this.events.emit('session', null);
    });
  }

  /** Signs out, and removes the account's keys and data from this device. */
  end(): Promise<void> {
    return this.turn.runExclusive(async () => {
      await this.erase();
      this.events.emit('session', null);
    });
  }

  /** Stops all work and leaves the account signed in for the next start. */
  close(): Promise<void> {
    return this.turn.runExclusive(() => this.deactivate());
  }

  private expire(token: string): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (this.open?.credentials.token !== token) return;
      this.open.credentials = { ...this.open.credentials, token: null };
      this.events.emit('session', null);
      await this.host.secrets.set(SECRET_NAME, JSON.stringify(this.open.credentials));
    });
  }

  private async activate(credentials: Credentials): Promise<void> {
    const { host, events } = this;
    const { sodium } = host.crypto;
    const master = sodium.fromBase64(credentials.masterKey);
    const keys = openAccountKeys(sodium, credentials.accountId, master, credentials.wrappedSeeds);
    const stop = new AbortController();
    const api = new ServerApi({
      transport: host.transport,
      serverUrl: credentials.serverUrl,
      token: () => (this.open?.stop === stop ? this.open.credentials : credentials).token,
      // If the keychain cannot record it, the server will refuse the token again next time.
      onUnauthorized: (token) => void this.expire(token).catch(() => undefined),
      signal: stop.signal,
    });
    const db = await host.databases.open(credentials.accountId);
    try {
      const values = new AccountValues(host, keys);
      const scope = { host, keys, api, db, values, events, signal: stop.signal };
      this.open = { credentials, scope, stop, features: await this.build(scope) };
    } catch (error) {
      stop.abort();
      await db.close();
      throw error;
    }
  }

  private async deactivate(): Promise<void> {
    const session = this.open;
    if (!session) return;
    this.open = null;
    session.stop.abort();
    await session.features.close();
    await session.scope.db.close();
  }

  private async erase(): Promise<void> {
    const scope = this.open?.scope;
    await this.deactivate();
    await this.host.secrets.remove(SECRET_NAME);
    await this.host.secrets.remove(LOCK_SECRET);
    await scope?.values.clear();
    if (scope) await this.host.databases.remove(scope.keys.accountId);
    await Promise.all([this.host.pictures.sweep(), this.host.exports.sweep()]);
  }
}
