import {
  KeepsakeError,
  cancelUploads,
  readFiles,
  readLinkFiles,
  sendLinkUploads,
  sendUploads,
  uploadProgress,
  type OutputOf,
} from '@keepsake/protocol';
import type { Context } from '../context.ts';
import type { BodyReader } from '../http/body-reader.ts';
import type { Router } from '../http/router.ts';
import { linkReader } from '../library/access.ts';
import { abandonObject, type StorageContext } from '../storage/objects.ts';
import type { Upkeep } from '../storage/upkeep.ts';
import { ObjectWriter } from '../storage/writer.ts';
import { Downloads } from './downloads.ts';
import { Intake, type Received } from './intake.ts';
import type { Sender, UploadRequest } from './known.ts';
import { cancel, readProgress } from './open-uploads.ts';
import { applyUploads } from './send.ts';

export function registerTransferRoutes(
  router: Router,
  context: Context & StorageContext & { upkeep: Pick<Upkeep, 'wake'> },
): void {
  const { db, locations, upkeep } = context;
  const intake = new Intake(new ObjectWriter(context));
  const downloads = new Downloads(context);

  async function upload(
    sender: Sender,
    input: UploadRequest,
    body: BodyReader,
  ): Promise<OutputOf<typeof sendUploads>> {
    let received: Received | null = null;
    try {
      received = await intake.receive(sender.accountId, input.runs, body);
      const { leftStale, ...reply } = await applyUploads(context, sender, input, received);
      if (leftStale || locations.all.length > 1) upkeep.wake();
      return reply;
    } catch (error) {
      if (received) await abandonObject(db, received.draft.id);
      upkeep.wake();
      throw error;
    }
  }

  router.addUpload(sendUploads, ({ accountId, input }, body) =>
    upload({ accountId, linkId: null }, input, body),
  );
  router.addUpload(sendLinkUploads, async ({ link, input }, body) => {
    // The owner's usage is none of a guest's business.
    const { results } = await upload({ accountId: link.ownerId, linkId: link.id }, input, body);
    return { results };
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
  router.addDownload(readLinkFiles, async ({ link, input }, sent) => {
    if (!link.canView) throw new KeepsakeError('forbidden');
    return downloads.read(linkReader(link), input.runs, sent);
  });
}
