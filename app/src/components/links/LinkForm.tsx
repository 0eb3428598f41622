import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBox, Pills, SettingsGroup, SwitchRow, Text, TextField } from '..';
import { useSubmit } from '../../lib/account/use-submit';
import { getClient } from '../../state/engine';

const DAY_MS = 24 * 3_600_000;
const DAYS = { day: 1, week: 7, month: 30, never: null } as const;
type Expiry = keyof typeof DAYS;

interface Props {
  albumId: string;
  onCreated(): void;
}

export function LinkForm({ albumId, onCreated }: Props): ReactElement {
  const { t } = useTranslation('links');
  const [expiry, setExpiry] = useState<Expiry>('week');
  const [password, setPassword] = useState('');
  const [canView, setCanView] = useState(false);
  const creation = useSubmit(async () => {
    const days = DAYS[expiry];
    const expiresAt = days && Date.now() + days * DAY_MS;
    await getClient().links.create({ albumId, expiresAt, password, canView });
    onCreated();
  });

  return (
    <>
      <Text variant="footnote" tone="secondary" bold>
        {t('expiry.label')}
      </Text>
      <Pills<Expiry>
        label={t('expiry.label')}
        options={(Object.keys(DAYS) as Expiry[]).map((value) => ({
          value,
          label: t(`expiry.${value}`),
        }))}
        value={expiry}
        onChange={setExpiry}
      />
      <TextField
        secret
        label={t('password.label')}
        hint={t('password.hint')}
        autoComplete="new-password"
        value={password}
        onChangeText={setPassword}
      />
      <SettingsGroup>
        <SwitchRow
          title={t('view.title')}
          description={t('view.description')}
          value={canView}
          onChange={setCanView}
        />
      </SettingsGroup>
      <ErrorBox error={creation.error} />
      <Button label={t('create')} busy={creation.busy} onPress={() => creation.submit()} />
    </>
  );
}
