import { randomUUID } from 'node:crypto';
import { KeepsakeError } from '@keepsake/core';
import type { KeyValueStore } from '@keepsake/core/ports/device';
import type { AsyncEntry } from '@napi-rs/keyring';

const SERVICE = 'Keepsake';

/** What the file holds for a secret: the secret itself, or the name of its keychain entry. */
type Whereabouts = { value: string } | { entry: string };

async function keychainEntry(name: string): Promise<AsyncEntry> {
  const { AsyncEntry } = await import('@napi-rs/keyring');
  // Linux's other store, the kernel keyring, forgets everything at a restart.
  return new AsyncEntry(SERVICE, name, { linux: { store: 'secret-service' } });
}

export const systemKeychain: KeyValueStore = {
  get: async (name) => (await (await keychainEntry(name)).getPassword()) ?? null,
  set: async (name, value) => (await keychainEntry(name)).setPassword(value),
  remove: async (name) => void (await (await keychainEntry(name)).deleteCredential()),
};

/**
 * Keeps each secret in the keychain if there is one, and otherwise in `file`. The file says which,
 * so a locked keychain is never mistaken for being signed out, and each home has entries of its own.
 */
export function createSecrets(file: KeyValueStore, keychain: KeyValueStore | null): KeyValueStore {
  async function find(name: string): Promise<Whereabouts | null> {
    return JSON.parse((await file.get(name)) ?? 'null') as Whereabouts | null;
  }

  async function inKeychain<T>(work: (keychain: KeyValueStore) => Promise<T>): Promise<T> {
    try {
      return await work(keychain ?? systemKeychain);
    } catch (cause) {
      throw new KeepsakeError('keychain_unavailable', {}, { cause });
    }
  }

  async function place(name: string, value: string): Promise<Whereabouts> {
    if (!keychain) return { value };
    const entry = `${name} ${randomUUID()}`;
    return keychain.set(entry, value).then(
      () => ({ entry }),
      () => ({ value }),
    );
  }

  return {
    async get(name) {
      const found = await find(name);
      if (!found) return null;
      return 'value' in found ? found.value : inKeychain((store) => store.get(found.entry));
    },
    async set(name, value) {
      const found = await find(name);
      if (found && 'entry' in found) await inKeychain((store) => store.set(found.entry, value));
      else await file.set(name, JSON.stringify(await place(name, value)));
    },
    async remove(name) {
      const found = await find(name);
      if (found && 'entry' in found) await inKeychain((store) => store.remove(found.entry));
      await file.remove(name);
    },
  };
}
