import dayjs from 'dayjs';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { rowAtHeight, yearStarts, type GridLayout } from '../../lib/library/grid-layout';
import { radius, size, space, themed } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const SCRUBBER_WIDTH = 56;
const THUMB = size.touch;
const LABEL_HEIGHT = 22;
const LINGER_MS = 1800;

export interface ScrubberHandle {
  follow(row: number): void;
}

interface Props {
  layout: GridLayout;
  height: number;
  /** Always in sight, in a gutter of its own. Otherwise a thumb floats in while the grid moves. */
  docked: boolean;
  onJump(row: number): void;
  ref: Ref<ScrubberHandle>;
}

export function DateScrubber({ layout, height, docked, onJump, ref }: Props): ReactElement {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const [row, setRow] = useState(0);
  const [dragging, setDragging] = useState(false);
  const [moving, setMoving] = useState(false);
  const grabbedAt = useRef(0);
  const { rows } = layout;
  const travel = height - THUMB;
  const scale = travel / (layout.height - height);
  const yOf = (index: number): number => Math.min(travel, (rows[index]?.top ?? Infinity) * scale);

  const years = useMemo(() => yearStarts(rows), [rows]);
  const labels = years.reduce<typeof years>((kept, year) => {
    const above = kept.at(-1);
    return above && yOf(year.row) - yOf(above.row) < LABEL_HEIGHT ? kept : [...kept, year];
  }, []);

  useImperativeHandle(ref, () => ({
    follow(top) {
      setRow(top);
      setMoving(true);
    },
  }));
  useEffect(() => {
    const timer = setTimeout(() => setMoving(false), LINGER_MS);
    return () => clearTimeout(timer);
  }, [row, moving, dragging]);

  function stepYear(older: boolean): void {
    const next = older
      ? years.find((year) => year.row > row)
      : years.findLast((year) => year.row < row);
    if (next) onJump(next.row);
  }

  function grab({ nativeEvent }: GestureResponderEvent): void {
    const y = docked ? nativeEvent.locationY - THUMB / 2 : yOf(row);
    grabbedAt.current = nativeEvent.pageY - y;
    setDragging(true);
    if (!docked) return;
    const label = labels.find((year) => Math.abs(yOf(year.row) - y) <= LABEL_HEIGHT / 2);
    onJump(label?.row ?? rowAtHeight(rows, y / scale));
  }

  const month = dayjs(rows[row]?.runs[0].day).format(t('dateFormat.month'));
  const slider: ViewProps = {
    accessible: true,
    tabIndex: 0,
    role: 'slider',
    'aria-label': t('scrubber'),
    'aria-valuemin': 0,
    'aria-valuemax': rows.length,
    'aria-valuenow': row,
    'aria-valuetext': month,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => stepYear(nativeEvent.actionName === 'increment'),
    onKeyDown: ({ nativeEvent: { key } }) => {
      if (key === 'ArrowDown' || key === 'ArrowUp') stepYear(key === 'ArrowDown');
    },
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: grab,
    onResponderMove: ({ nativeEvent }) =>
      onJump(rowAtHeight(rows, (nativeEvent.pageY - grabbedAt.current) / scale)),
    onResponderRelease: () => setDragging(false),
    onResponderTerminate: () => setDragging(false),
  };
  const awake = moving || dragging;
  const at = { transform: [{ translateY: yOf(row) }] };

  return (
    <View style={styles.frame}>
      {docked && <View {...slider} style={styles.track} />}
      {(docked || dragging) &&
        labels.map(({ year, row: start }) => (
          <View
            key={year}
            style={[
              styles.year,
              !docked && styles.floatingYear,
              { top: yOf(start) + (THUMB - LABEL_HEIGHT) / 2 },
            ]}
          >
            <Text variant="caption" tone="secondary" mono allowFontScaling={false}>
              {year}
            </Text>
          </View>
        ))}
      {awake && (
        <View style={[styles.bubblePlace, at]}>
          <View style={styles.bubble}>
            <Text variant="footnote" bold style={styles.month}>
              {month}
            </Text>
          </View>
        </View>
      )}
      {docked ? (
        <View style={[styles.marker, at]} />
      ) : (
        <View {...slider} style={[styles.thumb, at, !awake && styles.asleep]}>
          <Icon name="chevron-expand" size={20} />
        </View>
      )}
    </View>
  );
}

const shadow = '0 2px 8px rgba(0, 0, 0, 0.3)';

const useStyles = themed((colors) => ({
  frame: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 220,
    pointerEvents: 'box-none',
    userSelect: 'none',
  },
  track: {
    flex: 1,
    width: SCRUBBER_WIDTH,
    alignSelf: 'flex-end',
    cursor: 'pointer',
    outlineOffset: -2,
  },
  year: {
    position: 'absolute',
    right: 6,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
  floatingYear: { right: SCRUBBER_WIDTH, backgroundColor: colors.page },
  marker: {
    position: 'absolute',
    top: THUMB / 2 - 10,
    right: 3,
    width: 4,
    height: 20,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  thumb: {
    position: 'absolute',
    right: 0,
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: THUMB / 2,
    borderBottomLeftRadius: THUMB / 2,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  asleep: { opacity: 0, pointerEvents: 'none' },
  bubblePlace: {
    position: 'absolute',
    right: SCRUBBER_WIDTH,
    height: THUMB,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.text,
    boxShadow: shadow,
  },
  month: { color: colors.page },
}));
