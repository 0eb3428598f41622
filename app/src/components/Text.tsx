import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { monospace, typography, useColors, type Colors } from '../theme';

export const toneColors = {
  strong: 'text',
  secondary: 'textSecondary',
  faint: 'textFaint',
  accent: 'accentText',
  good: 'goodText',
  bad: 'badText',
} as const satisfies Record<string, keyof Colors>;

export type Tone = keyof typeof toneColors;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  bold?: boolean;
  mono?: boolean;
  center?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'strong',
  bold,
  mono,
  center,
  style,
  ...rest
}: Props): ReactElement {
  const color = useColors()[toneColors[tone]];
  return (
    <NativeText
      {...rest}
      style={[
        variants[variant],
        { color },
        bold && styles.bold,
        mono && styles.mono,
        center && styles.center,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  mono: { fontFamily: monospace },
  center: { textAlign: 'center' },
});
