import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '../../theme';
import { Text, Touchable } from '..';

interface Props {
  label: string;
  /** Names the row too, for a screen reader. */
  fullLabel: string;
  onPress(): void;
}

/** A short destructive action at the end of a settings row. */
export function RowAction({ label, fullLabel, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={fullLabel} onPress={onPress} style={styles.action}>
      <Text bold variant="callout" tone="bad">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: size.touch, justifyContent: 'center', paddingLeft: space.sm },
});
