import type { SecurityOverview } from '@keepsake/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { timeLabel } from '../../lib/account/labels';
import { SettingsGroup, SettingsRow } from '..';

const SHOWN_AT_FIRST = 8;

export function EventList({ events }: Pick<SecurityOverview, 'events'>): ReactElement {
  const { t } = useTranslation('account');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? events : events.slice(0, SHOWN_AT_FIRST);
  return (
    <SettingsGroup title={t('security.events')}>
      {shown.map(({ kind, at, address }, index) => (
        <SettingsRow
          key={index}
          title={t(`events.${kind}`)}
          description={
            address ? t('security.eventFrom', { time: timeLabel(at), address }) : timeLabel(at)
          }
        />
      ))}
      {shown.length < events.length && (
        <SettingsRow title={t('security.allEvents')} onPress={() => setShowsAll(true)} />
      )}
    </SettingsGroup>
  );
}
