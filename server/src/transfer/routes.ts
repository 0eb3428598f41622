import { cancelUploads, readFiles, sendUploads, uploadProgress } from '@keepsake/protocol';
import type { Context } from '../context.ts';
import type { Router } from '../http/router.ts';
import { abandonObject, type StorageContext } from '../storage/objects.ts';
import type { Upkeep } from '../storage/upkeep.ts';
import { ObjectWriter } from '../storage/writer.ts';
import { Downloads } from './downloads.ts';
import { Intake, type Received } from './intake.ts';
import { cancel, readProgress } from './open-uploads.ts';
import { applyUploads } from './send.ts';

export function registerTransferRoutes(
  router: Router,
  context: Context & StorageContext & { upkeep: Pick<Upkeep, 'wake'> },
): void {
  const { db, locations, upkeep } = context;
  const intake = new Intake(new ObjectWriter(context));
  const downloads = new Downloads(context);

  router.addUpload(sendUploads, async ({ accountId, input }, body) => {
    let received: Received | null = null;
    try {
      received = await intake.receive(accountId, input.runs, body);
      const { leftStale, ...reply } = await applyUploads(context, accountId, input, received);
      if (leftStale || locations.all.length > 1) upkeep.wake();
      return reply;
    } catch (error) {
      if (received) await abandonObject(db, received.draft.id);
      upkeep.wake();
      throw error;
    }
  });
  router.add(uploadProgress, ({ accountId, input }) => readProgress(db, accountId, input.id));
  router.add(cancelUploads, async ({ accountId, input }) => {
    const usage = await cancel(context, accountId, input.ids);
    upkeep.wake();
    return { usage };
  });
  router.addDownload(readFiles, ({ accountId, input }, sent) =>
    downloads.read(accountId, input.runs, sent),
  );
}
