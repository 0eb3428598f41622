import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { rowOfTile, type Row, type Run } from '../../lib/library/grid-layout';
import { GridRow } from './GridRow';

/** Where the grid is scrolled to, in terms that outlive a change of layout. */
export interface Bookmark extends Pick<Run, 'day' | 'offset'> {
  /** How far the top of the window is past the top of that tile's row. */
  past: number;
}

export interface RowListHandle {
  jumpTo(row: number): void;
}

interface Props {
  rows: Row[];
  bookmark: RefObject<Bookmark | null>;
  header?: ReactElement;
  showsScrollBar: boolean;
  onTopRow(row: number): void;
  ref: Ref<RowListHandle>;
}

type Entry = Pick<Row, 'kind' | 'key'> & { runs: Run[] };

/**
 * FlashList places unseen rows by the average of the rows it has measured, and corrects only a few
 * hundred at a time. Shown these blank rows first, it knows both heights before it places the real
 * ones, so that a jump to any row lands exactly.
 */
const SAMPLES: Entry[] = Array.from({ length: 12 }, (_, index) => ({
  kind: index % 2 ? 'tiles' : 'headings',
  key: `sample ${index}`,
  runs: [],
}));

/** Heights are fixed. In a browser, a layout event for a row that has gone makes FlashList throw. */
const Cell = ({ onLayout: _, ...cell }: ViewProps): ReactElement => <View {...cell} />;

const renderItem = ({ item }: { item: Entry }): ReactElement => <GridRow row={item} />;
const keyOf = (entry: Entry): string => entry.key;
const kindOf = (entry: Entry): string => entry.kind;

/** Must be mounted afresh whenever the heights of rows change. It returns to `bookmark` then. */
export function RowList({
  rows,
  header,
  bookmark,
  showsScrollBar,
  onTopRow,
  ref,
}: Props): ReactElement {
  const list = useRef<FlashListRef<Entry>>(null);
  const [measured, setMeasured] = useState(false);
  const [atTop, setAtTop] = useState(!bookmark.current);
  const restored = useRef(false);

  const topOf = (row: number): number =>
    (list.current?.getLayout(row)?.y ?? 0) + (list.current?.getFirstItemOffset() ?? 0);
  const scrollTo = (offset: number): void =>
    list.current?.scrollToOffset({ offset, animated: false });
  useImperativeHandle(ref, () => ({ jumpTo: (row) => scrollTo(row > 0 ? topOf(row) : 0) }));

  function restore(): void {
    if (!measured || restored.current) return;
    restored.current = true;
    if (bookmark.current)
      scrollTo(topOf(rowOfTile(rows, bookmark.current)) + bookmark.current.past);
  }

  function remember(y: number): void {
    const top = Math.max(0, list.current?.getFirstVisibleIndex() ?? 0);
    const first = rows[top]?.runs[0];
    if (!restored.current || !first) return;
    const past = y - topOf(rowOfTile(rows, first));
    bookmark.current = y > 0 ? { day: first.day, offset: first.offset, past } : null;
    setAtTop(y <= 0);
    onTopRow(top);
  }

  return (
    <FlashList
      ref={list}
      data={measured ? rows : SAMPLES}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      CellRendererComponent={Cell}
      ListHeaderComponent={header}
      drawDistance={300}
      // At the top, new photos come into view. Further down, they must not move what is on screen.
      maintainVisibleContentPosition={{ disabled: atTop || !restored.current }}
      showsVerticalScrollIndicator={showsScrollBar}
      scrollEventThrottle={16}
      onLoad={() => setMeasured(true)}
      onCommitLayoutEffect={restore}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        // The web reports once more after scrolling ends, and a page hidden by then reads as zero.
        if (layoutMeasurement.height > 0) remember(contentOffset.y);
      }}
    />
  );
}
