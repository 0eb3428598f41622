import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dot, Text, Touchable } from '..';
import { useDescribedStatus } from '../../lib/backup/reads';
import { radius, size, space, themed } from '../../theme';

export function StatusChip(): ReactElement | null {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useDescribedStatus();
  if (!status) return null;
  return (
    <Touchable
      aria-label={t('openStatus', { status: status.chip })}
      onPress={() => navigation.navigate('BackupStatus')}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Dot tone={status.tone} />
        <Text variant="footnote" tone="secondary" bold numberOfLines={1} style={styles.label}>
          {status.chip}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  target: {
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.round,
    backgroundColor: colors.pressed,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
