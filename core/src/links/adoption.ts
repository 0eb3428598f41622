import {
  codeOf,
  listDeliveries,
  settleDeliveries,
  type Delivery,
  type ErrorCode,
} from '@keepsake/protocol';
import { Mutex } from 'async-mutex';
import pLimit from 'p-limit';
import { OUT_OF_REACH } from '../flow/out-of-reach.ts';
import type { Collected } from './api.ts';
import { Inspector } from './inspect.ts';
import type { Ledger, LinkRecord } from './ledger.ts';
import { Placer, type PlaceTools } from './place.ts';

const INSPECTIONS_AT_ONCE = 3;
/** So that an upload which keeps failing is not downloaded again at every sync. */
const RETRY_MS = 15 * 60_000;

/** Each of these would meet every other upload too, so it ends the round. */
const HOLD_UPS: ErrorCode[] = [...OUT_OF_REACH, 'needs_wifi', 'rate_limited'];

type Outcome = Exclude<keyof Collected, 'waiting'>;

/** Makes guests' uploads into items. One leaves the server's list only once it is wholly dealt with. */
export class Adoption {
  /** Since the engine started. */
  readonly totals: Record<Outcome, number> = { added: 0, duplicates: 0, refused: 0 };
  private readonly tools: PlaceTools;
  private readonly ledger: Ledger;
  private readonly inspector: Inspector;
  private readonly placer: Placer;
  /** Copies of one file, and the halves of one live photo, must not be placed side by side. */
  private readonly placing = new Mutex();
  private readonly retryAt = new Map<string, number>();

  constructor(tools: PlaceTools, ledger: Ledger) {
    this.tools = tools;
    this.ledger = ledger;
    this.inspector = new Inspector(tools.scope, tools.uploader.rule);
    this.placer = new Placer(tools);
  }

  forgetFailures(): void {
    this.retryAt.clear();
  }

  /** One round at a time, on a library that has just been synced. Throws what held it up. */
  async run(): Promise<void> {
    const holdUps: unknown[] = [];
    const limit = pLimit(INSPECTIONS_AT_ONCE);
    for (let page = await this.page(); page.length > 0; page = await this.page(page.at(-1))) {
      await limit.map(page, async (delivery) => {
        if (holdUps.length === 0)
          await this.attempt(delivery).catch((error) => holdUps.push(error));
      });
      if (holdUps.length > 0) throw holdUps[0];
    }
  }

  private async page(after?: Delivery): Promise<Delivery[]> {
    const { deliveries } = await this.tools.scope.api.call(listDeliveries, { after: after?.id });
    return deliveries.filter(({ id }) => id > (after?.id ?? ''));
  }

  private async attempt(delivery: Delivery): Promise<void> {
    const { scope, library } = this.tools;
    const { clock } = scope.host;
    const link = this.ledger.value[delivery.linkId];
    if (!link || (this.retryAt.get(delivery.id) ?? 0) > clock.now()) return;
    try {
      const outcome = await this.adopt(delivery, link);
      const { usage } = await scope.api.call(settleDeliveries, { ids: [delivery.id] });
      library.setUsage(usage);
      if (outcome) this.totals[outcome]++;
      scope.events.emit('links', null);
    } catch (error) {
      if (HOLD_UPS.includes(codeOf(error)) || scope.signal.aborted) throw error;
      this.retryAt.set(delivery.id, clock.now() + RETRY_MS);
    }
  }

  /** Null if its content is gone, since another device found that the library had it. */
  private async adopt(delivery: Delivery, link: LinkRecord): Promise<Outcome | null> {
    const file = await this.inspector.inspect(delivery, link.seed).catch((error) => {
      if (codeOf(error) === 'not_found') return 'gone' as const;
      throw error;
    });
    if (file === 'gone') return null;
    if (!file) return 'refused';
    return this.placing.runExclusive(() => this.placer.place(file, delivery.linkId, link.albumId));
  }
}
