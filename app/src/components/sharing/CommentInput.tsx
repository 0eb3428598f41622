import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, TextField, toastError } from '..';
import { errorText } from '../../i18n';
import { useSubmit } from '../../lib/account/use-submit';
import { getClient, useEngineEvent } from '../../state/engine';

interface Props {
  itemId: string;
  albumId: string | null;
}

/** Each keystroke is saved as the item's draft, since the app can end at any moment. */
export function CommentInput({ itemId, albumId }: Props): ReactElement | null {
  const { t } = useTranslation('sharing');
  const draft = useQuery({
    queryKey: ['draft', itemId],
    queryFn: () => getClient().comments.draft(itemId),
    gcTime: 0,
  });
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? draft.data ?? '';
  const { submit, busy, error, reset } = useSubmit(async () => {
    await getClient().comments.add(itemId, albumId, text);
    setTyped((now) => (now === null || now === text ? '' : now));
  });
  // A comment that the server refuses becomes the draft again.
  useEngineEvent('actionRefused', ({ kind }) => {
    if (kind === 'addComment' && text === '') void draft.refetch().then(() => setTyped(null));
  });
  if (draft.isPending) return null;

  function change(next: string): void {
    setTyped(next);
    reset();
    getClient().comments.saveDraft(itemId, next).catch(toastError);
  }

  return (
    <>
      <TextField
        multiline
        label={t('comments.input')}
        value={text}
        error={error ? errorText(error) : null}
        style={styles.input}
        onChangeText={change}
      />
      <Button
        label={t('comments.send')}
        busy={busy}
        disabled={text.trim() === ''}
        onPress={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 70, maxHeight: 120 } });
