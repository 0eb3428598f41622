import { create } from 'zustand';

/** Items that wait for an album to be chosen. There can be too many for a route's parameters. */
export const useFiling = create<{ ids: string[]; settle(filed: boolean): void }>(() => ({
  ids: [],
  settle: () => undefined,
}));

/** Resolves to whether the items were added to an album. `show` opens the screen that asks which. */
export function askForAlbum(ids: string[], show: () => void): Promise<boolean> {
  useFiling.getState().settle(false);
  return new Promise((settle) => {
    useFiling.setState({ ids, settle });
    show();
  });
}
