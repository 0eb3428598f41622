import { MODEL_FILES, type ModelName } from '@keepsake/protocol/models';

/** A host keeps a model under this name, so that it never takes an earlier release's file for it. */
export function storedName(name: ModelName): string {
  return `${MODEL_FILES[name].sha256.slice(0, 16)}-${name}`;
}
