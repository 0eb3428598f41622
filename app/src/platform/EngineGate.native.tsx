import type { ReactNode } from 'react';

/** A phone runs one copy of the app, so there is never another to take over from. */
export function EngineGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
