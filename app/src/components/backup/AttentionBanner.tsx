import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice } from '..';
import type { Remedy } from '../../lib/backup/describe-status';
import { useDescribedStatus } from '../../lib/backup/reads';
import { useSession } from '../../state/engine';
import { QuotaBanner } from '../plans/QuotaBanner';
import { RemedyButton } from './RemedyButton';

interface Props {
  /** Shows only troubles with these remedies. */
  only?: Remedy[];
  style?: StyleProp<ViewStyle>;
}

/** Whatever stops backup until the user acts: an ended session, a full quota, lost access. */
export function AttentionBanner({ only, style }: Props): ReactElement | null {
  const { t } = useTranslation('backup');
  const status = useDescribedStatus();
  // With nothing to send, backup does not notice an ended session, but sync has stopped too.
  const ended = useSession().name === 'expired' && {
    icon: 'log-in-outline' as const,
    remedy: 'logIn' as const,
    title: t('wait.log_in.title'),
    hint: t('wait.log_in.hint'),
  };
  const shown = ended || (status?.tone === 'bad' && status.phase.name !== 'failed' && status);
  const isQuotaOrNone = !shown || (!ended && status?.phase.name === 'quota_full');
  if (isQuotaOrNone && !only) return <QuotaBanner style={style} />;
  if (!shown || (only && !only.some((remedy) => remedy === shown.remedy))) return null;
  return (
    <View role="alert" style={style}>
      <Notice icon={shown.icon} title={shown.title} message={shown.hint}>
        {shown.remedy && <RemedyButton kind="link" remedy={shown.remedy} />}
      </Notice>
    </View>
  );
}
