import { storedName } from '@keepsake/core/models/stored-name';
import type { ModelPort } from '@keepsake/core/ports/models';
import { WorkerLink } from '../rpc';
import { MODEL_CACHE, putCached, readCached } from './model-cache';
import type { Runner } from './models.worker';

/** Models in the browser's cache storage, run by LiteRT.js in a worker that starts on first use. */
export function createModels(mayIndex: ModelPort['mayIndex']): ModelPort {
  let link: WorkerLink<Runner> | null = null;

  async function unload(): Promise<void> {
    link?.stop();
    link = null;
  }

  return {
    has: async (name) => !!(await readCached(`/${storedName(name)}`)),
    save: (name, bytes) => putCached(`/${storedName(name)}`, new Response(bytes)),
    readText: async (name) => (await readCached(`/${storedName(name)}`))!.text(),
    removeAll: async () => void (await caches.delete(MODEL_CACHE)),
    async run(name, input) {
      link ??= new WorkerLink('models');
      try {
        return await link.call((runner) => runner.run(name, input));
      } catch (error) {
        await unload();
        throw error;
      }
    },
    unload,
    mayIndex,
  };
}
