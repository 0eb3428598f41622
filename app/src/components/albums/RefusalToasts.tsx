import { KeepsakeError } from '@keepsake/core';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n';
import { useEngineEvent } from '../../state/engine';
import { toast } from '../Toast';

/** Says so when a change that showed at once has been undone. */
export function RefusalToasts(): null {
  const { t } = useTranslation('albums');
  const changes: Record<string, string> = t('refused.kinds', { returnObjects: true });
  useEngineEvent('actionRefused', ({ kind, error }) => {
    const change = changes[kind] ?? t('refused.other');
    const reason = errorText(new KeepsakeError(error));
    toast(t('refused.message', { change, reason }), { failed: true });
  });
  return null;
}
