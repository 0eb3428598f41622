import { KeepsakeError, nameDevice } from '@keepsake/protocol';
import type { Host } from '../ports/host.ts';
import type { Sessions } from '../session.ts';
import type { PasswordOpener } from './locks.ts';
import { sealName } from './names.ts';
import { rememberPassword } from './password-check.ts';
import type { ServerChoice } from './server-choice.ts';

export interface EntryParts {
  host: Host;
  sessions: Sessions;
  servers: ServerChoice;
}

export interface Entry {
  serverUrl: string;
  email: string;
  accountId: string;
  sessionId: string;
  token: string;
  master: Uint8Array;
  wrappedSeeds: string;
  password: PasswordOpener;
}

/** Another account would take the place of this one's backup queue, so it must be asked for. */
export function refuseIfSignedIn(
  sessions: Sessions,
  unlessSame?: { email: string } | { accountId: string },
): void {
  const held = sessions.current?.credentials;
  if (!held) return;
  const isSame =
    unlessSame &&
    ('email' in unlessSame
      ? unlessSame.email === held.email
      : unlessSame.accountId === held.accountId);
  if (!isSame) throw new KeepsakeError('already_signed_in', { email: held.email });
}

/** Makes a session that the server has granted this device's own. */
export async function enter({ host, sessions, servers }: EntryParts, entry: Entry): Promise<void> {
  const { sodium } = host.crypto;
  const { serverUrl, email, accountId, token, wrappedSeeds } = entry;
  refuseIfSignedIn(sessions, { accountId });
  await rememberPassword(host, entry.password, entry);

  const name = sealName(sodium, entry, { kind: 'device', id: entry.sessionId }, host.deviceName);
  // A device without a name is listed all the same, which is better than a failed log-in.
  await servers
    .connect(serverUrl, token)
    .call(nameDevice, { name })
    .catch(() => undefined);

  const masterKey = sodium.toBase64(entry.master);
  await sessions.start({ serverUrl, accountId, email, token, masterKey, wrappedSeeds });
}
