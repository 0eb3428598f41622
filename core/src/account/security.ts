import {
  KeepsakeError,
  codeOf,
  readSecurity,
  replacePhrase,
  securityEventKinds,
  signOutDevice,
} from '@keepsake/protocol';
import type { Host } from '../ports/host.ts';
import type { Sessions } from '../session.ts';
import type { SecurityApi } from './api.ts';
import type { FreshProof } from './fresh-proof.ts';
import { newKeySettings, passwordLock, passwordOpener, phraseLock } from './locks.ts';
import { openName } from './names.ts';
import { rememberPassword } from './password-check.ts';
import { requireStrongPassword } from './password-strength.ts';
import { newPhrase, requireConfirmed } from './phrase.ts';
import { setPassword } from './set-password.ts';

export function createSecurity(host: Host, sessions: Sessions, proof: FreshProof): SecurityApi {
  const { sodium } = host.crypto;
  let nextPhrase: ReturnType<typeof newPhrase> | null = null;

  return {
    async security() {
      const { api, keys } = sessions.require().scope;
      const { passkeys, devices, events, ...rest } = await api.call(readSecurity, {});
      return {
        ...rest,
        passkeys: passkeys.map((passkey) => ({
          ...passkey,
          name: openName(sodium, keys, { kind: 'passkey', id: passkey.id }, passkey.name),
        })),
        devices: devices.map((device) => ({
          ...device,
          name: openName(sodium, keys, { kind: 'device', id: device.id }, device.name),
        })),
        events: events.map((event) => ({
          ...event,
          kind: securityEventKinds.find((kind) => kind === event.kind) ?? 'other',
        })),
      };
    },

    async changePassword(newPassword) {
      const { credentials, scope } = sessions.require();
      await requireStrongPassword(newPassword, credentials.email);
      await proof.spend(async (ticket) => {
        const opener = await passwordOpener(host.crypto, newPassword, newKeySettings(sodium));
        const password = passwordLock(sodium, opener, scope.keys);
        await setPassword(scope.api, credentials.email, { ticket, password });
        await rememberPassword(host, opener, scope.keys);
      });
    },

    async beginNewPhrase() {
      sessions.require();
      nextPhrase = newPhrase(sodium);
      return { words: nextPhrase.words, asked: nextPhrase.asked };
    },

    async finishNewPhrase(answers) {
      const { api, keys } = sessions.require().scope;
      if (!nextPhrase) throw new KeepsakeError('not_started');
      requireConfirmed(nextPhrase, answers);
      const phrase = phraseLock(sodium, nextPhrase.entropy, keys);
      try {
        await proof.spend((ticket) => api.call(replacePhrase, { ticket, phrase }));
      } catch (cause) {
        // The change may have been made, and a plain "offline" would have the new phrase thrown away.
        if (codeOf(cause) !== 'offline' && codeOf(cause) !== 'bad_reply') throw cause;
        throw new KeepsakeError('phrase_uncertain', {}, { cause });
      }
      nextPhrase = null;
    },

    async signOutDevice(id) {
      await sessions.require().scope.api.call(signOutDevice, { id });
    },
  };
}
