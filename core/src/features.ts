import { Backup } from './backup/backup.ts';
import { backupClient } from './backup/client.ts';
import type { EngineOptions, SignedInClient } from './client.ts';
import { openExports } from './export/index.ts';
import { libraryClient } from './library/client.ts';
import { Library } from './library/library.ts';
import { openPreviews } from './previews/index.ts';
import type { AccountScope } from './scope.ts';
import { FileReader } from './transfer/file-reader.ts';
import { Uploader } from './transfer/uploader.ts';
import { verifyClient } from './verify/index.ts';

export interface Features {
  client: SignedInClient;
  close(): Promise<void>;
}

/** Builds everything that runs for a signed-in account. */
export async function openFeatures(
  scope: AccountScope,
  { automatic }: EngineOptions,
): Promise<Features> {
  const library = await Library.open(scope);
  const reader = new FileReader(scope, library);
  const uploader = new Uploader(scope, library);
  const backupParts = { scope, library, uploader, automatic };
  const backup = await Backup.open(backupParts);
  const previews = await openPreviews({ ...backupParts, reader, backup });
  const exports = await openExports({ scope, library, reader, automatic });
  const { start, ...backupApi } = backupClient(backupParts, backup);
  if (automatic) await start();

  return {
    client: {
      library: libraryClient(scope.db, library),
      backup: backupApi,
      media: previews.api,
      exports: exports.api,
      verify: verifyClient({ scope, library, reader, backup }),
    },
    async close() {
      await Promise.all([backup.whenIdle(), previews.close(), exports.close()]);
      await library.close();
    },
  };
}
