import { useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button, unless given another role, that shows hover, press and disabled states. */
export function Touchable({ style, disabled, ...rest }: Props): ReactElement {
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...rest}
      style={({ pressed }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A filter dims text and ground together, so that hovering costs no contrast.
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
