import type { View } from '@keepsake/core';
import { createStore, type StoreApi } from 'zustand';
import { getClient } from '../../state/engine';
import { readIds } from './reads';

/** A tile, with its place in its day and in the view. */
export interface Spot {
  id: string;
  day: string;
  offset: number;
  index: number;
}

export interface SelectionState {
  active: boolean;
  ids: ReadonlySet<string>;
  begin(): void;
  end(): void;
  toggle(spot: Spot): void;
  /** Adds everything between the tile last toggled and this one. */
  extendTo(spot: Spot): Promise<void>;
  /** Adds these, or removes them if all are selected already. */
  toggleMany(ids: string[]): void;
  selectAll(): Promise<void>;
}

export type Selection = StoreApi<SelectionState>;

/** A store rather than a prop, so that a tick renders one tile and not the grid. */
export function createSelection(view: View): Selection {
  let anchor: Spot | null = null;
  let round = 0;

  return createStore<SelectionState>((set, get) => {
    async function addWhenRead(reading: Promise<string[]>): Promise<void> {
      const asked = round;
      const ids = await reading;
      if (asked === round) set({ active: true, ids: new Set([...get().ids, ...ids]) });
    }

    return {
      active: false,
      ids: new Set(),
      begin: () => set({ active: true }),
      end() {
        anchor = null;
        round += 1;
        set({ active: false, ids: new Set() });
      },
      toggle(spot) {
        anchor = spot;
        get().toggleMany([spot.id]);
      },
      async extendTo(spot) {
        if (!anchor) return get().toggle(spot);
        const { day, offset } = anchor.index < spot.index ? anchor : spot;
        const limit = Math.abs(anchor.index - spot.index) + 1;
        await addWhenRead(readIds(view, { day, offset, limit }));
      },
      toggleMany(changed) {
        const ids = new Set(get().ids);
        const remove = changed.every((id) => ids.has(id));
        for (const id of changed) {
          if (remove) ids.delete(id);
          else ids.add(id);
        }
        set({ active: true, ids });
      },
      selectAll: () => addWhenRead(getClient().library.ids(view)),
    };
  });
}
