import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBlockScreenshots } from '../../lib/screenshots';
import { radius, space, themed } from '../../theme';
import { Text } from '../Text';

interface Props {
  label: string;
  values: string[];
  numbered?: boolean;
}

/** Words or codes to copy down, in two columns that read from top to bottom. */
export function SecretTiles({ label, values, numbered }: Props): ReactElement {
  const styles = useStyles();
  useBlockScreenshots();
  const half = Math.ceil(values.length / 2);
  return (
    <View role="group" aria-label={label} style={styles.columns}>
      {[0, half].map((first) => (
        <View key={first} role="list" style={styles.column}>
          {values.slice(first, first + half).map((value, row) => (
            <View key={row} role="listitem" style={[styles.tile, !numbered && styles.centred]}>
              {numbered && (
                <Text mono variant="footnote" tone="faint" style={styles.number}>
                  {first + row + 1}
                </Text>
              )}
              <Text mono variant="callout">
                {value}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  // With large text the columns no longer fit, and the second moves below the first.
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  column: { flexGrow: 1, minWidth: '48%', gap: 6 },
  tile: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  centred: { justifyContent: 'center', paddingVertical: space.sm },
  number: { minWidth: 20, textAlign: 'right' },
}));
