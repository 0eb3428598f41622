import { resolve } from 'node:path';
import envPaths from 'env-paths';

/** This device's state folder. */
export function homeFolder(): string {
  return resolve(process.env.KEEPSAKE_HOME || envPaths('keepsake', { suffix: '' }).data);
}
