import { confirm } from '../../components';
import { i18n } from '../../i18n';
import { getClient } from '../../state/engine';
import { usePreferences } from '../../state/preferences';

/** Asks first, and says so if anything is not backed up yet. */
export async function signOut(): Promise<void> {
  const t = i18n.getFixedT(null, 'settings');
  const { account, backup } = getClient();
  const { pending, failed } = await backup.status();
  const count = pending + failed;
  const question = count
    ? {
        title: t('signOut.waitingTitle', { count }),
        message: t('signOut.waitingMessage'),
        confirmLabel: t('signOut.anyway'),
      }
    : {
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.action'),
      };
  if (!(await confirm({ ...question, danger: true }))) return;
  await account.logOut();
  usePreferences.setState({ setUpOffered: false });
}
