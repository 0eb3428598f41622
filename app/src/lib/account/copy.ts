import { setStringAsync } from 'expo-clipboard';
import { toast } from '../../components';
import { i18n } from '../../i18n';

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  toast(i18n.t(copied ? 'copied' : 'copyFailed', { ns: 'account' }));
}
