import { TOTP_DIGITS, kindOfCode, normalizeCode } from '@keepsake/core/account/codes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius, space, themed } from '../../theme';
import { Text } from '../Text';

interface Props {
  value: string;
  onChange(digits: string): void;
  onComplete(code: string): void;
  invalid: boolean;
  /** Ignores typing but keeps the focus, so that the keyboard stays up for another try. */
  paused: boolean;
}

/** One real input lies over six drawn boxes, so that paste, autofill and screen readers all work. */
export function CodeBoxes({ value, onChange, onComplete, invalid, paused }: Props): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  function change(text: string): void {
    if (paused) return;
    if (kindOfCode(text) === 'backup' && /[a-z]/i.test(text)) return onComplete(text);
    // No `maxLength`: it would cut a pasted "012 345" before the space could be dropped.
    const digits = normalizeCode(text.replace(/[a-z]/gi, '')).slice(-TOTP_DIGITS);
    onChange(digits);
    if (digits.length === TOTP_DIGITS) onComplete(digits);
  }

  return (
    <View style={styles.frame}>
      <View aria-hidden style={[styles.row, paused && styles.paused]}>
        {Array.from({ length: TOTP_DIGITS }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              invalid && styles.invalid,
              focused && !paused && index === value.length && styles.next,
            ]}
          >
            <Text mono variant="heading" maxFontSizeMultiplier={1.5}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('code.label')}
        aria-invalid={invalid}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  row: { flexDirection: 'row', gap: space.sm },
  paused: { opacity: 0.6 },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.bad },
  next: { borderWidth: 2, borderColor: colors.accentText },
  // iOS sends no touches to a view that is fainter than this, and so would offer no Paste.
  input: { opacity: 0.02, color: 'transparent', fontSize: 17 },
}));
