import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBox, Notice, Sheet, TextField, toast } from '..';
import { errorText } from '../../i18n';
import { useSubmit } from '../../lib/account/use-submit';
import { useSharing } from '../../lib/sharing/reads';
import { getClient } from '../../state/engine';
import { verbatim } from '../account/fields';

/** Draws nothing unless the server wants the account's address confirmed. */
export function ConfirmAddress(): ReactElement | null {
  const { t } = useTranslation('sharing');
  const overview = useSharing().data;
  const [isOpen, setOpen] = useState(false);
  const [code, setCode] = useState('');
  const sending = useSubmit(() => getClient().sharing.sendAddressCode());
  const confirming = useSubmit(async () => {
    await getClient().sharing.confirmAddress(code);
    setOpen(false);
    toast(t('address.done'));
  });
  if (!overview || overview.addressConfirmed) return null;

  function start(): void {
    setOpen(true);
    sending.submit();
  }

  return (
    <>
      <Notice
        icon="mail-outline"
        title={t('address.title')}
        message={t('address.message', { count: overview.heldBack })}
      >
        <Button kind="link" label={t('address.send')} onPress={start} />
      </Notice>
      <Sheet visible={isOpen} title={t('address.title')} onClose={() => setOpen(false)}>
        <ErrorBox error={sending.error} />
        <TextField
          {...verbatim}
          mono
          autoCapitalize="characters"
          autoComplete="one-time-code"
          label={t('address.code')}
          hint={sending.busy || sending.error ? undefined : t('address.sent')}
          error={confirming.error ? errorText(confirming.error) : null}
          value={code}
          maxLength={100}
          onChangeText={(text) => {
            setCode(text);
            confirming.reset();
          }}
          onSubmitEditing={() => confirming.submit()}
        />
        <Button label={t('address.confirm')} busy={confirming.busy} onPress={confirming.submit} />
        <Button
          kind="link"
          label={t('address.sendAgain')}
          busy={sending.busy}
          onPress={sending.submit}
        />
      </Sheet>
    </>
  );
}
