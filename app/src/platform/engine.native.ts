import type { Engine } from '@keepsake/core';
import { running } from './native/running';

export async function connect(): Promise<Engine> {
  return (await running()).engine;
}
