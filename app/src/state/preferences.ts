import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { zoomRange } from '../lib/library/grid-layout';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  appearance: Appearance;
  /** Steps away from the grid's usual square: above zero is larger. */
  gridZoom: number;
  /** Backup set-up has been offered since the last sign-in. */
  setUpOffered: boolean;
}

/** This device's own choices. They say nothing about an account, so they outlive a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', gridZoom: 0, setUpOffered: false }), {
    name: 'keepsake.preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function zoomGrid(step: 1 | -1): void {
  usePreferences.setState(({ gridZoom }) => ({
    gridZoom: Math.min(zoomRange.max, Math.max(zoomRange.min, gridZoom + step)),
  }));
}
