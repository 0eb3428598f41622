import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space, themed, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, checked, onChange }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="checkmark" size={18} color={colors.onAccent} />}
      </View>
      <Text variant="callout" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textFaint,
    borderRadius: radius.sm,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
}));
