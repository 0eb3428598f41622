import type { Role } from '@keepsake/core/sharing/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills, Text } from '..';

const ROLES: Role[] = ['viewer', 'collaborator'];

export function RolePills(props: { value: Role; onChange(role: Role): void }): ReactElement {
  const { t } = useTranslation('sharing');
  const options = ROLES.map((value) => ({ value, label: t(`roles.${value}`) }));
  return (
    <>
      <Pills label={t('share.role')} options={options} {...props} />
      <Text variant="footnote" tone="secondary">
        {t(`roleHints.${props.value}`)}
      </Text>
    </>
  );
}
