import { existsSync, statSync, symlinkSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { MODEL_FILES, MODEL_NAMES } from '@keepsake/protocol/models';

/** Real weights, outside the checkout. `node testing/fetch-models.ts` puts them there. */
export const modelsDir =
  process.env.KEEPSAKE_TEST_MODELS ?? join(homedir(), '.cache', 'keepsake-test-models');

/** Guard tests that run a model with `skipIf(!hasModels)`. */
export const hasModels = MODEL_NAMES.every(
  (name) =>
    statSync(join(modelsDir, name), { throwIfNoEntry: false })?.size === MODEL_FILES[name].bytes,
);

/** Gives the server with this data folder all the models. */
export function serveModels(dataDir: string): void {
  if (!existsSync(join(dataDir, 'models')))
    symlinkSync(modelsDir, join(dataDir, 'models'), 'junction');
}
