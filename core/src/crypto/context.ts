import { FORMAT_VERSION } from '@keepsake/protocol';

/**
 * The additional data of a ciphertext, or the text of a signature or keyed hash. It binds the
 * format version, the purpose and the ids, so that nothing can stand in for anything else.
 */
export function context(purpose: string, ...parts: (string | number)[]): string {
  return ['keepsake', FORMAT_VERSION, purpose, ...parts].join('/');
}
