import { putDocument, readDocument } from '@keepsake/protocol';
import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { openJson, sealJson } from '../crypto/box.ts';
import { context } from '../crypto/context.ts';
import { derivedId } from '../crypto/ids.ts';
import { retryOn } from '../flow/conflicts.ts';
import type { AccountScope } from '../scope.ts';
import { readState, stateWrite } from './state.ts';

type Scope = Pick<AccountScope, 'host' | 'keys' | 'api' | 'db'>;

interface Sealed {
  revision: number;
  record: string;
}

/**
 * One of the account's settings documents: encrypted, shared by its devices, and cached on each. A
 * device never goes back to an older revision; it gives the server its newer one instead.
 */
export class SyncedDocument<T> {
  /** As this device last saw it. */
  value: T;
  private readonly scope: Scope;
  private readonly schema: z.ZodType<T>;
  private readonly id: string;
  private readonly turn = new Mutex();
  private sealed: Sealed | null = null;

  private constructor(scope: Scope, name: string, schema: z.ZodType<T>, initial: T) {
    this.scope = scope;
    this.schema = schema;
    this.id = derivedId(scope.host.crypto.sodium, scope.keys.hashKey, 'document', name);
    this.value = initial;
  }

  /** Reads the cached copy. `schema` should be loose, so that later releases' fields are kept. */
  static async open<T>(
    scope: Scope,
    name: string,
    schema: z.ZodType<T>,
    initial: T,
  ): Promise<SyncedDocument<T>> {
    const document = new SyncedDocument(scope, name, schema, initial);
    const cached = await readState<Sealed>(scope.db, `document/${document.id}`);
    if (cached) document.take(cached);
    return document;
  }

  /** True if another device had changed it. */
  refresh(): Promise<boolean> {
    return this.turn.runExclusive(() => this.fetch());
  }

  /** `change` may be called again on a newer value, which may already hold its own earlier result. */
  update(change: (value: T) => T): Promise<T> {
    const write = (): Promise<T> => this.write(change(this.value));
    return this.turn.runExclusive(() => retryOn('conflict', write, () => this.fetch()));
  }

  private async write(value: T): Promise<T> {
    const { api, host, keys } = this.scope;
    const replaces = this.sealed?.revision ?? 0;
    const revision = replaces + 1;
    const bound = context('document', this.id, revision);
    const record = sealJson(host.crypto.sodium, value, bound, keys.libraryKey);
    await api.call(putDocument, { id: this.id, replaces, revision, record });
    await this.keep({ revision, record });
    return this.value;
  }

  private async fetch(): Promise<boolean> {
    const { api } = this.scope;
    const known = this.sealed?.revision ?? 0;
    const { revision, document } = await api.call(readDocument, { id: this.id, known });
    if (this.sealed && revision < known)
      await api.call(putDocument, { id: this.id, replaces: revision, ...this.sealed });
    if (!document || document.revision <= known) return false;
    await this.keep(document);
    return true;
  }

  private take(sealed: Sealed): void {
    const { host, keys } = this.scope;
    const bound = context('document', this.id, sealed.revision);
    this.value = openJson(host.crypto.sodium, this.schema, sealed.record, bound, keys.libraryKey);
    this.sealed = sealed;
  }

  private async keep(sealed: Sealed): Promise<void> {
    this.take(sealed);
    await this.scope.db.write([stateWrite(`document/${this.id}`, sealed)]);
  }
}
