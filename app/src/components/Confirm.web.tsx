import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import type { Question } from './question';
import { Sheet } from './Sheet';
import { Text } from './Text';

const useAsked = create<{ open: (Question & { answer(agreed: boolean): void }) | null }>(() => ({
  open: null,
}));

/** Resolves to whether the user agreed. A new question declines one that is still open. */
export function confirm(question: Question): Promise<boolean> {
  useAsked.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useAsked.setState({ open: null });
      resolve(agreed);
    };
    useAsked.setState({ open: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useAsked();
  if (!open) return null;
  return (
    <Sheet visible title={open.title} onClose={() => open.answer(false)}>
      <Text variant="callout" tone="secondary">
        {open.message}
      </Text>
      <Button
        kind={open.danger ? 'danger' : 'primary'}
        label={open.confirmLabel}
        onPress={() => open.answer(true)}
      />
      <Button kind="secondary" label={t('cancel')} onPress={() => open.answer(false)} />
    </Sheet>
  );
}
