import { pinDigits } from '@keepsake/core/lock/record';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n';
import { useSubmit } from '../../lib/account/use-submit';
import { getClient } from '../../state/engine';
import { Button } from '../Button';
import { PinField } from './PinField';

export function NewPinForm({ action, onSet }: { action: string; onSet(): void }): ReactElement {
  const { t } = useTranslation('lock');
  const [typed, setTyped] = useState({ pin: '', again: '' });
  const [differs, setDiffers] = useState(false);
  const { submit, busy, error, reset } = useSubmit(async () => {
    const pin = pinDigits(typed.pin);
    if (typed.again !== typed.pin) return setDiffers(true);
    await getClient().lock.setPin(pin);
    onSet();
  });
  const type = (name: keyof typeof typed) => (text: string) => {
    setTyped((before) => ({ ...before, [name]: text }));
    setDiffers(false);
    reset();
  };
  return (
    <>
      <PinField
        autoFocus
        label={t('settings.newPin')}
        hint={t('settings.pinHint')}
        error={error ? errorText(error) : null}
        value={typed.pin}
        onChangeText={type('pin')}
      />
      <PinField
        label={t('settings.repeatPin')}
        error={differs ? t('settings.differs') : null}
        value={typed.again}
        onChangeText={type('again')}
        onSubmitEditing={() => submit()}
      />
      <Button label={action} busy={busy} onPress={submit} />
    </>
  );
}
