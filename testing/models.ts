import { mkdirSync, statSync, symlinkSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { MODEL_FILES, MODEL_NAMES, type ModelName } from '@keepsake/protocol/models';
import { modelFolder } from '@keepsake/server/models/folder';

/** Real weights, outside the checkout. `node testing/fetch-models.ts` puts them there. */
export const modelsDir =
  process.env.KEEPSAKE_TEST_MODELS ?? join(homedir(), '.cache', 'keepsake-test-models');

/** Guard tests that run a model with `skipIf(!hasModels)`. */
export const hasModels = MODEL_NAMES.every(
  (name) =>
    statSync(join(modelsDir, name), { throwIfNoEntry: false })?.size === MODEL_FILES[name].bytes,
);

/** Puts models into the model folder of the server with this data folder. */
export function serveModels(dataDir: string, names: ModelName[] = MODEL_NAMES): void {
  const folder = modelFolder(dataDir);
  mkdirSync(folder, { recursive: true });
  for (const name of names) symlinkSync(join(modelsDir, name), join(folder, name));
}
