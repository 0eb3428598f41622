import { ActionQueue } from './actions/queue.ts';
import { handleAlbumActions } from './albums/actions.ts';
import { albumsClient } from './albums/client.ts';
import { Backup } from './backup/backup.ts';
import { backupClient } from './backup/client.ts';
import type { EngineOptions, SignedInClient } from './client.ts';
import { openComments } from './comments/index.ts';
import { openExports } from './export/index.ts';
import { libraryClient } from './library/client.ts';
import { handleItemActions } from './library/item-actions.ts';
import { Library } from './library/library.ts';
import { openLinks } from './links/index.ts';
import { Lock } from './lock/lock.ts';
import { guardVault } from './lock/vault-guard.ts';
import { memoriesClient } from './memories/index.ts';
import { familyClient } from './plans/family.ts';
import { localBilling } from './plans/local-billing.ts';
import { openPreviews } from './previews/index.ts';
import type { AccountScope } from './scope.ts';
import { openSearch } from './search/index.ts';
import { sharingClient } from './sharing/client.ts';
import { FileReader } from './transfer/file-reader.ts';
import { Uploader } from './transfer/uploader.ts';
import { verifyClient } from './verify/index.ts';

export interface Features {
  client: SignedInClient;
  lock: Lock;
  close(): Promise<void>;
}

/** Builds everything that runs for a signed-in account. */
export async function openFeatures(
  scope: AccountScope,
  { automatic }: EngineOptions,
): Promise<Features> {
  const library = await Library.open(scope);
  const actions = new ActionQueue(scope, automatic);
  handleItemActions(actions, library);
  handleAlbumActions(actions, scope.db, library);
  const comments = openComments(scope, library, actions);
  const reader = new FileReader(scope, library);
  const uploader = new Uploader(scope, library);
  const backupParts = { scope, library, uploader, automatic };
  const backup = await Backup.open(backupParts);
  const previews = await openPreviews({ ...backupParts, reader, backup });
  const lock = await Lock.open({ scope, automatic, conceal: previews.conceal });
  const exports = await openExports({ scope, library, reader, automatic });
  const links = await openLinks({ ...backupParts, actions });
  const search = await openSearch({ ...backupParts, actions, previews, backup });
  const { start, ...backupApi } = backupClient(backupParts, backup);
  await actions.start();
  if (automatic) await start();

  return {
    lock,
    client: guardVault(lock, scope.db, {
      library: libraryClient(scope, library, actions),
      albums: albumsClient(scope, library, actions),
      backup: backupApi,
      media: previews.api,
      exports: exports.api,
      verify: verifyClient({ scope, library, reader, backup }),
      comments,
      sharing: sharingClient(scope, library, actions),
      links: links.api,
      search: search.api,
      people: search.people,
      lock: lock.api,
      memories: memoriesClient(scope),
      billing: localBilling(scope, library),
      family: familyClient(scope, library),
    }),
    async close() {
      await Promise.all([
        actions.flush(),
        backup.whenIdle(),
        previews.close(),
        exports.close(),
        links.close(),
        search.close(),
        lock.close(),
      ]);
      await library.close();
    },
  };
}
