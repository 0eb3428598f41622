import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, TextField } from '..';
import { errorText } from '../../i18n';
import { useSubmit } from '../../lib/account/use-submit';
import { verbatim } from '../account/fields';

interface Props {
  label: string;
  action: string;
  /** The engine checks the address, and its refusal shows under the field. */
  onSubmit(email: string): Promise<unknown>;
  /** Between the field and its button. */
  children?: ReactNode;
}

export function InviteForm({ label, action, onSubmit, children }: Props): ReactElement {
  const [email, setEmail] = useState('');
  const { submit, busy, error, reset } = useSubmit(async () => {
    await onSubmit(email);
    setEmail('');
  });
  return (
    <>
      <TextField
        {...verbatim}
        label={label}
        inputMode="email"
        value={email}
        error={error ? errorText(error) : null}
        onChangeText={(text) => {
          setEmail(text);
          reset();
        }}
        onSubmitEditing={() => submit()}
      />
      {children}
      <Button label={action} busy={busy} onPress={submit} />
    </>
  );
}
