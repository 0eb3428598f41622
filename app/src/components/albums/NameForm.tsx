import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n';
import { useSubmit } from '../../lib/account/use-submit';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface Props {
  label?: string;
  name?: string;
  action: string;
  /** The engine checks the name, and its refusal shows under the field. */
  onSubmit(name: string): Promise<unknown>;
}

export function NameForm({ label, name = '', action, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('albums');
  const [typed, setTyped] = useState(name);
  const { submit, busy, error, reset } = useSubmit(() => onSubmit(typed));
  return (
    <>
      <TextField
        autoFocus
        label={label ?? t('name')}
        value={typed}
        error={error ? errorText(error) : null}
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text);
          reset();
        }}
        onSubmitEditing={() => submit()}
      />
      <Button label={action} busy={busy} onPress={submit} />
    </>
  );
}
