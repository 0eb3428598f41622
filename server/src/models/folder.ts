import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { MODEL_FILES, MODEL_NAMES, type ModelName } from '@keepsake/protocol/models';

export function modelFolder(dataDir: string): string {
  return join(dataDir, 'models');
}

/** Goes by size, which tells a file that is still being copied in. Devices check the hash. */
export async function modelsIn(folder: string): Promise<ModelName[]> {
  const found = await Promise.all(
    MODEL_NAMES.map((name) => stat(join(folder, name)).catch(() => null)),
  );
  return MODEL_NAMES.filter((name, index) => found[index]?.size === MODEL_FILES[name].bytes);
}
