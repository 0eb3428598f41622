import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themed, useColors } from '../theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: 'accent' | 'good' | 'bad';
  height?: number;
}

export function ProgressBar({ value, label, tone = 'accent', height = 6 }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  const percent = Math.min(1, Math.max(0, value || 0)) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height }]}
    >
      {percent > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, minWidth: height, backgroundColor }]} />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.round },
}));
