import { KeepsakeError, type ErrorCode, type ErrorDetails } from '@keepsake/protocol';
import type { Client } from './client.ts';

/** Every call of a `Client` as one function, which is all that a thread or socket has to carry. */
export type ClientCall = (area: string, method: string, args: unknown[]) => Promise<unknown>;

/** A thrown value as plain data. */
export type Failure = { code: ErrorCode; details: ErrorDetails } | { message: string };

export function toFailure(error: unknown): Failure {
  if (error instanceof KeepsakeError) return { code: error.code, details: error.details };
  return { message: error instanceof Error ? (error.stack ?? error.message) : String(error) };
}

export function fromFailure(failure: Failure): Error {
  return 'code' in failure
    ? new KeepsakeError(failure.code, failure.details)
    : new Error(failure.message);
}

/** The engine's end. */
export function answerCalls(client: Partial<Client>): ClientCall {
  return async (area, method, args) => {
    const api = client[area as keyof Client];
    const known = api && Object.hasOwn(client, area) && !(method in Object.prototype);
    const call: unknown = known ? Reflect.get(api, method) : undefined;
    if (typeof call !== 'function') throw new KeepsakeError('bad_request');
    return Reflect.apply(call, api, args);
  };
}

/** Makes each property on first use, and gives the same one from then on, as React expects. */
function lazily(make: (name: string) => unknown): object {
  return new Proxy({} as Record<string | symbol, unknown>, {
    get(made, name) {
      if (typeof name === 'string' && name !== 'then' && !(name in made)) made[name] = make(name);
      return made[name];
    },
  });
}

/** The interface's end. */
export function remoteClient(call: ClientCall): Client {
  const methodsOf = (area: string) =>
    lazily(
      (method) =>
        (...args: unknown[]) =>
          call(area, method, args),
    );
  return lazily(methodsOf) as Client;
}
