import type { ReactElement } from 'react';
import { View } from 'react-native';
import { overPicture, radius, themed, useColors } from '../../theme';
import { Icon } from '../Icon';

export function Tick({
  checked,
  onPicture,
}: {
  checked: boolean;
  onPicture?: boolean;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.ring, onPicture && styles.onPicture, checked && styles.checked]}>
      {checked && <Icon name="checkmark-sharp" size={16} color={colors.onAccent} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textFaint,
    borderRadius: radius.round,
  },
  onPicture: {
    borderColor: overPicture.text,
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
    boxShadow: '0 0 3px rgba(0, 0, 0, 0.5)',
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
