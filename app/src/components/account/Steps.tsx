import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themed } from '../../theme';
import { Text } from '../Text';

export function Steps({ step, of }: { step: number; of: number }): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: of }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < step && styles.reached, index === step - 1 && styles.current]}
        />
      ))}
      <Text variant="footnote" tone="faint" style={styles.words}>
        {t('step', { step, steps: of })}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.borderStrong },
  reached: { backgroundColor: colors.accent },
  current: { width: 22 },
  words: { marginLeft: space.xs },
}));
