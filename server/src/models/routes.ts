import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { KeepsakeError } from '@keepsake/protocol';
import { MODEL_FILES, MODEL_PIECE_BYTES, listModels, readModel } from '@keepsake/protocol/models';
import type { Context } from '../context.ts';
import type { Router } from '../http/router.ts';
import { modelFolder, modelsIn } from './folder.ts';

export function registerModelRoutes(router: Router, { settings }: Pick<Context, 'settings'>): void {
  const folder = modelFolder(settings.dataDir);

  router.add(listModels, async () => ({ names: await modelsIn(folder) }));

  router.addDownload(readModel, async ({ input: { name, offset } }) => {
    const length = Math.min(MODEL_PIECE_BYTES, MODEL_FILES[name].bytes - offset);
    if (length <= 0) throw new KeepsakeError('bad_request');
    if (!(await modelsIn(folder)).includes(name)) throw new KeepsakeError('not_found');
    async function* content(): AsyncGenerator<Uint8Array> {
      yield* createReadStream(join(folder, name), { start: offset, end: offset + length - 1 });
    }
    return { header: {}, length, content: content() };
  });
}
