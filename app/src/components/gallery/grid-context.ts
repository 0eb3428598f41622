import type { Tile, View } from '@keepsake/core';
import { createContext, useContext } from 'react';
import type { Metrics } from '../../lib/library/grid-layout';
import type { Selection } from '../../lib/library/selection';

export interface Grid {
  view: View;
  metrics: Metrics;
  selection: Selection;
  onOpen(tile: Tile, index: number): void;
}

export const GridContext = createContext<Grid | null>(null);

export function useGrid(): Grid {
  const grid = useContext(GridContext);
  if (!grid) throw new Error('Rows and tiles belong inside a PhotoGrid');
  return grid;
}
