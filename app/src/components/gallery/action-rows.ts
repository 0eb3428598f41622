import type { DimensionValue } from 'react-native';

const MOST_IN_A_ROW = 5;

/** The width of each of so many buttons in a bar that wraps, such that its rows are about as full. */
export function actionWidth(count: number): DimensionValue {
  const perRow = Math.ceil(count / Math.ceil(count / MOST_IN_A_ROW));
  return `${Math.floor(100 / perRow)}%`;
}
