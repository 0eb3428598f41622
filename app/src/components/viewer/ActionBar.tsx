import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SelectionAction } from '../../navigation/types';
import { space, themed } from '../../theme';
import { actionWidth } from '../gallery/action-rows';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { toastError } from '../Toast';
import { Touchable } from '../Touchable';

interface Props {
  actions: SelectionAction[];
  itemId: string;
  /** Icons alone, for a wide window's top bar. */
  compact?: boolean;
}

export function ActionBar({ actions, itemId, compact }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.bar}>
      {actions.map(({ icon, label, run }) => {
        const onPress = (): void => void run([itemId]).catch(toastError);
        return compact ? (
          <IconButton key={label()} kind="bare" icon={icon} label={label()} onPress={onPress} />
        ) : (
          <Touchable
            key={label()}
            aria-label={label()}
            onPress={onPress}
            style={[styles.action, { width: actionWidth(actions.length) }]}
          >
            <Icon name={icon} size={24} />
            <Text variant="caption" center maxFontSizeMultiplier={1.3}>
              {label()}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed(() => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { minHeight: 58, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));
