import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themed } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} tone="accent" />
      </View>
      <Text variant="subheading" center style={styles.narrow}>
        {title}
      </Text>
      {!!message && (
        <Text variant="callout" tone="secondary" center style={styles.narrow}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.accentWash,
  },
  narrow: { maxWidth: 340 },
  actions: { width: '100%', maxWidth: 280, gap: space.md, marginTop: space.lg },
}));
