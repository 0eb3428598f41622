import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  appearance: Appearance;
  /** Steps away from the grid's usual square: above zero is larger. */
  gridZoom: number;
}

/** How this device likes to look. It holds nothing about an account, so it outlives a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', gridZoom: 0 }), {
    name: 'keepsake.preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
