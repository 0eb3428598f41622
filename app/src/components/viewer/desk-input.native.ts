import type { Point } from './geometry';

/** A phone has neither keys nor a wheel to listen to. */
export function useDeskInput(
  _enabled: boolean,
  _onWheel: (factor: number, focus: Point) => void,
  _keys: Record<string, () => void>,
): void {}
