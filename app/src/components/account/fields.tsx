import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockScreenshots } from '../../lib/screenshots';
import { TextField } from '../TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'label'>;

/** Keeps a keyboard from changing, learning or sending away what is typed. */
export const verbatim = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

export function EmailField(props: Props): ReactElement {
  const { t } = useTranslation('account');
  return (
    <TextField
      {...verbatim}
      label={t('email')}
      autoComplete="username"
      inputMode="email"
      {...props}
    />
  );
}

export function PasswordField(props: Props): ReactElement {
  const { t } = useTranslation('account');
  return (
    <TextField
      {...verbatim}
      secret
      label={t('password')}
      autoComplete="current-password"
      enterKeyHint="go"
      {...props}
    />
  );
}

export function PhraseField(props: Props): ReactElement {
  const { t } = useTranslation('account');
  useBlockScreenshots();
  return (
    <TextField
      {...verbatim}
      mono
      multiline
      label={t('phrase.label')}
      hint={t('phrase.hint')}
      {...props}
    />
  );
}
