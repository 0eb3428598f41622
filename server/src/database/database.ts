import type { Db } from './tables.ts';

export interface Database {
  db: Db;
  /** Resolves once every commit so far would survive a power cut. */
  durable(): Promise<void>;
  /** Writes a consistent copy while others go on. PostgreSQL has its own tools instead. */
  copyTo?(path: string): Promise<void>;
  close(): Promise<void>;
}
