import type { Engine } from '@keepsake/core';
import { desktopEngine, isDesktopWindow } from './web/desktop';
import { workerEngine } from './web/page/worker-engine';

/** Call it inside `EngineGate`, which makes sure that no other tab has the engine. */
export function connect(): Promise<Engine> {
  return isDesktopWindow ? desktopEngine() : workerEngine();
}
