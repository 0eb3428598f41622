import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themed } from '../../theme';
import { Text } from '../Text';

interface Props {
  title?: string;
  note?: string;
  /** For free content in place of rows. */
  padded?: boolean;
  children: ReactNode;
}

export function SettingsGroup({ title, note, padded, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!title && (
        <Text
          role="heading"
          aria-level={2}
          variant="footnote"
          tone="secondary"
          bold
          style={styles.aside}
        >
          {title}
        </Text>
      )}
      <View style={styles.card}>
        <View style={padded ? styles.padded : styles.rows}>{children}</View>
      </View>
      {!!note && (
        <Text variant="footnote" tone="faint" style={styles.aside}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  group: { gap: space.sm },
  aside: { paddingHorizontal: space.lg },
  card: { borderRadius: radius.group, overflow: 'hidden', backgroundColor: colors.card },
  // Every row draws a rule above itself. This tucks the first one out of sight.
  rows: { marginTop: -1 },
  padded: { gap: space.md, padding: space.lg },
}));
