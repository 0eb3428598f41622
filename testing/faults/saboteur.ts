import type { IncomingMessage } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Running } from '@keepsake/desktop/testing/processes';
import { Deck, type Dice } from './dice.ts';
import type { Treatment } from './proxy.ts';
import type { Stage } from './stage.ts';

export const FAULTS = [
  'kill client',
  'kill server',
  'cut request',
  'cut reply',
  'lose reply',
  'repeat request',
  'fill server disk',
  'fill client disk',
] as const;
export type Fault = (typeof FAULTS)[number];

const FULL_MS = 700;

/** Deals faults to the requests of the command that is running, and counts those that land. */
export class Saboteur {
  readonly landed: Fault[] = [];
  /** It strikes only while fewer than this many have landed. */
  allowed = 0;
  client: Running | null = null;
  private readonly stage: Stage;
  private readonly dice: Dice;
  private readonly deck: Deck<Fault>;
  private readonly underWay: Promise<void>[] = [];
  /** Dealt, but too late to land. */
  private readonly missed: Fault[] = [];

  constructor(stage: Stage, dice: Dice) {
    this.stage = stage;
    this.dice = dice;
    this.deck = new Deck(dice, FAULTS);
  }

  treat({ method }: IncomingMessage): Treatment {
    const { dice, client } = this;
    // Reads are many and cheap to survive, so writes and downloads get most of the faults.
    if (!client || this.landed.length >= this.allowed) return {};
    if (!dice.oneIn(method === 'GET' ? 10 : 2)) return {};
    const fault = this.missed.pop() ?? this.deck.deal();
    if (fault !== 'kill client' && fault !== 'kill server' && !isFilling(fault)) {
      this.landed.push(fault);
      return { harm: fault, share: dice.between(0, 99) / 100 };
    }
    const delayMs = dice.between(0, 2 ** dice.between(0, isFilling(fault) ? 3 : 6));
    const spareBytes = dice.oneIn(2) ? 0 : dice.between(1, 40) * 4096;
    const strike = (): void =>
      void this.underWay.push(this.strike(fault, client, delayMs, spareBytes));
    return fault === 'fill server disk' || dice.oneIn(2)
      ? { onRequest: strike }
      : { onReply: strike };
  }

  /** Resolves once the server is up and both disks have room. */
  async calm(): Promise<void> {
    this.client = null;
    await Promise.all(this.underWay.splice(0));
    await this.stage.serverUrl;
  }

  private async strike(
    fault: Fault,
    client: Running,
    delayMs: number,
    spareBytes: number,
  ): Promise<void> {
    if (delayMs > 0) await sleep(delayMs);
    const lands = isAlive(client) && this.inflict(fault, client, spareBytes);
    (lands ? this.landed : this.missed).push(fault);
    if (!isFilling(fault)) return;
    await Promise.race([sleep(FULL_MS), client.ended]);
    this.stage.makeRoom();
  }

  private inflict(fault: Fault, client: Running, spareBytes: number): boolean {
    const { stage } = this;
    if (fault === 'kill client') return client.child.kill('SIGKILL');
    if (fault === 'fill client disk') return stage.clientDisk.fill(spareBytes, client.child.pid!);
    if (!stage.isServing) return false;
    if (fault === 'fill server disk')
      return stage.serverDisk.fill(spareBytes, stage.server.child.pid!);
    stage.killServer();
    return true;
  }
}

function isFilling(fault: Fault): fault is 'fill server disk' | 'fill client disk' {
  return fault.startsWith('fill');
}

function isAlive({ child }: Running): boolean {
  return child.exitCode === null && !child.killed;
}
