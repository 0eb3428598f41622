import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TILE_GAP, type Row, type Run } from '../../lib/library/grid-layout';
import { useRunTiles } from '../../lib/library/reads';
import { themed } from '../../theme';
import { DayHeading } from './DayHeading';
import { useGrid } from './grid-context';
import { GridTile } from './GridTile';

function Tiles({ run }: { run: Run }): ReactElement | ReactElement[] {
  const styles = useStyles();
  const { view, metrics } = useGrid();
  const tiles = useRunTiles(view, run, metrics.columns);
  if (tiles.length === 0) {
    const box = { left: run.column * metrics.pitch, width: run.count * metrics.pitch - TILE_GAP };
    return <View style={[styles.unread, box]} />;
  }
  // Keys are places, not ids, so that a recycled row keeps its views.
  return tiles.map((tile, place) => (
    <GridTile
      key={place}
      tile={tile}
      day={run.day}
      offset={run.offset + place}
      index={run.index + place}
      column={run.column + place}
    />
  ));
}

export function GridRow({
  row: { kind, runs },
}: {
  row: Pick<Row, 'kind'> & { runs: Run[] };
}): ReactElement {
  const { metrics } = useGrid();
  return (
    <View style={{ height: kind === 'tiles' ? metrics.rowHeight : metrics.headingHeight }}>
      {runs.map((run, place) =>
        kind === 'tiles' ? (
          <Tiles key={place} run={run} />
        ) : (
          <DayHeading key={place} run={run} last={place === runs.length - 1} />
        ),
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  unread: { position: 'absolute', top: 0, bottom: TILE_GAP, backgroundColor: colors.pressed },
}));
