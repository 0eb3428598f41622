import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '../../lib/account/use-form';
import { formatClock } from '../../lib/format';
import { ErrorBox, Notice } from '../Notice';

/** What is wrong with a form as a whole. The countdown is no alert, or it would be read out each second. */
export function FormStatus({ form }: { form: Pick<Form, 'errors' | 'waitSeconds'> }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <ErrorBox error={form.errors.form} />
      {form.waitSeconds > 0 && (
        <Notice icon="time-outline" message={t('wait', { time: formatClock(form.waitSeconds) })} />
      )}
    </>
  );
}
