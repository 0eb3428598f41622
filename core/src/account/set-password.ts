import { changePassword, fetchSalt, type PasswordLock } from '@keepsake/protocol';
import type { ServerApi } from '../server-api.ts';

/** If the reply is lost, the salt shows whether the change was made: each password has its own. */
export async function setPassword(
  api: ServerApi,
  email: string,
  change: { ticket: string; password: PasswordLock },
): Promise<void> {
  try {
    await api.call(changePassword, change);
  } catch (error) {
    const stored = await api.call(fetchSalt, { email }).catch(() => null);
    if (stored?.salt !== change.password.salt) throw error;
  }
}
