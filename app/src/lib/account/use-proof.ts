import { codeOf } from '@keepsake/core';
import { useState } from 'react';

export interface Proof {
  isHeld: boolean;
  hold(): void;
  /** Runs the change. If the proof has lapsed meanwhile, it is asked for again instead. */
  spend(change: () => Promise<void>): Promise<void>;
}

/** For a page that asks for fresh proof first and makes its change some minutes later. */
export function useProof(): Proof {
  const [isHeld, setHeld] = useState(false);
  return {
    isHeld,
    hold: () => setHeld(true),
    spend: (change) =>
      change().catch((error: unknown) => {
        if (codeOf(error) !== 'proof_required') throw error;
        setHeld(false);
      }),
  };
}
