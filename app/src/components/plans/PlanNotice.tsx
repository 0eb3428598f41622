import type { Entitlement } from '@keepsake/core';
import { GRACE_DAYS } from '@keepsake/core/plans/limits';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '..';
import { dateLabel } from '../../lib/plans/labels';

interface Props {
  entitlement: Entitlement | undefined;
  /** Buttons. */
  children?: ReactNode;
}

/** Says what the end of a plan means. While the plan is active it shows nothing. */
export function PlanNotice({ entitlement, children }: Props): ReactElement | null {
  const { t } = useTranslation('plans');
  if (!entitlement || entitlement.status === 'active') return null;
  const { status, renewsAt, familyRole, isReadOnly } = entitlement;
  const inGrace = familyRole === 'member' ? 'familyGrace' : 'grace';
  const kind = status === 'grace' ? inGrace : isReadOnly ? 'readOnly' : 'expired';
  return (
    <Notice
      icon="time-outline"
      title={t(`notice.${kind}.title`)}
      message={t(`notice.${kind}.message`, { date: dateLabel(renewsAt, GRACE_DAYS) })}
    >
      {children}
    </Notice>
  );
}
