import {
  KeepsakeError,
  addPasskey,
  beginPasskey,
  beginTotp,
  confirmTotp,
  disableTwoFactor,
  removePasskey,
  renewBackupCodes,
} from '@keepsake/protocol';
import { randomId } from '../crypto/ids.ts';
import type { Sodium } from '../crypto/port.ts';
import type { ServerApi } from '../server-api.ts';
import type { Sessions } from '../session.ts';
import type { TwoFactorApi } from './api.ts';
import type { FreshProof } from './fresh-proof.ts';
import { MAX_NAME_LENGTH, sealName } from './names.ts';
import { parseCode } from './second-factor.ts';

/** Built here because the app opens it: a server must not be able to choose that address. */
function authenticatorUri(email: string, secret: string): string {
  return `otpauth://totp/Keepsake:${encodeURIComponent(email)}?secret=${secret}&issuer=Keepsake`;
}

export function createTwoFactor(
  sodium: Sodium,
  sessions: Sessions,
  proof: FreshProof,
): TwoFactorApi {
  const api = (): ServerApi => sessions.require().scope.api;

  return {
    async beginTotp() {
      const { email } = sessions.require().credentials;
      const { secret } = await proof.spend((ticket) => api().call(beginTotp, { ticket }));
      return { secret, uri: authenticatorUri(email, secret) };
    },

    async confirmTotp(code) {
      return (await api().call(confirmTotp, { code: parseCode(code) })).backupCodes;
    },

    async disableTwoFactor() {
      await proof.spend((ticket) => api().call(disableTwoFactor, { ticket }));
    },

    async renewBackupCodes() {
      return (await proof.spend((ticket) => api().call(renewBackupCodes, { ticket }))).backupCodes;
    },

    async beginPasskey() {
      return (await proof.spend((ticket) => api().call(beginPasskey, { ticket }))).options;
    },

    async addPasskey(typed, passkey) {
      const text = typed.trim();
      if (!text || text.length > MAX_NAME_LENGTH) throw new KeepsakeError('invalid_name');
      const id = randomId(sodium);
      const name = sealName(sodium, sessions.require().scope.keys, { kind: 'passkey', id }, text);
      await api().call(addPasskey, { id, name, passkey });
    },

    async removePasskey(id) {
      await proof.spend((ticket) => api().call(removePasskey, { ticket, id }));
    },
  };
}
