import type { PasswordRating } from '@keepsake/core';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { i18n } from '../../i18n';
import { FormProblem } from '../../lib/account/form-errors';
import type { Form } from '../../lib/account/use-form';
import { getClient } from '../../state/engine';
import { space } from '../../theme';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { verbatim } from './fields';

const RATING_DELAY_MS = 150;

export interface NewPassword {
  password: string;
  repeat: string;
}

export const noPassword: NewPassword = { password: '', repeat: '' };

export function matchedPassword({ password, repeat }: NewPassword): string {
  if (password.normalize() === repeat.normalize()) return password;
  throw new FormProblem(i18n.t('newPassword.differs', { ns: 'account' }), 'repeat');
}

/** Rates once typing pauses, so that a slow phone keeps up with the keys. */
function useRating(password: string, email: string): PasswordRating | null {
  const [rating, setRating] = useState<PasswordRating | null>(null);
  useEffect(() => {
    if (!password) return;
    const timer = setTimeout(() => {
      getClient()
        .account.ratePassword(password, email)
        .then(setRating, () => setRating(null));
    }, RATING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [password, email]);
  return password ? rating : null;
}

function verdictOf({ score, acceptable }: PasswordRating): 'weak' | 'good' | 'strong' {
  if (!acceptable) return 'weak';
  return score === 4 ? 'strong' : 'good';
}

interface Props {
  label: string;
  /** A password made of the address is weak. */
  email: string;
  value: NewPassword;
  onChange(value: NewPassword): void;
  form: Form;
}

export function NewPasswordFields({ label, email, value, onChange, form }: Props): ReactElement {
  const { t } = useTranslation('account');
  const repeatField = useRef<ComponentRef<typeof TextInput>>(null);
  const rating = useRating(value.password, email);
  const tone = rating?.acceptable ? 'good' : 'bad';

  function change(part: Partial<NewPassword>): void {
    if (form.errors.newPassword || form.errors.repeat) form.reset();
    onChange({ ...value, ...part });
  }

  return (
    <>
      <View style={styles.rated}>
        <TextField
          {...verbatim}
          secret
          label={label}
          autoComplete="new-password"
          enterKeyHint="next"
          value={value.password}
          error={form.errors.newPassword}
          onChangeText={(password) => change({ password })}
          onSubmitEditing={() => repeatField.current?.focus()}
        />
        <ProgressBar
          height={4}
          label={t('newPassword.meter')}
          tone={tone}
          value={rating ? (rating.score + 1) / 5 : 0}
        />
        <Text aria-live="polite" variant="footnote" tone={rating ? tone : 'faint'}>
          {t(`newPassword.${rating ? verdictOf(rating) : 'hint'}`)}
        </Text>
      </View>
      <TextField
        {...verbatim}
        secret
        ref={repeatField}
        label={t('newPassword.repeat')}
        autoComplete="new-password"
        enterKeyHint="go"
        value={value.repeat}
        error={form.errors.repeat}
        onChangeText={(repeat) => change({ repeat })}
        onSubmitEditing={() => form.submit()}
      />
    </>
  );
}

const styles = StyleSheet.create({ rated: { gap: space.sm } });
