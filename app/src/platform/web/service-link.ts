import type { FileServer } from '@keepsake/core/ports/served';
import { ServedFiles } from '@keepsake/core/ports/served-files';
import pTimeout from 'p-timeout';
import type { PageCalls } from './page/page-calls';
import { expose, releaseProxy, transfer, wrap, type Remote } from './rpc';
import type { ResponseCalls, ServiceCalls } from './service-worker/messages';
import type { PickedFiles } from './source/picked-files';

/** Browsers stop a service worker that has heard nothing for 30 seconds. */
const KEEP_AWAKE_MS = 15_000;
const ANSWER_WITHIN_MS = 5000;

/** The engine's end of its dealings with the service worker. */
export class ServiceLink implements FileServer {
  private readonly served = new ServedFiles(() => crypto.randomUUID());
  private readonly page: Remote<PageCalls>;
  private readonly picked: PickedFiles;

  constructor(page: Remote<PageCalls>, picked: PickedFiles) {
    this.page = page;
    this.picked = picked;
    setInterval(() => {
      if (picked.picks.size > 0 || !this.served.isEmpty) void this.keepPicks();
    }, KEEP_AWAKE_MS);
  }

  serve: FileServer['serve'] = async (file) =>
    (await this.page.serviceInCharge()) ? this.served.add(file) : null;

  /** Takes back the files that were picked before a reload, or in the tab that was taken over. */
  async restorePicks(): Promise<void> {
    const held = await this.ask((service) => service.held());
    for (const [id, files] of held ?? []) this.picked.add(id, files);
  }

  async keepPicks(): Promise<void> {
    const { picks } = this.picked;
    await this.ask(async (service) => {
      if ((await service.heldCount()) !== picks.size) await service.hold(picks);
    });
  }

  revokeAll(): void {
    this.served.revokeAll();
  }

  /** Gives the service worker one response. */
  respondOn(port: MessagePort): void {
    let body: AsyncIterator<Uint8Array> | undefined;
    const calls: ResponseCalls = {
      start: (path, range) => {
        const { body: pieces, ...head } = this.served.reply(path, range);
        body = pieces?.[Symbol.asyncIterator]();
        return head;
      },
      async next() {
        const step = await body?.next();
        if (!step || step.done) return null;
        // The piece may belong to a cache, so a copy is what moves.
        const piece = step.value.slice();
        return transfer(piece, [piece.buffer]);
      },
      cancel: async () => void (await body?.return?.()),
    };
    expose(calls, port);
  }

  /** Everything works without a service worker, so a missing or silent one gives null. */
  private async ask<Result>(
    task: (service: Remote<ServiceCalls>) => Promise<Result>,
  ): Promise<Result | null> {
    const port = await this.page.servicePort();
    if (!port) return null;
    const service = wrap<ServiceCalls>(port as MessagePort);
    return pTimeout(task(service), { milliseconds: ANSWER_WITHIN_MS })
      .catch(() => null)
      .finally(() => service[releaseProxy]());
  }
}
